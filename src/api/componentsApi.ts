import { TRANSFER_TIMEOUT_MS } from '../config';
import type { ApiClient } from './apiClient';
import type { Resource } from './Resource';
import type { Schemas } from './types';

export type Component = Schemas['Component'];
export type ComponentChanges = Schemas['PatchedComponentRequest'];
export type FormDeclaration = Schemas['FormDeclaration'];
export type GeneratedForm = Schemas['GeneratedForm'];

export function getComponentsResource(
  databaseId: string,
): Resource<Component[]> {
  return {
    key: [databaseId, 'components'],
    fetch: api => api.get('/components', { query: { databaseId } }),
  };
}

export function createComponent(
  api: ApiClient,
  body: Schemas['ComponentRequest'],
): Promise<Component> {
  return api.post('/components', { body, timeoutMs: TRANSFER_TIMEOUT_MS });
}

export function updateComponent(
  api: ApiClient,
  id: string,
  body: ComponentChanges,
): Promise<Component> {
  return api.patch('/components/{id}', { path: { id }, body });
}

export function deleteComponent(api: ApiClient, id: string): Promise<void> {
  return api.delete('/components/{id}', { path: { id } });
}

export function deployComponent(
  api: ApiClient,
  id: string,
): Promise<Component> {
  return api.post('/components/{id}/deploy', {
    path: { id },
    timeoutMs: TRANSFER_TIMEOUT_MS,
  });
}

export function undeployComponent(
  api: ApiClient,
  id: string,
): Promise<Component> {
  return api.post('/components/{id}/undeploy', { path: { id } });
}

export function generateForm(
  api: ApiClient,
  { tableId, columnIds }: FormDeclaration,
): Promise<GeneratedForm> {
  return api.post('/tables/{id}/form-html', {
    path: { id: tableId },
    body: { columnIds },
  });
}
