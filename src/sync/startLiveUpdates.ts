import { isConnectionError } from '../api/ApiError';
import { databasesResource } from '../api/databasesApi';
import type { Network } from '../services/DeviceServices';
import { LiveSocket, type ServerEvent } from '../services/LiveSocket';
import { selectIsOffline, selectShouldConnect } from '../store/connectionStore';
import type { Session } from '../store/sessionStore';
import { ChangeTracker } from './ChangeTracker';
import type { SessionServices } from './createSessionServices';
import { RefreshScheduler } from './RefreshScheduler';
import { retryUnreachableServer } from './retryUnreachableServer';

/** Holds a socket while the app is active and online, and refreshes what its events outdate. Returns the function that stops it. */
export function startLiveUpdates(
  session: Session,
  services: SessionServices,
  network: Network,
): () => void {
  const { connectionStore, resources, endSession } = services;
  const scheduler = new RefreshScheduler(key => resources.invalidate(key));
  const tracker = new ChangeTracker(key => scheduler.scheduleRefresh(key));

  /** Only HTTP decides whether the server is reachable. The list's revisions also stand in for a blocked socket. */
  async function probeServer(): Promise<void> {
    try {
      const databases = await resources.fetchData(databasesResource);
      tracker.reconcileRevisions(
        Object.fromEntries(databases.map(({ id, revision }) => [id, revision])),
      );
    } catch (error) {
      // Any other request can time out because it is slow; this one is small.
      if (isConnectionError(error)) {
        connectionStore.setState({ isServerReachable: false });
      }
    }
  }

  function handleEvent(event: ServerEvent): void {
    tracker.handleEvent(event);
    // The tracker reports each revision once, even if its refetch then times out.
    if (event.type === 'ready' || event.type === 'pong') {
      resources.retryFailedFetches();
    }
  }

  const socket = new LiveSocket({
    network,
    serverUrl: session.serverUrl,
    token: session.token,
    onEvent: handleEvent,
    onDisconnect: probeServer,
    onUnauthorized: () => endSession({ hasExpired: true }),
  });
  socket.setEnabled(selectShouldConnect(connectionStore.getState()));

  const stopRetrying = retryUnreachableServer(connectionStore, probeServer);
  const unsubscribe = connectionStore.subscribe((state, previousState) => {
    socket.setEnabled(selectShouldConnect(state));
    if (selectIsOffline(previousState) && !selectIsOffline(state)) {
      socket.skipBackoff();
      resources.retryFailedFetches();
    }
  });

  return () => {
    unsubscribe();
    stopRetrying();
    socket.setEnabled(false);
    scheduler.cancelRefreshes();
  };
}
