import type { Page } from '@playwright/test';

/** Writes build/screenshots/`name`.png, with the light and the dark theme side by side. */
export async function saveScreenshots(page: Page, name: string) {
  const images: string[] = [];
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    images.unshift((await takeStableScreenshot(page)).toString('base64'));
  }

  const sheet = await page.context().newPage();
  await sheet.setContent(
    `<body style="display: flex; gap: 12px; width: max-content; margin: 0; background: gray">
      ${images.map(image => `<img src="data:image/png;base64,${image}">`).join('')}
    </body>`,
  );
  await sheet
    .locator('body')
    .screenshot({ path: `build/screenshots/${name}.png` });
  await sheet.close();
}

/** Web views apply a theme some frames after the app does. */
async function takeStableScreenshot(page: Page): Promise<Buffer> {
  const maxAttemptCount = 8;
  let image = await page.screenshot();
  let repeatCount = 0;
  for (let index = 0; index < maxAttemptCount && repeatCount < 2; index++) {
    const nextImage = await page.screenshot();
    repeatCount = nextImage.equals(image) ? repeatCount + 1 : 0;
    image = nextImage;
  }
  return image;
}
