import NetInfo from '@react-native-community/netinfo';
import type { Network } from '../DeviceServices';
import { openWebSocket } from '../openWebSocket';

export function createNativeNetwork(): Network {
  // By default NetInfo polls a third-party host. Only the app's own server matters.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // `isConnected` is null while the status is unknown, which must not disable the app.
    subscribeToStatus: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
    openSocket: openWebSocket,
  };
}
