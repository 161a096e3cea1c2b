import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';

function RowsSkeleton({ rowCount }: { rowCount: number }): ReactNode {
  return (
    <Card className="gap-4">
      {Array.from({ length: rowCount }, (_value, index) => (
        <View key={index} className="flex-row justify-between">
          <SkeletonBlock className="h-4 w-2/5 rounded-full" />
          <SkeletonBlock className="h-4 w-1/5 rounded-full" />
        </View>
      ))}
    </Card>
  );
}

export function ReceiptSkeleton(): ReactNode {
  return (
    <Skeleton>
      <View className="items-center gap-2.5">
        <SkeletonBlock className="h-14 w-14 rounded-full" />
        <SkeletonBlock className="h-9 w-40 rounded-full" />
        <SkeletonBlock className="h-6 w-56 rounded-full" />
      </View>
      <RowsSkeleton rowCount={6} />
      <RowsSkeleton rowCount={4} />
    </Skeleton>
  );
}
