import type { MemberEvent } from '@gadeuk/contracts/events';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { Carousel, type CarouselPanGesture, Pagination } from 'react-native-reanimated-carousel';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { GUTTER } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { eventsApi } from '@/store/endpoints/events';
import { EventSlide, MIN_SWIPE_DISTANCE } from './EventSlide';

const MAX_SLIDE_COUNT = 8;
const TEXT_HEIGHT = 60;
const PADDING_HEIGHT = 40;

/** Leaves vertical drags to the scroll view around the carousel. */
function configurePanGesture(gesture: CarouselPanGesture): void {
  gesture.activeOffsetX([-MIN_SWIPE_DISTANCE, MIN_SWIPE_DISTANCE]);
}

function EventCarousel({ events }: { events: MemberEvent[] }): ReactNode {
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const progress = useSharedValue(0);
  const hasSeveralEvents = events.length > 1;
  const dotStyle = { width: 6, height: 6, borderRadius: 3, backgroundColor: colors.onInverse };

  return (
    <View className="overflow-hidden rounded-card">
      <Carousel
        data={events}
        renderItem={({ item }) => <EventSlide event={item} />}
        loop={hasSeveralEvents}
        scrollEnabled={hasSeveralEvents}
        progress={progress}
        onConfigurePanGesture={configurePanGesture}
        style={{ width: width - 2 * GUTTER, height: PADDING_HEIGHT + TEXT_HEIGHT * fontScale }}
      />
      {hasSeveralEvents && (
        <View aria-hidden className="absolute bottom-3.5 left-4" style={{ pointerEvents: 'none' }}>
          <Pagination
            count={events.length}
            progress={progress}
            containerStyle={{ gap: 0 }}
            dotStyle={{ ...dotStyle, opacity: 0.5 }}
            activeDotStyle={{ ...dotStyle, width: 16, opacity: 1 }}
          />
        </View>
      )}
    </View>
  );
}

/** Renders nothing without an active event, or when the events fail to load. */
export function EventsBanner(): ReactNode {
  const { data: events, error } = eventsApi.useGetEventsQuery();
  if (events?.length) return <EventCarousel events={events.slice(0, MAX_SLIDE_COUNT)} />;
  if (events || error) return null;
  return (
    <Skeleton>
      <SkeletonBlock className="h-[100px] rounded-card" />
    </Skeleton>
  );
}
