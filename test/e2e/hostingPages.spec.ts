import { expect, PHOTO, test } from './support/visitorFixtures';

test('a signed-out visitor sees the photo, the price and the date', async ({
  page,
  api,
  publisher,
}) => {
  await api.uploadFile(publisher.databaseId, '/img/green tea.png', PHOTO);
  const table = await api.createTable(publisher.databaseId, 'dishes', [
    { name: 'photo', type: 'fsimage' },
    { name: 'price', type: 'currency' },
    { name: 'added', type: 'date' },
  ]);
  await api.insertRows(table, [
    { photo: '/img/green tea.png', price: 450, added: '2027-03-01' },
  ]);
  await publisher.createComponent('menu', {
    html: '<img src="{{photo}}" alt="Tea"><p>{{price}} since {{added}}</p>',
    sql: 'SELECT * FROM dishes',
  });
  const site = await publisher.publishSite('{{> menu}}');

  await page.goto(site.url);

  await expect(page.getByText('4.50 since 2027-03-01')).toBeVisible();
  await expect(page.getByAltText('Tea')).toHaveJSProperty('naturalWidth', 1);
});

test('markup in a cell stays text wherever the template prints it', async ({
  page,
  api,
  publisher,
}) => {
  const text = `'"></script></textarea></noscript><img src="x"> {{> reviews}}`;
  const table = await api.createTable(publisher.databaseId, 'reviews', [
    { name: 'text', type: 'text' },
  ]);
  await api.insertRows(table, [{ text }]);
  await publisher.createComponent('reviews', {
    html: `<p title={{text}}>{{text}}</p><textarea>{{text}}</textarea><noscript>{{text}}</noscript>
      <script>document.title = '{{text}}'</script>`,
    sql: 'SELECT * FROM reviews',
  });
  const site = await publisher.publishSite('{{> reviews}}');

  await page.goto(site.url);

  await expect(page.getByTitle(text)).toHaveText(text);
  await expect(page.getByRole('textbox')).toHaveValue(text);
  await expect(page).toHaveTitle(text);
  await expect(page.locator('img')).toHaveCount(0);
});

test('an uploaded style sheet loads the image that it names by path', async ({
  page,
  api,
  publisher,
}) => {
  await api.uploadFile(publisher.databaseId, '/img/paper.png', PHOTO);
  await api.uploadFile(
    publisher.databaseId,
    '/css/site.css',
    'body { background: url(../img/paper.png) }',
  );
  const headHtml =
    '<link rel="stylesheet" href="{{#fileUrl}}/css/site.css{{/fileUrl}}">';
  const site = await publisher.publishSite('Welcome', { headHtml });

  const imageResponse = page.waitForResponse(
    response => response.headers()['content-type'] === 'image/png',
  );
  await page.goto(site.url);

  expect((await imageResponse).status()).toBe(200);
});

test('links between pages work with and without a trailing slash', async ({
  page,
  publisher,
}) => {
  const site = await publisher.publishSite('<a href="menu">Menu</a>', {
    pages: [{ path: '/menu', title: 'Menu', html: '<a href="/">Home</a>' }],
  });

  for (const [path, linkName] of [
    ['', 'Menu'],
    ['/', 'Menu'],
    ['/menu', 'Home'],
    ['/menu/', 'Home'],
  ]) {
    await page.goto(site.url + path);
    await page.getByRole('link', { name: linkName }).click();

    await expect(page).toHaveTitle(linkName);
  }
});

test('a page and its file return 404 after unpublishing, although the browser has both', async ({
  page,
  api,
  publisher,
}) => {
  await api.uploadFile(publisher.databaseId, '/logo.png', PHOTO);
  const site = await publisher.publishSite(
    '<img src="{{#fileUrl}}/logo.png{{/fileUrl}}" alt="Logo">',
  );
  await page.goto(site.url);
  const logoUrl = await page.getByAltText('Logo').getAttribute('src');

  await api.post(`/sites/${site.id}/unpublish`);

  expect((await page.goto(logoUrl))?.status()).toBe(404);
  expect((await page.goto(site.url))?.status()).toBe(404);
  await expect(page.getByRole('heading')).toHaveText('Page not found');
});
