import type { MemberEvent } from '@gadeuk/contracts/events';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CARD_CLASS_NAME } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getEventSummary } from '@/utils/events';
import { EventPoster } from './EventPoster';

export function EventCard({ event }: { event: MemberEvent }): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable onPress={() => router.push(`/events/${event.id}`)} className={CARD_CLASS_NAME}>
      <EventPoster event={event} />
      <View className="flex-row items-center gap-2 px-4 py-3.5">
        <Text weight="semibold" className="flex-1">
          {getEventSummary(event, t)}
        </Text>
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </View>
    </Touchable>
  );
}

export function EventCardSkeleton(): ReactNode {
  return (
    <View className={CARD_CLASS_NAME}>
      <SkeletonBlock className="h-[152px]" />
      <SkeletonBlock className="m-4 h-4 w-3/5 rounded-full" />
    </View>
  );
}
