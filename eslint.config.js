const reactNativeConfig = require('@react-native/eslint-config/flat');

const DEV_CODE = ['**/dev/**', '**/test/**'];
const NATIVE_ADAPTERS = ['**/platform/native/**'];
const FIREBASE_SDK = ['firebase/*', '@firebase/*'];
const REACT = ['react', 'react-native', 'react-native-*', '@react-native*/**'];

/** Layers of src/, highest first. A layer may import only the layers after it. */
const LAYERS = ['screens', 'hooks', 'stores', 'services', 'domain'];

function getLayersAbove(layer) {
  return LAYERS.slice(0, LAYERS.indexOf(layer)).map(name => `**/${name}/**`);
}

function restrictImports(files, group) {
  const message = 'See "Dependency direction" in docs/architecture.md.';
  return {
    files,
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ group, message }] }],
    },
  };
}

const APP_RESTRICTIONS = [...DEV_CODE, ...NATIVE_ADAPTERS, ...FIREBASE_SDK];
const VIEW_CODE = ['**/components/**', '**/navigation/**'];

module.exports = [
  {
    ignores: [
      'android',
      'ios',
      'functions/lib',
      '.cache',
      'coverage',
      'screenshots',
    ],
  },
  ...reactNativeConfig,
  {
    rules: {
      'react/react-in-jsx-scope': 'off',
      'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
      'no-void': ['error', { allowAsStatement: true }],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['App.tsx', 'src/**'],
    rules: { 'no-restricted-globals': ['error', '__DEV__'] },
  },
  restrictImports(['App.tsx', 'src/**'], APP_RESTRICTIONS),
  restrictImports(['index.js', 'src/platform/native/**'], DEV_CODE),
  restrictImports(
    ['src/components/**'],
    [...APP_RESTRICTIONS, ...getLayersAbove('domain')],
  ),
  restrictImports(
    ['src/hooks/**'],
    [...APP_RESTRICTIONS, ...getLayersAbove('hooks')],
  ),
  restrictImports(
    ['src/stores/**'],
    [...APP_RESTRICTIONS, ...VIEW_CODE, ...getLayersAbove('stores')],
  ),
  restrictImports(
    ['src/services/**'],
    [
      ...DEV_CODE,
      ...NATIVE_ADAPTERS,
      ...VIEW_CODE,
      ...getLayersAbove('services'),
    ],
  ),
  restrictImports(
    ['src/domain/**'],
    [
      ...APP_RESTRICTIONS,
      ...VIEW_CODE,
      ...REACT,
      ...getLayersAbove('domain'),
      'firebase-admin',
      '**/platform/**',
      '**/i18n/**',
      '**/config/*',
      '!**/config/district',
    ],
  ),
  restrictImports(
    ['functions/**', 'scripts/**'],
    [
      ...DEV_CODE,
      ...[
        'screens',
        'navigation',
        'components',
        'hooks',
        'stores',
        'services',
        'platform',
        'assets',
      ].map(name => `**/src/${name}/**`),
      '**/src/config/*',
      '!**/src/config/district',
    ],
  ),
];
