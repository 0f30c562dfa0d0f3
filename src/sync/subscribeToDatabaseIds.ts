import { databasesResource, type Database } from '../api/databasesApi';
import { serializeKey } from '../api/Resource';
import type { ResourceStore } from '../store/resourceStore';

/** Calls `listener` whenever the Database list changes. Returns the unsubscribe function. */
export function subscribeToDatabaseIds(
  resourceStore: ResourceStore,
  listener: (databaseIds: string[]) => void,
): () => void {
  const listKey = serializeKey(databasesResource.key);

  return resourceStore.subscribe((state, previousState) => {
    const databases = state.entries[listKey]?.data as Database[] | undefined;
    if (databases && databases !== previousState.entries[listKey]?.data) {
      listener(databases.map(({ id }) => id));
    }
  });
}
