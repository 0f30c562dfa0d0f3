import type { ApiClient } from './apiClient';
import type { Schemas } from './types';

export async function requestSignInCode(
  api: ApiClient,
  email: string,
): Promise<void> {
  await api.post('/auth/code', { body: { email } });
}

export function createSession(
  api: ApiClient,
  body: Schemas['SignInRequest'],
): Promise<Schemas['Session']> {
  return api.post('/auth/session', { body });
}

export async function revokeCurrentSession(api: ApiClient): Promise<void> {
  await api.post('/auth/signout');
}
