import { act, screen } from '@testing-library/react-native';
import { DATABASE_ID } from '../../../test/support/appFixtures';
import { renderScreen } from '../../../test/support/renderScreen';
import { buildTable } from '../../../test/support/rowFixtures';
import { setUpStubServer } from '../../../test/support/StubServer';
import type { Role } from '../../api/databasesApi';
import type { Table } from '../../api/tablesApi';

const server = setUpStubServer();

function renderTab(tables: Table[], role?: Role) {
  server.setResponse('GET /tables', tables);
  return renderScreen(
    'DatabaseHome',
    { databaseId: DATABASE_ID },
    { server, role },
  );
}

it('lists each table with its row and column counts', async () => {
  await renderTab([buildTable({ rowCount: 1200 })]);

  expect(await screen.findByText('1,200 rows · 2 columns')).toBeVisible();
});

it('offers to create a table when there is none', async () => {
  await renderTab([]);

  expect(
    await screen.findByRole('button', { name: 'Create table' }),
  ).toBeEnabled();
});

it('offers a viewer no way to add a table', async () => {
  await renderTab([buildTable()], 'viewer');

  await screen.findByText('dishes');
  expect(
    screen.queryByRole('button', { name: /Add table|Import CSV/ }),
  ).toBeNull();
});

it('disables adding a table while offline', async () => {
  const { services } = await renderTab([buildTable()]);
  await screen.findByText('dishes');

  act(() => services.network.setConnected(false));

  expect(screen.getByRole('button', { name: 'Add table' })).toBeDisabled();
});
