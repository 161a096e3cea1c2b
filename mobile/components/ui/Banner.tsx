import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TONES } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  tone: 'tint' | 'success' | 'danger' | 'inverse';
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

export function Banner({ tone, icon, title, message, action }: BannerProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  const accentColor = tone === 'inverse' ? 'brand' : foreground;
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? [title, message].filter(Boolean).join('. ') : undefined);

  return (
    <View
      className="flex-row items-center gap-3 rounded-2xl px-4 py-3"
      style={{ backgroundColor: colors[background] }}
    >
      <Icon name={icon} color={accentColor} />
      <View
        accessible
        role={isAlert ? 'alert' : undefined}
        aria-live={isAlert ? 'off' : 'polite'}
        className="flex-1"
      >
        <Text weight="semibold" color={foreground}>
          {title}
        </Text>
        {message !== undefined && (
          <Text size="caption" color={tone === 'inverse' ? 'onInverseMuted' : 'textMuted'}>
            {message}
          </Text>
        )}
      </View>
      {action && (
        <Touchable hitSlop={13} className="max-w-[35%]" onPress={() => action.onPress()}>
          <Text
            size="caption"
            weight="bold"
            color={accentColor}
            maxFontSizeMultiplier={1.4}
            className="text-right underline"
          >
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
