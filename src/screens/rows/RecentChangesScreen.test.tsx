import { screen } from '@testing-library/react-native';
import { renderScreen } from '../../../test/support/renderScreen';
import {
  buildTable,
  buildWriteResult,
  TABLE_SCOPE,
  UNDO_ROUTE,
} from '../../../test/support/rowFixtures';
import { pressButton } from '../../../test/support/screenActions';
import { setUpStubServer, StubError } from '../../../test/support/StubServer';

const server = setUpStubServer();

const origin = {
  operationId: 'operation-1',
  authorName: 'Editor',
  source: 'sql',
  createdAt: '2027-01-05T12:00:00Z',
};
const priceChange = {
  ...origin,
  rowId: 'row-1',
  rowLabel: 'Tea',
  rowExists: true,
  operation: 'update',
  previousValues: { price: 250 },
  values: { price: 300 },
};

function renderChanges({
  change = priceChange,
  updatedRowCount = 1,
  role = 'owner',
} = {}) {
  server.setResponse('GET /tables', [buildTable()]);
  server.setResponse('GET /tables/table-1/operations', [
    {
      ...origin,
      insertedRowCount: 0,
      updatedRowCount,
      deletedRowCount: 0,
      changes: [change],
    },
  ]);
  server.setResponse(UNDO_ROUTE, ({ body }) =>
    body.force
      ? buildWriteResult()
      : new StubError(409, 'undo_conflict', '', { conflictingRowCount: 1 }),
  );
  return renderScreen('RecentChanges', TABLE_SCOPE, { server, role });
}

it('shows who changed which value', async () => {
  await renderChanges();

  expect(await screen.findByText('price 2.50 → 3.00')).toBeVisible();
  expect(screen.getByText(/^Editor · SQL · Jan/)).toBeVisible();
});

it('shows the edited part of a long text', async () => {
  const prefix = 'very '.repeat(20);

  await renderChanges({
    change: {
      ...priceChange,
      previousValues: { name: `${prefix}hot` },
      values: { name: `${prefix}cold` },
    },
  });

  expect(await screen.findByText(/^name ….*hot → ….*cold$/)).toBeVisible();
});

it('marks a deleted row that exists again as restored', async () => {
  await renderChanges({
    change: { ...priceChange, operation: 'delete', values: null },
  });

  expect(await screen.findByText('Restored')).toBeVisible();
});

it('summarizes a statement that changed many rows', async () => {
  await renderChanges({ updatedRowCount: 1200 });

  expect(await screen.findByText('1,200 rows edited')).toBeVisible();
});

it('overwrites a later change only after a confirmation', async () => {
  await renderChanges();

  await pressButton('Undo: Edited Tea');
  await pressButton('Undo anyway');

  expect(await screen.findByText('Change undone')).toBeVisible();
  expect(
    server.getRequests(UNDO_ROUTE).map(request => request.body.force),
  ).toEqual([false, true]);
});

it('leaves a later change in place when the confirmation is cancelled', async () => {
  await renderChanges();

  await pressButton('Undo: Edited Tea');
  await pressButton('Cancel');

  await screen.findByRole('button', { name: 'Undo: Edited Tea', busy: false });
  expect(server.getRequests(UNDO_ROUTE)).toHaveLength(1);
});

it('offers no undo to a viewer', async () => {
  await renderChanges({ role: 'viewer' });

  await screen.findByText('Edited Tea');
  expect(screen.queryByRole('button', { name: /Undo/ })).toBeNull();
});
