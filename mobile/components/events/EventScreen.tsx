import type { MemberEvent } from '@gadeuk/contracts/events';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ConnectionBanner } from '@/components/ui/ConnectionBanner';
import { Header } from '@/components/ui/Header';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { eventsApi } from '@/store/endpoints/events';
import type { QueryResult } from '@/store/query-result';
import { getLastEventDate } from '@/utils/events';
import { EventArtwork } from './EventArtwork';
import { EventBadge } from './EventBadge';
import { EventFooter } from './EventFooter';
import { EventRewardCard } from './EventRewardCard';

/** Has data at once when the event list holds the event. */
function useEvent(eventId: string): QueryResult<MemberEvent> {
  const { currentData, error, refetch } = eventsApi.useGetEventQuery(eventId);
  const { data: events } = eventsApi.endpoints.getEvents.useQueryState();
  return { data: currentData ?? events?.find(({ id }) => id === eventId), error, refetch };
}

function EventSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock className="aspect-[2/1] rounded-card" />
      <SkeletonBlock className="mt-2 h-6 w-3/5 rounded-full" />
      <SkeletonBlock className="h-3.5 w-2/5 rounded-full" />
      <SkeletonBlock className="h-24 rounded-card" />
    </Skeleton>
  );
}

function EventDetails({ event }: { event: MemberEvent }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-4">
      <View className="aspect-[2/1] overflow-hidden rounded-card">
        <EventArtwork imageUrl={event.imageUrl} />
        <View className="absolute left-4 top-4">
          <EventBadge event={event} />
        </View>
      </View>
      <View className="gap-0.5">
        <Text role="heading" size="title" weight="bold">
          {event.title}
        </Text>
        <Text color="textMuted">
          {t('events.period', { startAt: event.startAt, endAt: getLastEventDate(event) })}
        </Text>
      </View>
      <EventRewardCard event={event} />
      <Text>{event.body}</Text>
    </View>
  );
}

export function EventScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const eventQuery = useEvent(id);

  return (
    <Screen>
      <Header title={t('events.detailTitle')} />
      <ScreenScrollView onRefresh={eventQuery.refetch}>
        <ConnectionBanner offlineMessage={t('events.offline')} />
        <QueryContent query={eventQuery} skeleton={<EventSkeleton />}>
          {(event) => <EventDetails event={event} />}
        </QueryContent>
      </ScreenScrollView>
      {eventQuery.data && <EventFooter event={eventQuery.data} />}
    </Screen>
  );
}
