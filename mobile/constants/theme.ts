import colorTokens from './color-tokens.json';

export type ColorScheme = 'light' | 'dark';
export type ColorName = keyof typeof colorTokens;
export type Colors = Record<ColorName, string>;

function selectColors(colorScheme: ColorScheme): Colors {
  const entries = Object.entries(colorTokens).map(([name, token]) => [name, token[colorScheme]]);
  return Object.fromEntries(entries) as Colors;
}

export const COLORS: Record<ColorScheme, Colors> = {
  light: selectColors('light'),
  dark: selectColors('dark'),
};

/** Each weight is its own family, because Android does not select a custom font by `fontWeight`. */
export const FONT_FAMILIES = {
  regular: 'Pretendard-Regular',
  semibold: 'Pretendard-SemiBold',
  bold: 'Pretendard-Bold',
  /** The wordmark and codes. It has no Hangul and no won sign. */
  display: 'Poppins-Bold',
} as const;

export const TEXT_SIZES = {
  footnote: { fontSize: 12, lineHeight: 16 },
  caption: { fontSize: 13, lineHeight: 18 },
  body: { fontSize: 15, lineHeight: 22 },
  label: { fontSize: 17, lineHeight: 24 },
  heading: { fontSize: 18, lineHeight: 24 },
  title: { fontSize: 24, lineHeight: 32 },
  amount: { fontSize: 38, lineHeight: 46 },
  code: { fontSize: 68, lineHeight: 84 },
} as const;

/** A background and the text colour that keeps 4.5:1 on it. */
export const TONES = {
  tint: { background: 'tint', foreground: 'text' },
  neutral: { background: 'border', foreground: 'textMuted' },
  success: { background: 'successSurface', foreground: 'success' },
  danger: { background: 'dangerSurface', foreground: 'danger' },
  brand: { background: 'brand', foreground: 'onBrand' },
  onBrand: { background: 'onBrand', foreground: 'brand' },
  inverse: { background: 'inverse', foreground: 'onInverse' },
} as const satisfies Record<string, { background: ColorName; foreground: ColorName }>;
export type Tone = keyof typeof TONES;

export const GUTTER = 20;
export const PANEL_RADIUS = 24;
