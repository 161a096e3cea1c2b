const {
  AndroidConfig,
  withEntitlementsPlist,
  withInfoPlist,
  withPlugins,
} = require('expo/config-plugins');

const UNUSED_ANDROID_PERMISSIONS = [
  // Expo's template, expo-file-system and expo-image.
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  // expo-brightness. The app changes only its own window's brightness.
  'android.permission.WRITE_SETTINGS',
  // NetInfo, for the Wi-Fi network's details.
  'android.permission.ACCESS_WIFI_STATE',
  // expo-notifications, for push messages and launcher badge counts.
  'com.google.android.c2dm.permission.RECEIVE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

function removePushEntitlement(config) {
  delete config.modResults['aps-environment'];
  return config;
}

function removeUnusedInfoPlistEntries(config) {
  const infoPlist = config.modResults;
  // expo-task-manager adds `fetch`. expo-background-task needs only `processing`.
  infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes.filter((mode) => mode !== 'fetch');
  delete infoPlist.NSSupportsLiveActivities;
  delete infoPlist.NSSupportsLiveActivitiesFrequentUpdates;
  return config;
}

/** Removes what libraries declare without an option to omit it. */
module.exports = (config) =>
  withPlugins(config, [
    [AndroidConfig.Permissions.withBlockedPermissions, UNUSED_ANDROID_PERMISSIONS],
    [withEntitlementsPlist, removePushEntitlement],
    [withInfoPlist, removeUnusedInfoPlistEntries],
  ]);
