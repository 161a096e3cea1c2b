import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';

/** A server module imports only the modules before it. */
const SERVER_MODULE_ORDER = [
  'pricing',
  'operators',
  'accounts',
  'notifications',
  'payments',
  'stations',
  'places',
  'car-wash',
  'cards',
  'benefits',
  'events',
  'orders',
  'station-search',
  'account-deletion',
  'support',
];

/** A file in `target` cannot import a file in `from`. */
const IMPORT_RESTRICTIONS = [
  { target: 'contracts', from: ['server', 'mobile', 'dev', 'tests', 'bench'] },
  { target: 'server', from: ['mobile', 'dev', 'tests', 'bench'] },
  { target: 'mobile', from: ['server', 'dev', 'tests', 'bench'] },
  { target: 'dev', from: ['tests', 'bench'] },
  ...SERVER_MODULE_ORDER.slice(0, -1).map((name, index) => ({
    target: `server/src/modules/${name}`,
    from: SERVER_MODULE_ORDER.slice(index + 1).map(
      (laterName) => `server/src/modules/${laterName}`,
    ),
  })),
];

const REACT_RULE_NAMES = expoConfig
  .flatMap((config) => Object.keys(config.rules ?? {}))
  .filter((name) => name.startsWith('react'));

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/*.generated.*',
    'output',
    '{mobile,dev/mobile}/{ios,android}',
  ]),
  expoConfig,
  {
    settings: {
      'import/resolver': {
        typescript: {
          project: ['tsconfig.json', 'mobile/tsconfig.json'],
          noWarnOnMultipleProjects: true,
        },
      },
      'import/ignore': ['node_modules'],
    },
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: IMPORT_RESTRICTIONS },
      ],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // TypeScript reports these, and the rules parse every dependency.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'max-lines': ['error', 400],
    },
  },
  {
    files: ['**/*.config.js', '**/*.cjs'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    // These have no React code, and its rules are slow.
    files: ['{contracts,server,dev/server,tests,bench}/**/*.ts'],
    rules: Object.fromEntries(REACT_RULE_NAMES.map((name) => [name, 'off'])),
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  {
    files: ['{contracts,server,mobile,dev,bench}/**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-globals': [
        'error',
        '__DEV__',
        'window',
        'document',
        'localStorage',
        'navigator',
      ],
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['SafeAreaView', 'Alert'],
          message: 'Use react-native-safe-area-context and components/ui/Sheet.',
        },
      ],
    },
  },
);
