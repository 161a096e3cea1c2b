import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

export function SectionHeader({
  title,
  trailing,
}: {
  title: string;
  trailing?: ReactNode;
}): ReactNode {
  return (
    <View className="mt-1 flex-row flex-wrap items-center justify-between gap-x-3">
      <Text role="heading" size="heading" weight="bold">
        {title}
      </Text>
      {trailing}
    </View>
  );
}
