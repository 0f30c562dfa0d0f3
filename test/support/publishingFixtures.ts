import { fireEvent, screen } from '@testing-library/react-native';
import type { Component } from '../../src/api/componentsApi';
import type { Page, Site } from '../../src/api/sitesApi';
import { DATABASE_ID } from './appFixtures';
import { renderQueriesScreen } from './queryEditor';

const UPDATED_AT = '2027-01-01T09:00:00Z';

export const DISHES_QUERY = {
  id: 'query-1',
  databaseId: DATABASE_ID,
  name: 'All dishes',
  sql: 'SELECT name, stock FROM dishes',
};

export function buildComponent(overrides: Partial<Component> = {}): Component {
  return {
    id: 'component-1',
    databaseId: DATABASE_ID,
    name: 'menu',
    html: '',
    css: '',
    js: '',
    queryId: null,
    form: null,
    source: 'user',
    status: 'draft',
    embedKey: 'embed-key',
    snippet: '<script data-embed-key="embed-key"></script>',
    deployedAt: null,
    hasUnpublishedChanges: false,
    publishedSites: [],
    renderErrors: [],
    updatedAt: UPDATED_AT,
    ...overrides,
  };
}

export function buildPage(overrides: Partial<Page> = {}): Page {
  return {
    id: 'page-1',
    siteId: 'site-1',
    path: '/',
    title: 'Home',
    html: '',
    ...overrides,
  };
}

export function buildSite(overrides: Partial<Site> = {}): Site {
  return {
    id: 'site-1',
    databaseId: DATABASE_ID,
    slug: 'my-cafe',
    css: '',
    headHtml: '',
    pages: [buildPage()],
    status: 'draft',
    publishedAt: null,
    url: 'https://rowpress.example/s/my-cafe',
    hasUnpublishedChanges: false,
    renderErrors: [],
    updatedAt: UPDATED_AT,
    ...overrides,
  };
}

export function buildRenderError(overrides = {}): Site['renderErrors'][number] {
  return {
    message: 'Unclosed section "rows".',
    source: 'html',
    componentId: 'component-1',
    componentName: 'menu',
    line: 2,
    pagePath: null,
    ...overrides,
  };
}

/** Like `renderQueriesScreen`, with DISHES_QUERY, one component and one site unless `server` has others. */
export const renderPublishingScreen: typeof renderQueriesScreen = (
  name,
  server,
  options,
) => {
  server.setDefaultResponse('GET /queries', [DISHES_QUERY]);
  server.setDefaultResponse('GET /components', [buildComponent()]);
  server.setDefaultResponse('GET /sites', [buildSite()]);
  server.setDefaultResponse('GET /files', []);
  return renderQueriesScreen(name, server, options);
};

export async function openTab(name: string) {
  fireEvent.press(await screen.findByRole('tab', { name }));
}
