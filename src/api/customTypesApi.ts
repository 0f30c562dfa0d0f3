import { TRANSFER_TIMEOUT_MS } from '../config';
import type { ApiClient } from './apiClient';
import type { Resource } from './Resource';
import type { Schemas } from './types';

export type CustomType = Schemas['CustomType'];
export type CustomTypeTestResult = Schemas['CustomTypeTestResult'];

export function getCustomTypesResource(
  databaseId: string,
): Resource<CustomType[]> {
  return {
    key: [databaseId, 'types'],
    fetch: api => api.get('/types', { query: { databaseId } }),
  };
}

export function createCustomType(
  api: ApiClient,
  body: Schemas['CustomTypeRequest'],
): Promise<CustomType> {
  return api.post('/types', { body });
}

export function updateCustomType(
  api: ApiClient,
  id: string,
  body: Schemas['PatchedCustomTypeRequest'],
): Promise<CustomType> {
  return api.patch('/types/{id}', {
    path: { id },
    body,
    timeoutMs: TRANSFER_TIMEOUT_MS,
  });
}

export function deleteCustomType(api: ApiClient, id: string): Promise<void> {
  return api.delete('/types/{id}', { path: { id } });
}

export function testCustomType(
  api: ApiClient,
  body: Schemas['CustomTypeTestRequest'],
): Promise<CustomTypeTestResult> {
  return api.post('/types/test', { body });
}
