import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Logo } from '@/components/ui/Logo';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import type { CardPalette } from '@/constants/benefit-artwork';
import { CardBackground } from './CardBackground';

const FIGURE_STYLE = { fontSize: 30, lineHeight: 38 };

interface CardFrameProps {
  palette: CardPalette;
  tier?: string;
  children: ReactNode;
}

/** A card's artwork, wordmark and tier, above its content. */
export function CardFrame({ palette, tier, children }: CardFrameProps): ReactNode {
  return (
    <View className="gap-5 overflow-hidden rounded-card p-5">
      <CardBackground palette={palette} />
      <View className="flex-row items-center gap-1">
        <Logo size={24} dropColor={palette.accentColor} gaugeColor={palette.onAccentColor} />
        <Text size="heading" weight="display" color={palette.textColor} maxFontSizeMultiplier={1}>
          Gadeuk
        </Text>
        <Text
          size="caption"
          weight="bold"
          color={palette.accentColor}
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          className="flex-1 pl-3 text-right uppercase tracking-[2px]"
        >
          {tier}
        </Text>
      </View>
      {children}
    </View>
  );
}

interface CardFaceProps {
  palette: CardPalette;
  tier: string;
  caption: string;
  figure: string;
  leftDetail: string;
  rightDetail: string;
}

export function CardFace({
  palette,
  tier,
  caption,
  figure,
  leftDetail,
  rightDetail,
}: CardFaceProps): ReactNode {
  return (
    <CardFrame palette={palette} tier={tier}>
      <View className="py-1.5">
        <Text size="caption" color={palette.mutedColor}>
          {caption}
        </Text>
        <Text
          weight="bold"
          color={palette.textColor}
          maxFontSizeMultiplier={1.3}
          style={FIGURE_STYLE}
        >
          {figure}
        </Text>
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text size="caption" weight="semibold" color={palette.textColor}>
          {leftDetail}
        </Text>
        <Text size="caption" weight="semibold" color={palette.textColor}>
          {rightDetail}
        </Text>
      </View>
    </CardFrame>
  );
}

export function CardFaceSkeleton(): ReactNode {
  return <SkeletonBlock className="h-[190px] rounded-card" />;
}
