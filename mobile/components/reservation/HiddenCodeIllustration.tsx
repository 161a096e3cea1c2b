import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Rect } from 'react-native-svg';
import { Entrance } from '@/components/ui/Entrance';
import { IconCircle, type IconName } from '@/components/ui/Icon';
import { useTheme } from '@/hooks/useTheme';

const DOT_POSITIONS = [52, 69, 86, 114, 131, 148];

/** The code card in miniature, with dots for its digits. */
export function HiddenCodeIllustration({ icon }: { icon: IconName }): ReactNode {
  const { colors } = useTheme();
  return (
    <Entrance>
      <Svg aria-hidden width={200} height={144}>
        <Circle cx={100} cy={72} r={72} fill={colors.tint} />
        <G transform="rotate(-6 100 72)">
          <Rect x={26} y={32} width={148} height={80} rx={16} fill={colors.inverseTrack} />
          {DOT_POSITIONS.map((x) => (
            <Circle key={x} cx={x} cy={64} r={5.5} fill={colors.onInverseMuted} />
          ))}
          <Rect x={46} y={88} width={108} height={5} rx={2.5} fill={colors.inverse} />
        </G>
      </Svg>
      <View className="absolute bottom-3 right-2">
        <IconCircle name={icon} tone="brand" diameter={52} />
      </View>
    </Entrance>
  );
}
