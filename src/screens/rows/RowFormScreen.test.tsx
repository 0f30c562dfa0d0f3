import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderScreen } from '../../../test/support/renderScreen';
import {
  BATCH_ROUTE,
  buildColumn,
  buildRow,
  buildTable,
  buildWriteResult,
  ROWS_ROUTE,
  TABLE_SCOPE,
} from '../../../test/support/rowFixtures';
import {
  pressButton,
  sendRowChangedEvent,
} from '../../../test/support/screenActions';
import {
  LOST_RESPONSE,
  setUpStubServer,
  StubError,
} from '../../../test/support/StubServer';

jest.mock('../../utils/backoff', () => ({
  ...jest.requireActual('../../utils/backoff'),
  waitForDelay: async () => {},
}));

const ROW_ROUTE = `${ROWS_ROUTE}/row-1`;

const server = setUpStubServer();
const tea = buildRow({ name: 'Tea', price: 250 });

async function renderForm({
  table = buildTable(),
  row = undefined,
  role = 'owner',
} = {}) {
  server.setResponse('GET /tables', [table]);
  server.setDefaultResponse(ROW_ROUTE, tea);
  server.setDefaultResponse(BATCH_ROUTE, buildWriteResult());
  const result = await renderScreen(
    'RowForm',
    { ...TABLE_SCOPE, rowId: row?.id, cachedRow: row },
    { server, role },
  );
  await screen.findByLabelText(table.columns[0].name);
  return result;
}

async function renderFormWithTypedPrice(price = '3') {
  const result = await renderForm({ row: tea });
  fireEvent.changeText(screen.getByLabelText('price'), price);
  return result;
}

async function getSavedChanges() {
  await screen.findByRole('button', { name: 'Undo' });
  return server
    .getRequests(BATCH_ROUTE)
    .flatMap(request => request.body.changes);
}

it('shows a conversion error without sending the row', async () => {
  await renderFormWithTypedPrice('2.999');

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Column "price" must have at most 2 decimals.',
  );
  expect(server.getRequests(BATCH_ROUTE)).toEqual([]);
});

it('shows the server’s refusal under the column that it names', async () => {
  const message = 'Column "name" is required.';
  server.setResponse(
    BATCH_ROUTE,
    new StubError(400, 'invalid_rows', 'Invalid.', {
      fields: { name: [message] },
    }),
  );
  await renderForm();

  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(message);
});

it('accepts no edit while a save is pending', async () => {
  await renderFormWithTypedPrice('3');

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  fireEvent.press(screen.getByRole('button', { name: 'Change sign of price' }));

  expect(screen.getByLabelText('price')).toHaveDisplayValue('3');
  expect(await getSavedChanges()).toMatchObject([{ values: { price: 300 } }]);
});

it('keeps the input after a failed save', async () => {
  server.setResponse(
    BATCH_ROUTE,
    new StubError(503, 'unavailable', 'Try again later.'),
  );
  await renderFormWithTypedPrice();

  await pressButton('Save');

  expect(await screen.findByText('Try again later.')).toBeVisible();
  expect(screen.getByLabelText('price')).toHaveDisplayValue('3');
});

it('updates the row when an unanswered insert had already added it', async () => {
  server.setResponse(
    BATCH_ROUTE,
    jest
      .fn()
      .mockReturnValueOnce(new StubError(409, 'row_exists'))
      .mockReturnValue(buildWriteResult()),
  );
  await renderForm();

  await pressButton('Save');

  const [insert, update] = await getSavedChanges();
  expect(update).toEqual({ ...insert, operation: 'update' });
});

it('writes a value that is changed back after an unanswered save', async () => {
  server.setResponse(BATCH_ROUTE, LOST_RESPONSE);
  await renderFormWithTypedPrice('3');
  await pressButton('Save');
  await screen.findByText(/may already be saved/);
  server.setResponse(BATCH_ROUTE, buildWriteResult());
  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled(),
  );

  fireEvent.changeText(screen.getByLabelText('price'), '2.50');
  await pressButton('Save');

  expect((await getSavedChanges()).at(-1).values).toEqual({ price: 250 });
});

it('asks before discarding edits', async () => {
  await renderFormWithTypedPrice();

  await pressButton('More');
  await pressButton('Duplicate row');

  expect(await screen.findByText('Discard changes?')).toBeVisible();
});

