import { expect, type Locator, type Page } from '@playwright/test';
import { receiveSignInCode } from './inbox';
import { API_URL } from './servers';
import type { TestApi } from './TestApi';

export type TabName =
  'Tables' | 'Queries' | 'Components' | 'Sites' | 'Files' | 'Settings';

export function pressButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true }).click();
}

/** Opens the app and signs in through its screens. Ends on the Database list. */
export async function signIn(page: Page, email: string) {
  await page.goto('/');
  await page.getByRole('textbox').fill(email);
  const code = await receiveSignInCode(email, () =>
    pressButton(page, 'Sign in'),
  );
  await page.getByRole('textbox', { name: /code/i }).fill(code);
  await expect(page.getByRole('heading', { name: 'Databases' })).toBeVisible();
}

/** Opens the app with the session of `api` already stored. Ends on the Database list. */
export async function launchApp(page: Page, { token, user }: TestApi) {
  const state = { session: { serverUrl: API_URL, token, user } };
  const storedValues = { session: JSON.stringify({ state, version: 0 }) };
  await page.goto(`/#${new URLSearchParams(storedValues)}`);
  await expect(page.getByRole('heading', { name: 'Databases' })).toBeVisible();
}

export function goBack(page: Page) {
  return page.getByLabel(/back$/i).filter({ visible: true }).click();
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

/** Starts on the Database list. */
export async function openDatabase(page: Page, name: string, tab?: TabName) {
  await page.getByRole('button', { name }).click();
  if (tab) {
    await openTab(page, tab);
  }
}

export function getWebView(page: Page, label: string) {
  return page
    .locator(`iframe[title="${label}"]`)
    .filter({ visible: true })
    .contentFrame();
}

export function getCodeEditor(page: Page, label: string) {
  return getWebView(page, label).getByRole('textbox');
}

export async function fillCodeEditor(page: Page, label: string, text: string) {
  await getCodeEditor(page, label).press('ControlOrMeta+a');
  await page.keyboard.insertText(text);
}

/** Returns the frame that shows the user's HTML inside a PreviewFrame. */
export function getPreview(page: Page, label = 'Preview') {
  return getWebView(page, label).frameLocator('iframe');
}
