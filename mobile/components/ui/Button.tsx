import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { className: 'border-brand bg-brand', color: 'onBrand' },
  secondary: { className: 'border-controlBorder bg-surface', color: 'text' },
  danger: { className: 'border-dangerSurface bg-dangerSurface', color: 'danger' },
  disabled: { className: 'border-border bg-border', color: 'textMuted' },
} as const satisfies Record<string, { className: string; color: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary' | 'danger';
  size?: 'large' | 'small';
  icon?: IconName;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  disabled = false,
  isLoading = false,
  className,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const appearance = VARIANTS[disabled ? 'disabled' : variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      className={clsx(
        'flex-row items-center justify-center gap-2 rounded-full border py-2',
        size === 'large' ? 'min-h-14 px-4' : 'min-h-11 px-5',
        appearance.className,
        className,
      )}
    >
      {isLoading && <ActivityIndicator color={colors[appearance.color]} />}
      {icon && !isLoading && <Icon name={icon} size={20} color={appearance.color} />}
      <Text
        size={size === 'large' ? 'label' : 'body'}
        weight="bold"
        color={appearance.color}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
}
