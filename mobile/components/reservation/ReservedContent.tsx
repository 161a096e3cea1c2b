import type { FuelOrder } from '@gadeuk/contracts/orders';
import type { StationSummary } from '@gadeuk/contracts/stations';
import { clsx } from 'clsx';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CodeReminderPrompt } from '@/components/notifications/CodeReminderPrompt';
import { DirectionsSheet } from '@/components/station/DirectionsSheet';
import { StationSummaryRow } from '@/components/station/StationSummaryRow';
import { CARD_CLASS_NAME } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Note } from '@/components/ui/Note';
import { NumberedSteps } from '@/components/ui/NumberedSteps';
import { useIsPastDeadline } from '@/hooks/useIsPastDeadline';
import { formatPaymentMethod } from '@/utils/payment-methods';
import { EXPIRY_WARNING_SECONDS } from './Countdown';
import { ReservationCodeCard } from './ReservationCodeCard';
import { ReservationSteps } from './ReservationSteps';

const INSTRUCTION_KEYS = ['first', 'second', 'third'] as const;

function StationDirectionsCard({ station }: { station: StationSummary }): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <View className={clsx(CARD_CLASS_NAME, 'px-4 py-3')}>
      <StationSummaryRow
        station={station}
        trailing={
          <IconButton
            icon="navigate"
            label={t('reservation.directions')}
            className="bg-tint"
            onPress={() => setIsSheetOpen(true)}
          />
        }
      />
      <DirectionsSheet
        station={station}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
}

export function ReservedContent({ order, code }: { order: FuelOrder; code: string }): ReactNode {
  const { t } = useTranslation();
  const serviceType = order.station.isSelf ? 'self' : 'attended';
  const isExpiring = useIsPastDeadline(
    Date.parse(order.expiresAt) - EXPIRY_WARNING_SECONDS * 1_000,
  );
  return (
    <>
      <ReservationSteps status="reserved" />
      <ReservationCodeCard order={order} code={code} />
      <StationDirectionsCard station={order.station} />
      {!isExpiring && <CodeReminderPrompt />}
      <NumberedSteps
        steps={INSTRUCTION_KEYS.map((key) => t(`reservation.instructions.${serviceType}.${key}`))}
      />
      <Note
        icon="shield-checkmark-outline"
        text={t('reservation.authorizationNote', {
          amount: order.requestedAmount,
          name: formatPaymentMethod(order.paymentMethod),
        })}
      />
    </>
  );
}
