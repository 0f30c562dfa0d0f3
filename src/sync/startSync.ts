import { AppState } from 'react-native';
import type { Network } from '../services/DeviceServices';
import type { Session } from '../store/sessionStore';
import type { SessionServices } from './createSessionServices';
import { discardRemovedDatabases } from './discardRemovedDatabases';
import { startLiveUpdates } from './startLiveUpdates';

/** Starts the background work of a session. Returns the function that stops it. */
export function startSync(
  session: Session,
  services: SessionServices,
  network: Network,
): () => void {
  const { accountRepository, connectionStore, drafts } = services;
  accountRepository.removeObsoleteData();

  const appStateSubscription = AppState.addEventListener('change', status => {
    drafts.flushDrafts();
    connectionStore.setState({ isAppActive: status !== 'background' });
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
