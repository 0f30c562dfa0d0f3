import { createApiClient, type ApiClient } from '../api/apiClient';
import { AccountRepository } from '../repositories/AccountRepository';
import type { KeyValueStorage } from '../services/DeviceServices';
import {
  createConnectionStore,
  selectIsOffline,
  type ConnectionStore,
} from '../store/connectionStore';
import {
  createResourceStore,
  type ResourceStore,
} from '../store/resourceStore';
import type { Session, SessionStore } from '../store/sessionStore';
import { DraftCache } from './DraftCache';
import { ResourceCache } from './ResourceCache';
import { SnapshotSync } from './SnapshotSync';

/** The objects that live as long as one signed-in session. */
export interface SessionServices {
  api: ApiClient;
  resources: ResourceCache;
  snapshots: SnapshotSync;
  drafts: DraftCache;
  accountRepository: AccountRepository;
  connectionStore: ConnectionStore;
  resourceStore: ResourceStore;
  /** Erases the account's data from the device and returns to Sign-in. It does not call the server. */
  endSession: (options?: { hasExpired: boolean }) => Promise<void>;
}

export function createSessionServices(
  session: Session,
  sessionStore: SessionStore,
  storage: KeyValueStorage,
): SessionServices {
  const accountRepository = new AccountRepository(storage, session.user.id);
  const repository = accountRepository.cache;
  const connectionStore = createConnectionStore();
  const resourceStore = createResourceStore();
  const isOffline = () => selectIsOffline(connectionStore.getState());
  let termination: Promise<void> | undefined;

  async function endSession(options = { hasExpired: false }): Promise<void> {
    termination ??= accountRepository
      .eraseData()
      .finally(() => sessionStore.getState().endSession(options));
    await termination;
    // The socket can report a revoked token before the response to the user's own sign-out arrives.
    if (!options.hasExpired) {
      sessionStore.setState({ hasSessionExpired: false });
    }
  }

  const api = createApiClient({
    serverUrl: session.serverUrl,
    token: session.token,
    isNetworkConnected: () => connectionStore.getState().isNetworkConnected,
    onReachabilityChange: isServerReachable =>
      connectionStore.setState({ isServerReachable }),
    onUnauthorized: () => endSession({ hasExpired: true }),
  });
  const resources = new ResourceCache(
    { api, repository, store: resourceStore },
    isOffline,
  );

  return {
    api,
    resources,
    snapshots: new SnapshotSync({ api, repository, resources, isOffline }),
    drafts: new DraftCache(accountRepository.drafts),
    accountRepository,
    connectionStore,
    resourceStore,
    endSession,
  };
}
