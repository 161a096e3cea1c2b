import type { ExpoConfig } from 'expo/config';
import colorTokens from './constants/color-tokens.json';

const BUNDLE_ID = 'kr.gadeuk.app';
// Paths are absolute, because dev/mobile extends this config from its own directory.
const ASSET_DIRECTORY = `${__dirname}/assets`;
const BUILD_NUMBER = process.env.BUILD_NUMBER ?? '1';
const GOOGLE_MAPS_IOS_API_KEY = process.env.GOOGLE_MAPS_IOS_API_KEY;
const GOOGLE_MAPS_ANDROID_API_KEY = process.env.GOOGLE_MAPS_ANDROID_API_KEY;

const ENGLISH_IOS_TEXTS = {
  CFBundleDisplayName: 'Gadeuk',
  NSLocationWhenInUseUsageDescription:
    'Gadeuk uses your location to show nearby fuel stations and to select the one you are at.',
  NSFaceIDUsageDescription: 'Gadeuk uses Face ID to confirm that it is you before a payment.',
};
const KOREAN_IOS_TEXTS: typeof ENGLISH_IOS_TEXTS = {
  CFBundleDisplayName: '가득',
  NSLocationWhenInUseUsageDescription:
    '가까운 주유소를 보여 드리고 지금 계신 주유소를 찾는 데 위치를 사용해요.',
  NSFaceIDUsageDescription: '결제하기 전에 본인인지 확인하는 데 Face ID를 사용해요.',
};

// Neither widget library can localise its entry in the widget gallery.
const WIDGET_LABEL = '가득 Gadeuk';
const WIDGET = {
  name: 'GadeukWidget',
  description: '예약 번호, 혜택, 가까운 주유소 · Your code, benefits or nearest station',
};
const IOS_WIDGET_OPTIONS = {
  bundleIdentifier: `${BUNDLE_ID}.widget`,
  groupIdentifier: `group.${BUNDLE_ID}`,
  widgets: [
    {
      ...WIDGET,
      displayName: WIDGET_LABEL,
      ios: { supportedFamilies: ['systemSmall', 'systemMedium'] },
    },
  ],
};
const ANDROID_WIDGET_OPTIONS = {
  fonts: [require.resolve('@expo-google-fonts/poppins/700Bold/Poppins_700Bold.ttf')],
  widgets: [
    {
      ...WIDGET,
      label: WIDGET_LABEL,
      previewImage: `${ASSET_DIRECTORY}/widget-preview.png`,
      minWidth: '110dp',
      minHeight: '110dp',
      targetCellWidth: 4,
      targetCellHeight: 2,
      resizeMode: 'horizontal',
      // A restart of the phone discards the alarm that removes an expired code.
      updatePeriodMillis: 30 * 60 * 1000,
    },
  ],
};

/** What the store build and the development build have in common. */
export const baseConfig: ExpoConfig = {
  name: 'Gadeuk',
  slug: 'gadeuk',
  version: '1.0.0',
  scheme: 'gadeuk',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: `${ASSET_DIRECTORY}/icon.png`,
  locales: {
    en: { ios: ENGLISH_IOS_TEXTS, android: { app_name: 'Gadeuk' } },
    ko: { ios: KOREAN_IOS_TEXTS, android: { app_name: '가득' } },
  },
  ios: {
    bundleIdentifier: BUNDLE_ID,
    buildNumber: BUILD_NUMBER,
    appleTeamId: process.env.APPLE_TEAM_ID,
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      // The widget reads its content from the app group's UserDefaults.
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
          NSPrivacyAccessedAPITypeReasons: ['1C8F.1'],
        },
      ],
    },
  },
  android: {
    package: BUNDLE_ID,
    versionCode: Number(BUILD_NUMBER),
    // Stored values are encrypted with a key that cannot leave the phone, so no backup could be read.
    allowBackup: false,
    // Without it, Android 12 and later can deliver the code reminder after the code has expired.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    adaptiveIcon: {
      foregroundImage: `${ASSET_DIRECTORY}/adaptive-icon.png`,
      monochromeImage: `${ASSET_DIRECTORY}/adaptive-icon.png`,
      backgroundColor: colorTokens.brand.light,
    },
  },
  plugins: [
    // Plugins modify a native file in reverse order, so the first one runs last.
    `${__dirname}/plugins/without-unused-capabilities.js`,
    `${__dirname}/plugins/with-private-widget-images.js`,
    'expo-router',
    'expo-background-task',
    ['expo-localization', { supportedLocales: ['en', 'ko'] }],
    ['expo-local-authentication', { faceIDPermission: ENGLISH_IOS_TEXTS.NSFaceIDUsageDescription }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: ENGLISH_IOS_TEXTS.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-notifications',
      { icon: `${ASSET_DIRECTORY}/notification-icon.png`, color: colorTokens.brandStrong.light },
    ],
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
    ['expo-widgets', IOS_WIDGET_OPTIONS],
    ['react-native-android-widget', ANDROID_WIDGET_OPTIONS],
  ],
  extra: {
    apiBaseUrl: process.env.API_URL,
    hasMapKey: {
      ios: Boolean(GOOGLE_MAPS_IOS_API_KEY),
      android: Boolean(GOOGLE_MAPS_ANDROID_API_KEY),
    },
  },
};

const storeConfig: ExpoConfig = {
  ...baseConfig,
  plugins: [...baseConfig.plugins!, `${__dirname}/plugins/without-dev-client.js`],
};

export default storeConfig;
