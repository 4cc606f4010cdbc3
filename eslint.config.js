const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

/** Directories of src/, highest layer first. Each imports only from the layers after its own. */
const LAYERS = [
  ['shell'],
  ['native'],
  ['settings', 'schedule', 'recovery'],
  ['patients'],
  ['notes', 'backup'],
  ['editor'],
  ['lock', 'onboarding', 'follow-up', 'drafts'],
  ['ui'],
  ['i18n'],
  ['settings-store'],
  ['records'],
  ['storage'],
  ['device'],
  ['dates', 'state', 'utilities'],
];

const layerZones = LAYERS.flatMap((layer, layerIndex) =>
  layer.map((directory) => ({
    target: `./src/${directory}`,
    from: LAYERS.slice(0, layerIndex + 1)
      .flat()
      .filter((otherDirectory) => otherDirectory !== directory)
      .map((otherDirectory) => `./src/${otherDirectory}`),
    message: 'A directory imports only from the layers below its own.',
  })),
).filter((zone) => zone.from.length > 0);

const entryPointZones = [
  { target: ['./app', './src', './index.tsx'], from: ['./dev', './test', './bench', './e2e'] },
  { target: ['./app', './src/shell', './src/App.tsx'], from: './src/native' },
];

const NATIVE_LIBRARIES = [
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  'expo-crypto',
  'expo-document-picker',
  'expo-file-system',
  'expo-local-authentication',
  'expo-screen-capture',
  'expo-sharing',
].map((name) => ({ name, message: 'Only src/native imports this. Use DeviceServices.' }));

const RESTRICTED_IMPORTS = [
  {
    name: 'lucide-react-native',
    allowTypeImports: true,
    message: 'Import lucide-react-native/icons/NAME: the package root bundles every icon.',
  },
  {
    name: 'react-native',
    importNames: ['Alert', 'Modal'],
    message: 'Alert and Modal render above the lock screen. Use the overlays in src/ui.',
  },
];

const MISSING_ON_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  ...['RelativeTimeFormat', 'PluralRules', 'ListFormat', 'Segmenter', 'DisplayNames', 'Locale'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

const SLOW_ON_HERMES = ['localeCompare', 'toLocaleDateString', 'toLocaleString'].map(
  (property) => ({ property, message: 'Hermes builds a platform object on every call.' }),
);

const COLOR_LITERAL = {
  selector: 'Literal[value=/#[0-9a-f]{3,8}\\b|\\b(rgb|hsl)a?\\(/i]',
  message: 'Define colors in src/ui/tokens.ts.',
};

const APP_FILES = ['index.tsx', 'app/**', 'src/**'];
const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'ios/', 'android/', 'test-results/'] },
  expoConfig,
  {
    files: ['**/*.config.js', 'plugins/**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: APP_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...entryPointZones] }],
      'no-console': 'error',
      'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket'],
      'no-restricted-imports': ['error', { paths: [...RESTRICTED_IMPORTS, ...NATIVE_LIBRARIES] }],
      'no-restricted-properties': ['error', ...MISSING_ON_HERMES, ...SLOW_ON_HERMES],
      'no-restricted-syntax': ['error', COLOR_LITERAL],
    },
  },
  {
    files: ['src/native/**'],
    rules: { 'no-restricted-imports': ['error', { paths: RESTRICTED_IMPORTS }] },
  },
  { files: ['src/ui/tokens.ts'], rules: { 'no-restricted-syntax': 'off' } },
]);
