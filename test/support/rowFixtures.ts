import type { Row, RowPage, WriteResult } from '../../src/api/rowsApi';
import type { Column, Table } from '../../src/api/tablesApi';
import { DATABASE_ID, USER } from './appFixtures';

export const TABLE_SCOPE = { databaseId: DATABASE_ID, tableId: 'table-1' };
export const ROWS_ROUTE = `GET /databases/${DATABASE_ID}/tables/table-1/rows`;
export const BATCH_ROUTE = `POST /databases/${DATABASE_ID}/batch`;
export const UNDO_ROUTE = `POST /databases/${DATABASE_ID}/operations/operation-1/undo`;

export function buildColumn(
  name: string,
  type: Column['type'],
  overrides: Partial<Column> = {},
): Column {
  return {
    id: `column-${name}`,
    name,
    type,
    required: false,
    unique: false,
    defaultValue: null,
    defaultGenerator: null,
    options: {},
    reference: null,
    customTypeId: null,
    ...overrides,
  };
}

export function buildTable(overrides: Partial<Table> = {}): Table {
  return {
    id: TABLE_SCOPE.tableId,
    databaseId: DATABASE_ID,
    name: 'dishes',
    columns: [buildColumn('name', 'varchar'), buildColumn('price', 'currency')],
    customHtml: '',
    customCss: '',
    customJs: '',
    version: 1,
    dataRevision: 1,
    rowCount: 0,
    updatedAt: '2027-01-01T09:00:00Z',
    ...overrides,
  };
}

export function buildRow(
  values: Row['values'],
  overrides: Partial<Row> = {},
): Row {
  return {
    id: 'row-1',
    tableId: TABLE_SCOPE.tableId,
    values,
    revision: 1,
    updatedBy: USER.id,
    updatedAt: '2027-01-01T09:00:00Z',
    ...overrides,
  };
}

export function buildRowPage(
  rows: Row[],
  overrides: Partial<RowPage> = {},
): RowPage {
  return {
    rows,
    totalRowCount: rows.length,
    dataRevision: 1,
    tableVersion: 1,
    ...overrides,
  };
}

export function buildWriteResult(rows: Row[] = []): WriteResult {
  return { operationId: 'operation-1', affectedRowCount: 1, rows, tables: [] };
}
