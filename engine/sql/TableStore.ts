import isDeepEqual from 'fast-deep-equal';
import { EngineError } from '../protocol/EngineError';
import type {
  CellValue,
  SnapshotRow,
  TableSchema,
  TableSnapshot,
} from '../protocol/schema';
import type { ColumnDictionary } from './executor/ColumnKeyMap';
import type { HashIndex } from './executor/openHashIndex';

/** A snapshot row starts with its id and its revision. */
const FIRST_CELL_INDEX = 2;

export type LoadedRevision = Pick<TableSnapshot, 'version' | 'dataRevision'>;

/** One array for each column, so that a scan reads only the columns that it needs, in memory order. */
export interface LoadedTable extends LoadedRevision {
  rowIds: string[];
  revisions: number[];
  cellsByColumnId: Map<string, CellValue[]>;
  /** Built by the first delta that needs it. */
  indexesByRowId: Map<string, number> | null;
  /** Built by the first join on each column, and discarded by the next delta. */
  hashIndexesByColumnId: Map<string | null, HashIndex>;
  /** Built by each grouping on a column, and discarded by the next delta. */
  dictionariesByColumnId: Map<string | null, ColumnDictionary>;
}

function loadTable({
  version,
  dataRevision,
  columnIds,
  rows,
}: TableSnapshot): LoadedTable {
  const getCells = (columnIndex: number) =>
    rows.map(row => row[FIRST_CELL_INDEX + columnIndex]);
  return {
    version,
    dataRevision,
    rowIds: rows.map(([rowId]) => rowId),
    revisions: rows.map(([, revision]) => revision),
    cellsByColumnId: new Map(
      columnIds.map((columnId, index) => [columnId, getCells(index)]),
    ),
    indexesByRowId: null,
    hashIndexesByColumnId: new Map(),
    dictionariesByColumnId: new Map(),
  };
}

export function getIndexesByRowId(table: LoadedTable): Map<string, number> {
  table.indexesByRowId ??= new Map(
    table.rowIds.map((rowId, index) => [rowId, index]),
  );
  return table.indexesByRowId;
}

function upsertRows(table: LoadedTable, rows: SnapshotRow[]): void {
  const indexesByRowId = getIndexesByRowId(table);
  const columns = [...table.cellsByColumnId.values()];
  for (const row of rows) {
    const [rowId, revision] = row;
    let rowIndex = indexesByRowId.get(rowId);
    if (rowIndex === undefined) {
      rowIndex = table.rowIds.length;
      table.rowIds.push(rowId);
      indexesByRowId.set(rowId, rowIndex);
    }
    table.revisions[rowIndex] = revision;
    for (let columnIndex = 0; columnIndex < columns.length; columnIndex++) {
      columns[columnIndex][rowIndex] = row[FIRST_CELL_INDEX + columnIndex];
    }
  }
}

function deleteRows(table: LoadedTable, rowIds: string[]): void {
  const deletedRowIds = new Set(rowIds);
  const keptFlags = table.rowIds.map(rowId => !deletedRowIds.has(rowId));
  const isKept = (_: unknown, rowIndex: number) => keptFlags[rowIndex];
  table.rowIds = table.rowIds.filter(isKept);
  table.revisions = table.revisions.filter(isKept);
  for (const [columnId, cells] of table.cellsByColumnId) {
    table.cellsByColumnId.set(columnId, cells.filter(isKept));
  }
  table.indexesByRowId = null;
}

/** Holds the rows that statements read. Only snapshots change it; a statement never does. */
export class TableStore {
  private readonly tablesById = new Map<string, LoadedTable>();

  /** Loads a full snapshot, or merges a delta into the loaded table. */
  applySnapshot(snapshot: TableSnapshot): void {
    const { tableId, version, dataRevision, columnIds, rows, deletedRowIds } =
      snapshot;
    if (!snapshot.isDelta) {
      this.tablesById.set(tableId, loadTable(snapshot));
      return;
    }
    const table = this.tablesById.get(tableId);
    if (
      table?.version !== version ||
      table.dataRevision > dataRevision ||
      !isDeepEqual([...table.cellsByColumnId.keys()], columnIds)
    ) {
      throw new EngineError(
        'table_not_loaded',
        'The changes do not match the loaded table. Load the whole table again.',
      );
    }
    table.hashIndexesByColumnId.clear();
    table.dictionariesByColumnId.clear();
    if (deletedRowIds.length > 0) {
      deleteRows(table, deletedRowIds);
    }
    if (rows.length > 0) {
      upsertRows(table, rows);
    }
    table.dataRevision = dataRevision;
  }

  getLoadedRevision(tableId: string): LoadedRevision | null {
    const table = this.tablesById.get(tableId);
    return table === undefined
      ? null
      : { version: table.version, dataRevision: table.dataRevision };
  }

  removeTable(tableId: string): void {
    this.tablesById.delete(tableId);
  }

  /** Returns the table for `schema`, which can have older names and fewer columns than the snapshot had. */
  getTable(schema: TableSchema): LoadedTable {
    const table = this.tablesById.get(schema.id);
    if (
      table === undefined ||
      !schema.columns.every(column => table.cellsByColumnId.has(column.id))
    ) {
      throw new EngineError(
        'table_not_loaded',
        `Table "${schema.name}" is not loaded.`,
      );
    }
    return table;
  }
}
