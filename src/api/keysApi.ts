import type { ApiClient } from './apiClient';
import type { Resource } from './Resource';
import type { Schemas } from './types';

export type ApiKey = Schemas['ApiKey'];
export type CreatedApiKey = Schemas['CreatedApiKey'];

/** Lists the keys that are not revoked. */
export function getKeysResource(databaseId: string): Resource<ApiKey[]> {
  return {
    key: [databaseId, 'keys'],
    async fetch(api) {
      const apiKeys = await api.get('/keys', { query: { databaseId } });
      return apiKeys.filter(apiKey => !apiKey.revoked);
    },
  };
}

export function createKey(
  api: ApiClient,
  body: Schemas['ApiKeyRequest'],
): Promise<CreatedApiKey> {
  return api.post('/keys', { body });
}

export async function revokeKey(api: ApiClient, id: string): Promise<void> {
  await api.delete('/keys/{id}', { path: { id } });
}
