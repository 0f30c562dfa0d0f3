import type { Page } from '@playwright/test';

/** Returns everything that the app has persisted on the device, as one string. */
export async function readStoredText(page: Page): Promise<string> {
  return JSON.stringify(await page.context().storageState({ indexedDB: true }));
}
