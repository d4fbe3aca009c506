import { findBundleViolations } from '../../../dev/native/findBundleViolations';

const RELEASE_SOURCES = [
  'index.js',
  'node_modules/firebase/app/dist/esm/index.esm.js',
  'node_modules/firebase/auth/dist/esm/index.esm.js',
  'node_modules/@firebase/app/dist/esm/index.esm.js',
  'node_modules/@react-native-firebase/app/dist/module/index.js',
  'node_modules/library/dev/index.js',
];

it('accepts a release bundle', () => {
  expect(
    findBundleViolations({ code: '', sources: RELEASE_SOURCES }, ['password']),
  ).toEqual([]);
});

it.each([
  'dev/index.js',
  'test/fixtures/user.ts',
  'node_modules/react-native-web/dist/index.js',
])('reports the module %s', source => {
  const bundle = { code: '', sources: [...RELEASE_SOURCES, source] };

  expect(findBundleViolations(bundle, [])).toEqual([`the module ${source}`]);
});

it('reports a forbidden string', () => {
  const bundle = { code: 'signIn("password")', sources: RELEASE_SOURCES };

  expect(findBundleViolations(bundle, ['password'])).toEqual([
    'the string "password"',
  ]);
});

it.each([
  [
    'firebase',
    'node_modules/library/node_modules/firebase/app/dist/esm/index.esm.js',
  ],
  [
    '@firebase/app',
    'node_modules/firebase/node_modules/@firebase/app/dist/esm/index.esm.js',
  ],
  ['@firebase/app', 'node_modules/@firebase/app/dist/index.cjs.js'],
])('reports a second copy of %s at %s', (name, source) => {
  const bundle = { code: '', sources: [...RELEASE_SOURCES, source] };

  expect(findBundleViolations(bundle, [])).toEqual([`2 copies of ${name}`]);
});
