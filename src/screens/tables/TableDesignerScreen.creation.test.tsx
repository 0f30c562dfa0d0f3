import { fireEvent, screen } from '@testing-library/react-native';
import { DATABASE_ID } from '../../../test/support/appFixtures';
import { renderScreen } from '../../../test/support/renderScreen';
import {
  buildColumn,
  buildRowPage,
  buildTable,
  ROWS_ROUTE,
} from '../../../test/support/rowFixtures';
import { pressButton } from '../../../test/support/screenActions';
import { setUpStubServer, StubError } from '../../../test/support/StubServer';
import { fillField, selectOption } from '../../../test/support/tableDesigner';

const server = setUpStubServer();
const categories = buildTable({
  id: 'categories',
  name: 'categories',
  columns: [buildColumn('id', 'int', { unique: true })],
});

beforeEach(async () => {
  server.setResponse('GET /tables', [categories]);
  server.setResponse('GET /types', [
    { id: 'type-1', name: 'percent', baseType: 'int' },
  ]);
  server.setResponse('POST /tables', () => {
    server.setResponse('GET /tables', [categories, buildTable()]);
    return buildTable();
  });
  server.setResponse(ROWS_ROUTE, buildRowPage([]));
  await renderScreen('TableDesigner', { databaseId: DATABASE_ID }, { server });
  await fillField('Table name', 'dishes');
  await pressButton('Add column');
});

async function submitTable() {
  await pressButton('Done');
  await pressButton('Create table');
}

async function expectCreatedColumns(columns: object[]) {
  await submitTable();
  await screen.findByLabelText('Search rows');
  expect(server.getRequests('POST /tables')[0].body).toMatchObject({
    name: 'dishes',
    columns,
  });
}

it('sends a currency default in minor units', async () => {
  await fillField('Column name', 'price');
  await selectOption('Type', 'currency');
  await fillField('Default', '19.99');

  await expectCreatedColumns([
    { name: 'price', type: 'currency', defaultValue: 1999 },
  ]);
});

it('sends the bounds of a range as numbers', async () => {
  await fillField('Column name', 'rating');
  await selectOption('Type', 'range');
  await fillField('Maximum', '5');
  await fillField('Step', '0,5');

  await expectCreatedColumns([{ options: { min: 0, max: 5, step: 0.5 } }]);
});

it('sends a datatype with its base type', async () => {
  await fillField('Column name', 'discount');
  await selectOption('Type', 'percent');

  await expectCreatedColumns([{ type: 'int', customTypeId: 'type-1' }]);
});

it('gives a reference the type of its key', async () => {
  await fillField('Column name', 'category_id');
  await screen.findByText('Each value must match a row of that table.');
  await selectOption('References', 'categories.id');

  await expectCreatedColumns([
    {
      type: 'int',
      reference: { tableId: 'categories', columnId: 'column-id' },
    },
  ]);
});

it('turns auto-increment off when the type no longer supports it', async () => {
  await fillField('Column name', 'code');
  await selectOption('Type', 'int');
  fireEvent(
    screen.getByRole('switch', { name: 'Auto-increment' }),
    'valueChange',
    true,
  );
  await selectOption('Type', 'text');

  await expectCreatedColumns([{ type: 'text', defaultGenerator: null }]);
});

it('leaves out a column that was opened and closed untouched', async () => {
  await fillField('Column name', 'name');
  await pressButton('Add another');

  await expectCreatedColumns([{ name: 'name' }]);
});

it('shows a default that is not a number instead of sending it', async () => {
  await fillField('Column name', 'stock');
  await selectOption('Type', 'int');
  await fillField('Default', '1.5');

  await submitTable();

  expect(await screen.findByRole('alert')).toHaveTextContent(/stock/);
  expect(server.getRequests('POST /tables')).toEqual([]);
});

it('reopens the column that the server refused, with the error under its field', async () => {
  const fields = { 'columns.0.name': ['This name is not valid.'] };
  server.setResponse(
    'POST /tables',
    new StubError(400, 'invalid_table', 'Invalid', { fields }),
  );
  await fillField('Column name', '1st');

  await submitTable();

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'This name is not valid.',
  );
  expect(screen.getByLabelText('Column name')).toHaveDisplayValue('1st');
});
