import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { Network } from '../DeviceServices';
import { openWebSocket } from '../openWebSocket';

function subscribeToStatus(
  listener: (isConnected: boolean) => void,
): () => void {
  // `isConnected` is null while the status is unknown, which must not disable the app.
  const unsubscribe = NetInfo.addEventListener(state =>
    listener(state.isConnected !== false),
  );
  // iOS does not report a change that happens while the app is in the background.
  const appStateSubscription = AppState.addEventListener('change', status => {
    if (status === 'active') {
      NetInfo.refresh();
    }
  });
  return () => {
    unsubscribe();
    appStateSubscription.remove();
  };
}

export function createNativeNetwork(): Network {
  // By default NetInfo polls a third-party host. Only the app's own server matters.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return { subscribeToStatus, openSocket: openWebSocket };
}
