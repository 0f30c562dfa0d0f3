import { createNotFoundError } from '../api/ApiError';
import { ACCOUNT_SCOPE, serializeKey } from '../api/Resource';
import type { SessionServices } from './createSessionServices';
import { subscribeToDatabaseIds } from './subscribeToDatabaseIds';

/**
 * Whenever the Database list changes, erases what the device holds of any database that is not in it,
 * whether it was deleted or access to it was revoked. Returns the function that stops it.
 */
export function discardRemovedDatabases({
  resourceStore,
  resources,
  snapshots,
  drafts,
}: SessionServices): () => void {
  return subscribeToDatabaseIds(resourceStore, databaseIds => {
    const retainedPrefixes = [ACCOUNT_SCOPE, ...databaseIds].map(scope =>
      serializeKey([scope]),
    );
    const isRemovedKey = (key: string) =>
      !retainedPrefixes.some(prefix => key.startsWith(prefix));
    resources.discardData(isRemovedKey, createNotFoundError());
    snapshots.releaseSnapshots(isRemovedKey);
    drafts.removeDrafts(isRemovedKey);
  });
}
