import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { playHaptic } from '@/utils/haptics';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Pick<TouchableProps, 'className' | 'style' | 'aria-label'> {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox' | 'button';
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Shares its row's width with the other chips. */
  isStretched?: boolean;
}

export function Chip({
  label,
  isSelected,
  onPress,
  role = 'radio',
  leading,
  trailing,
  isStretched,
  className,
  ...props
}: ChipProps): ReactNode {
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
      className={clsx(
        'min-h-11 flex-row items-center justify-center gap-1.5 rounded-full border py-1',
        isStretched ? 'grow px-1' : 'px-4',
        isSelected ? 'border-selected bg-selected' : 'border-controlBorder bg-surface',
        className,
      )}
      {...props}
    >
      {leading}
      <Text
        size="caption"
        weight="semibold"
        color={isSelected ? 'onSelected' : 'text'}
        className="shrink text-center"
      >
        {label}
      </Text>
      {trailing}
    </Touchable>
  );
}
