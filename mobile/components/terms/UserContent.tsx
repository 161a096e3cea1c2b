import type { User } from '@gadeuk/contracts/accounts';
import type { ReactNode } from 'react';
import { ScreenQueryContent } from '@/components/ui/QueryContent';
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

export function UserContent({ children }: { children: (user: User) => ReactNode }): ReactNode {
  const userQuery = useCachedQuery('user');
  return (
    <ScreenQueryContent query={userQuery} skeleton={<StepSkeleton />}>
      {children}
    </ScreenQueryContent>
  );
}
