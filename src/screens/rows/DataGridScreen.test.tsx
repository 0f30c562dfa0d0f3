import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { renderScreen } from '../../../test/support/renderScreen';
import {
  buildColumn,
  buildRow,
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
import { DataTable } from '../../components/ui';

const server = setUpStubServer();
const tea = buildRow({ name: 'Tea', price: 250 });

async function renderGrid({ table = buildTable(), role = 'owner' } = {}) {
  server.setResponse('GET /tables', [table]);
  server.setDefaultResponse(
    ROWS_ROUTE,
    buildRowPage([tea], { totalRowCount: 120 }),
  );
  const result = await renderScreen('DataGrid', TABLE_SCOPE, { server, role });
  await screen.findByRole('searchbox');
  return result;
}

function waitForQuery(expected: object) {
  return waitFor(() =>
    expect(server.getRequests(ROWS_ROUTE).at(-1).query).toEqual({
      offset: '0',
      limit: '50',
      ...expected,
    }),
  );
}

it('shows the label of a referenced row', async () => {
  const reference = {
    tableId: 'table-2',
    columnId: 'column-id',
    labelColumnId: null,
  };
  server.setResponse(
    ROWS_ROUTE,
    buildRowPage([
      buildRow({ category: 10 }, { labels: { category: 'Drinks' } }),
    ]),
  );

  await renderGrid({
    table: buildTable({
      columns: [buildColumn('category', 'int', { reference })],
    }),
  });

  expect(await screen.findByRole('row')).toHaveTextContent('Drinks');
});

it('sorts descending after two presses on a header', async () => {
  await renderGrid();

  fireEvent.press(await screen.findByRole('columnheader', { name: 'price' }));
  fireEvent.press(screen.getByRole('columnheader', { name: 'price' }));

  await waitForQuery({ ordering: '-price' });
});

it('returns to the first page for a search', async () => {
  await renderGrid();
  await pressButton('Next page');
  await waitForQuery({ offset: '50' });

  fireEvent.changeText(screen.getByRole('searchbox'), 'tea');

  await waitForQuery({ search: 'tea' });
});

it('sends a currency filter in minor units', async () => {
  await renderGrid({
    table: buildTable({ columns: [buildColumn('price', 'currency')] }),
  });

  await pressButton('Filter');
  fireEvent.press(screen.getByRole('radio', { name: '>' }));
  fireEvent.changeText(screen.getByLabelText('Value'), '2.50');
  await pressButton('Apply filter');

  await waitForQuery({
    filters: '[{"column":"price","operator":"gt","value":250}]',
  });
});

it("names a reference filter by the chosen row's label", async () => {
  const reference = { tableId: 'table-2', columnId: 'column-id' };
  server.setResponse('GET /tables/table-1/columns/column-category/choices', [
    { value: 1, label: 'Drinks' },
  ]);
  await renderGrid({
    table: buildTable({
      columns: [buildColumn('category', 'int', { reference })],
    }),
  });

  await pressButton('Filter');
  await pressButton('Value');
  fireEvent.press(await screen.findByRole('radio', { name: /Drinks/ }));
  await pressButton('Apply filter');

  expect(await screen.findByText('category is Drinks')).toBeVisible();
});

it('moves to the last page when deletions empty the current one', async () => {
  const { services } = await renderGrid();
  await pressButton('Next page');
  await waitForQuery({ offset: '50' });
  server.setResponse(ROWS_ROUTE, ({ query }) =>
    buildRowPage(query.offset === '0' ? [tea] : [], {
      totalRowCount: 1,
      dataRevision: 2,
    }),
  );

  sendRowChangedEvent(services);

  expect(await screen.findByText('1 row')).toBeVisible();
});

it('loads the rows on Retry after a failure', async () => {
  server.setResponse(
    ROWS_ROUTE,
    jest
      .fn()
      .mockReturnValueOnce(new StubError(500, 'server_error'))
      .mockReturnValue(buildRowPage([tea])),
  );
  await renderGrid();

  await pressButton('Retry');

  expect(await screen.findByRole('row')).toHaveTextContent('Tea2.50');
});

it('loads the rows again on pull to refresh', async () => {
  await renderGrid();
  await screen.findByRole('row');
  server.setResponse(
    ROWS_ROUTE,
    buildRowPage([buildRow({ name: 'Bun', price: 180 })], { dataRevision: 2 }),
  );

  fireEvent(
    screen.UNSAFE_getByType(DataTable).findByType(RefreshControl),
    'refresh',
  );

  expect(await screen.findByText('Bun')).toBeVisible();
});

it('has no add button for a viewer', async () => {
  await renderGrid({ role: 'viewer' });

  await screen.findByRole('row');
  expect(screen.queryByRole('button', { name: 'Add row' })).toBeNull();
});

it('hides the previous row count when a search fails', async () => {
  await renderGrid();
  await screen.findByText('1–50 of 120');
  server.setResponse(ROWS_ROUTE, new StubError(500, 'server_error'));

  fireEvent.changeText(screen.getByRole('searchbox'), 'tea');

  await screen.findByText('Could not load this');
  expect(screen.queryByText('1–50 of 120')).toBeNull();
});
