import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { type StepRange, stepValue } from '@/utils/amount-input';
import { playHaptic } from '@/utils/haptics';

interface StepperProps {
  value: number;
  range: StepRange;
  decreaseLabel: string;
  increaseLabel: string;
  onChange: (value: number) => void;
  /** Shows the value between the buttons. */
  children: ReactNode;
}

export function Stepper({
  value,
  range,
  decreaseLabel,
  increaseLabel,
  onChange,
  children,
}: StepperProps): ReactNode {
  function handleStep(direction: 1 | -1): void {
    playHaptic('selection');
    onChange(stepValue(value, direction, range));
  }

  return (
    <View className="flex-row items-center justify-between">
      <IconButton
        icon="remove"
        label={decreaseLabel}
        disabled={value <= range.min}
        className="bg-tint"
        onPress={() => handleStep(-1)}
      />
      {children}
      <IconButton
        icon="add"
        label={increaseLabel}
        disabled={value >= range.max}
        className="bg-tint"
        onPress={() => handleStep(1)}
      />
    </View>
  );
}
