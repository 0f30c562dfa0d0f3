import { AppState } from 'react-native';
import type { Network } from '../services/DeviceServices';
import type { Session } from '../store/sessionStore';
import type { SessionServices } from './createSessionServices';
import { discardRemovedDatabases } from './discardRemovedDatabases';
import { startLiveUpdates } from './startLiveUpdates';

/** Files and rows carry signed URLs, which can expire 24 hours after they were fetched. */
const FULL_REFRESH_INTERVAL_MS = 12 * 60 * 60_000;

/** Starts the background work of a session. Returns the function that stops it. */
export function startSync(
  session: Session,
  services: SessionServices,
  network: Network,
): () => void {
  const { accountRepository, connectionStore, drafts, resources } = services;
  accountRepository.removeObsoleteData();
  let fullRefreshTime = Date.now() + FULL_REFRESH_INTERVAL_MS;

  const appStateSubscription = AppState.addEventListener('change', status => {
    drafts.flushDrafts();
    connectionStore.setState({ isAppActive: status !== 'background' });
    if (status === 'active' && Date.now() >= fullRefreshTime) {
      fullRefreshTime = Date.now() + FULL_REFRESH_INTERVAL_MS;
      resources.invalidate([]);
    }
  });
  const stopFunctions = [
    () => appStateSubscription.remove(),
    () => drafts.flushDrafts(),
    network.subscribeToStatus(isNetworkConnected =>
      connectionStore.setState({ isNetworkConnected }),
    ),
    discardRemovedDatabases(services),
    startLiveUpdates(session, services, network),
  ];
  return () => stopFunctions.forEach(stop => stop());
}
