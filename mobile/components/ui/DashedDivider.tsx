import type { ReactNode } from 'react';
import Svg, { Line } from 'react-native-svg';
import { useTheme } from '@/hooks/useTheme';

/** Drawn as SVG, because iOS draws no dashed border on a single side of a view. */
export function DashedDivider(): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width="100%" height={2}>
      <Line
        x1={0}
        y1={1}
        x2="100%"
        y2={1}
        stroke={colors.border}
        strokeWidth={1.5}
        strokeDasharray="4 4"
      />
    </Svg>
  );
}
