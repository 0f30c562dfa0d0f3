import { catchEngineError } from '../../test/sql/fixtures';
import { InMemoryDatabase } from '../../test/sql/InMemoryDatabase';

const NAME_COLUMN = { id: 'c1', name: 'name', type: 'text' };
const STOCK_COLUMN = { id: 'c2', name: 'stock', type: 'int' };
const SNAPSHOT = {
  tableId: 't1',
  version: 2,
  dataRevision: 5,
  columnIds: ['c1', 'c2'],
  isDelta: false,
  rows: [
    ['r1', 1, 'Tea', 4],
    ['r2', 1, 'Bun', 2],
    ['r3', 1, 'Soup', 8],
  ],
  deletedRowIds: [],
};
const EMPTY_DELTA = { ...SNAPSHOT, dataRevision: 6, isDelta: true, rows: [] };

function createLoadedDatabase(columns = [NAME_COLUMN, STOCK_COLUMN]) {
  const database = new InMemoryDatabase({
    tables: [{ id: 't1', name: 'dishes', version: 1, columns }],
  });
  database.store.applySnapshot(SNAPSHOT);
  return database;
}

describe('TableStore', () => {
  it('replaces rows in place, appends new rows and removes deleted rows', () => {
    const database = createLoadedDatabase();

    database.store.applySnapshot({
      ...EMPTY_DELTA,
      rows: [['r4', 6, 'Pie', 1]],
    });
    database.store.applySnapshot({
      ...EMPTY_DELTA,
      rows: [['r2', 6, 'Bun', 0]],
      deletedRowIds: ['r1', 'unknown'],
    });

    expect(database.runQuery('SELECT * FROM dishes').rows).toEqual([
      ['Bun', 0],
      ['Soup', 8],
      ['Pie', 1],
    ]);
  });

  it('reports the revision of the last snapshot', () => {
    const { store } = createLoadedDatabase();

    store.applySnapshot(EMPTY_DELTA);

    expect(store.getLoadedRevision('t1')).toEqual({
      version: 2,
      dataRevision: 6,
    });
  });

  it.each([
    { tableId: 't2' },
    { version: 3 },
    { dataRevision: 4 },
    { columnIds: ['c2', 'c1'] },
  ])('refuses a delta with %j and keeps its rows', difference => {
    const database = createLoadedDatabase();

    const error = catchEngineError(() =>
      database.store.applySnapshot({
        ...EMPTY_DELTA,
        deletedRowIds: ['r1'],
        ...difference,
      }),
    );

    expect(error.code).toBe('table_not_loaded');
    expect(database.runQuery('SELECT * FROM dishes').rows).toHaveLength(3);
  });

  it('matches cells by id to a catalog with older names and fewer columns', () => {
    const database = createLoadedDatabase([
      { ...STOCK_COLUMN, name: 'amount' },
    ]);

    expect(
      database.runQuery('SELECT * FROM dishes WHERE amount > 2').rows,
    ).toEqual([[4], [8]]);
  });

  it('refuses a query when the snapshot lacks a column', () => {
    const database = createLoadedDatabase([{ ...STOCK_COLUMN, id: 'c3' }]);

    expect(
      catchEngineError(() => database.runQuery('SELECT * FROM dishes')).code,
    ).toBe('table_not_loaded');
  });

  it('refuses a query on a removed table', () => {
    const database = createLoadedDatabase();

    database.store.removeTable('t1');

    expect(
      catchEngineError(() => database.runQuery('SELECT COUNT(*) FROM dishes'))
        .message,
    ).toBe('Table "dishes" is not loaded.');
  });
});
