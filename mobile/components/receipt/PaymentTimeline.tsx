import type { FuelOrder } from '@gadeuk/contracts/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { AmountRow } from '@/components/ui/AmountRow';
import { Card } from '@/components/ui/Card';
import { Entrance } from '@/components/ui/Entrance';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/constants/theme';
import { useChangeEffect } from '@/hooks/useChangeEffect';
import { useLanguage } from '@/hooks/useLanguage';
import { formatMonthDay, formatTime, formatWon } from '@/utils/format';
import { getOrderTime } from '@/utils/order-outcome';
import {
  buildPaymentTimeline,
  type PaymentStep,
  type PaymentStepType,
} from '@/utils/payment-timeline';

const STEP_ICONS: Record<PaymentStepType, { name: IconName; color: ColorName }> = {
  authorized: { name: 'checkmark-circle', color: 'success' },
  capturePending: { name: 'time', color: 'brandStrong' },
  captured: { name: 'checkmark-circle', color: 'success' },
  captureFailed: { name: 'alert-circle', color: 'danger' },
  writtenOff: { name: 'remove-circle', color: 'textMuted' },
  voidScheduled: { name: 'ellipse-outline', color: 'textMuted' },
  voidPending: { name: 'time', color: 'brandStrong' },
  voided: { name: 'checkmark-circle', color: 'success' },
  refundPending: { name: 'time', color: 'brandStrong' },
  refunded: { name: 'checkmark-circle', color: 'success' },
};

function StepRow({ step, orderTime }: { step: PaymentStep; orderTime: string }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();

  function formatStepTime(time: string): string {
    const day = formatMonthDay(time, language);
    const isOnOrderDay = day === formatMonthDay(orderTime, language);
    return isOnOrderDay ? formatTime(time) : `${day} ${formatTime(time)}`;
  }

  return (
    <View className="flex-row items-center gap-2">
      <Entrance initialScale={0.4}>
        <Icon size={20} {...STEP_ICONS[step.type]} />
      </Entrance>
      <View className="flex-1">
        <AmountRow
          label={t(`receipt.steps.${step.type}`)}
          note={step.time ? formatStepTime(step.time) : undefined}
          value={formatWon(step.amount, language)}
          valueColor={step.time ? 'text' : 'textMuted'}
        />
      </View>
    </View>
  );
}

export function PaymentTimeline({ order }: { order: FuelOrder }): ReactNode {
  const { t } = useTranslation();
  const steps = buildPaymentTimeline(order);
  const isMoneyReturned = steps.some(({ type }) => type === 'voided' || type === 'refunded');
  const announcement = steps.map(({ type }) => t(`receipt.steps.${type}`)).join(', ');
  useChangeEffect(announcement, () => AccessibilityInfo.announceForAccessibility(announcement));

  return (
    <Card className="gap-2">
      <View accessible className="flex-row flex-wrap items-baseline gap-x-1.5">
        <Text weight="semibold">{order.paymentMethod.label}</Text>
        <Text size="caption" color="textMuted">
          {t('payment.last4', { last4: order.paymentMethod.last4 })}
        </Text>
      </View>
      <View role="group" aria-label={t('receipt.timeline')} className="gap-2">
        {steps.map((step) => (
          <StepRow key={step.type} step={step} orderTime={getOrderTime(order)} />
        ))}
      </View>
      {isMoneyReturned && (
        <Text size="caption" color="textMuted">
          {t('receipt.voidNote')}
        </Text>
      )}
    </Card>
  );
}
