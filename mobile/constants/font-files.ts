import { FONT_FAMILIES } from './theme';

export const FONT_FILES = {
  [FONT_FAMILIES.regular]: require('pretendard/dist/public/static/Pretendard-Regular.otf'),
  [FONT_FAMILIES.semibold]: require('pretendard/dist/public/static/Pretendard-SemiBold.otf'),
  [FONT_FAMILIES.bold]: require('pretendard/dist/public/static/Pretendard-Bold.otf'),
  [FONT_FAMILIES.display]: require('@expo-google-fonts/poppins/700Bold/Poppins_700Bold.ttf'),
};
