import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PANEL_RADIUS } from '@/constants/theme';

/** The height at the screen's bottom that the tab bar or the home indicator covers. */
export function useBottomInset(): number {
  const isInsideTabs = use(BottomTabBarHeightContext) !== undefined;
  const { bottom } = useSafeAreaInsets();
  return isInsideTabs ? PANEL_RADIUS : bottom;
}
