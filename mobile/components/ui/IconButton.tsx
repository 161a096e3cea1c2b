import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import type { ColorName } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  color?: ColorName;
}

export function IconButton({
  icon,
  label,
  color,
  className,
  ...props
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      className={clsx('h-11 w-11 items-center justify-center rounded-full', className)}
      {...props}
    >
      <Icon name={icon} size={24} color={props.disabled ? 'textMuted' : color} />
    </Touchable>
  );
}
