import type { ApiClient } from './apiClient';
import { ACCOUNT_SCOPE, type Resource } from './Resource';
import type { Schemas } from './types';

export type Device = Schemas['Device'];

export const devicesResource: Resource<Device[]> = {
  key: [ACCOUNT_SCOPE, 'devices'],
  fetch: api => api.get('/devices'),
};

export const accountResource: Resource<Schemas['User']> = {
  key: [ACCOUNT_SCOPE, 'user'],
  fetch: api => api.get('/account'),
};

export function updateDisplayName(
  api: ApiClient,
  displayName: string,
): Promise<Schemas['User']> {
  return api.patch('/account', { body: { displayName } });
}

export async function deleteAccount(api: ApiClient): Promise<void> {
  await api.delete('/account');
}

export async function signOutDevice(api: ApiClient, id: string): Promise<void> {
  await api.delete('/devices/{id}', { path: { id } });
}
