import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './Card';
import { Text } from './Text';

export function NumberedSteps({ steps }: { steps: string[] }): ReactNode {
  return (
    <Card className="gap-2.5">
      {steps.map((step, index) => (
        <View key={step} accessible className="flex-row items-center gap-2.5">
          <View className="h-7 w-7 items-center justify-center rounded-full bg-tint">
            <Text size="caption" weight="bold" maxFontSizeMultiplier={1.3}>
              {index + 1}
            </Text>
          </View>
          <Text className="flex-1">{step}</Text>
        </View>
      ))}
    </Card>
  );
}
