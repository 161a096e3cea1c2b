import type { ColorScheme } from './theme';

const LIGHT_MAP_COLORS = {
  land: '#F0EBE2',
  water: '#C8DFEC',
  park: '#D5E6C9',
  street: '#FBF9F5',
  mainRoad: '#FFFFFF',
  highway: '#FBE2AC',
  boundary: '#CDC4B6',
  label: '#6B645C',
  waterLabel: '#3F6379',
};
export type MapColors = typeof LIGHT_MAP_COLORS;

export const MAP_COLORS: Record<ColorScheme, MapColors> = {
  light: LIGHT_MAP_COLORS,
  dark: {
    land: '#171513',
    water: '#14242F',
    park: '#17241A',
    street: '#211E1B',
    mainRoad: '#302B27',
    highway: '#483A1F',
    boundary: '#453E37',
    label: '#9A9287',
    waterLabel: '#7C9FB5',
  },
};

export const NAVIGATION_APP_COLORS = {
  kakao: { background: '#FEE500', foreground: '#1C1917' },
  naver: { background: '#03A94D', foreground: '#FFFFFF' },
  tmap: { background: '#2E5BFF', foreground: '#FFFFFF' },
};
