import type { ExpoConfig } from 'expo/config';
import colorTokens from './constants/color-tokens.json';

const BUNDLE_ID = 'kr.gadeuk.app';
const ASSET_DIRECTORY = `${__dirname}/assets`;
const { API_URL, GOOGLE_MAPS_IOS_API_KEY, GOOGLE_MAPS_ANDROID_API_KEY } = process.env;

const config: ExpoConfig = {
  name: 'Gadeuk',
  slug: 'gadeuk',
  version: '1.0.0',
  scheme: 'gadeuk',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: `${ASSET_DIRECTORY}/icon.png`,
  ios: { bundleIdentifier: BUNDLE_ID },
  android: {
    package: BUNDLE_ID,
    adaptiveIcon: {
      foregroundImage: `${ASSET_DIRECTORY}/adaptive-icon.png`,
      monochromeImage: `${ASSET_DIRECTORY}/adaptive-icon.png`,
      backgroundColor: colorTokens.brand.light,
    },
  },
  plugins: [
    'expo-router',
    [
      'expo-splash-screen',
      {
        image: `${ASSET_DIRECTORY}/logo.png`,
        imageWidth: 112,
        backgroundColor: colorTokens.brand.light,
      },
    ],
    [
      'react-native-maps',
      {
        iosGoogleMapsApiKey: GOOGLE_MAPS_IOS_API_KEY,
        androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_API_KEY,
      },
    ],
  ],
  extra: {
    apiBaseUrl: API_URL,
    hasMapKey: {
      ios: Boolean(GOOGLE_MAPS_IOS_API_KEY),
      android: Boolean(GOOGLE_MAPS_ANDROID_API_KEY),
    },
  },
};

export default config;
