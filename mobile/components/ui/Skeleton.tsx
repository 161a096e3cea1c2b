import { clsx } from 'clsx';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { CardList } from './Card';

const PULSE_DURATION_MS = 800;

/** Pulses its `SkeletonBlock`s together, and reads as "Loading". */
export function Skeleton({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible aria-busy aria-label={t('common.loading')} style={pulseStyle}>
      <View className="gap-3">{children}</View>
    </Animated.View>
  );
}

/** `className` gives the size and the radius. */
export function SkeletonBlock({ className }: { className: string }): ReactNode {
  return <View className={clsx('bg-border', className)} />;
}

export function ListSkeleton({ rowCount = 3 }: { rowCount?: number }): ReactNode {
  return (
    <Skeleton>
      <CardList>
        {Array.from({ length: rowCount }, (_value, index) => (
          <View key={index} className="flex-row items-center gap-3 p-4">
            <SkeletonBlock className="h-11 w-11 rounded-field" />
            <View className="flex-1 gap-2">
              <SkeletonBlock className="h-3.5 w-3/5 rounded-full" />
              <SkeletonBlock className="h-3 w-2/5 rounded-full" />
            </View>
          </View>
        ))}
      </CardList>
    </Skeleton>
  );
}
