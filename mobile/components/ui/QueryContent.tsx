import type { ReactNode } from 'react';
import type { QueryResult } from '@/store/query-result';
import { ConnectionBanner } from './ConnectionBanner';
import { ErrorState } from './ErrorState';
import { ScreenScrollView } from './Screen';

interface QueryContentProps<Data> {
  query: QueryResult<Data>;
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Known data stays on screen when a refresh fails. */
export function QueryContent<Data>({
  query,
  skeleton,
  children,
}: QueryContentProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return skeleton;
}

/** Like `QueryContent`, for `children` that bring their own scroll view and footer. */
export function ScreenQueryContent<Data>({
  offlineMessage,
  ...props
}: QueryContentProps<Data> & { offlineMessage?: string }): ReactNode {
  if (props.query.data !== undefined) return props.children(props.query.data);
  return (
    <ScreenScrollView>
      <ConnectionBanner offlineMessage={offlineMessage} />
      <QueryContent {...props} />
    </ScreenScrollView>
  );
}
