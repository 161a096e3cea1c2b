import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '@/hooks/useTheme';
import { Logo } from './Logo';

const PULSE_DURATION_MS = 1_100;

/** The logo inside two rings that pulse while the user waits. */
export function PulsingDrop({ size }: { size: number }): ReactNode {
  const { colors } = useTheme();
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(withRepeat(withTiming(0.88, { duration: PULSE_DURATION_MS }), -1, true));
  }, [scale]);

  return (
    <View aria-hidden className="items-center justify-center" style={{ width: size, height: size }}>
      <Animated.View style={[StyleSheet.absoluteFill, pulseStyle]}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Circle cx={50} cy={50} r={50} fill={colors.brand} opacity={0.1} />
          <Circle cx={50} cy={50} r={37} fill={colors.brand} opacity={0.14} />
        </Svg>
      </Animated.View>
      <View>
        <Logo size={size / 2} dropColor="brand" gaugeColor="onBrand" />
      </View>
    </View>
  );
}
