import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '@/constants/theme';
import { Text } from './Text';

interface AmountRowProps {
  label: string;
  /** Muted text after the label, such as a rate. */
  note?: string;
  value: string;
  valueColor?: ColorName;
  isEmphasized?: boolean;
}

/** A line of a breakdown or a receipt: a label at the left and its value at the right. */
export function AmountRow({
  label,
  note,
  value,
  valueColor,
  isEmphasized,
}: AmountRowProps): ReactNode {
  return (
    <View accessible className="flex-row items-start justify-between gap-3">
      <View className="flex-1 flex-row flex-wrap items-baseline gap-x-1.5">
        <Text weight={isEmphasized ? 'semibold' : 'regular'}>{label}</Text>
        {note !== undefined && (
          <Text size="caption" color="textMuted">
            {note}
          </Text>
        )}
      </View>
      <Text weight="bold" color={valueColor} className="max-w-[65%] text-right">
        {value}
      </Text>
    </View>
  );
}
