import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

export function StepIndicator({
  labels,
  currentIndex,
}: {
  labels: string[];
  currentIndex: number;
}): ReactNode {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={labels[currentIndex]}
      aria-valuemin={0}
      aria-valuemax={labels.length}
      aria-valuenow={currentIndex + 1}
      className="flex-row gap-1.5"
    >
      {labels.map((label, index) => (
        <View key={label} className="flex-1 gap-1">
          <ProgressBar fraction={index <= currentIndex ? 1 : 0} />
          <Text
            size="caption"
            weight={index === currentIndex ? 'semibold' : 'regular'}
            color={index === currentIndex ? 'text' : 'textMuted'}
            maxFontSizeMultiplier={1.4}
          >
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
