import type { ApiClient } from './apiClient';
import type { Resource } from './Resource';
import type { Schemas } from './types';

export type Member = Schemas['Membership'];
export type AssignableRole = Schemas['MemberRoleRequest']['role'];

export function getMembersResource(databaseId: string): Resource<Member[]> {
  return {
    key: [databaseId, 'members'],
    fetch: api => api.get('/members', { query: { databaseId } }),
  };
}

export function inviteMember(
  api: ApiClient,
  body: Schemas['NewMemberRequest'],
): Promise<Member> {
  return api.post('/members', { body });
}

export function changeMemberRole(
  api: ApiClient,
  id: string,
  role: AssignableRole,
): Promise<Member> {
  return api.put('/members/{id}', { path: { id }, body: { role } });
}

export async function resendInvitation(
  api: ApiClient,
  id: string,
): Promise<void> {
  await api.post('/members/{id}/resend', { path: { id } });
}

export async function revokeMember(api: ApiClient, id: string): Promise<void> {
  await api.delete('/members/{id}', { path: { id } });
}
