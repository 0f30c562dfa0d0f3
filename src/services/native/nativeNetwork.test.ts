import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createNativeNetwork } from './nativeNetwork';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
  refresh: jest.fn(),
}));

it.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected=%s as %s', (isConnected, expected) => {
  NetInfo.addEventListener.mockImplementation(notify =>
    notify({ isConnected }),
  );
  const listener = jest.fn();

  createNativeNetwork().subscribeToStatus(listener);

  expect(listener).toHaveBeenCalledWith(expected);
});

it('turns off the third-party reachability check', () => {
  createNativeNetwork();

  const [configuration] = NetInfo.configure.mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

it('reads the status again when the app returns from the background', () => {
  createNativeNetwork().subscribeToStatus(jest.fn());
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;

  emitAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
