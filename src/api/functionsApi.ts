import type { ApiClient } from './apiClient';
import type { Resource } from './Resource';
import type { Schemas } from './types';

export type CustomFunction = Schemas['CustomFunction'];

export function getFunctionsResource(
  databaseId: string,
): Resource<CustomFunction[]> {
  return {
    key: [databaseId, 'functions'],
    fetch: api => api.get('/functions', { query: { databaseId } }),
  };
}

export function createFunction(
  api: ApiClient,
  body: Schemas['CustomFunctionRequest'],
): Promise<CustomFunction> {
  return api.post('/functions', { body });
}

export function updateFunction(
  api: ApiClient,
  id: string,
  body: Schemas['PatchedCustomFunctionRequest'],
): Promise<CustomFunction> {
  return api.patch('/functions/{id}', { path: { id }, body });
}

export function deleteFunction(api: ApiClient, id: string): Promise<void> {
  return api.delete('/functions/{id}', { path: { id } });
}
