import type { ApiClient } from './apiClient';
import type { Database } from './databasesApi';
import { ACCOUNT_SCOPE, type Resource } from './Resource';
import type { Schemas } from './types';

export type Invitation = Schemas['Invitation'];

export const invitationsResource: Resource<Invitation[]> = {
  key: [ACCOUNT_SCOPE, 'invitations'],
  fetch: api => api.get('/invitations'),
};

export function acceptInvitation(
  api: ApiClient,
  id: string,
): Promise<Database> {
  return api.post('/invitations/{id}/accept', { path: { id } });
}

export function declineInvitation(api: ApiClient, id: string): Promise<void> {
  return api.post('/invitations/{id}/decline', { path: { id } });
}