it('inserts a duplicate with the same values', async () => {
  await renderForm({ row: tea });

  await pressButton('More');
  await pressButton('Duplicate row');
  await pressButton('Save');

  expect(await getSavedChanges()).toMatchObject([
    { operation: 'insert', values: { name: 'Tea', price: 250 } },
  ]);
});

it('takes another device’s change on Reload and keeps the edit of another column', async () => {
  const { services } = await renderFormWithTypedPrice();
  server.setResponse(
    ROW_ROUTE,
    buildRow({ name: 'Chai', price: 250 }, { revision: 2 }),
  );
  sendRowChangedEvent(services);

  await pressButton('Reload');

  expect(screen.getByLabelText('name')).toHaveDisplayValue('Chai');
  expect(screen.getByLabelText('price')).toHaveDisplayValue('3');
  expect(screen.queryByText('Row changed by someone else')).toBeNull();
});

it.each([
  [2, 'size_0, size_1'],
  [12, '12 columns'],
])(
  'describes another device’s change to %i columns as %j',
  async (length, expected) => {
    const names = Array.from({ length }, (_, index) => `size_${index}`);
    const buildValues = (value: number) =>
      Object.fromEntries(names.map(name => [name, value]));
    const row = buildRow(buildValues(1));
    server.setResponse(ROW_ROUTE, row);
    const { services } = await renderForm({
      table: buildTable({
        columns: names.map(name => buildColumn(name, 'int')),
      }),
      row,
    });
    fireEvent.changeText(screen.getByLabelText('size_0'), '3');
    server.setResponse(ROW_ROUTE, buildRow(buildValues(2), { revision: 2 }));

    sendRowChangedEvent(services);

    expect(
      await screen.findByText(`their changes to ${expected}.`, {
        exact: false,
      }),
    ).toBeVisible();
  },
);

it('saves a row that someone else deleted as a new row', async () => {
  const { services } = await renderFormWithTypedPrice();
  server.setResponse(ROW_ROUTE, new StubError(404, 'row_not_found'));
  sendRowChangedEvent(services);

  await pressButton('Save as a new row');

  expect(await getSavedChanges()).toMatchObject([
    { operation: 'insert', values: { name: 'Tea', price: 300 } },
  ]);
});

it('disables Save when the table’s design changes', async () => {
  const { services } = await renderFormWithTypedPrice();
  server.setResponse('GET /tables', [
    buildTable({ version: 2, columns: [buildColumn('price', 'int')] }),
  ]);

  sendRowChangedEvent(services);

  expect(await screen.findByText('The table’s design changed')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('is read-only for a viewer', async () => {
  await renderForm({ row: tea, role: 'viewer' });

  expect(screen.getByText('Read-only access')).toBeVisible();
  expect(screen.getByLabelText('name')).toBeDisabled();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});

it('gives each typed column the keyboard of its type', async () => {
  const types = ['int', 'number', 'currency', 'url', 'email', 'tel'];

  await renderForm({
    table: buildTable({ columns: types.map(type => buildColumn(type, type)) }),
  });

  expect(
    types.map(type => screen.getByLabelText(type).props.inputMode),
  ).toEqual(['numeric', 'decimal', 'decimal', 'url', 'email', 'tel']);
});

it('takes a change that predates its opening without a warning', async () => {
  server.setResponse(
    ROW_ROUTE,
    buildRow({ name: 'Chai', price: 250 }, { revision: 2 }),
  );

  await renderForm({ row: tea });

  expect(await screen.findByDisplayValue('Chai')).toBeVisible();
  expect(screen.queryByText('Row changed by someone else')).toBeNull();
});

it('offers a long enum in the system’s select', async () => {
  const values = Array.from({ length: 30 }, (_, index) => `size ${index}`);
  await renderForm({
    table: buildTable({
      columns: [buildColumn('size', 'enum', { options: { values } })],
    }),
  });

  fireEvent(
    screen.getByRole('combobox', { name: 'size' }),
    'change',
    'size 20',
  );
  await pressButton('Save');

  expect(await getSavedChanges()).toMatchObject([
    { values: { size: 'size 20' } },
  ]);
});
