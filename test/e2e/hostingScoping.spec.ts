import { expect, test } from './support/visitorFixtures';

const BLACK = 'rgb(0, 0, 0)';
const RED = 'rgb(255, 0, 0)';
const BLUE = 'rgb(0, 0, 255)';

test('each component keeps its own colour, and the page keeps its own', async ({
  page,
  publisher,
}) => {
  await publisher.createComponent('first', {
    html: '<p>First</p>',
    css: 'p { color: red }',
  });
  await publisher.createComponent('second', {
    html: '<p>Second</p>',
    css: 'h1, p { color: blue }',
  });
  const site = await publisher.publishSite(
    '{{> first}}{{> second}}<p>Page</p>',
  );

  await page.goto(site.url);

  await expect(page.getByText('First')).toHaveCSS('color', RED);
  await expect(page.getByText('Second')).toHaveCSS('color', BLUE);
  await expect(page.getByText('Page')).toHaveCSS('color', BLACK);
});

test('every kind of rule applies to its component, and stops at a nested one', async ({
  page,
  api,
  publisher,
}) => {
  // Each rule sets a different property that is not inherited.
  const rulesByProperty = {
    'padding-top': '@import "/theme.css";',
    'padding-left': '* { padding-left: 7px }',
    'padding-right': 'section { p { padding-right: 7px } }',
    'padding-bottom': '@media screen { html body p { padding-bottom: 7px } }',
    'margin-left': ':root { & p, & ~ p { margin-left: 7px } }',
    'margin-right': '@scope (section) { p { margin-right: 7px } }',
  };
  await api.uploadFile(
    publisher.databaseId,
    '/theme.css',
    'p { padding-top: 7px }',
  );
  await publisher.createComponent('inner', { html: '<p>Inner</p>' });
  await publisher.createComponent('outer', {
    html: '<section><p>Outer</p>{{> inner}}</section>',
    css: Object.values(rulesByProperty).join('\n'),
  });
  const site = await publisher.publishSite(
    '<section>{{> outer}}<p>Page</p></section>',
  );

  await page.goto(site.url);

  for (const property of Object.keys(rulesByProperty)) {
    await expect(page.getByText('Outer')).toHaveCSS(property, '7px');
    await expect(page.getByText('Inner')).toHaveCSS(property, '0px');
    await expect(page.getByText('Page')).toHaveCSS(property, '0px');
  }
});

test('a :root variable applies inside the component only', async ({
  page,
  publisher,
}) => {
  const css = ':root { --accent: brown } h2 { color: var(--accent) }';
  await publisher.createComponent('menu', { html: '<h2>Menu</h2>', css });
  const site = await publisher.publishSite('<h2>Page</h2>{{> menu}}', {
    css: 'h2 { color: var(--accent, blue) }',
  });

  await page.goto(site.url);

  await expect(page.getByText('Menu')).toHaveCSS('color', 'rgb(165, 42, 42)');
  await expect(page.getByText('Page')).toHaveCSS('color', BLUE);
});

test('two components that define the same keyframes each run their own', async ({
  page,
  publisher,
}) => {
  for (const width of ['40px', '80px']) {
    await publisher.createComponent(width, {
      html: `<p>${width}</p>`,
      css: `p { animation: enter 1ms forwards } @keyframes enter { from { width: 0 } 60%, to { width: ${width} } }`,
    });
  }
  const site = await publisher.publishSite('{{> 40px}}{{> 80px}}');

  await page.goto(site.url);

  await expect(page.getByText('40px')).toHaveCSS('width', '40px');
  await expect(page.getByText('80px')).toHaveCSS('width', '80px');
});

test("a component's JS runs once for each instance, with its own variables", async ({
  page,
  publisher,
}) => {
  const js = 'let runCount = 0; root.querySelector("p").append(++runCount)';
  await publisher.createComponent('first', { html: '<p>First </p>', js });
  await publisher.createComponent('second', { html: '<p>Second </p>', js });
  const site = await publisher.publishSite(
    '{{> first}}{{> first}}{{> second}}',
  );

  await page.goto(site.url);

  await expect(page.locator('p')).toHaveText([
    'First 1',
    'First 1',
    'Second 1',
  ]);
});

test('an error in one instance stops neither another instance nor another component', async ({
  page,
  publisher,
}) => {
  const js = 'root.querySelector("p").append("ran");';
  await publisher.createComponent('faulty', {
    html: '<p></p>',
    js: `${js} throw new Error("Failure")`,
  });
  await publisher.createComponent('sound', { html: '<p></p>', js });
  const site = await publisher.publishSite(
    '{{> faulty}}{{> faulty}}{{> sound}}',
  );

  await page.goto(site.url);

  await expect(page.locator('p')).toHaveText(['ran', 'ran', 'ran']);
});
