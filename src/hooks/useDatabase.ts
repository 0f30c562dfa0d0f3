import { databasesResource, type Database } from '../api/databasesApi';
import type { ResourceState } from './useResource';
import { useResourceItem } from './useResourceItem';

export function useDatabase(databaseId: string): ResourceState<Database> {
  return useResourceItem(databasesResource, databaseId);
}
