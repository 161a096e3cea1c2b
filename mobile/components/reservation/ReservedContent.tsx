import type { FuelOrder } from '@gadeuk/contracts/orders';
import type { StationSummary } from '@gadeuk/contracts/stations';
import { clsx } from 'clsx';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CodeReminderPrompt } from '@/components/notifications/CodeReminderPrompt';
import { DirectionsSheet } from '@/components/station/DirectionsSheet';
import { StationSummaryRow } from '@/components/station/StationSummaryRow';
import { Card, CARD_CLASS_NAME } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Note } from '@/components/ui/Note';
import { Text } from '@/components/ui/Text';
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

function InstructionsCard({ isSelf }: { isSelf: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card className="gap-2.5">
      {INSTRUCTION_KEYS.map((key, index) => (
        <View key={key} accessible className="flex-row items-center gap-2.5">
          <View className="h-7 w-7 items-center justify-center rounded-full bg-tint">
            <Text size="caption" weight="bold" maxFontSizeMultiplier={1.3}>
              {index + 1}
            </Text>
          </View>
          <Text className="flex-1">
            {t(`reservation.instructions.${isSelf ? 'self' : 'attended'}.${key}`)}
          </Text>
        </View>
      ))}
    </Card>
  );
}

export function ReservedContent({ order, code }: { order: FuelOrder; code: string }): ReactNode {
  const { t } = useTranslation();
  const isExpiring = useIsPastDeadline(
    Date.parse(order.expiresAt) - EXPIRY_WARNING_SECONDS * 1_000,
  );
  return (
    <>
      <ReservationSteps status="reserved" />
      <ReservationCodeCard order={order} code={code} />
      <StationDirectionsCard station={order.station} />
      <InstructionsCard isSelf={order.station.isSelf} />
      <Note
        icon="shield-checkmark-outline"
        text={t('reservation.holdNote', {
          amount: order.requestedAmount,
          name: formatPaymentMethod(order.paymentMethod),
        })}
      />
      {!isExpiring && <CodeReminderPrompt />}
    </>
  );
}
