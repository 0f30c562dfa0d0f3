import { screen } from '@testing-library/react-native';
import { renderScreen } from '../../../test/support/renderScreen';
import { buildTable, TABLE_SCOPE } from '../../../test/support/rowFixtures';
import { pressButton } from '../../../test/support/screenActions';
import { setUpStubServer } from '../../../test/support/StubServer';

const server = setUpStubServer();

const priceChange = {
  operationId: 'operation-1',
  authorName: 'Editor',
  source: 'sql',
  createdAt: '2027-01-05T12:00:00Z',
  rowId: 'row-1',
  rowLabel: 'Tea',
  rowExists: true,
  operation: 'update',
  previousValues: { price: 250 },
  values: { price: 300 },
};

it('shows who changed which value of the row, and when', async () => {
  server.setResponse('GET /tables', [buildTable()]);
  server.setResponse('GET /tables/table-1/changes', ({ query }) =>
    query.rowId === 'row-1' ? [priceChange] : [],
  );

  await renderScreen(
    'RowHistory',
    { ...TABLE_SCOPE, rowId: 'row-1' },
    { server },
  );

  expect(await screen.findByText('price 2.50 → 3.00')).toBeVisible();
  expect(screen.getByText(/^Editor · SQL · Jan/)).toBeVisible();
});

it('offers to go back when the table was deleted', async () => {
  server.setResponse('GET /tables', []);
  await renderScreen(
    'RowHistory',
    { ...TABLE_SCOPE, rowId: 'row-1' },
    { server },
  );

  await pressButton('Go back');

  expect(await screen.findByText('Shop')).toBeVisible();
});
