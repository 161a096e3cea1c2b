import type { KnipConfig } from 'knip';

const config: KnipConfig = {
  ignore: ['**/*.generated.*'],
  // The workspaces are private, so an export that no other workspace imports is unused.
  includeEntryExports: true,
  // NativeWind's Metro configuration loads only from its own directory.
  metro: false,
  // The tests workspace has them.
  ignoreBinaries: ['jest', 'playwright'],
  workspaces: {
    // A production install runs the operator CLI with tsx.
    server: { ignoreDependencies: ['tsx'] },
    mobile: {
      entry: ['app/**/*.tsx', '**/*.ios.ts', 'plugins/*.js', 'metro.config.js'],
      includeEntryExports: false,
    },
    'dev/server': { entry: ['public/console/main.js'] },
    'dev/mobile': {
      entry: ['app.config.ts', '{babel,metro,tailwind}.config.js'],
      // Its Expo plugins are dependencies of @gadeuk/mobile, which it imports as `@/`.
      expo: false,
      ignoreDependencies: ['@gadeuk/mobile', 'expo-dev-client'],
      includeEntryExports: false,
    },
    tests: {
      entry: [
        '**/*.{test,scenarios}.ts',
        '**/*.config.{ts,cjs}',
        '**/*global-setup.ts',
        'screens/support/*.cjs',
        'screens/support/{backend,native-mocks}.ts',
        'faults/server-process.ts',
      ],
      ignoreDependencies: ['@gadeuk/mobile'],
      includeEntryExports: false,
    },
  },
};

export default config;
