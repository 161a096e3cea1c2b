import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { isLocationOff } from '@/utils/location';
import type { MapPadding, Size } from '@/utils/map-geometry';
import { useLocationPermission } from './useLocationPermission';

/** The search bar and the filter chips, plus the height of a pin above its anchor. */
const TOP_CONTROLS_HEIGHT = 150;
const LOCATION_PROMPT_HEIGHT = 64;
/** The list button, the nearest station's card and the tab bar's overlap. */
const BOTTOM_CONTROLS_HEIGHT = 200;
/** The part of the tab bar that is below the screen, without the bottom inset. */
const TAB_BAR_HEIGHT = 34;
/** In a split-screen window, the controls can cover the whole map. */
const MIN_VISIBLE_HEIGHT = 120;

/** `size` is the part of the map that no control covers. */
export function useMapLayout(): { padding: MapPadding; size: Size } {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const { permission } = useLocationPermission();
  const promptHeight = isLocationOff(permission) ? LOCATION_PROMPT_HEIGHT : 0;
  return useMemo(() => {
    const padding = {
      top: top + TOP_CONTROLS_HEIGHT + promptHeight,
      bottom: BOTTOM_CONTROLS_HEIGHT,
    };
    const coveredHeight = padding.top + padding.bottom + TAB_BAR_HEIGHT + bottom;
    return {
      padding,
      size: { width, height: Math.max(MIN_VISIBLE_HEIGHT, height - coveredHeight) },
    };
  }, [width, height, top, bottom, promptHeight]);
}
