import { createNotFoundError } from '../api/ApiError';
import { databasesResource, type Database } from '../api/databasesApi';
import { ACCOUNT_SCOPE, serializeKey } from '../api/Resource';
import type { SessionServices } from './createSessionServices';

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
  const listKey = serializeKey(databasesResource.key);

  return resourceStore.subscribe((state, previousState) => {
    const databases = state.entries[listKey]?.data as Database[] | undefined;
    if (!databases || databases === previousState.entries[listKey]?.data) {
      return;
    }
    const retainedPrefixes = [
      ACCOUNT_SCOPE,
      ...databases.map(({ id }) => id),
    ].map(scope => serializeKey([scope]));
    const isRemovedKey = (key: string) =>
      !retainedPrefixes.some(prefix => key.startsWith(prefix));
    resources.discardData(isRemovedKey, createNotFoundError());
    snapshots.releaseSnapshots(isRemovedKey);
    drafts.removeDrafts(isRemovedKey);
  });
}
