/** The home screen behind the widget preview. */
export const WALLPAPER_COLORS = {
  gradientStart: '#5B7C8D',
  gradientEnd: '#2B3A4A',
  appIcon: '#FFFFFF24',
};
