import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { beforeAll, describe, expect, it } from 'vitest';
import { OUTPUT_DIRECTORY, runPackageScript } from './support/expo-cli';

const EXPORT_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'export');
const APP_FONT_NAMES = [
  'Ionicons',
  'Poppins_700Bold',
  'Pretendard-Bold',
  'Pretendard-Regular',
  'Pretendard-SemiBold',
];

function readExportedJson(relativePath: string) {
  return JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, relativePath), 'utf8'));
}

function getBundlePath(platform: string): string {
  return readExportedJson('metadata.json').fileMetadata[platform].bundle;
}

/** Paths start at the repository's root, such as `/mobile/index.tsx`. */
function findModulePaths(platform: string, pattern: RegExp): string[] {
  const { sources } = readExportedJson(`${getBundlePath(platform)}.map`);
  return sources.filter((modulePath: string) => pattern.test(modulePath));
}

function listFontNames(platform: string): string[] {
  const { assets } = readExportedJson('metadata.json').fileMetadata[platform];
  const hashes = assets.map((asset) => path.basename(asset.path));
  return Object.values(readExportedJson('assetmap.json'))
    .filter(({ type, fileHashes }) => /^[ot]tf$/.test(type) && hashes.includes(fileHashes[0]))
    .map(({ name }) => name);
}

beforeAll(async () => {
  await runPackageScript('expo/bin/cli', [
    'export',
    '--source-maps',
    '--dump-assetmap',
    '--max-workers=2',
    `--output-dir=${EXPORT_DIRECTORY}`,
  ]);
});

describe.each([
  { platform: 'ios', widgetView: '/mobile/widgets/IosWidget.tsx' },
  { platform: 'android', widgetView: '/mobile/widgets/AndroidWidget.tsx' },
])('the $platform bundle', ({ platform, widgetView }) => {
  it('is under 8 MB of Hermes bytecode', () => {
    const bundlePath = getBundlePath(platform);

    expect(path.extname(bundlePath)).toBe('.hbc');
    expect(statSync(path.join(EXPORT_DIRECTORY, bundlePath)).size).toBeLessThan(8_000_000);
  });

  // With a wrong Tailwind configuration, the export succeeds without any style.
  it("has NativeWind's compiled styles", () => {
    const bytecode = readFileSync(path.join(EXPORT_DIRECTORY, getBundlePath(platform)));

    expect(bytecode.includes('--controlBorder')).toBe(true);
  });

  it('has no module of dev/ or of a test', () => {
    expect(findModulePaths(platform, /^\/(dev|tests)\/|__tests__|expo-dev-/)).toEqual([]);
  });

  it("has only its own platform's widget view", () => {
    expect(findModulePaths(platform, /^\/mobile\/widgets\/\w+Widget\.tsx$/)).toEqual([widgetView]);
  });
});

it('bundles only the four fonts and Ionicons for iOS', () => {
  expect(new Set(listFontNames('ios'))).toEqual(new Set(APP_FONT_NAMES));
});

// expo-router imports this font for its native tabs, and has no option to omit it.
it("bundles only those fonts and expo-router's Material Symbols for Android", () => {
  expect(new Set(listFontNames('android'))).toEqual(
    new Set([...APP_FONT_NAMES, 'MaterialSymbols_400Regular']),
  );
});
