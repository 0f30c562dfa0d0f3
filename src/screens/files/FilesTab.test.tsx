import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DATABASE_ID } from '../../../test/support/appFixtures';
import {
  buildDirectory,
  buildPhoto,
  buildTextFile,
} from '../../../test/support/fileFixtures';
import { renderScreen } from '../../../test/support/renderScreen';
import { pressButton } from '../../../test/support/screenActions';
import { setUpStubServer, StubError } from '../../../test/support/StubServer';

const server = setUpStubServer();

beforeEach(() => {
  server.setResponse('GET /files', [
    buildPhoto(),
    buildTextFile({ path: '/css/site.css' }),
  ]);
  server.setResponse(
    'GET /directories',
    ['/css', '/css/old', '/img'].map(buildDirectory),
  );
  server.setResponse('GET /files/photo-1/usage', {
    tables: [{ tableId: 'table-1', tableName: 'dishes', rowCount: 2 }],
    columnDefaults: ['slides.photo'],
    dependents: [{ kind: 'site', name: 'my-cafe' }],
  });
});

function renderFiles(role?: 'viewer') {
  return renderScreen(
    'DatabaseHome',
    { databaseId: DATABASE_ID, initialTab: 'Files' },
    { server, role },
  );
}

async function chooseAction(entryName: string, action: string) {
  await pressButton(`More for ${entryName}`);
  await pressButton(action);
}

it('lists a file with its type and size', async () => {
  await renderFiles();

  expect(await screen.findByText('JPEG · 2 KB')).toBeVisible();
});

it('lists the files of a directory once it is opened', async () => {
  await renderFiles();

  await pressButton(/^css/);

  expect(await screen.findByText('site.css')).toBeVisible();
  expect(screen.queryByText('tea.jpg')).toBeNull();
});

it('opens an image in the viewer', async () => {
  await renderFiles();

  await pressButton(/^tea.jpg/);

  expect(await screen.findByRole('img', { name: 'tea.jpg' })).toBeVisible();
});

it('copies the path of a file', async () => {
  const { services } = await renderFiles();

  await chooseAction('tea.jpg', 'Copy path');

  await waitFor(() =>
    expect(services.sharing.copyText).toHaveBeenCalledWith('/tea.jpg'),
  );
});

it('keeps the typed name when a rename is refused', async () => {
  server.setResponse(
    'PUT /files/photo-1',
    new StubError(409, 'path_in_use', '"/img" already exists.'),
  );
  await renderFiles();
  await chooseAction('tea.jpg', 'Rename');

  fireEvent.changeText(await screen.findByLabelText('Name'), 'img');
  await pressButton('Rename');

  expect(await screen.findByText('"/img" already exists.')).toBeVisible();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('img');
});

it('does not offer to move a directory into itself', async () => {
  await renderFiles();

  await chooseAction('css', 'Move');

  expect(await screen.findByText('/img')).toBeVisible();
  expect(screen.queryByText(/^\/css/)).toBeNull();
});

it('warns of the rows and sites that use a file before deleting it', async () => {
  await renderFiles();

  await chooseAction('tea.jpg', 'Delete');

  expect(
    await screen.findByText(/dishes: 2 rows.*the site my-cafe/s),
  ).toBeVisible();
  expect(server.getRequests('DELETE /files/photo-1')).toEqual([]);
});

it('forces the deletion once the warning is confirmed', async () => {
  server.setResponse('DELETE /files/photo-1', null);
  await renderFiles();
  await chooseAction('tea.jpg', 'Delete');
  await screen.findByText('Delete “tea.jpg”?');

  await pressButton('Delete');

  await screen.findByText('“tea.jpg” deleted');
  expect(server.getRequests('DELETE /files/photo-1')[0].query).toEqual({
    force: 'true',
  });
});

it('offers a viewer no action that writes', async () => {
  await renderFiles('viewer');

  await pressButton('More for tea.jpg');

  await screen.findByText('Copy path');
  expect(
    screen.queryByRole('button', { name: /Add file|Rename|Move|Delete/ }),
  ).toBeNull();
});

it('disables the add button while offline', async () => {
  const { services } = await renderFiles();
  await screen.findByText('tea.jpg');

  act(() => services.network.setConnected(false));

  expect(screen.getByRole('button', { name: 'Add file' })).toBeDisabled();
});

it('warns before deleting the default of a column', async () => {
  await renderFiles();

  await chooseAction('tea.jpg', 'Delete');

  expect(
    await screen.findByText(/slides.photo will lose its default/),
  ).toBeVisible();
});

it('refuses to delete a file in a required column without asking first', async () => {
  server.setResponse('GET /files/photo-1/usage', {
    tables: [{ tableName: 'dishes', rowCount: 2, requiredColumnName: 'photo' }],
    dependents: [],
  });
  await renderFiles();

  await chooseAction('tea.jpg', 'Delete');

  expect(await screen.findByText(/required column “photo”/)).toBeVisible();
});

it.each([
  { button: /^Keep both/, expectedCount: 1 },
  { button: 'Close', expectedCount: 0 },
])(
  'sends $expectedCount uploads when $button answers a name conflict',
  async ({ button, expectedCount }) => {
    server.setResponse('POST /files', buildPhoto());
    const { services } = await renderFiles();
    services.pickers.pickDocuments.mockResolvedValue([
      services.files.addFile('tea.jpg', '', 'image/jpeg'),
    ]);
    await screen.findByText('tea.jpg');
    await pressButton('Add file');
    await pressButton('Browse files');
    await screen.findByText('“/tea.jpg” already exists');

    await pressButton(button);

    await waitFor(() => expect(services.files.contentByUri.size).toBe(0));
    expect(server.getRequests('POST /files')).toHaveLength(expectedCount);
  },
);

it('keeps both ends of a long name in the title of a confirmation', async () => {
  const name = `summer_${'terrace_'.repeat(10)}02.jpg`;
  server.setResponse('GET /files', [buildPhoto({ path: `/${name}` })]);
  await renderFiles();

  await chooseAction(name, 'Delete');

  expect(
    await screen.findByText(/^Delete “summer_\w+…\w+_02.jpg”\?$/),
  ).toBeVisible();
});

it('disables opening an image in the browser while offline', async () => {
  const { services } = await renderFiles();
  await pressButton(/^tea.jpg/);
  await screen.findByRole('img', { name: 'tea.jpg' });
  act(() => services.network.setConnected(false));

  await pressButton('More for tea.jpg');

  expect(
    await screen.findByRole('button', { name: 'Open in browser' }),
  ).toBeDisabled();
});
