import { getFilesResource } from '../api/filesApi';
import { invalidateRows } from './invalidateRows';
import type { ResourceCache } from './ResourceCache';

/** Resolves once the file and directory lists are current. Cells hold paths, so rows are refetched too. */
export function invalidateFiles(
  resources: ResourceCache,
  databaseId: string,
): Promise<void> {
  invalidateRows(resources, databaseId);
  return resources.invalidate(getFilesResource(databaseId).key);
}
