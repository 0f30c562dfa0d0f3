import { DATABASE_ID } from '../../test/support/appFixtures';
import {
  buildRow,
  buildRowPage,
  buildTable,
  ROWS_ROUTE,
  TABLE_SCOPE,
} from '../../test/support/rowFixtures';
import { startTestSession } from '../../test/support/startTestSession';
import { LOST_RESPONSE, setUpStubServer } from '../../test/support/StubServer';
import { getRowPageResource } from '../api/rowsApi';

const SNAPSHOT_ROUTE = 'GET /tables/table-1/snapshot';

const server = setUpStubServer();
const table = buildTable();
const fullSnapshot = {
  tableId: table.id,
  version: 1,
  dataRevision: 4,
  columnIds: ['column-name', 'column-price'],
  isDelta: false,
  rows: [
    ['a', 1, 'Tea', 250],
    ['b', 2, 'Bun', 300],
    ['c', 3, 'Soup', 500],
  ],
  deletedRowIds: [],
};

async function startSessionWithSnapshot() {
  server.setResponse(SNAPSHOT_ROUTE, fullSnapshot);
  const session = startTestSession(server);
  await session.snapshots.loadSnapshot(DATABASE_ID, table);
  return session;
}

async function startOfflineSessionWithPage(totalRowCount: number) {
  server.setResponse(
    ROWS_ROUTE,
    buildRowPage([buildRow({ name: 'Tea', price: 250 })], { totalRowCount }),
  );
  const session = startTestSession(server);
  await session.resources.fetchData(
    getRowPageResource(TABLE_SCOPE, { pageIndex: 0 }),
  );
  session.network.setConnected(false);
  return session;
}

it('requests only the changes since the cached revision', async () => {
  const { snapshots } = await startSessionWithSnapshot();

  await snapshots.loadSnapshot(DATABASE_ID, table);

  expect(
    server.getRequests(SNAPSHOT_ROUTE).map(request => request.query),
  ).toEqual([{}, { sinceRevision: '4' }]);
});

it('applies a delta in insertion order', async () => {
  const { snapshots } = await startSessionWithSnapshot();
  server.setResponse(SNAPSHOT_ROUTE, {
    ...fullSnapshot,
    dataRevision: 5,
    isDelta: true,
    rows: [
      ['a', 5, 'Tea', 275],
      ['d', 5, 'Pie', 400],
    ],
    deletedRowIds: ['b'],
  });

  const { snapshot } = await snapshots.loadSnapshot(DATABASE_ID, table);

  expect(snapshot.rows).toEqual([
    ['a', 5, 'Tea', 275],
    ['c', 3, 'Soup', 500],
    ['d', 5, 'Pie', 400],
  ]);
});

it('marks the snapshot as cached when the server is unreachable', async () => {
  const { snapshots } = await startSessionWithSnapshot();
  server.setResponse(SNAPSHOT_ROUTE, LOST_RESPONSE);

  expect(await snapshots.loadSnapshot(DATABASE_ID, table)).toEqual({
    snapshot: fullSnapshot,
    isCached: true,
  });
});

it('refuses a cached snapshot of an earlier table design', async () => {
  const { snapshots, network } = await startSessionWithSnapshot();
  network.setConnected(false);

  await expect(
    snapshots.loadSnapshot(DATABASE_ID, { ...table, version: 2 }),
  ).rejects.toMatchObject({ isPartlyCached: false });
});

it('uses grid pages that hold the whole table while offline', async () => {
  const { snapshots } = await startOfflineSessionWithPage(1);

  const { snapshot } = await snapshots.loadSnapshot(DATABASE_ID, table);

  expect(snapshot.rows).toEqual([['row-1', 1, 'Tea', 250]]);
});

it('refuses a partly cached table while offline', async () => {
  const { snapshots } = await startOfflineSessionWithPage(120);

  await expect(
    snapshots.loadSnapshot(DATABASE_ID, table),
  ).rejects.toMatchObject({ tableName: 'dishes', isPartlyCached: true });
});

it('does not keep a snapshot that was released while it loaded', async () => {
  server.setResponse(SNAPSHOT_ROUTE, fullSnapshot);
  const { snapshots, network } = startTestSession(server);
  const loading = snapshots.loadSnapshot(DATABASE_ID, table);

  snapshots.releaseSnapshots(() => true);
  await loading;

  network.setConnected(false);
  await expect(snapshots.loadSnapshot(DATABASE_ID, table)).rejects.toThrow(
    'no complete cached snapshot',
  );
});

it('returns the same object for a table that has not changed', async () => {
  const { snapshots } = await startSessionWithSnapshot();
  server.setResponse(SNAPSHOT_ROUTE, {
    ...fullSnapshot,
    isDelta: true,
    rows: [],
  });

  const first = await snapshots.loadSnapshot(DATABASE_ID, table);
  const second = await snapshots.loadSnapshot(DATABASE_ID, table);

  expect(second.snapshot).toBe(first.snapshot);
});
