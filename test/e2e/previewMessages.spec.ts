import { expect, test, type Page } from '@playwright/test';
import { buildComponent, renderPage } from '../support/renderRequests';

/** Shows the component in a sandboxed frame, and returns the list that its messages are added to. */
async function openPreview(page: Page, fields: object) {
  const messages: unknown[] = [];
  const { html } = renderPage(
    { html: '{{> menu}}' },
    [buildComponent('menu', fields)],
    { output: { type: 'preview' } },
  );
  await page.exposeFunction('recordMessage', message => messages.push(message));
  await page.setContent(`<script>onmessage = event => recordMessage(event.data)</script>
    <iframe sandbox="allow-scripts allow-forms"></iframe>`);
  await page
    .locator('iframe')
    .evaluate((frame, srcdoc) => frame.setAttribute('srcdoc', srcdoc), html);
  return messages;
}

test("console output and errors carry the line of the user's own JS", async ({
  page,
}) => {
  const js = [
    'console.warn("Total", { sum: 3 });',
    'Promise.reject(new Error("Late"));',
    '',
    'root.missing();',
  ].join('\n');

  const messages = await openPreview(page, { js });

  await expect
    .poll(() => messages)
    .toEqual(
      expect.arrayContaining([
        {
          type: 'console',
          level: 'warn',
          text: 'Total {"sum":3}',
          source: 'js',
          componentName: 'menu',
          line: 1,
        },
        {
          type: 'scriptError',
          text: 'Error: Late',
          source: 'js',
          componentName: 'menu',
          line: 2,
        },
        {
          type: 'scriptError',
          text: 'TypeError: root.missing is not a function',
          source: 'js',
          componentName: 'menu',
          line: 4,
        },
      ]),
    );
});

test('links and forms are reported instead of followed', async ({ page }) => {
  const messages = await openPreview(page, {
    html: '<a href="menu">Menu</a><form><button>Send</button></form>',
  });

  await page.frameLocator('iframe').getByRole('link').click();
  await page.frameLocator('iframe').getByRole('button').click();

  await expect
    .poll(() => messages)
    .toEqual([{ type: 'link', href: '/menu' }, { type: 'formSubmit' }]);
});
