import type { ReactNode } from 'react';
import type { ColorName } from '@/constants/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Extends one line of caption text to a 44 pt target. */
const HIT_SLOP = 13;

interface LinkButtonProps {
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** For a label such as "Change" that is unclear out of context. */
  accessibilityLabel?: string;
}

export function LinkButton({
  label,
  onPress,
  color = 'textMuted',
  accessibilityLabel = label,
}: LinkButtonProps): ReactNode {
  return (
    <Touchable aria-label={accessibilityLabel} hitSlop={HIT_SLOP} onPress={() => onPress()}>
      <Text size="caption" color={color} className="underline">
        {label}
      </Text>
    </Touchable>
  );
}
