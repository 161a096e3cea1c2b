import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { playHaptic } from '@/utils/haptics';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  options: { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <View role="radiogroup" className="flex-row rounded-full bg-background p-1">
      {options.map(({ value, label }) => (
        <Touchable
          key={value}
          role="radio"
          aria-checked={value === selectedValue}
          hitSlop={{ top: 4, bottom: 4 }}
          onPress={() => {
            playHaptic('selection');
            onSelect(value);
          }}
          className={clsx(
            'min-h-9 flex-1 items-center justify-center rounded-full border px-1',
            value === selectedValue
              ? 'border-controlBorder bg-surface'
              : 'border-background bg-background',
          )}
        >
          <Text
            weight="semibold"
            color={value === selectedValue ? 'text' : 'textMuted'}
            maxFontSizeMultiplier={1.4}
            className="text-center"
          >
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
