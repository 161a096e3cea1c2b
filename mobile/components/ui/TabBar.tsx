import { clsx } from 'clsx';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PANEL_RADIUS } from '@/constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TABS = [
  { routeName: 'index', labelKey: 'common.tabs.home', icon: 'home' },
  { routeName: 'map', labelKey: 'common.tabs.map', icon: 'map' },
  { routeName: 'car-wash', labelKey: 'common.tabs.carWash', icon: 'car-sport' },
  { routeName: 'membership', labelKey: 'common.tabs.membership', icon: 'card' },
  { routeName: 'more', labelKey: 'common.tabs.more', icon: 'grid' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    // The negative margin lets the screen show behind the rounded corners.
    <View
      role="tablist"
      className="flex-row rounded-t-panel bg-bar px-1 pt-2.5"
      style={{ marginTop: -PANEL_RADIUS, paddingBottom: Math.max(insets.bottom, 12) }}
    >
      {TABS.map(({ routeName, labelKey, icon }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-label={t(labelKey)}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(routeName)}
            className="grow items-center gap-0.5"
          >
            <View
              className={clsx(
                'h-[30px] w-12 items-center justify-center rounded-full',
                isSelected ? 'bg-barAccent' : 'bg-bar',
              )}
            >
              <Icon
                name={isSelected ? icon : `${icon}-outline`}
                color={isSelected ? 'onBarAccent' : 'onBarMuted'}
              />
            </View>
            <Text
              size="footnote"
              weight="semibold"
              color={isSelected ? 'onBar' : 'onBarMuted'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.15}
            >
              {t(labelKey)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
