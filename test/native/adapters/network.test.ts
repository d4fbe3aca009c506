import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createNetworkAdapter } from '../../../src/platform/native/network';

const addNetInfoListener = NetInfo.addEventListener as jest.Mock;
const addAppStateListener = AppState.addEventListener as jest.Mock;

it('disables the reachability probe', () => {
  createNetworkAdapter();

  const [configuration] = jest.mocked(NetInfo.configure).mock.calls[0];
  expect(configuration.reachabilityShouldRun?.()).toBe(false);
});

it.each([
  [true, true],
  [false, false],
  [null, true],
])(
  'reports isConnected %s as %s, ignoring isInternetReachable',
  (isConnected, expectedValue) => {
    const listener = jest.fn();
    createNetworkAdapter().subscribe(listener);

    const [emitState] = addNetInfoListener.mock.calls[0];
    emitState({ isConnected, isInternetReachable: false });

    expect(listener).toHaveBeenLastCalledWith(expectedValue);
  },
);

it('refreshes the state when the app returns to the foreground', () => {
  createNetworkAdapter().subscribe(jest.fn());

  const [, emitAppState] = addAppStateListener.mock.calls[0];
  emitAppState('background');
  emitAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

it('removes both native listeners on unsubscribe', () => {
  const unsubscribe = createNetworkAdapter().subscribe(jest.fn());

  unsubscribe();

  expect(addNetInfoListener.mock.results[0].value).toHaveBeenCalled();
  expect(addAppStateListener.mock.results[0].value.remove).toHaveBeenCalled();
});
