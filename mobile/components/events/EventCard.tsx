import type { MemberEvent } from '@gadeuk/contracts/events';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CARD_CLASS_NAME } from '@/components/ui/Card';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getEventSummary } from '@/utils/events';
import { EventArtwork } from './EventArtwork';
import { EventBadge } from './EventBadge';

export function EventCard({ event }: { event: MemberEvent }): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable onPress={() => router.push(`/events/${event.id}`)} className={CARD_CLASS_NAME}>
      <View className="aspect-[5/2]">
        <EventArtwork imageUrl={event.imageUrl} />
        <View className="absolute left-4 top-4">
          <EventBadge event={event} />
        </View>
      </View>
      <View className="gap-0.5 px-4 py-3">
        <Text size="label" weight="bold">
          {event.title}
        </Text>
        <Text size="caption" color="textMuted">
          {getEventSummary(event, t)}
        </Text>
      </View>
    </Touchable>
  );
}

export function EventCardSkeleton(): ReactNode {
  return (
    <View className={CARD_CLASS_NAME}>
      <SkeletonBlock className="aspect-[5/2]" />
      <View className="gap-2 p-4">
        <SkeletonBlock className="h-4 w-2/5 rounded-full" />
        <SkeletonBlock className="h-3 w-3/5 rounded-full" />
      </View>
    </View>
  );
}
