import { expect, type Page } from '@playwright/test';
import { pressButton } from './appActions';

/** Opens the select labelled `label` and chooses `option`. */
export async function selectOption(page: Page, label: string, option: string) {
  await pressButton(page, label);
  const radio = page.getByRole('radio', { name: option, exact: true });
  await radio.click();
  await expect(radio).toBeHidden();
}

/** Starts in the designer, and leaves the new column's sheet open. */
export async function startColumn(page: Page, name: string, type?: string) {
  await pressButton(page, 'Add column');
  await page.getByLabel('Column name').fill(name);
  if (type) {
    await selectOption(page, 'Type', type);
  }
}

export async function addColumn(page: Page, name: string, type?: string) {
  await startColumn(page, name, type);
  await pressButton(page, 'Done');
}
