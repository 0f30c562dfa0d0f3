import { randomUUID } from 'node:crypto';
import type { Router } from 'express';
import type { Schemas } from '../../src/api/types';
import { getTimestamp } from './builders';
import { FakeApiError } from './FakeApiError';
import type { FakeStore } from './FakeStore';

type Row = Schemas['Row'];
type WriteResult = Schemas['WriteResult'];

function getRow(rowsById: Map<string, Row>, rowId: string): Row {
  const row = rowsById.get(rowId);
  if (!row) {
    throw new FakeApiError(404, 'row_not_found');
  }
  return row;
}

/** Applies all of `changes` or none. Values are not validated. */
export function applyChanges(
  store: FakeStore,
  changes: Schemas['RowChangeRequest'][],
  operationId: string = randomUUID(),
): WriteResult {
  const rowsById = new Map(store.rowsById);
  const rows: Row[] = [];
  for (const { operation, tableId, rowId = randomUUID(), values } of changes) {
    const { columns, dataRevision } = store.tables.getItem(tableId);
    const previousValues =
      operation === 'insert'
        ? Object.fromEntries(
            columns.map(column => [column.name, column.defaultValue]),
          )
        : getRow(rowsById, rowId).values;
    if (operation === 'delete') {
      rowsById.delete(rowId);
    } else {
      const row = {
        id: rowId,
        tableId,
        values: { ...previousValues, ...values },
        revision: dataRevision + 1,
        updatedBy: null,
        updatedAt: getTimestamp(),
      };
      rowsById.set(rowId, row);
      rows.push(row);
    }
  }
  store.rowsById = rowsById;

  const tableIds = new Set(changes.map(change => change.tableId));
  const tables = [...tableIds].map(tableId => {
    const dataRevision = store.tables.getItem(tableId).dataRevision + 1;
    const rowCount = store.listRows(tableId).length;
    store.tables.updateItem(tableId, { dataRevision, rowCount });
    return { tableId, dataRevision, rowCount };
  });
  return { operationId, affectedRowCount: changes.length, rows, tables };
}

export function addRowRoutes(router: Router, store: FakeStore): void {
  const resultsByBatchId = new Map<string, WriteResult>();

  router.post('/databases/:id/batch', ({ body }, response) => {
    const result =
      resultsByBatchId.get(body.batchId) ??
      applyChanges(store, body.changes, body.operationId);
    resultsByBatchId.set(body.batchId, result);
    response.json(result);
  });

  router.get(
    '/databases/:id/tables/:tableId/rows',
    ({ params, query }, response) => {
      const table = store.tables.getItem(params.tableId);
      const offset = Number(query.offset ?? 0);
      response.json({
        rows: store
          .listRows(table.id)
          .slice(offset, offset + Number(query.limit ?? 50)),
        totalRowCount: table.rowCount,
        dataRevision: table.dataRevision,
        tableVersion: table.version,
      } satisfies Schemas['RowPage']);
    },
  );

  router.get(
    '/databases/:id/tables/:tableId/rows/:rowId',
    ({ params }, response) =>
      response.json(getRow(store.rowsById, params.rowId)),
  );

  router.get('/tables/:id/snapshot', ({ params }, response) => {
    const { id, version, dataRevision, columns } = store.tables.getItem(
      params.id,
    );
    response.json({
      tableId: id,
      version,
      dataRevision,
      columnIds: columns.map(column => column.id),
      isDelta: false,
      rows: store
        .listRows(id)
        .map(row => [
          row.id,
          row.revision,
          ...columns.map(column => row.values[column.name] ?? null),
        ]),
      deletedRowIds: [],
    } satisfies Schemas['TableSnapshot']);
  });
}
