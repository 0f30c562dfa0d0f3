import { databasesResource } from '../api/databasesApi';
import type { ResourceKey } from '../api/Resource';
import type { ResourceCache } from './ResourceCache';

/** Returns what a row write outdates: rows of any table, since they carry referenced rows' labels, and row counts. */
export function getRowDependentKeys(databaseId: string): ResourceKey[] {
  return [[databaseId, 'rows'], [databaseId, 'tables'], databasesResource.key];
}

export function invalidateRows(
  resources: ResourceCache,
  databaseId: string,
): void {
  getRowDependentKeys(databaseId).forEach(key => resources.invalidate(key));
}
