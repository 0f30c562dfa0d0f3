import { test as base, type BrowserContext, type Page } from '@playwright/test';
import { launchApp } from './appActions';
import { TestApi } from './TestApi';

interface Fixtures {
  /** The API as a new user. */
  api: TestApi;
  /** Opens the app in `page` as `user`, by default the user of `api`. */
  openApp(user?: TestApi): Promise<void>;
  /** Returns a page with storage of its own: a second device or a signed-out visitor. */
  openBrowser(): Promise<Page>;
}

export const test = base.extend<Fixtures>({
  api: async ({}, provide) => provide(await TestApi.signIn()),

  openApp: ({ page, api }, provide) =>
    provide((user = api) => launchApp(page, user)),

  async openBrowser({ browser }, provide) {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      return context.newPage();
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});

export { expect } from '@playwright/test';
