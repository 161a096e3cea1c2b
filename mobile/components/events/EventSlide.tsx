import type { MemberEvent } from '@gadeuk/contracts/events';
import { router } from 'expo-router';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getEventSummary, getLastEventDate, getRewardLabel } from '@/utils/events';
import { EventArtwork } from './EventArtwork';

export const MIN_SWIPE_DISTANCE = 10;

export function EventSlide({ event }: { event: MemberEvent }): ReactNode {
  const { t } = useTranslation();
  const pressInXRef = useRef(0);

  // A slide moves with the pointer, so the end of a swipe can also count as a press on it.
  function handlePress({ nativeEvent }: GestureResponderEvent): void {
    if (Math.abs(nativeEvent.pageX - pressInXRef.current) > MIN_SWIPE_DISTANCE) return;
    router.push(`/events/${event.id}`);
  }

  return (
    <Touchable
      aria-label={`${event.title}, ${getEventSummary(event, t)}`}
      onPressIn={({ nativeEvent }) => (pressInXRef.current = nativeEvent.pageX)}
      onPress={handlePress}
      className="flex-1 justify-center"
    >
      <EventArtwork imageUrl={event.imageUrl} />
      <View className="w-3/5 pb-4 pl-4">
        <Text size="label" weight="bold" color="onInverse" numberOfLines={1}>
          {event.title}
        </Text>
        <View className="flex-row flex-wrap gap-x-2">
          {event.reward && (
            <Text size="caption" weight="semibold" color="onInverse" numberOfLines={1}>
              {getRewardLabel(event.reward, t)}
            </Text>
          )}
          <Text size="caption" color="onInverse" numberOfLines={1}>
            {t('events.until', { date: getLastEventDate(event) })}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}
