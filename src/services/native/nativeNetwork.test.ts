import NetInfo from '@react-native-community/netinfo';
import { createNativeNetwork } from './nativeNetwork';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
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
