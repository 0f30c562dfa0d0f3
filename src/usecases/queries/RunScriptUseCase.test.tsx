import { act, fireEvent, screen } from '@testing-library/react-native';
import { DATABASE_ID } from '../../../test/support/appFixtures';
import {
  BATCH_ROUTE,
  buildSnapshot,
  renderQueriesScreen,
  runSql,
  SNAPSHOT_ROUTE,
} from '../../../test/support/queryEditor';
import { pressButton } from '../../../test/support/screenActions';
import {
  LOST_RESPONSE,
  setUpStubServer,
  StubError,
} from '../../../test/support/StubServer';
import { DatabaseEngine } from './DatabaseEngine';

jest.mock('../../utils/backoff', () => ({
  ...jest.requireActual('../../utils/backoff'),
  waitForDelay: async () => {},
}));

const server = setUpStubServer();

const DECREMENT_SQL = 'UPDATE dishes SET stock = stock - 1 WHERE stock > 0';
const ROW_CONFLICT = new StubError(409, 'row_conflict');

/** Answers requests to `route` with `responses` in order, and then with the last one. */
function setResponses(route: string, responses: unknown[]) {
  server.setResponse(
    route,
    () => responses[server.getRequests(route).length - 1] ?? responses.at(-1),
  );
}

function getBatches() {
  return server.getRequests(BATCH_ROUTE).map(({ body }) => body);
}

function openEditor(rowCount: number) {
  server.setDefaultResponse(SNAPSHOT_ROUTE, buildSnapshot(rowCount));
  return renderQueriesScreen('QueryEditor', server);
}

afterEach(() => jest.restoreAllMocks());

it('sends batches of 100 that share one operation id', async () => {
  await openEditor(250);

  await runSql(DECREMENT_SQL);

  await screen.findByText('250 rows affected');
  expect(getBatches().map(({ changes }) => changes.length)).toEqual([
    100, 100, 50,
  ]);
  expect(new Set(getBatches().map(({ operationId }) => operationId)).size).toBe(
    1,
  );
});

it('reports the saved rows and the refused row when a batch fails', async () => {
  const details = { errors: [{ changeIndex: 4 }] };
  setResponses(BATCH_ROUTE, [
    {},
    new StubError(400, 'invalid_rows', 'Column "stock" is invalid.', details),
  ]);
  await openEditor(250);

  await runSql(DECREMENT_SQL);

  expect(await screen.findByText('100 of 250 rows were saved.')).toBeVisible();
  expect(
    screen.getByText('Row 105 of the statement was refused.'),
  ).toBeVisible();
  expect(getBatches()).toHaveLength(2);
});

it('reports the rows of a batch that is never answered as unconfirmed', async () => {
  setResponses(BATCH_ROUTE, [{}, LOST_RESPONSE]);
  await openEditor(130);

  await runSql(DECREMENT_SQL);

  expect(await screen.findByText(/did not answer for 30 rows/)).toBeVisible();
});

it('finishes the batch in flight when it is cancelled', async () => {
  server.setResponse(BATCH_ROUTE, () => pressButton('Cancel').then(() => ({})));
  await openEditor(250);

  await runSql(DECREMENT_SQL);

  expect(await screen.findByText('100 of 250 rows were saved.')).toBeVisible();
  expect(getBatches()).toHaveLength(1);
});

it('shows "Stopping" while a cancelled run waits for its batch', async () => {
  server.setResponse(BATCH_ROUTE, () => new Promise(() => {}));
  await openEditor(3);
  await runSql(DECREMENT_SQL);
  await screen.findByText('Saved 0 of 3 rows');

  await pressButton('Cancel');

  expect(screen.getByText('Stopping')).toBeVisible();
});

it('asks before leaving during a SELECT of a script that writes', async () => {
  server.setResponse(SNAPSHOT_ROUTE, () => new Promise(() => {}));
  await openEditor(3);
  await runSql(`SELECT * FROM dishes; ${DECREMENT_SQL}`, { isScript: true });
  const progressLabel = await screen.findByText('Statement 1 of 2');

  fireEvent(progressLabel, 'headerBackButtonClicked');

  expect(await screen.findByText('Stop writing?')).toBeVisible();
});

it('closes "Stop writing?" when the write finishes', async () => {
  let answerBatch;
  const batchResponse = new Promise(resolve => (answerBatch = resolve));
  server.setResponse(BATCH_ROUTE, () => batchResponse);
  await openEditor(3);
  await runSql(DECREMENT_SQL);
  const progressLabel = await screen.findByText('Saved 0 of 3 rows');
  fireEvent(progressLabel, 'headerBackButtonClicked');
  await screen.findByText('Stop writing?');

  answerBatch({});

  await screen.findByText('3 rows affected');
  expect(screen.queryByText('Stop writing?')).toBeNull();
});

