import type { ApiClient } from './apiClient';
import type { Resource } from './Resource';
import type { Schemas } from './types';

export type SavedQuery = Schemas['SavedQuery'];

export function getQueriesResource(databaseId: string): Resource<SavedQuery[]> {
  return {
    key: [databaseId, 'queries'],
    fetch: api => api.get('/queries', { query: { databaseId } }),
  };
}

export function createQuery(
  api: ApiClient,
  body: Schemas['SavedQueryRequest'],
): Promise<SavedQuery> {
  return api.post('/queries', { body });
}

export function updateQuery(
  api: ApiClient,
  id: string,
  body: Schemas['PatchedSavedQueryRequest'],
): Promise<SavedQuery> {
  return api.patch('/queries/{id}', { path: { id }, body });
}

export function deleteQuery(api: ApiClient, id: string): Promise<void> {
  return api.delete('/queries/{id}', { path: { id } });
}
