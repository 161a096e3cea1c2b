// The library calls these components as plain functions: they cannot use hooks or return null.
import type { JSX } from 'react';
import {
  FlexWidget,
  SvgWidget,
  TextWidget,
  type WidgetRepresentation,
} from 'react-native-android-widget';
import { LOGO_DROP_PATH } from '@/components/ui/Logo';
import type { WidgetContent } from './widget-content';
import {
  buildWidgetLayout,
  type WidgetLayout,
  type WidgetPalette,
  type WidgetRow,
  type WidgetTextRow,
} from './widget-layout';

const MIN_MEDIUM_WIDTH_DP = 250;

const FONT_STYLES = {
  regular: { fontWeight: '400' },
  semibold: { fontWeight: '600' },
  bold: { fontWeight: '700' },
  // The name of the font file that app.config.ts copies.
  display: { fontWeight: '700', fontFamily: 'Poppins_700Bold' },
} as const;

function buildLogoSvg({ logo, onLogo }: WidgetPalette): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="64" height="64" viewBox="0 0 64 64">
    <path d="${LOGO_DROP_PATH}" fill="${logo}"/>
    <path d="M18.5 43a13.5 13.5 0 0 1 27 0M32 45l7-6" fill="none" stroke="${onLogo}" stroke-width="4" stroke-linecap="round"/>
    <circle cx="32" cy="45" r="3.6" fill="${onLogo}"/>
  </svg>`;
}

function Header({ layout: { title, badge, palette } }: { layout: WidgetLayout }): JSX.Element {
  return (
    <FlexWidget style={{ width: 'match_parent', flexDirection: 'row', alignItems: 'center' }}>
      <SvgWidget svg={buildLogoSvg(palette)} style={{ width: 22, height: 22 }} />
      <FlexWidget style={{ flex: 1, width: 0, paddingHorizontal: 5 }}>
        {title !== undefined && (
          <TextWidget
            text={title}
            maxLines={1}
            truncate="END"
            allowFontScaling={false}
            style={{ fontSize: 14, color: palette.text, ...FONT_STYLES.semibold }}
          />
        )}
      </FlexWidget>
      {badge !== undefined && (
        <TextWidget
          text={badge}
          maxLines={1}
          allowFontScaling={false}
          style={{
            fontSize: 12,
            color: palette.onLogo,
            backgroundColor: palette.logo,
            borderRadius: 12,
            paddingHorizontal: 10,
            paddingVertical: 3,
            ...FONT_STYLES.semibold,
          }}
        />
      )}
    </FlexWidget>
  );
}

function TextRow({ row, palette }: { row: WidgetTextRow; palette: WidgetPalette }): JSX.Element {
  return (
    <TextWidget
      text={row.text}
      maxLines={row.maxLineCount}
      truncate={row.isNumber ? undefined : 'END'}
      allowFontScaling={false}
      style={{
        width: 'match_parent',
        // Android shrinks text only in a view of a fixed size.
        height: row.isNumber ? Math.ceil(row.fontSize * 1.5) : 'wrap_content',
        adjustsFontSizeToFit: row.isNumber,
        fontSize: row.fontSize,
        color: palette[row.color],
        ...FONT_STYLES[row.weight],
      }}
    />
  );
}

function Row({ row, palette }: { row: WidgetRow; palette: WidgetPalette }): JSX.Element {
  switch (row.type) {
    case 'text':
      return <TextRow row={row} palette={palette} />;
    case 'progress': {
      // The library reads `flex` as an integer.
      const percent = Math.round(row.fraction * 100);
      const barStyle = { width: 0, height: 6, borderRadius: 3 };
      return (
        <FlexWidget
          style={{
            ...barStyle,
            width: 'match_parent',
            flexDirection: 'row',
            marginVertical: 5,
            backgroundColor: palette.track,
          }}
        >
          <FlexWidget style={{ ...barStyle, flex: percent, backgroundColor: palette.accent }} />
          <FlexWidget style={{ ...barStyle, flex: 100 - percent }} />
        </FlexWidget>
      );
    }
    case 'button':
      return (
        <TextWidget
          text={row.text}
          maxLines={1}
          allowFontScaling={false}
          style={{
            width: 'match_parent',
            height: 38,
            marginTop: 8,
            borderRadius: 19,
            backgroundColor: palette.accent,
            textAlign: 'center',
            fontSize: 14,
            color: palette.onAccent,
            ...FONT_STYLES.bold,
          }}
        />
      );
  }
}

function AndroidWidget({ layout }: { layout: WidgetLayout }): JSX.Element {
  return (
    <FlexWidget
      accessibilityLabel={layout.accessibilityLabel}
      clickAction="OPEN_URI"
      clickActionData={{ uri: layout.url }}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        justifyContent: 'space-between',
        padding: 16,
        borderRadius: 22,
        backgroundColor: layout.palette.background,
      }}
    >
      <Header layout={layout} />
      <FlexWidget style={{ width: 'match_parent' }}>
        {layout.rows.map((row, index) => (
          <Row key={index} row={row} palette={layout.palette} />
        ))}
      </FlexWidget>
    </FlexWidget>
  );
}

export function renderAndroidWidget(content: WidgetContent, widthDp: number): WidgetRepresentation {
  const size = widthDp < MIN_MEDIUM_WIDTH_DP ? 'small' : 'medium';
  return {
    light: <AndroidWidget layout={buildWidgetLayout(content, size, 'light')} />,
    dark: <AndroidWidget layout={buildWidgetLayout(content, size, 'dark')} />,
  };
}
