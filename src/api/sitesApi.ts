import { TRANSFER_TIMEOUT_MS } from '../config';
import type { ApiClient } from './apiClient';
import type { Resource } from './Resource';
import type { Schemas } from './types';

export type Site = Schemas['Site'];
export type SiteChanges = Schemas['PatchedSiteRequest'];
export type Page = Schemas['Page'];
export type PageFields = Pick<Page, 'path' | 'title' | 'html'>;

export const HOME_PAGE_PATH = '/';

export function getSitesResource(databaseId: string): Resource<Site[]> {
  return {
    key: [databaseId, 'sites'],
    fetch: api => api.get('/sites', { query: { databaseId } }),
  };
}

export function fetchSite(api: ApiClient, id: string): Promise<Site> {
  return api.get('/sites/{id}', { path: { id } });
}

export function createSite(
  api: ApiClient,
  body: Schemas['SiteRequest'],
): Promise<Site> {
  return api.post('/sites', { body });
}

export function updateSite(
  api: ApiClient,
  id: string,
  body: SiteChanges,
): Promise<Site> {
  return api.patch('/sites/{id}', {
    path: { id },
    body,
    timeoutMs: TRANSFER_TIMEOUT_MS,
  });
}

export function deleteSite(api: ApiClient, id: string): Promise<void> {
  return api.delete('/sites/{id}', { path: { id } });
}

export function publishSite(api: ApiClient, id: string): Promise<Site> {
  return api.post('/sites/{id}/publish', {
    path: { id },
    timeoutMs: TRANSFER_TIMEOUT_MS,
  });
}

export function unpublishSite(api: ApiClient, id: string): Promise<Site> {
  return api.post('/sites/{id}/unpublish', { path: { id } });
}
