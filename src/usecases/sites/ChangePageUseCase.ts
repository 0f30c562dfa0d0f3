import type { ApiClient } from '../../api/apiClient';
import {
  fetchSite,
  updateSite,
  type Page,
  type PageFields,
  type Site,
} from '../../api/sitesApi';

interface PageIdentity {
  pageId: string | undefined;
  /** The fields of saves that got no response. If one was applied, it can have given the page a new id. */
  unconfirmedSaves: PageFields[];
}

function findPage(
  pages: Page[],
  { pageId, unconfirmedSaves }: PageIdentity,
): Page | undefined {
  return (
    pages.find(page => page.id === pageId) ??
    pages.find(page =>
      unconfirmedSaves.some(
        ({ path, title, html }) =>
          page.path === path &&
          page.title === title.trim() &&
          page.html === html,
      ),
    )
  );
}

/**
 * Replaces the page of `identity` with `fields`, appends `fields` if there is no such page, or deletes the
 * page if `fields` is null. The API replaces all pages at once, so the others are fetched first:
 * a cached copy would undo edits made on another device.
 */
export async function changePage(
  api: ApiClient,
  siteId: string,
  identity: PageIdentity,
  fields: PageFields | null,
): Promise<{ site: Site; pageIndex: number }> {
  const currentPages = (await fetchSite(api, siteId)).pages;
  const existingPage = findPage(currentPages, identity);
  const pageIndex = existingPage
    ? currentPages.indexOf(existingPage)
    : currentPages.length;

  const pages = currentPages.map(({ path, title, html }) => ({
    path,
    title,
    html,
  }));
  pages.splice(pageIndex, 1, ...(fields ? [fields] : []));
  return { site: await updateSite(api, siteId, { pages }), pageIndex };
}
