import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/constants/theme';
import { Button, type ButtonProps } from './Button';
import { IconCircle, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message: string;
  /** Give `icon` or `illustration`. */
  icon?: IconName;
  tone?: Tone;
  illustration?: ReactNode;
  action?: ButtonProps;
}

export function EmptyState({
  title,
  message,
  icon,
  tone,
  illustration,
  action,
}: EmptyStateProps): ReactNode {
  return (
    <View className="grow items-center justify-center gap-5 px-1 py-8">
      {icon ? <IconCircle name={icon} tone={tone} diameter={104} /> : illustration}
      <View className="gap-2">
        <Text role="heading" size="title" weight="bold" className="text-center">
          {title}
        </Text>
        <Text color="textMuted" className="text-center">
          {message}
        </Text>
      </View>
      {action && <Button size="small" className="min-w-[140px]" {...action} />}
    </View>
  );
}
