import {
  getPreview,
  getWebView,
  openDatabase,
  openTab,
  pressButton,
} from './support/appActions';
import {
  addNamedObject,
  createSite,
  pressRow,
} from './support/publishingActions';
import { expect, test } from './support/visitorFixtures';

test('each component keeps its own colour in the preview of a page', async ({
  page,
  api,
  publisher,
  openApp,
}) => {
  await publisher.createComponent('first', {
    html: '<p>First</p>',
    css: 'p { color: red }',
  });
  await publisher.createComponent('second', {
    html: '<p>Second</p>',
    css: 'p { color: blue }',
  });
  const site = await createSite(
    api,
    publisher.databaseId,
    '{{> first}}{{> second}}',
  );
  await openApp();
  await openDatabase(page, 'Shop', 'Sites');
  await pressRow(page, site.slug);
  await pressRow(page, 'Home');

  await openTab(page, 'Preview');

  const preview = getPreview(page);
  await expect(preview.getByText('First')).toHaveCSS('color', 'rgb(255, 0, 0)');
  await expect(preview.getByText('Second')).toHaveCSS(
    'color',
    'rgb(0, 0, 255)',
  );
});

test('a draft site goes live in two taps, and Open shows its page', async ({
  page,
  api,
  publisher,
  openApp,
}) => {
  const site = await createSite(api, publisher.databaseId, '<h1>Welcome</h1>');
  await openApp();
  await openDatabase(page, 'Shop', 'Sites');

  await pressRow(page, site.slug);
  await pressButton(page, 'Publish');

  await pressButton(page, 'Open');
  await expect(getWebView(page, 'Live site').getByRole('heading')).toHaveText(
    'Welcome',
  );
});

test('a second site with the slug of a published one shows "Address already in use"', async ({
  page,
  publisher,
  openApp,
}) => {
  const { slug } = await publisher.publishSite('<h1>Welcome</h1>');
  await openApp();
  await openDatabase(page, 'Shop', 'Sites');

  await addNamedObject(page, 'Add site', slug);

  await expect(page.getByText('Address already in use')).toBeVisible();
});

test('a site returns 404 after Unpublish', async ({
  page,
  publisher,
  openApp,
}) => {
  const site = await publisher.publishSite('<h1>Welcome</h1>');
  await openApp();
  await openDatabase(page, 'Shop', 'Sites');
  await pressRow(page, site.slug);

  await pressButton(page, 'Unpublish');
  await pressButton(page.getByRole('dialog'), 'Unpublish');

  await expect(page.getByText('Site unpublished')).toBeVisible();
  expect((await fetch(site.url)).status).toBe(404);
});

test('Deploy offers to republish a site that shows an older version', async ({
  page,
  api,
  publisher,
  openApp,
}) => {
  const component = await publisher.createComponent('hours', {
    html: 'Closed',
  });
  const site = await publisher.publishSite('{{> hours}}');
  await api.patch(`/components/${component.id}`, { html: 'Open daily' });
  await openApp();
  await openDatabase(page, 'Shop', 'Components');
  await pressRow(page, 'hours');

  await pressButton(page, 'Deploy');
  await pressButton(page, `Republish ${site.slug}`);

  await expect(page.getByText('Up to date')).toBeVisible();
  expect(await (await fetch(site.url)).text()).toContain('Open daily');
});
