import type { MemberEvent } from '@gadeuk/contracts/events';
import { router } from 'expo-router';
import { type ReactNode, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/hooks/useTheme';
import { getEventSummary } from '@/utils/events';
import { EventArtwork } from './EventArtwork';

/** Keeps white text at 4.5:1, even on a white image. */
function TextScrim(): ReactNode {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden className="absolute inset-0">
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId}>
            <Stop offset={0.62} stopColor={colors.onBrand} stopOpacity={0.6} />
            <Stop offset={0.82} stopColor={colors.onBrand} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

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
      <TextScrim />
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
