import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { ConnectionBanner } from '@/components/ui/ConnectionBanner';
import { ScreenScrollView } from '@/components/ui/Screen';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';

export function StationRowPlaceholder(): ReactNode {
  return (
    <View className="flex-row items-center gap-3">
      <SkeletonBlock className="h-11 w-11 rounded-field" />
      <View className="flex-1 gap-2">
        <SkeletonBlock className="h-3.5 w-2/5 rounded-full" />
        <SkeletonBlock className="h-3 w-4/5 rounded-full" />
      </View>
    </View>
  );
}

export function DiscountCardPlaceholder(): ReactNode {
  return (
    <Card className="gap-4">
      {['w-3/5', 'w-2/5', 'w-1/2', 'w-2/5'].map((widthClassName, index) => (
        <View key={index} className="flex-row justify-between">
          <SkeletonBlock className={`h-3.5 rounded-full ${widthClassName}`} />
          <SkeletonBlock className="h-3.5 w-16 rounded-full" />
        </View>
      ))}
    </Card>
  );
}

export function FuelOrderSkeleton(): ReactNode {
  return (
    <ScreenScrollView>
      <ConnectionBanner />
      <Skeleton>
        <StationRowPlaceholder />
        <View className="flex-row gap-1.5">
          <SkeletonBlock className="h-11 flex-1 rounded-full" />
          <SkeletonBlock className="h-11 flex-1 rounded-full" />
          <SkeletonBlock className="h-11 flex-1 rounded-full" />
        </View>
        <Card className="items-center gap-5">
          <SkeletonBlock className="h-10 w-full rounded-full" />
          <SkeletonBlock className="h-10 w-1/2 rounded-field" />
          <SkeletonBlock className="h-10 w-full rounded-full" />
        </Card>
        <DiscountCardPlaceholder />
      </Skeleton>
    </ScreenScrollView>
  );
}
