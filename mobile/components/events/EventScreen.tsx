import type { MemberEvent } from '@gadeuk/contracts/events';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CARD_CLASS_NAME } from '@/components/ui/Card';
import { ConnectionBanner } from '@/components/ui/ConnectionBanner';
import { Header } from '@/components/ui/Header';
import { ListRow } from '@/components/ui/ListRow';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { eventsApi } from '@/store/endpoints/events';
import type { QueryResult } from '@/store/query-result';
import { getLastEventDate } from '@/utils/events';
import { EventCardSkeleton } from './EventCard';
import { EventFooter } from './EventFooter';
import { EventPoster } from './EventPoster';
import { EventRewardCard } from './EventRewardCard';

/** Has data at once when the event list contains the event. */
function useEvent(eventId: string): QueryResult<MemberEvent> {
  const { currentData, error, refetch } = eventsApi.useGetEventQuery(eventId);
  const { data: events } = eventsApi.endpoints.getEvents.useQueryState();
  return { data: currentData ?? events?.find(({ id }) => id === eventId), error, refetch };
}

function EventSkeleton(): ReactNode {
  return (
    <Skeleton>
      <EventCardSkeleton />
      <SkeletonBlock className="h-24 rounded-card" />
      <SkeletonBlock className="mt-2 h-3.5 rounded-full" />
      <SkeletonBlock className="h-3.5 w-3/5 rounded-full" />
    </Skeleton>
  );
}

function EventDetails({ event }: { event: MemberEvent }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <View className={CARD_CLASS_NAME}>
        <EventPoster event={event} />
        <ListRow
          icon="calendar-clear-outline"
          title={t('events.period', { startAt: event.startAt, endAt: getLastEventDate(event) })}
        />
      </View>
      <EventRewardCard event={event} />
      <Text className="px-1 pt-2">{event.body}</Text>
    </>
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
