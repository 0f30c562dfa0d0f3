import type { ApiClient } from '../../api/apiClient';
import {
  fetchSite,
  updateSite,
  type PageFields,
  type Site,
} from '../../api/sitesApi';

/**
 * Replaces the page `pageId` with `fields`, appends `fields` if there is no such page, or deletes the
 * page if `fields` is null. The API replaces all pages at once, so the others are fetched first:
 * a cached copy would undo edits made on another device.
 */
export async function changePage(
  api: ApiClient,
  siteId: string,
  pageId: string | undefined,
  fields: PageFields | null,
): Promise<{ site: Site; pageIndex: number }> {
  const currentPages = (await fetchSite(api, siteId)).pages;
  const existingIndex = currentPages.findIndex(page => page.id === pageId);
  const pageIndex = existingIndex === -1 ? currentPages.length : existingIndex;

  const pages = currentPages.map(({ path, title, html }) => ({
    path,
    title,
    html,
  }));
  pages.splice(pageIndex, 1, ...(fields ? [fields] : []));
  return { site: await updateSite(api, siteId, { pages }), pageIndex };
}
