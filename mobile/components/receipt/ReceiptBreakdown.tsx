import type { FuelOrder } from '@gadeuk/contracts/orders';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DiscountLines } from '@/components/order/DiscountLines';
import { AmountRow } from '@/components/ui/AmountRow';
import { Card } from '@/components/ui/Card';
import { DashedDivider } from '@/components/ui/DashedDivider';
import { Text } from '@/components/ui/Text';
import type { ReceiptRows } from '@/utils/receipt-rows';

export function ReceiptBreakdown({
  station,
  rows,
}: {
  station: FuelOrder['station'];
  rows: ReceiptRows;
}): ReactNode {
  return (
    <Card className="gap-2.5">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text weight="semibold" className="shrink">
          {station.name}
        </Text>
        <Text size="caption" color="textMuted">
          {rows.time}
        </Text>
      </View>
      <DashedDivider />
      <AmountRow {...rows.fuel} />
      <DiscountLines lines={rows.discountLines} />
      {rows.shortfall && <AmountRow {...rows.shortfall} />}
      {rows.total && (
        <>
          <DashedDivider />
          <AmountRow {...rows.total} isEmphasized />
        </>
      )}
    </Card>
  );
}
