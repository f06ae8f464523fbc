const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const tiers = ['ui', 'atom', 'molecules', 'organisms', 'templates'].map((tier) => `components/${tier}`);
const pure = ['src/types', 'src/rules'];

/** What each folder may import from the project, beside itself. Data goes screen → hook → repository → storage. */
const layers = {
  'src/types': [],
  'src/rules': ['src/types'],
  'src/service': pure,
  'src/documents': [...pure, 'lib'],
  'src/store': pure,
  'src/hooks': [...pure, 'src/service', 'src/store', 'src/documents', 'apis/platform', 'lib'],
  'src/screen': [...pure, 'src/hooks', 'src/store', 'src/documents', 'components', 'lib'],
  'apis/sqlite': pure,
  'apis/memory': pure,
  'apis/platform': pure,
  lib: pure,
  ...Object.fromEntries(tiers.map((tier, index) => [tier, [...pure, 'lib', ...tiers.slice(0, index)]])),
};

const zones = Object.entries(layers).map(([folder, allowed]) => ({
  target: folder,
  from: '.',
  except: [folder, ...allowed, 'node_modules', 'assets'],
  message: `${folder} may import only: ${allowed.join(', ') || 'itself'}.`,
}));

const offline = 'The app never uses the network.';
const networkApis = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource', 'RTCPeerConnection'];

const unguarded = {
  name: 'react-native',
  importNames: [
    'Pressable',
    'Button',
    'Switch',
    'TouchableOpacity',
    'TouchableHighlight',
    'TouchableWithoutFeedback',
  ],
  message: 'Use Tap, which guards against double taps.',
};

const testGlobals =
  'jest describe test expect beforeAll beforeEach afterAll afterEach Buffer __dirname'.split(' ');

module.exports = defineConfig([
  { ignores: ['dist', 'dist-native', '.expo', '.bench', '.stryker-tmp', 'android', 'ios', 'test-results'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'import/no-named-as-default-member': 'off',
      'no-restricted-globals': ['error', ...networkApis.map((name) => ({ name, message: offline }))],
      'no-restricted-properties': [
        'error',
        ...[...networkApis, 'sendBeacon', 'downloadFileAsync', 'createDownloadTask', 'createUploadTask'].map(
          (property) => ({ property, message: offline }),
        ),
        { property: 'toSorted', message: 'Hermes lacks it.' },
      ],
      'no-restricted-imports': ['error', { paths: [{ name: 'expo/fetch', message: offline }, unguarded] }],
    },
  },
  { files: ['**/*.ts', '**/*.tsx'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  // Tests are not type-checked, so nothing else would notice a missing import.
  {
    files: ['tests/**/*.{ts,tsx}'],
    languageOptions: { globals: Object.fromEntries(testGlobals.map((name) => [name, 'readonly'])) },
    rules: { 'no-undef': 'error' },
  },
  { files: ['*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
