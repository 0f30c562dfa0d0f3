import type { ApiClient } from './apiClient';
import { ACCOUNT_SCOPE, type Resource } from './Resource';
import type { Schemas } from './types';

export type Database = Schemas['Database'];
export type Role = Database['role'];

export const databasesResource: Resource<Database[]> = {
  key: [ACCOUNT_SCOPE, 'databases'],
  fetch: api => api.get('/databases'),
};

export function createDatabase(
  api: ApiClient,
  body: Schemas['DatabaseRequest'],
): Promise<Database> {
  return api.post('/databases', { body });
}

export function updateDatabase(
  api: ApiClient,
  id: string,
  body: Schemas['PatchedDatabaseRequest'],
): Promise<Database> {
  return api.patch('/databases/{id}', { path: { id }, body });
}

export async function deleteDatabase(
  api: ApiClient,
  id: string,
): Promise<void> {
  await api.delete('/databases/{id}', { path: { id } });
}

export async function leaveDatabase(api: ApiClient, id: string): Promise<void> {
  await api.post('/databases/{id}/leave', { path: { id } });
}
