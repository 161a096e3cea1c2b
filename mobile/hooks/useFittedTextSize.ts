import { useWindowDimensions } from 'react-native';
import { GUTTER } from '@/constants/theme';

const LINE_HEIGHT_RATIO = 1.22;

interface TextFit {
  maxFontSize: number;
  /** The text's width divided by its font size. */
  widthInEm: number;
  /** The width that padding and neighbours take from the page's content width. */
  reservedWidth: number;
}

/** The largest size at which a number stays on one line. */
export function useFittedTextSize({ maxFontSize, widthInEm, reservedWidth }: TextFit): {
  fontSize: number;
  lineHeight: number;
} {
  const availableWidth = useWindowDimensions().width - 2 * GUTTER - reservedWidth;
  const fontSize = Math.min(maxFontSize, Math.floor(availableWidth / widthInEm));
  return { fontSize, lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO) };
}
