import type { DiscountLine } from '@gadeuk/contracts/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountRow } from '@/components/ui/AmountRow';
import { useLanguage } from '@/hooks/useLanguage';
import { formatWon } from '@/utils/format';
import { getDiscountLineLabel } from '@/utils/order-labels';

/** One row for each line, without a container: the parent sets the gap. */
export function DiscountLines({ lines }: { lines: DiscountLine[] }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  return lines.map((line) => (
    <AmountRow
      key={line.discountId}
      label={getDiscountLineLabel(line, t)}
      note={
        line.type === 'fixed' ? undefined : t(`order.lines.${line.type}`, { value: line.value })
      }
      value={formatWon(-line.amount, language)}
      valueColor="success"
    />
  ));
}
