const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

function overrideImageProvider(config) {
  AndroidConfig.Manifest.ensureToolsAvailable(config.modResults);
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.provider = [
    {
      $: {
        'android:name': 'com.reactnativeandroidwidget.RNWidgetImageProvider',
        'android:authorities': `${config.android.package}.rnwidget.imageprovider`,
        'android:exported': 'false',
        'android:grantUriPermissions': 'true',
        'tools:replace': 'android:exported',
      },
    },
  ];
  return config;
}

/**
 * react-native-android-widget exports the provider of its images, so any app could read a
 * reservation code. This closes the provider, and modules/widget-host opens it to the launcher.
 */
module.exports = (config) => withAndroidManifest(config, overrideImageProvider);
