import { planTableTransfer } from './tableTransfer';

const TEA = ['tea', 1, 'Tea'];
const BUN = ['bun', 1, 'Bun'];
const SOUP = ['soup', 1, 'Soup'];

function buildTable(rows, overrides = {}) {
  return {
    tableId: 'dishes',
    version: 1,
    dataRevision: 1,
    columnIds: ['name'],
    isDelta: false,
    rows,
    deletedRowIds: [],
    ...overrides,
  };
}

it('sends only the changed, added and deleted rows of a loaded table', () => {
  const changedBun = ['bun', 2, 'Roll'];
  const cake = ['cake', 2, 'Cake'];

  const snapshots = planTableTransfer(
    buildTable([TEA, BUN, SOUP]),
    buildTable([changedBun, SOUP, cake]),
  );

  expect(snapshots).toMatchObject([
    { isDelta: true, rows: [changedBun, cake], deletedRowIds: ['tea'] },
  ]);
});

it.each([
  ['the row order', buildTable([BUN, TEA])],
  ['the version', buildTable([TEA, BUN], { version: 2 })],
])('sends the whole table when %s changed', (_, current) => {
  expect(planTableTransfer(buildTable([TEA, BUN]), current)).toEqual([current]);
});

it('splits a large table into a snapshot followed by deltas', () => {
  const rows = ['a', 'b', 'c'].map(rowId => [rowId, 1, 'x'.repeat(200_000)]);

  const snapshots = planTableTransfer(undefined, buildTable(rows));

  expect(
    snapshots.map(snapshot => [snapshot.isDelta, snapshot.rows.length]),
  ).toEqual([
    [false, 2],
    [true, 1],
  ]);
});
