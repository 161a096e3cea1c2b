import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConnectionBanner } from '@/components/ui/ConnectionBanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen, ScreenList } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { selectConnectionStatus } from '@/store/connection';
import { eventsApi } from '@/store/endpoints/events';
import { useAppSelector } from '@/store/hooks';
import { EventCard, EventCardSkeleton } from './EventCard';

function EventsSkeleton(): ReactNode {
  return (
    <Skeleton>
      <EventCardSkeleton />
      <EventCardSkeleton />
    </Skeleton>
  );
}

export function EventsScreen(): ReactNode {
  const { t } = useTranslation();
  const eventsQuery = eventsApi.useGetEventsQuery();
  const isConnected = useAppSelector(selectConnectionStatus) === 'connected';

  return (
    <Screen>
      <Header title={t('events.title')} />
      <ScreenList
        data={eventsQuery.data}
        renderItem={({ item }) => <EventCard event={item} />}
        onRefresh={eventsQuery.refetch}
        ListHeaderComponent={isConnected ? null : <ConnectionBanner />}
        ListEmptyComponent={
          <QueryContent query={eventsQuery} skeleton={<EventsSkeleton />}>
            {() => (
              <EmptyState
                icon="gift-outline"
                title={t('events.empty.title')}
                message={t('events.empty.message')}
              />
            )}
          </QueryContent>
        }
      />
    </Screen>
  );
}
