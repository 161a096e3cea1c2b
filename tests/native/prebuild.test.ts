import { cpSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins.js';
import { beforeAll, describe, expect, it } from 'vitest';
import { WIDGET_NAME } from '@/widgets/widget-layout';
import {
  APP_DIRECTORY,
  OUTPUT_DIRECTORY,
  ROOT_DIRECTORY,
  runPackageScript,
} from './support/expo-cli';

// A copy of the app, so that the test does not overwrite a developer's own native projects.
const PROJECT_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'prebuild');
const CONFIG_INPUTS = [
  'package.json',
  'app.config.ts',
  'assets',
  'constants',
  'modules',
  'plugins',
];

function readGeneratedFile(relativePath: string) {
  return readFileSync(path.join(PROJECT_DIRECTORY, relativePath), 'utf8');
}

function readPlist(relativePath: string) {
  return plist.parse(readGeneratedFile(relativePath));
}

async function readAndroidManifest() {
  const manifestPath = path.join(PROJECT_DIRECTORY, 'android/app/src/main/AndroidManifest.xml');
  return (await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath)).manifest;
}

async function listLinkedModules(workspace: string, platform: string) {
  const output = await runPackageScript(
    'expo/bin/autolinking',
    ['resolve', '--json', `--platform=${platform}`],
    path.join(ROOT_DIRECTORY, workspace),
  );
  return JSON.parse(output).modules.map(({ packageName }) => packageName);
}

beforeAll(async () => {
  rmSync(PROJECT_DIRECTORY, { recursive: true, force: true });
  for (const name of CONFIG_INPUTS)
    cpSync(path.join(APP_DIRECTORY, name), path.join(PROJECT_DIRECTORY, name), { recursive: true });
  await runPackageScript('expo/bin/cli', ['prebuild', '--no-install'], PROJECT_DIRECTORY);
});

describe('iOS', () => {
  it('has the app target and the widget target', () => {
    const xcodeProject = readGeneratedFile('ios/Gadeuk.xcodeproj/project.pbxproj');

    const bundleIds = xcodeProject.match(/(?<=PRODUCT_BUNDLE_IDENTIFIER = ")[^"]+/g);

    expect(new Set(bundleIds)).toEqual(new Set(['kr.gadeuk.app', 'kr.gadeuk.app.widget']));
  });

  it('generates the widget that the app updates, in two sizes', () => {
    expect(readGeneratedFile(`ios/ExpoWidgetsTarget/${WIDGET_NAME}.swift`)).toContain(
      '.supportedFamilies([.systemSmall, .systemMedium])',
    );
  });

  it.each(['Gadeuk', 'ExpoWidgetsTarget'])('entitles %s only to the app group', (target) => {
    expect(readPlist(`ios/${target}/${target}.entitlements`)).toEqual({
      'com.apple.security.application-groups': ['group.kr.gadeuk.app'],
    });
  });

  it('declares only the Face ID and foreground location permissions', () => {
    const keys = Object.keys(readPlist('ios/Gadeuk/Info.plist'));

    expect(keys.filter((key) => key.endsWith('UsageDescription'))).toEqual([
      'NSFaceIDUsageDescription',
      'NSLocationWhenInUseUsageDescription',
    ]);
  });

  it.each([
    ['UIBackgroundModes', ['processing']],
    ['CFBundleURLTypes', [{ CFBundleURLSchemes: ['gadeuk', 'kr.gadeuk.app'] }]],
    ['CFBundleVersion', '42'],
    ['GMSApiKey', 'ios-map-key'],
    ['NSSupportsLiveActivities', undefined],
  ])('sets %s to %j in Info.plist', (key, expectedValue) => {
    expect(readPlist('ios/Gadeuk/Info.plist')[key]).toEqual(expectedValue);
  });

  it.each([
    ['en', /^\w+(?= = "Gadeuk)/gm],
    ['ko', /^\w+(?= = "\p{Script=Hangul})/gmu],
  ])('localises the name and the permission texts in %s', (language, keyPattern) => {
    const strings = readGeneratedFile(`ios/Gadeuk/Supporting/${language}.lproj/InfoPlist.strings`);

    expect(strings.match(keyPattern)).toEqual([
      'CFBundleDisplayName',
      'NSLocationWhenInUseUsageDescription',
      'NSFaceIDUsageDescription',
    ]);
  });
});

describe('Android', () => {
  it('registers the receiver of the widget that the app updates', async () => {
    const { application } = await readAndroidManifest();

    expect(application[0].receiver).toMatchObject([
      {
        $: { 'android:name': `.widget.${WIDGET_NAME}`, 'android:exported': 'false' },
        'meta-data': [{ $: { 'android:resource': '@xml/widgetprovider_gadeukwidget' } }],
      },
    ]);
  });

  it.each([
    ['build.gradle', "applicationId 'kr.gadeuk.app'"],
    ['build.gradle', 'versionCode 42'],
    ['src/main/AndroidManifest.xml', 'android:scheme="gadeuk"'],
    ['src/main/AndroidManifest.xml', 'geo.API_KEY" android:value="android-map-key"'],
    ['src/main/java/kr/gadeuk/app/widget/GadeukWidget.java', 'extends RNWidgetProvider'],
    ['src/main/res/xml/widgetprovider_gadeukwidget.xml', 'android:targetCellWidth="4"'],
    ['src/main/res/values-b+ko/strings.xml', 'name="app_name">"가득"'],
  ])('generates %s with %s', (relativePath, expectedText) => {
    expect(readGeneratedFile(`android/app/${relativePath}`)).toContain(expectedText);
  });

  it("does not export the provider of the widget's images", async () => {
    const { application } = await readAndroidManifest();

    expect(application[0].provider).toMatchObject([
      {
        $: {
          'android:authorities': 'kr.gadeuk.app.rnwidget.imageprovider',
          'android:exported': 'false',
          'tools:replace': 'android:exported',
        },
      },
    ]);
  });

  it('requests only the permissions in use', async () => {
    const permissionNames = (await readAndroidManifest())['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name']);

    expect(permissionNames).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.INTERNET',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.VIBRATE',
    ]);
  });

  it.each(['mobile', 'dev/mobile'])('links the widget-host module into %s', async (workspace) => {
    expect(await listLinkedModules(workspace, 'android')).toContain('widget-host');
  });
});

it.each(['apple', 'android'])('links no development client on %s', async (platform) => {
  expect(await listLinkedModules('mobile', platform)).not.toContain('expo-dev-launcher');
});
