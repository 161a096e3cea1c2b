import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/constants/theme';
import { Button, type ButtonProps } from './Button';
import { IconCircle, type IconName } from './Icon';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

interface MessageSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  primaryAction: ButtonProps;
  secondaryAction?: ButtonProps;
}

/** A confirmation or a result that needs an answer. */
export function MessageSheet({
  isOpen,
  onClose,
  icon,
  tone,
  title,
  message,
  primaryAction,
  secondaryAction,
}: MessageSheetProps): ReactNode {
  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <IconCircle name={icon} tone={tone} />
      <Text role="heading" size="title" weight="bold">
        {title}
      </Text>
      <Text color="textMuted">{message}</Text>
      <View className="mt-2 gap-2.5">
        <Button {...primaryAction} />
        {secondaryAction && <Button variant="secondary" {...secondaryAction} />}
      </View>
    </Sheet>
  );
}
