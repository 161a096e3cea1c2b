import type { IconName } from '@/components/ui/Icon';
import type { OrderOutcome } from '@/utils/order-outcome';
import type { Tone } from './theme';

export const ORDER_OUTCOME_APPEARANCES: Record<OrderOutcome, { icon: IconName; tone: Tone }> = {
  reserved: { icon: 'keypad-outline', tone: 'brand' },
  fueling: { icon: 'water-outline', tone: 'brand' },
  completed: { icon: 'checkmark', tone: 'success' },
  cancelled: { icon: 'close', tone: 'neutral' },
  expired: { icon: 'time-outline', tone: 'neutral' },
  zeroVolume: { icon: 'water-outline', tone: 'neutral' },
  captureFailed: { icon: 'alert', tone: 'danger' },
  writtenOff: { icon: 'remove', tone: 'neutral' },
  refundPending: { icon: 'arrow-undo-outline', tone: 'tint' },
  refunded: { icon: 'arrow-undo-outline', tone: 'tint' },
};
