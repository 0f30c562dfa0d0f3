import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { FakeServices } from '../../../test/fakes/createFakeServices';
import { renderScreen } from '../../../test/support/renderScreen';
import {
  buildRowPage,
  buildTable,
  ROWS_ROUTE,
  TABLE_SCOPE,
} from '../../../test/support/rowFixtures';
import {
  pressButton,
  sendRowChangedEvent,
} from '../../../test/support/screenActions';
import { setUpStubServer, StubError } from '../../../test/support/StubServer';
import { UPDATE_ROUTE } from '../../../test/support/tableDesigner';

const server = setUpStubServer();
let services: FakeServices;

beforeEach(async () => {
  const table = buildTable({ customCss: 'p { color: red }' });
  server.setResponse('GET /tables', [table]);
  server.setResponse(UPDATE_ROUTE, table);
  ({ services } = await renderScreen('CustomViewEditor', TABLE_SCOPE, {
    server,
  }));
});

async function saveAndGetUpdate() {
  await pressButton('Save');
  await screen.findByText('Saved');
  return server.getRequests(UPDATE_ROUTE)[0].body;
}

it('saves only the edited source', async () => {
  fireEvent(await screen.findByLabelText('HTML'), 'change', '<p>{{name}}</p>');

  expect(await saveAndGetUpdate()).toEqual({
    version: 1,
    customHtml: '<p>{{name}}</p>',
  });
});

it('writes a starter template without replacing existing CSS', async () => {
  await pressButton('List of rows');

  expect(await saveAndGetUpdate()).toEqual({
    version: 1,
    customHtml: expect.stringContaining('<h2>{{name}}</h2>'),
    customCss: expect.stringMatching(/^p { color: red }.*span:empty/s),
  });
});

it('asks for a row instead of previewing an empty table', async () => {
  server.setResponse(ROWS_ROUTE, buildRowPage([]));
  await pressButton('List of rows');

  fireEvent.press(screen.getByRole('tab', { name: 'Preview' }));

  expect(await screen.findByText(/Add a row to the table/)).toBeVisible();
});

it('treats JS without HTML as a view to preview', async () => {
  server.setResponse(ROWS_ROUTE, buildRowPage([]));
  fireEvent.press(await screen.findByRole('tab', { name: 'JS' }));
  fireEvent(await screen.findByLabelText('JS'), 'change', 'root.append(1)');

  fireEvent.press(screen.getByRole('tab', { name: 'Preview' }));

  expect(await screen.findByText(/to see it in this layout/)).toBeVisible();
});

it('keeps the editor open after someone else deletes the table', async () => {
  await pressButton('List of rows');
  const listTables = jest.fn(() => []);
  server.setResponse('GET /tables', listTables);
  server.setResponse(UPDATE_ROUTE, new StubError(404, 'not_found'));
  sendRowChangedEvent(services);
  await waitFor(() => expect(listTables).toHaveBeenCalled());

  await pressButton('Save');

  await screen.findByText(/This was deleted/);
  expect(screen.getByRole('tab', { name: 'HTML' })).toBeVisible();
});
