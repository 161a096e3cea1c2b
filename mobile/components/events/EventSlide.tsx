import type { MemberEvent } from '@gadeuk/contracts/events';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getEventSummary } from '@/utils/events';
import { EventArtwork } from './EventArtwork';

export function EventSlide({ event }: { event: MemberEvent }): ReactNode {
  const { t } = useTranslation();
  const summary = getEventSummary(event, t);
  return (
    <Touchable
      aria-label={`${event.title}, ${summary}`}
      onPress={() => router.push(`/events/${event.id}`)}
      className="flex-1 justify-center"
    >
      <EventArtwork imageUrl={event.imageUrl} />
      <View className="w-2/3 pb-4 pl-4">
        <Text size="label" weight="bold" color="onInverse" numberOfLines={1}>
          {event.title}
        </Text>
        <Text size="caption" color="onInverse" numberOfLines={2}>
          {summary}
        </Text>
      </View>
    </Touchable>
  );
}
