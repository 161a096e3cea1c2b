// Artwork is the same in both themes, so it uses only tokens that do not change with the theme.
import type { ColorName } from './theme';

export interface CardPalette {
  gradient: [start: string, end: string];
  textColor: ColorName;
  mutedColor: ColorName;
  accentColor: ColorName;
  onAccentColor: ColorName;
}

const DARK_FACE_COLORS = {
  textColor: 'onInverse',
  mutedColor: 'onInverseMuted',
  onAccentColor: 'onBrand',
} as const;

export const CARD_PALETTES = {
  silver: {
    gradient: ['#F3F0EA', '#CFC9BE'],
    textColor: 'onBrand',
    mutedColor: 'onBrand',
    accentColor: 'onBrand',
    onAccentColor: 'onInverse',
  },
  gold: { ...DARK_FACE_COLORS, gradient: ['#3A342E', '#1F1B17'], accentColor: 'brand' },
  platinum: { ...DARK_FACE_COLORS, gradient: ['#2C4560', '#111C2B'], accentColor: 'onInverse' },
  expired: { ...DARK_FACE_COLORS, gradient: ['#4F4B46', '#403C38'], accentColor: 'onInverseMuted' },
  /** For a tier without its own artwork, and for a card whose tier is not known yet. */
  standard: {
    gradient: ['#FFCE6B', '#FFB020'],
    textColor: 'onBrand',
    mutedColor: 'onBrandMuted',
    accentColor: 'onBrand',
    onAccentColor: 'brand',
  },
} satisfies Record<string, CardPalette>;

export const WATER_COLOR = '#6FB1D6';
export const SCRIM_COLOR = '#000000';
