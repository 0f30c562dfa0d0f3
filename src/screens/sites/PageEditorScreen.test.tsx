import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  buildPage,
  buildSite,
  renderPublishingScreen,
} from '../../../test/support/publishingFixtures';
import { typeCode } from '../../../test/support/queryEditor';
import { pressButton } from '../../../test/support/screenActions';
import {
  LOST_RESPONSE,
  setUpStubServer,
  StubError,
} from '../../../test/support/StubServer';

jest.mock('uuid', () => ({ v4: () => 'channel-id' }));

const UPDATE_ROUTE = 'PATCH /sites/site-1';

const server = setUpStubServer();
let site;

/** Like the server, derives each page's id from its path. */
function storePages(pages) {
  site = buildSite({
    pages: pages.map(page => buildPage({ id: page.path, ...page })),
  });
  return site;
}

async function renderEditor(pageId, paths = ['/', '/menu']) {
  storePages(paths.map(path => ({ path })));
  server.setResponse('GET /sites', () => [site]);
  server.setResponse('GET /sites/site-1', () => site);
  server.setDefaultResponse(UPDATE_ROUTE, ({ body }) => storePages(body.pages));
  await renderPublishingScreen('PageEditor', server, {
    params: { siteId: site.id, pageId },
  });
  await screen.findByLabelText('Path');
}

async function savePage() {
  await pressButton('Save');
  await screen.findByRole('button', {
    name: 'Save',
    disabled: true,
    busy: false,
  });
}

it('appends a new page', async () => {
  await renderEditor(undefined);
  fireEvent.changeText(screen.getByLabelText('Path'), '/hours');

  await savePage();

  expect(site.pages.map(page => page.path)).toEqual(['/', '/menu', '/hours']);
});

it('adds a page once when its save is repeated after a lost response', async () => {
  server.setResponse(UPDATE_ROUTE, ({ body }) => {
    storePages(body.pages);
    return server.getRequests(UPDATE_ROUTE).length === 1 ? LOST_RESPONSE : site;
  });
  await renderEditor(undefined);
  await pressButton('Save');
  await waitFor(() => expect(site.pages).toHaveLength(3));
  await screen.findByRole('button', {
    name: 'Save',
    disabled: false,
    busy: false,
  });

  await savePage();

  expect(site.pages.map(page => page.path)).toEqual(['/', '/menu', '/page-3']);
});

it('suggests an unused path for a new page', async () => {
  await renderEditor(undefined, ['/', '/page-3']);

  expect(screen.getByLabelText('Path')).toHaveDisplayValue('/page-4');
});

it('keeps a page that another device changed meanwhile', async () => {
  await renderEditor('/menu');
  await typeCode('HTML', 'Local edit');
  storePages([{ path: '/', html: 'Remote edit' }, { path: '/menu' }]);

  await savePage();

  expect(site.pages.map(page => page.html)).toEqual([
    'Remote edit',
    'Local edit',
  ]);
});

it('goes on editing the same page after its path changed', async () => {
  await renderEditor('/menu');
  fireEvent.changeText(screen.getByLabelText('Path'), '/food');
  await savePage();

  await typeCode('HTML', 'Soup');
  await savePage();

  expect(site.pages).toMatchObject([
    { path: '/' },
    { path: '/food', html: 'Soup' },
  ]);
});

it("shows the server's reason for refusing a path, and keeps the input", async () => {
  const fields = { pages: ['Two pages have the path /.'] };
  server.setResponse(
    UPDATE_ROUTE,
    new StubError(400, 'invalid_request', '', { fields }),
  );
  await renderEditor('/menu');
  fireEvent.changeText(screen.getByLabelText('Path'), '/');

  await pressButton('Save');

  expect(
    await screen.findByText('Two pages have the path /.'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Path')).toHaveDisplayValue('/');
});

it('removes the error of a path when it is edited', async () => {
  const fields = { 'pages.1.path': ['Use letters.'] };
  server.setResponse(
    UPDATE_ROUTE,
    new StubError(400, 'invalid_request', '', { fields }),
  );
  await renderEditor('/menu');
  fireEvent.changeText(screen.getByLabelText('Path'), '/?');
  await pressButton('Save');
  await screen.findByText('Use letters.');

  fireEvent.changeText(screen.getByLabelText('Path'), '/food');

  expect(screen.queryByText('Use letters.')).toBeNull();
});

it('deletes the page after a confirmation', async () => {
  await renderEditor('/menu');

  await pressButton('More');
  await pressButton('Delete page');
  await pressButton('Delete');

  await waitFor(() =>
    expect(screen.queryByLabelText('Path')).not.toBeOnTheScreen(),
  );
  expect(site.pages).toMatchObject([{ path: '/' }]);
});

it('opens Head HTML from the error of one of its scripts', async () => {
  const data = {
    type: 'scriptError',
    text: 'x is not defined',
    source: 'headHtml',
    componentName: null,
    line: null,
  };
  await renderEditor('/menu');
  fireEvent.press(screen.getByRole('tab', { name: 'Preview' }));
  fireEvent(
    await screen.findByTestId('preview-frame'),
    'message',
    `channel-id${JSON.stringify({ data })}`,
  );

  await pressButton(/x is not defined/);

  expect(await screen.findByRole('tab', { name: 'Head HTML' })).toBeSelected();
});
