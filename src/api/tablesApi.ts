import { TRANSFER_TIMEOUT_MS } from '../config';
import type { ApiClient } from './apiClient';
import type { Resource } from './Resource';
import type { Schemas } from './types';

export type Table = Schemas['Table'];
export type Column = Schemas['Column'];
export type TableUpdate = Schemas['TableUpdateRequest'];
export type SchemaImpact = Schemas['SchemaImpact'];
export type FailingRow = Schemas['FailingRow'];
export type Dependent = Schemas['Dependent'];

export function getTablesResource(databaseId: string): Resource<Table[]> {
  return {
    key: [databaseId, 'tables'],
    fetch: api => api.get('/tables', { query: { databaseId } }),
  };
}

export function createTable(
  api: ApiClient,
  body: Schemas['TableCreationRequest'],
): Promise<Table> {
  return api.post('/tables', { body });
}

export function updateTable(
  api: ApiClient,
  id: string,
  body: TableUpdate,
): Promise<Table> {
  return api.put('/tables/{id}', {
    path: { id },
    body,
    timeoutMs: TRANSFER_TIMEOUT_MS,
  });
}

export function deleteTable(api: ApiClient, id: string): Promise<void> {
  return api.delete('/tables/{id}', { path: { id } });
}

export function previewMigration(
  api: ApiClient,
  id: string,
  body: TableUpdate,
): Promise<SchemaImpact> {
  return api.post('/tables/{id}/migration-preview', {
    path: { id },
    body,
    timeoutMs: TRANSFER_TIMEOUT_MS,
  });
}

export function previewDeletion(
  api: ApiClient,
  id: string,
): Promise<SchemaImpact> {
  return api.get('/tables/{id}/deletion-preview', { path: { id } });
}
