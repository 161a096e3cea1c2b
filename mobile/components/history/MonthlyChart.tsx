import type { OrderSummary } from '@gadeuk/contracts/orders';
import { clsx } from 'clsx';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLanguage } from '@/hooks/useLanguage';
import { formatMonth, formatWon } from '@/utils/format';
import { playHaptic } from '@/utils/haptics';

const MAX_BAR_HEIGHT = 116;
const MIN_SEGMENT_HEIGHT = 4;

type MonthlyTotal = OrderSummary['monthlyTotals'][number];

interface MonthBarProps {
  total: MonthlyTotal;
  /** The amount of the tallest bar. */
  maxAmount: number;
  isSelected: boolean;
  onPress: () => void;
}

/** The amount charged, with the amount saved stacked on it. */
function MonthBar({ total, maxAmount, isSelected, onPress }: MonthBarProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { month, chargedAmount, savedAmount } = total;
  const unselectedClassName = chargedAmount > 0 ? 'bg-brandSoft' : 'bg-border';

  function calculateHeight(amount: number): number {
    return Math.max(MIN_SEGMENT_HEIGHT, (amount / maxAmount) * MAX_BAR_HEIGHT);
  }

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={t('receipt.history.monthTotals', {
        month: formatMonth(month, 'long', language),
        chargedAmount,
        savedAmount,
      })}
      onPress={onPress}
      className="min-h-11 flex-1 justify-end gap-0.5 px-1.5"
    >
      {savedAmount > 0 && (
        <View
          className="rounded-t-lg bg-success"
          style={{ height: calculateHeight(savedAmount) }}
        />
      )}
      <View
        className={clsx(
          savedAmount > 0 ? 'rounded-b-lg' : 'rounded-lg',
          isSelected ? 'bg-brand' : unselectedClassName,
        )}
        style={{ height: calculateHeight(chargedAmount) }}
      />
      <Text
        size="caption"
        weight={isSelected ? 'semibold' : 'regular'}
        color={isSelected ? 'text' : 'textMuted'}
        maxFontSizeMultiplier={1.3}
        className="-mx-1.5 mt-0.5 text-center"
      >
        {formatMonth(month, 'short', language)}
      </Text>
    </Touchable>
  );
}

export function MonthlyChart({ totals }: { totals: MonthlyTotal[] }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [selectedMonth, setSelectedMonth] = useState<string>();
  const selectedTotal = totals.find(({ month }) => month === selectedMonth) ?? totals.at(-1)!;
  const maxAmount = Math.max(1, ...totals.map((total) => total.chargedAmount + total.savedAmount));

  function selectMonth(month: string): void {
    playHaptic('selection');
    setSelectedMonth(month);
  }

  return (
    <Card className="gap-3">
      <View accessible className="flex-row flex-wrap items-start justify-between gap-x-3">
        <View>
          <Text size="caption" color="textMuted">
            {t('receipt.history.spentIn', {
              month: formatMonth(selectedTotal.month, 'long', language),
            })}
          </Text>
          <Text size="title" weight="bold">
            {formatWon(selectedTotal.chargedAmount, language)}
          </Text>
        </View>
        {selectedTotal.savedAmount > 0 && (
          <Badge
            tone="success"
            label={t('receipt.history.saved', { amount: selectedTotal.savedAmount })}
          />
        )}
      </View>
      <View role="radiogroup" className="-mx-1.5 flex-row">
        {totals.map((total) => (
          <MonthBar
            key={total.month}
            total={total}
            maxAmount={maxAmount}
            isSelected={total === selectedTotal}
            onPress={() => selectMonth(total.month)}
          />
        ))}
      </View>
    </Card>
  );
}
