import type { User } from '@gadeuk/contracts/accounts';
import type { ReactNode } from 'react';
import { ConnectionBanner } from '@/components/ui/ConnectionBanner';
import { ErrorState } from '@/components/ui/ErrorState';
import { ScreenScrollView } from '@/components/ui/Screen';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { useCachedQuery } from '@/hooks/useCachedQuery';

function StepSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock className="mt-4 h-6 w-3/5 rounded-full" />
      <SkeletonBlock className="h-6 w-4/5 rounded-full" />
      <SkeletonBlock className="mt-4 h-14 rounded-field" />
      <SkeletonBlock className="h-14 rounded-field" />
    </Skeleton>
  );
}

/** Like `QueryContent`, for steps that bring their own scroll view and footer. */
export function UserContent({ children }: { children: (user: User) => ReactNode }): ReactNode {
  const { data: user, error, refetch } = useCachedQuery('user');
  if (user) return children(user);
  return (
    <ScreenScrollView>
      <ConnectionBanner />
      {error ? <ErrorState error={error} onRetry={refetch} /> : <StepSkeleton />}
    </ScreenScrollView>
  );
}
