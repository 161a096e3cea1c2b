import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { StationPin } from '@/utils/map-pins';

const PIN_COLORS: Record<StationPin['variant'], { background: ColorName; text: ColorName }> = {
  lowest: { background: 'success', text: 'onSelected' },
  nearest: { background: 'barAccent', text: 'onBarAccent' },
  regular: { background: 'onInverse', text: 'onBrand' },
  muted: { background: 'border', text: 'textMuted' },
};

/** A marker's bitmap is cropped to its view, so each pin has padding for its shadow. */
export function PricePin({
  label,
  variant,
}: {
  label: string;
  variant: StationPin['variant'];
}): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = colors[PIN_COLORS[variant].background];
  return (
    <View className="items-center px-1.5 pt-3">
      <View
        className="rounded-full px-2.5 py-1"
        style={{ backgroundColor, boxShadow: `0 1px 4px 1px ${colors.shadow}` }}
      >
        <Text
          size={variant === 'nearest' ? 'body' : 'caption'}
          weight="bold"
          color={PIN_COLORS[variant].text}
          allowFontScaling={false}
        >
          {label}
        </Text>
      </View>
      <Svg width={12} height={7} style={{ marginTop: -1, zIndex: 1 }}>
        <Path d="M0 0h12L6 7Z" fill={backgroundColor} />
      </Svg>
    </View>
  );
}

export function CountPin({ stationCount }: { stationCount: number }): ReactNode {
  const { colors } = useTheme();
  const diameter = stationCount < 10 ? 34 : 42;
  return (
    <View className="p-1.5">
      <View
        className="items-center justify-center rounded-full border-2 border-surface bg-brand"
        style={{ width: diameter, height: diameter, boxShadow: `0 1px 4px 1px ${colors.shadow}` }}
      >
        <Text size="caption" weight="bold" color="onBrand" allowFontScaling={false}>
          {stationCount}
        </Text>
      </View>
    </View>
  );
}

export function PlacePin(): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width={28} height={36} viewBox="0 0 28 36">
      <Path
        d="M14 34C9 26 2 21 2 14a12 12 0 0 1 24 0c0 7-7 12-12 20Z"
        fill={colors.premium}
        stroke={colors.onInverse}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Circle cx={14} cy={14} r={4.5} fill={colors.onInverse} />
    </Svg>
  );
}
