import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Logo } from '@/components/ui/Logo';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text, type TextProps } from '@/components/ui/Text';
import type { WidgetLayout, WidgetPalette, WidgetRow } from '@/widgets/widget-layout';

interface WidgetTextProps extends Omit<TextProps, 'color'> {
  fontSize: number;
  color: string;
}

/** Like the widgets' own text, it does not follow the font scale. */
function WidgetText({ fontSize, color, ...props }: WidgetTextProps): ReactNode {
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      style={{ fontSize, lineHeight: Math.round(fontSize * 1.3), color }}
      {...props}
    />
  );
}

function Row({ row, palette }: { row: WidgetRow; palette: WidgetPalette }): ReactNode {
  switch (row.type) {
    case 'text':
      return (
        <WidgetText
          adjustsFontSizeToFit={row.isNumber}
          numberOfLines={row.maxLineCount}
          fontSize={row.fontSize}
          weight={row.weight}
          color={palette[row.color]}
        >
          {row.text}
        </WidgetText>
      );
    case 'progress':
      return (
        <View className="py-1.5">
          <ProgressBar fraction={row.fraction} />
        </View>
      );
    case 'button':
      return (
        <View className="mt-2 h-[38px] items-center justify-center rounded-full bg-brand">
          <WidgetText fontSize={14} weight="bold" color={palette.onAccent}>
            {row.text}
          </WidgetText>
        </View>
      );
  }
}

/** Draws a widget's layout with React Native views, at the height of an iOS widget. */
export function WidgetPreview({ layout }: { layout: WidgetLayout }): ReactNode {
  const { palette, title, badge, rows } = layout;
  const isLogoAmber = palette.logo === palette.accent;
  return (
    <View
      className="h-[152px] justify-between rounded-panel p-4"
      style={{ backgroundColor: palette.background }}
    >
      <View className="flex-row items-center gap-1">
        <Logo
          size={22}
          dropColor={isLogoAmber ? 'brand' : 'onBrand'}
          gaugeColor={isLogoAmber ? 'onBrand' : 'brand'}
        />
        <WidgetText fontSize={14} weight="semibold" color={palette.text} className="flex-1">
          {title}
        </WidgetText>
        {badge !== undefined && (
          <View className="rounded-full px-2.5 py-1" style={{ backgroundColor: palette.logo }}>
            <WidgetText fontSize={12} weight="semibold" color={palette.onLogo}>
              {badge}
            </WidgetText>
          </View>
        )}
      </View>
      <View>
        {rows.map((row, index) => (
          <Row key={index} row={row} palette={palette} />
        ))}
      </View>
    </View>
  );
}
