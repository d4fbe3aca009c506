import { render } from '@testing-library/react-native';
import { deleteApp, getApp } from 'firebase/app';
import { AppRegistry } from 'react-native';
import { name as appName } from '../../../app.json';

/** Hermes lacks these constructors. */
const MISSING_INTL_NAMES = [
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];

/** Sends nothing and never responds. */
class StalledXmlHttpRequest {
  open() {}
  setRequestHeader() {}
  send() {}
  abort() {}
}

/**
 * Evaluates an entry point once for the test file, with no network and Hermes' subset
 * of Intl. Returns a function that renders the component registered for the native projects.
 */
export function setUpEntryPoint(requireEntryPoint: () => void): () => void {
  jest.useFakeTimers();
  MISSING_INTL_NAMES.forEach(name => Reflect.deleteProperty(Intl, name));
  // Expo installs its own fetch on first import, which would replace the stub.
  require('expo');
  Object.assign(globalThis, {
    XMLHttpRequest: StalledXmlHttpRequest,
    fetch: () => Promise.reject(new TypeError('Network request failed')),
  });

  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  requireEntryPoint();
  const providersByName = Object.fromEntries(registerComponent.mock.calls);
  const Root = providersByName[appName]();
  afterAll(() => deleteApp(getApp()));

  return () => render(<Root />);
}
