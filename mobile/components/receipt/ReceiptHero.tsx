import { calculateSavedAmount, type FuelOrder } from '@gadeuk/contracts/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Entrance } from '@/components/ui/Entrance';
import { IconCircle } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { ORDER_OUTCOME_APPEARANCES } from '@/constants/order-outcomes';
import { useLanguage } from '@/hooks/useLanguage';
import { formatWon } from '@/utils/format';
import { getOrderOutcome } from '@/utils/order-outcome';

function ChargeSummary({ order }: { order: FuelOrder }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const savedAmount = calculateSavedAmount(order.discountLines);
  const pointsEarned = order.pointsEarned ?? 0;
  return (
    <View className="items-center gap-1">
      <Text size="amount" weight="bold">
        {formatWon(order.charged ?? 0, language)}
      </Text>
      <Entrance initialScale={0.8} delayMs={180}>
        <View className="flex-row flex-wrap justify-center gap-1.5">
          {savedAmount > 0 && (
            <Badge tone="success" label={t('receipt.saved', { amount: savedAmount })} />
          )}
          {pointsEarned > 0 && <Badge label={t('receipt.pointsEarned', { count: pointsEarned })} />}
        </View>
      </Entrance>
    </View>
  );
}

/** The charge and the savings, or a description of any outcome other than `completed`. */
export function ReceiptHero({ order }: { order: FuelOrder }): ReactNode {
  const { t } = useTranslation();
  const outcome = getOrderOutcome(order);
  const { icon, tone } = ORDER_OUTCOME_APPEARANCES[outcome];
  return (
    <View className="items-center gap-1.5">
      <Entrance key={outcome} initialScale={0.4}>
        <IconCircle name={icon} tone={tone} />
      </Entrance>
      {outcome === 'completed' ? (
        <ChargeSummary order={order} />
      ) : (
        <View className="gap-1 px-4 pb-1">
          <Text role="heading" size="title" weight="bold" className="text-center">
            {t(`receipt.outcomes.${outcome}.label`)}
          </Text>
          <Text color="textMuted" className="text-center">
            {t(`receipt.outcomes.${outcome}.message`)}
          </Text>
        </View>
      )}
    </View>
  );
}
