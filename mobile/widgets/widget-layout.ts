// Sizes and colours are resolved here, so that the iOS view, the Android view and the preview only draw.
import { type ColorName, COLORS, type ColorScheme, type FONT_FAMILIES } from '@/constants/theme';
import { groupDigits } from '@/utils/format';
import type { WidgetContent } from './widget-content';

/** Must equal the widget's name in app.config.ts. */
export const WIDGET_NAME = 'GadeukWidget';

export type WidgetSize = 'small' | 'medium';
type HexColor = `#${string}`;
type PaletteRole =
  'background' | 'text' | 'muted' | 'logo' | 'onLogo' | 'accent' | 'onAccent' | 'track';
export type WidgetPalette = Record<PaletteRole, HexColor>;

export interface WidgetTextRow {
  type: 'text';
  text: string;
  fontSize: number;
  weight: keyof typeof FONT_FAMILIES;
  color: 'text' | 'muted';
  maxLineCount: number;
  /** A number that is too wide shrinks. Other text is truncated. */
  isNumber: boolean;
}

export type WidgetRow =
  WidgetTextRow | { type: 'progress'; fraction: number } | { type: 'button'; text: string };

export interface WidgetLayout {
  url: string;
  accessibilityLabel: string;
  palette: WidgetPalette;
  /** Beside the logo. */
  title?: string;
  badge?: string;
  rows: WidgetRow[];
}

const HEADLINE_FONT_SIZES = {
  code: { small: 28, medium: 52 },
  figure: { small: 24, medium: 34 },
  sentence: { small: 14, medium: 17 },
};
const HEADLINE_WEIGHTS = { code: 'display', figure: 'bold', sentence: 'semibold' } as const;

function buildPalette(tone: WidgetContent['tone'], colorScheme: ColorScheme): WidgetPalette {
  const colors = COLORS[colorScheme] as Record<ColorName, HexColor>;
  const toneColors = {
    brand: { background: colors.brand, text: colors.onBrand, muted: colors.onBrandMuted },
    surface: { background: colors.surface, text: colors.text, muted: colors.textMuted },
    inverse: { background: colors.inverse, text: colors.onInverse, muted: colors.onInverseMuted },
  };
  const isDarkBackground = tone === 'inverse' || (tone === 'surface' && colorScheme === 'dark');
  return {
    ...toneColors[tone],
    logo: isDarkBackground ? colors.brand : colors.onBrand,
    onLogo: isDarkBackground ? colors.onBrand : colors.brand,
    accent: colors.brand,
    onAccent: colors.onBrand,
    track: colors.border,
  };
}

function buildTextRow(text: string, style: Partial<WidgetTextRow>): WidgetTextRow {
  return {
    type: 'text',
    text,
    fontSize: 13,
    weight: 'regular',
    color: 'text',
    maxLineCount: 1,
    isNumber: false,
    ...style,
  };
}

/** A small header has the width for a title or for a badge. */
function isTitleInHeader({ badge }: WidgetContent, size: WidgetSize): boolean {
  return size === 'medium' || badge === undefined;
}

function buildRows(content: WidgetContent, size: WidgetSize): WidgetRow[] {
  const { title, label, headline, headlineStyle, progress, caption, action } = content;
  const mutedStyle = { color: 'muted', fontSize: size === 'small' ? 12 : 13 } as const;
  // A small widget has the height for a label or for a second line of the headline.
  const isHeadlineWrapped = size === 'small' && headlineStyle === 'sentence';

  const rows: WidgetRow[] = [];
  if (label && !isHeadlineWrapped) rows.push(buildTextRow(label, mutedStyle));
  rows.push(
    buildTextRow(headline, {
      fontSize: HEADLINE_FONT_SIZES[headlineStyle][size],
      weight: HEADLINE_WEIGHTS[headlineStyle],
      maxLineCount: isHeadlineWrapped ? 2 : 1,
      isNumber: headlineStyle !== 'sentence',
    }),
  );
  if (progress !== undefined) rows.push({ type: 'progress', fraction: progress });
  if (title && !isTitleInHeader(content, size))
    rows.push(buildTextRow(title, { weight: 'semibold' }));
  if (caption) rows.push(buildTextRow(caption, mutedStyle));
  if (action) rows.push({ type: 'button', text: action });
  return rows;
}

function buildAccessibilityLabel(content: WidgetContent): string {
  const { title, badge, label, headline, headlineStyle, caption, action } = content;
  const spokenHeadline =
    headlineStyle === 'code' ? groupDigits(headline.replace(' ', ''), 1) : headline;
  return [title, label, spokenHeadline, badge, caption, action].filter(Boolean).join(', ');
}

export function buildWidgetLayout(
  content: WidgetContent,
  size: WidgetSize,
  colorScheme: ColorScheme,
): WidgetLayout {
  return {
    url: `gadeuk:/${content.path}`,
    accessibilityLabel: buildAccessibilityLabel(content),
    palette: buildPalette(content.tone, colorScheme),
    title: isTitleInHeader(content, size) ? content.title : undefined,
    badge: content.badge,
    rows: buildRows(content, size),
  };
}
