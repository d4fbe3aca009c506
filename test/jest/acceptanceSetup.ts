import '@testing-library/react-native/dont-cleanup-after-each';
import { configure } from '@testing-library/react-native';
import { setLogLevel } from 'firebase/firestore';
import XMLHttpRequest from 'xhr2';
import { resetEmulators } from '../fixtures/emulators';
import { removeOrphanedListeners } from '../fixtures/listeners';
import { closeAllApps } from '../support/renderApp';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Jest has no layout, so each list gets a viewport that is tall enough for 40 rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual(
    '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
  ),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 4000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 4000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

Object.assign(globalThis, { XMLHttpRequest });

// Hermes lacks these constructors.
for (const name of [
  'PluralRules',
  'RelativeTimeFormat',
  'ListFormat',
  'Locale',
  'Segmenter',
]) {
  Reflect.deleteProperty(Intl, name);
}

// React captures a stack for every element, and Jest raises the limit to 100 frames.
Error.stackTraceLimit = 8;

configure({ asyncUtilTimeout: 30_000 });
setLogLevel('silent');

beforeEach(() => {
  // Firestore listeners update the app at any time, so React must not expect `act`.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  return resetEmulators();
});

/** Orphaned listeners slow down every write, but their removal is too slow for each test. */
const TESTS_PER_LISTENER_REMOVAL = 10;
let testCount = 0;

afterEach(async () => {
  await closeAllApps();
  testCount += 1;
  if (testCount % TESTS_PER_LISTENER_REMOVAL === 0) {
    await removeOrphanedListeners();
  }
});
