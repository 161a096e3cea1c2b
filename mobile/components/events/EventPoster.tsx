import type { MemberEvent } from '@gadeuk/contracts/events';
import { countDaysBetween } from '@gadeuk/contracts/seoul-time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { useSeoulDate } from '@/hooks/useSeoulDate';
import { getLastEventDate } from '@/utils/events';
import { EventArtwork } from './EventArtwork';

function EventBadge({ event }: { event: MemberEvent }): ReactNode {
  const { t } = useTranslation();
  const dayCount = countDaysBetween(useSeoulDate(), getLastEventDate(event));

  if (event.status === 'ended' || dayCount < 0)
    return <Badge tone="neutral" label={t('events.badges.ended')} />;
  if (event.joinedByMe) return <Badge tone="success" label={t('events.badges.joined')} />;
  if (dayCount === 0) return <Badge tone="danger" label={t('events.badges.lastDay')} />;
  return <Badge label={t('events.badges.daysLeft', { count: dayCount })} />;
}

/** The event's image, with its status and title. */
export function EventPoster({ event }: { event: MemberEvent }): ReactNode {
  return (
    <View>
      <EventArtwork imageUrl={event.imageUrl} />
      <View className="min-h-[152px] w-[62%] items-start justify-between gap-3 py-4 pl-4">
        <EventBadge event={event} />
        <Text
          role="heading"
          size="title"
          weight="bold"
          color="onInverse"
          maxFontSizeMultiplier={1.3}
        >
          {event.title}
        </Text>
      </View>
    </View>
  );
}
