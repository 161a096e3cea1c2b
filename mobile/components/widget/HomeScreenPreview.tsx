import type { Settings } from '@gadeuk/contracts/settings';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { shallowEqual } from 'react-redux';
import { Entrance } from '@/components/ui/Entrance';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Logo } from '@/components/ui/Logo';
import { WALLPAPER_COLORS } from '@/constants/wallpaper-colors';
import { useServerTime } from '@/hooks/useServerTime';
import { useTheme } from '@/hooks/useTheme';
import { selectWidgetSource } from '@/store/device-sync/update-widget';
import { useAppSelector } from '@/store/hooks';
import { buildWidgetContent } from '@/widgets/widget-content';
import { buildWidgetLayout } from '@/widgets/widget-layout';
import { WidgetPreview } from './WidgetPreview';

const CLOCK_INTERVAL_MS = 5_000;
const APP_ICON_CLASS_NAME =
  'aspect-square w-[40%] max-w-16 items-center justify-center rounded-field';

function Wallpaper(): ReactNode {
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id="wallpaper" x1="0" y1="0" x2="0.6" y2="1">
          <Stop offset="0" stopColor={WALLPAPER_COLORS.gradientStart} />
          <Stop offset="1" stopColor={WALLPAPER_COLORS.gradientEnd} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#wallpaper)" />
    </Svg>
  );
}

function AppIcon({ icon }: { icon: IconName }): ReactNode {
  return (
    <View className={APP_ICON_CLASS_NAME} style={{ backgroundColor: WALLPAPER_COLORS.appIcon }}>
      <Icon name={icon} color="onInverseMuted" />
    </View>
  );
}

function AppIcons(): ReactNode {
  return (
    <View className="flex-1 justify-around">
      <View className="flex-row justify-around">
        <View className={clsx(APP_ICON_CLASS_NAME, 'bg-brand')}>
          <Logo size={26} />
        </View>
        <AppIcon icon="navigate" />
      </View>
      <View className="flex-row justify-around">
        <AppIcon icon="musical-notes" />
        <AppIcon icon="call" />
      </View>
    </View>
  );
}

/** Both widget sizes on a home screen, with the user's own data. `settings` may be unsaved. */
export function HomeScreenPreview({ settings }: { settings: Settings }): ReactNode {
  const { t } = useTranslation();
  const { colorScheme } = useTheme();
  const now = useServerTime(CLOCK_INTERVAL_MS);
  const source = useAppSelector(selectWidgetSource, shallowEqual);
  const content = buildWidgetContent({ ...source, settings }, now, t);
  const mediumLayout = buildWidgetLayout(content, 'medium', colorScheme);

  return (
    <View
      accessible
      role="img"
      aria-label={t('widget.previewLabel', { description: mediumLayout.accessibilityLabel })}
      className="overflow-hidden rounded-[32px]"
    >
      <Wallpaper />
      <Entrance key={settings.widgetContent}>
        <View className="gap-3 p-3.5">
          <WidgetPreview layout={mediumLayout} />
          <View className="flex-row gap-3">
            <View className="w-[156px]">
              <WidgetPreview layout={buildWidgetLayout(content, 'small', colorScheme)} />
            </View>
            <AppIcons />
          </View>
        </View>
      </Entrance>
    </View>
  );
}
