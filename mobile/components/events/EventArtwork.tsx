import { Image } from 'expo-image';
import { type ReactNode, useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { SCRIM_COLOR } from '@/constants/benefit-artwork';
import { useTheme } from '@/hooks/useTheme';

function FallbackArtwork(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Svg
      role="img"
      aria-label={t('events.imageFailed')}
      width="100%"
      height="100%"
      viewBox="0 0 240 120"
      preserveAspectRatio="xMaxYMid slice"
    >
      <Circle cx={206} cy={60} r={61} fill={colors.brand} opacity={0.1} />
      <Circle cx={198} cy={60} r={40} fill={colors.brand} opacity={0.14} />
      <Rect x={181} y={60} width={34} height={23} rx={3} fill={colors.brand} />
      <Rect x={178} y={48} width={40} height={10} rx={3} fill={colors.brand} />
      <Path
        d="M198 83V47c-3-10-9-13-12-10-4 4 1 10 12 10s16-6 12-10c-3-3-9 0-12 10"
        fill="none"
        stroke={colors.onInverse}
        strokeWidth={3.5}
        strokeLinejoin="round"
      />
    </Svg>
  );
}

/** Keeps white text on the left readable, even on a light image. */
function TextScrim(): ReactNode {
  const gradientId = useId();
  return (
    <View aria-hidden className="absolute inset-0">
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId}>
            <Stop offset={0.52} stopColor={SCRIM_COLOR} stopOpacity={0.55} />
            <Stop offset={0.76} stopColor={SCRIM_COLOR} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

/** Fills its parent with the event's image, or with a drawn gift when the image fails to load. */
export function EventArtwork({ imageUrl }: { imageUrl: string }): ReactNode {
  const [failedUrl, setFailedUrl] = useState<string>();
  return (
    <View className="absolute inset-0 bg-inverse" style={{ pointerEvents: 'none' }}>
      {failedUrl === imageUrl ? (
        <FallbackArtwork />
      ) : (
        <Image
          source={imageUrl}
          accessibilityLabel=""
          contentFit="cover"
          contentPosition="right"
          onError={() => setFailedUrl(imageUrl)}
          style={StyleSheet.absoluteFill}
        />
      )}
      <TextScrim />
    </View>
  );
}
