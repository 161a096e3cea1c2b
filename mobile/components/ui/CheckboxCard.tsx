import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { playHaptic } from '@/utils/haptics';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CheckboxCardProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function CheckboxCard({ label, isChecked, onChange }: CheckboxCardProps): ReactNode {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => {
        playHaptic('selection');
        onChange(!isChecked);
      }}
      className={clsx(
        'min-h-[60px] flex-row items-center gap-3 rounded-card border bg-surface px-4 py-3',
        isChecked ? 'border-success' : 'border-border',
      )}
    >
      <Icon
        name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
        size={26}
        color={isChecked ? 'success' : 'textMuted'}
      />
      <Text size="label" weight="semibold" className="flex-1">
        {label}
      </Text>
    </Touchable>
  );
}
