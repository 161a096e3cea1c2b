import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { ReceiptRows } from '@/utils/receipt-rows';

/** The numbers that support and an expense claim ask for. */
export function ReceiptDetails({ rows }: { rows: ReceiptRows['details'] }): ReactNode {
  return (
    <Card className="gap-2">
      {rows.map(({ label, value }) => (
        <View key={label} accessible className="flex-row justify-between gap-4">
          <Text size="caption" color="textMuted" className="max-w-[50%]">
            {label}
          </Text>
          <Text selectable size="caption" className="flex-1 text-right">
            {value}
          </Text>
        </View>
      ))}
    </Card>
  );
}