describe('after a conflict', () => {
  function setConcurrentChange(rowCount: number, delta: object) {
    setResponses(BATCH_ROUTE, [{}, ROW_CONFLICT, {}]);
    setResponses(SNAPSHOT_ROUTE, [
      buildSnapshot(rowCount),
      buildSnapshot(0, { isDelta: true, dataRevision: 3, ...delta }),
    ]);
  }

  it('recomputes only the uncommitted rows that still match', async () => {
    setConcurrentChange(103, {
      rows: [
        ['row-2', 2, 'Dish 2', 1],
        ['row-101', 3, 'Dish 101', 8],
        ['row-102', 3, 'Dish 102', 0],
      ],
      deletedRowIds: ['row-103'],
    });
    await openEditor(103);

    await runSql(DECREMENT_SQL);

    await screen.findByText('101 rows affected');
    expect(getBatches()[2].changes).toMatchObject([
      { rowId: 'row-101', expectedRevision: 3, values: { stock: 7 } },
    ]);
  });

  it('does not let the statement see its own committed changes', async () => {
    setConcurrentChange(101, {
      rows: [['row-101', 3, 'Renamed', 101]],
      deletedRowIds: buildSnapshot(100).rows.map(([rowId]) => rowId),
    });
    await openEditor(101);

    await runSql('DELETE FROM dishes WHERE (SELECT COUNT(*) FROM dishes) > 50');

    expect(await screen.findByText('101 rows affected')).toBeVisible();
  });
});

it('runs no statement of a script when its destructive statement is declined', async () => {
  await openEditor(3);
  await runSql("INSERT INTO dishes VALUES ('Tea', 1); DELETE FROM dishes", {
    isScript: true,
  });

  await screen.findByText(
    'DELETE without WHERE removes every row of “dishes”.',
  );
  await pressButton('Cancel');

  await screen.findByRole('button', { name: 'Run' });
  expect(getBatches()).toEqual([]);
});

it('runs no unconfirmed DELETE when the connection returns during a script', async () => {
  const { services } = await openEditor(3);
  await runSql('SELECT * FROM dishes');
  await screen.findByText('3 rows');
  act(() => services.network.setConnected(false));
  jest
    .spyOn(DatabaseEngine.prototype, 'loadCatalog')
    .mockImplementationOnce(function (options) {
      services.network.setConnected(true);
      return this.loadCatalog(options);
    });

  await runSql('SELECT 1; DELETE FROM dishes', { isScript: true });

  await screen.findByText(/of 2 statements completed/);
  expect(getBatches()).toEqual([]);
});

it('lets a statement use the table that an earlier one created', async () => {
  const columns = [{ id: 'note', name: 'note', type: 'text' }];
  server.setResponse('POST /tables', {
    id: 'log',
    name: 'log',
    version: 1,
    columns,
  });
  await openEditor(3);

  await runSql(
    "CREATE TABLE log (note TEXT); INSERT INTO log VALUES ('first')",
    { isScript: true },
  );

  await screen.findByText('2 of 2 statements completed');
  expect(getBatches()[0].changes).toMatchObject([
    { tableId: 'log', values: { note: 'first' } },
  ]);
});

it('tells a viewer "Read-only access" and sends nothing', async () => {
  await renderQueriesScreen('QueryEditor', server, { role: 'viewer' });

  await runSql('UPDATE dishes SET stock = 0');

  expect(await screen.findByText('Read-only access')).toBeVisible();
  expect(getBatches()).toEqual([]);
});

it('undoes a statement by its operation id', async () => {
  await openEditor(3);
  await runSql(DECREMENT_SQL);
  await screen.findByText('3 rows affected');
  const [{ operationId }] = getBatches();
  server.setResponse(
    `POST /databases/${DATABASE_ID}/operations/${operationId}/undo`,
    { affectedRowCount: 3 },
  );

  await pressButton('Undo');

  expect(await screen.findByText('Undone')).toBeVisible();
});

it('keeps a statement marked as undone after a result was opened', async () => {
  await openEditor(3);
  await runSql(`${DECREMENT_SQL}; SELECT 1`, { isScript: true });
  await pressButton('Statements');
  const [{ operationId }] = getBatches();
  server.setResponse(
    `POST /databases/${DATABASE_ID}/operations/${operationId}/undo`,
    { affectedRowCount: 3 },
  );
  await pressButton('Undo');
  await screen.findByText('Undone');

  await pressButton(/SELECT 1/);
  await pressButton('Statements');

  expect(await screen.findByText('Undone')).toBeVisible();
});

it('says that a schema statement without a response may have been applied', async () => {
  server.setResponse('POST /tables', LOST_RESPONSE);
  await openEditor(3);

  await runSql('CREATE TABLE log (note TEXT)');

  expect(await screen.findByText(/may already be changed/)).toBeVisible();
  expect(server.getRequests('POST /tables')).toHaveLength(1);
});
