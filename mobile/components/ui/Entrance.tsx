import { type ReactNode, useEffect } from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

const TIMING = { duration: 320, easing: Easing.out(Easing.back(1.4)) };

interface EntranceProps {
  initialScale?: number;
  delayMs?: number;
  children: ReactNode;
}

/** Fades and scales its children in on mount. Reanimated skips the motion under Reduce Motion. */
export function Entrance({ initialScale = 0.94, delayMs = 0, children }: EntranceProps): ReactNode {
  const progress = useSharedValue(0);
  const style = useAnimatedStyle(() => ({
    opacity: Math.min(1, progress.get()),
    transform: [{ scale: initialScale + (1 - initialScale) * progress.get() }],
  }));

  useEffect(() => {
    progress.set(withDelay(delayMs, withTiming(1, TIMING)));
  }, [progress, delayMs]);

  return <Animated.View style={style}>{children}</Animated.View>;
}
