import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** A muted remark below a card or a form. */
export function Note({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <View className="flex-row gap-2">
      <Icon name={icon} size={18} color="textMuted" />
      <Text size="caption" color="textMuted" className="flex-1">
        {text}
      </Text>
    </View>
  );
}
