import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { FakeServices } from '../../../test/fakes/createFakeServices';
import { DATABASE_ID } from '../../../test/support/appFixtures';
import { buildTextFile } from '../../../test/support/fileFixtures';
import { renderScreen } from '../../../test/support/renderScreen';
import { pressButton } from '../../../test/support/screenActions';
import { setUpStubServer, StubError } from '../../../test/support/StubServer';

const SAVE_ROUTE = 'PUT /files/text-1/text';

const server = setUpStubServer();
const savedFile = buildTextFile({ storageId: 'storage-2' });

beforeEach(() => {
  server.setResponse('GET /files', [buildTextFile()]);
  server.setResponse('GET /files/text-1/text', {
    text: 'p {}',
    storageId: 'storage-1',
  });
  server.setResponse(SAVE_ROUTE, savedFile);
});

function renderEditor(options?: { role?: 'viewer'; services?: FakeServices }) {
  return renderScreen(
    'TextFileEditor',
    { databaseId: DATABASE_ID, fileId: 'text-1' },
    { server, ...options },
  );
}

async function saveText(text: string) {
  fireEvent(await screen.findByLabelText('File content'), 'change', text);
  await pressButton('Save');
}

async function closeAppWithUnsavedText(text: string) {
  const { services } = await renderEditor();
  fireEvent(await screen.findByLabelText('File content'), 'change', text);
  await waitFor(() =>
    expect([...services.storage.entries.values()].join()).toContain(text),
  );
  await screen.unmountAsync();
  return services;
}

it('saves the text with the storageId that it is based on', async () => {
  await renderEditor();

  await saveText('h1 {}');

  await screen.findByText('Saved');
  expect(server.getRequests(SAVE_ROUTE)[0].body).toEqual({
    text: 'h1 {}',
    expectedStorageId: 'storage-1',
  });
});

it('overwrites a change by someone else only after confirmation', async () => {
  server.setResponse(SAVE_ROUTE, ({ body }) =>
    body.expectedStorageId ? new StubError(409, 'file_changed') : savedFile,
  );
  await renderEditor();
  await saveText('h1 {}');

  await pressButton('Save anyway');

  await screen.findByText('Saved');
  expect(server.getRequests(SAVE_ROUTE)[1].body).toEqual({ text: 'h1 {}' });
});

it('keeps the text for another attempt when a save is refused', async () => {
  server.setResponse(
    SAVE_ROUTE,
    new StubError(400, 'plan_limit', 'Limit reached.'),
  );
  await renderEditor();
  await saveText('h1 {}');
  await screen.findByText('Limit reached.');

  server.setResponse(SAVE_ROUTE, savedFile);
  await pressButton('Save');

  await screen.findByText('Saved');
  expect(server.getRequests(SAVE_ROUTE)[1].body.text).toBe('h1 {}');
});

it('restores unsaved text after a restart', async () => {
  const services = await closeAppWithUnsavedText('h1 {}');

  await renderEditor({ services });
  await screen.findByLabelText('File content');
  await pressButton('Save');

  await screen.findByText('Saved');
  expect(server.getRequests(SAVE_ROUTE)[0].body.text).toBe('h1 {}');
});

it('has no Save button for a viewer', async () => {
  await renderEditor({ role: 'viewer' });

  await screen.findByLabelText('File content');
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});

it('opens a file above the size limit in the browser on request', async () => {
  server.setResponse(
    'GET /files/text-1/text',
    new StubError(413, 'text_too_large'),
  );
  const { services } = await renderEditor();

  await pressButton('Open in browser');

  expect(services.sharing.openUrl).toHaveBeenCalledWith(buildTextFile().url);
});

it('offers to copy the unsaved text of a deleted file', async () => {
  const services = await closeAppWithUnsavedText('h1 {}');
  server.setResponse('GET /files/text-1/text', new StubError(404, 'not_found'));
  await renderEditor({ services });

  await pressButton('Copy text');

  expect(services.sharing.copyText).toHaveBeenCalledWith('h1 {}');
});
