import { createCrashReporter } from '../../../src/platform/native/crashReporter';

const LIBRARY = '@react-native-firebase/crashlytics';
const crashlytics = {};
const getCrashlytics = jest.fn(() => crashlytics);
const recordError = jest.fn();
const logWarning = jest.spyOn(console, 'warn').mockImplementation();
const error = new Error('render failed');

beforeEach(() => {
  jest.resetModules();
  jest.doMock(LIBRARY, () => ({ getCrashlytics, recordError }));
});

it('creates the Crashlytics instance before any error is recorded', () => {
  createCrashReporter();

  expect(getCrashlytics).toHaveBeenCalledTimes(1);
});

it('sends an error to Crashlytics', () => {
  createCrashReporter().recordError(error);

  expect(recordError).toHaveBeenCalledWith(crashlytics, error);
});

it('wraps a thrown value that is not an Error', () => {
  createCrashReporter().recordError('timeout');

  expect(recordError).toHaveBeenCalledWith(crashlytics, new Error('timeout'));
});

it('logs an error when the default Firebase app is not configured', () => {
  getCrashlytics.mockImplementationOnce(() => {
    throw new Error("No Firebase App '[DEFAULT]' has been created");
  });

  createCrashReporter().recordError(error);

  expect(logWarning).toHaveBeenCalledWith(error);
});

it('logs an error when the native module is not linked', () => {
  jest.dontMock(LIBRARY);

  createCrashReporter().recordError(error);

  expect(logWarning).toHaveBeenCalledWith(error);
});
