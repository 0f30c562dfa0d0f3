import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { LOOPBACK_HOST } from '../../../dev/environment';
import { test as base } from './fixtures';
import { createUniqueName, type TestApi } from './TestApi';

/** A 1x1 PNG. */
export const PHOTO = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==',
  'base64',
);

interface ComponentFields {
  html?: string;
  css?: string;
  js?: string;
  sql?: string;
  form?: object;
}

/** Creates and releases the components and sites of one database through the API. */
export class Publisher {
  constructor(
    private readonly api: TestApi,
    readonly databaseId: string,
  ) {}

  async createComponent(name: string, { sql, ...fields }: ComponentFields) {
    const { databaseId } = this;
    const query = sql
      ? await this.api.post('/queries', { databaseId, name, sql })
      : null;
    return this.api.post('/components', {
      databaseId,
      name,
      queryId: query?.id,
      ...fields,
    });
  }

  /** Returns the embed snippet. */
  async deployComponent(
    name: string,
    fields: ComponentFields,
  ): Promise<string> {
    const { id } = await this.createComponent(name, fields);
    return (await this.api.post(`/components/${id}/deploy`)).snippet;
  }

  /** Publishes a site whose home page is `html`, and returns it. */
  async publishSite(
    html: string,
    {
      pages = [],
      ...fields
    }: { pages?: object[]; css?: string; headHtml?: string } = {},
  ) {
    const { id } = await this.api.post('/sites', {
      databaseId: this.databaseId,
      slug: createUniqueName('cafe'),
      pages: [{ path: '/', title: 'Home', html }, ...pages],
      ...fields,
    });
    return this.api.post(`/sites/${id}/publish`);
  }
}

interface VisitorFixtures {
  publisher: Publisher;
  /** Serves `html` as a static site on an origin of its own, and returns its URL. */
  serveHostPage(html: string): string;
}

export const test = base.extend<VisitorFixtures>({
  publisher: async ({ api }, provide) =>
    provide(new Publisher(api, (await api.createDatabase()).id)),

  async serveHostPage({}, provide) {
    let pageHtml = '';
    const server = createServer((_request, response) => {
      response
        .setHeader('Content-Type', 'text/html; charset=utf-8')
        .end(`<!doctype html>${pageHtml}`);
    }).listen(0, LOOPBACK_HOST);
    await once(server, 'listening');
    await provide(html => {
      pageHtml = html;
      return `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}/`;
    });
    server.closeAllConnections();
    server.close();
  },
});

export { expect } from './fixtures';
