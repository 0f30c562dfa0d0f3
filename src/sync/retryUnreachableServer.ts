import {
  selectShouldConnect,
  type ConnectionStore,
} from '../store/connectionStore';
import { getBackoffDelay } from '../utils/backoff';

/** Calls `probeServer` with backoff while the network is up and the server is not. Returns the function that stops it. */
export function retryUnreachableServer(
  connectionStore: ConnectionStore,
  probeServer: () => void,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleProbe(retryCount: number): void {
    timer = setTimeout(() => {
      scheduleProbe(retryCount + 1);
      probeServer();
    }, getBackoffDelay(retryCount));
  }

  const unsubscribe = connectionStore.subscribe(state => {
    if (state.isServerReachable || !selectShouldConnect(state)) {
      clearTimeout(timer);
      timer = undefined;
    } else if (timer === undefined) {
      scheduleProbe(0);
    }
  });

  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
