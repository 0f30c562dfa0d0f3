import { expect, test } from './support/visitorFixtures';

test('several embeds render where their tags stand, and each runs its JS once', async ({
  page,
  publisher,
  serveHostPage,
}) => {
  const prices = await publisher.deployComponent('prices', {
    html: '<p>{{price}}</p>',
    js: 'root.querySelector("p").append(" €")',
    sql: 'SELECT 3 AS price',
  });
  const hours = await publisher.deployComponent('hours', {
    html: '<p>Open daily</p>',
  });

  await page.goto(
    serveHostPage(
      `${hours}<p>Host</p>${prices}<footer>${prices}<p>End</p></footer>`,
    ),
  );

  await expect(page.locator('body p')).toHaveText([
    'Open daily',
    'Host',
    '3 €',
    '3 €',
    'End',
  ]);
});

test("an embed takes on its host's typography and leaves the host unchanged", async ({
  page,
  publisher,
  serveHostPage,
}) => {
  const snippet = await publisher.deployComponent('hours', {
    html: '<p>Open daily</p>',
    css: 'body, p { color: red }',
  });

  await page.goto(
    serveHostPage(
      `<style>body { font-family: monospace }</style><p>Host</p>${snippet}`,
    ),
  );

  await expect(page.getByText('Open daily')).toHaveCSS(
    'font-family',
    'monospace',
  );
  await expect(page.getByText('Host')).toHaveCSS('color', 'rgb(0, 0, 0)');
});

test("an uploaded script loads before the component's JS", async ({
  page,
  api,
  publisher,
  serveHostPage,
}) => {
  await api.uploadFile(
    publisher.databaseId,
    '/greeting.js',
    'function getGreeting() { return "Hello" }',
  );
  const snippet = await publisher.deployComponent('greeting', {
    html: '<script src="{{#fileUrl}}/greeting.js{{/fileUrl}}"></script>',
    js: 'root.append(getGreeting())',
  });

  await page.goto(serveHostPage(`<main>${snippet}</main>`));

  await expect(page.getByRole('main')).toHaveText('Hello');
});

test("an embed uses its tag's nonce under the host's content security policy", async ({
  page,
  publisher,
  serveHostPage,
}) => {
  const snippet = await publisher.deployComponent('hours', {
    css: ':root { color: red }',
    js: 'root.append("Open daily")',
  });
  const policy = `<meta http-equiv="Content-Security-Policy" content="script-src 'nonce-abc'; style-src 'nonce-abc'">`;

  await page.goto(
    serveHostPage(
      `${policy}<main>${snippet.replace('<script', '<script nonce="abc"')}</main>`,
    ),
  );

  await expect(page.getByText('Open daily')).toHaveCSS(
    'color',
    'rgb(255, 0, 0)',
  );
});
