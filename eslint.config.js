const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

/** The folders of src. Each may import only from those after it. */
const LAYERS = ['app', 'screens', 'ui', 'state', 'formats', 'i18n', 'assigner', 'domain', 'device'];

const folder = (layer) => `./src/${layer}`;

const ZONES = [
  ...LAYERS.slice(1).map((layer) => ({
    target: folder(layer),
    from: LAYERS.slice(0, LAYERS.indexOf(layer)).map(folder),
    message: `Imports point down: ${LAYERS.join(' → ')}.`,
  })),
  {
    target: LAYERS.filter((layer) => layer !== 'device').map(folder),
    from: folder('device'),
    except: ['./device.ts'],
    message: 'Use the Device that the app was handed.',
  },
  { target: './src', from: ['./dev', './test', './bench'], message: 'Only src ships.' },
];

const PHONE_PACKAGES = {
  regex:
    '^expo-(crypto|document-picker|file-system|keep-awake|print|sharing)|async-storage|datetimepicker',
  message: 'Only src/device talks to the phone.',
};

const UI_PACKAGES = {
  regex: '^(@?react|@?expo|valtio)',
  message: 'This layer is plain logic, and also runs outside the app.',
};

// Node, browsers and the type checker all accept these, so nothing else would catch them.
const missingFromHermes = (name) => ({ ...name, message: "The phone's engine, Hermes, lacks it." });
const MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
].map(missingFromHermes);
const MISSING_GLOBALS = [{ name: 'WebAssembly' }, { name: 'crypto' }, { name: 'Buffer' }].map(
  missingFromHermes,
);

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket'].map((name) => ({
  name,
  message: 'The app makes no network call.',
}));

const TESTS = ['**/*.test.ts', '**/*.test.tsx'];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'coverage']),
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // The type checker knows a module's exports better than these do.
      'import/namespace': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['src/**'],
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': ['error', { zones: ZONES }],
      'no-restricted-properties': ['error', ...MISSING_PROPERTIES],
      'no-restricted-globals': ['error', ...MISSING_GLOBALS, ...NETWORK_GLOBALS],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'NewExpression[callee.name="TextDecoder"] > Literal[value!="utf-8"]',
          message: "The phone's TextDecoder reads only UTF-8.",
        },
      ],
    },
  },
  {
    files: ['src/{app,screens,ui,state}/**'],
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns: [PHONE_PACKAGES] }] },
  },
  {
    files: ['src/{formats,i18n,assigner,domain}/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [UI_PACKAGES] }] },
  },
]);
