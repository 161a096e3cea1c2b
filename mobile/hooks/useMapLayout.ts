import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { MapPadding, Size } from '@/utils/map-geometry';

/** The search bar and the filter chips, plus the height of a pin above its anchor. */
const TOP_CONTROLS_HEIGHT = 150;
/** The list button, the nearest station's card and the tab bar's overlap. */
const BOTTOM_CONTROLS_HEIGHT = 200;
/** The part of the tab bar that is below the screen, without the bottom inset. */
const TAB_BAR_HEIGHT = 34;

/** `size` is the part of the map that no control covers. */
export function useMapLayout(): { padding: MapPadding; size: Size } {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  return useMemo(() => {
    const padding = { top: top + TOP_CONTROLS_HEIGHT, bottom: BOTTOM_CONTROLS_HEIGHT };
    const coveredHeight = padding.top + padding.bottom + TAB_BAR_HEIGHT + bottom;
    return { padding, size: { width, height: height - coveredHeight } };
  }, [width, height, top, bottom]);
}
