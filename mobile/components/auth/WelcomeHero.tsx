import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Entrance } from '@/components/ui/Entrance';
import { Logo } from '@/components/ui/Logo';
import { Text } from '@/components/ui/Text';

const WORDMARK = 'Gadeuk';
const LARGE_HEADLINE_STYLE = { fontSize: 32, lineHeight: 40 };
/** On a narrower phone, a line of the large headline would wrap. */
const LARGE_HEADLINE_MIN_WIDTH = 360;

export function WelcomeHero(): ReactNode {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const headlineStyle = width >= LARGE_HEADLINE_MIN_WIDTH && LARGE_HEADLINE_STYLE;
  return (
    <View className="grow justify-end overflow-hidden rounded-b-[40px] bg-bar px-7 pb-8 pt-4">
      <View className="absolute -right-24 top-0 opacity-30">
        <Logo size={width * 0.85} dropColor="brandSoft" gaugeColor="bar" />
      </View>
      <Entrance initialScale={0.98}>
        <View className="gap-2.5">
          <View className="-ml-1.5 mb-1 flex-row items-center gap-1">
            <Logo size={52} dropColor="barAccent" gaugeColor="bar" />
            <Text
              size="title"
              weight="display"
              color="onBar"
              maxFontSizeMultiplier={1}
              style={headlineStyle}
            >
              {WORDMARK}
            </Text>
          </View>
          <Text
            role="heading"
            size="title"
            weight="bold"
            color="onBar"
            maxFontSizeMultiplier={1.25}
            style={headlineStyle}
          >
            {t('auth.welcome.headline')}
          </Text>
          <Text color="onBarMuted">{t('auth.welcome.tagline')}</Text>
        </View>
      </Entrance>
    </View>
  );
}
