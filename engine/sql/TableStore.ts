import isDeepEqual from 'fast-deep-equal';
import { EngineError } from '../protocol/EngineError';
import type {
  SnapshotRow,
  TableSchema,
  TableSnapshot,
} from '../protocol/schema';

export const ROW_ID_INDEX = 0;
export const REVISION_INDEX = 1;
export const FIRST_CELL_INDEX = 2;

export type LoadedRevision = Pick<TableSnapshot, 'version' | 'dataRevision'>;

interface LoadedTable extends LoadedRevision {
  columnIds: string[];
  rows: SnapshotRow[];
  /** Built by the first delta that needs it. */
  indexesByRowId: Map<string, number> | null;
}

function upsertRows(table: LoadedTable, rows: SnapshotRow[]): void {
  table.indexesByRowId ??= new Map(
    table.rows.map((row, index) => [row[ROW_ID_INDEX], index]),
  );
  for (const row of rows) {
    const index = table.indexesByRowId.get(row[ROW_ID_INDEX]);
    if (index === undefined) {
      table.indexesByRowId.set(row[ROW_ID_INDEX], table.rows.length);
      table.rows.push(row);
    } else {
      table.rows[index] = row;
    }
  }
}

function deleteRows(table: LoadedTable, rowIds: string[]): void {
  const deletedRowIds = new Set(rowIds);
  table.rows = table.rows.filter(row => !deletedRowIds.has(row[ROW_ID_INDEX]));
  table.indexesByRowId = null;
}

/** Holds the rows that statements read. Only snapshots change it; a statement never does. */
export class TableStore {
  private readonly tablesById = new Map<string, LoadedTable>();

  /** Loads a full snapshot or merges a delta. The store takes ownership of `snapshot.rows`. */
  applySnapshot(snapshot: TableSnapshot): void {
    const { tableId, version, dataRevision, columnIds, rows, deletedRowIds } =
      snapshot;
    if (!snapshot.isDelta) {
      this.tablesById.set(tableId, {
        version,
        dataRevision,
        columnIds,
        rows,
        indexesByRowId: null,
      });
      return;
    }
    const table = this.tablesById.get(tableId);
    if (
      table?.version !== version ||
      table.dataRevision > dataRevision ||
      !isDeepEqual(table.columnIds, columnIds)
    ) {
      throw new EngineError(
        'table_not_loaded',
        'The changes do not match the loaded table. Load the whole table again.',
      );
    }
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

  /** Returns the rows of a table with their cells in the order of `schema.columns`, matched by id. */
  getRows(schema: TableSchema): readonly SnapshotRow[] {
    const table = this.tablesById.get(schema.id);
    const cellIndexes = schema.columns.map(
      column => table?.columnIds.indexOf(column.id) ?? -1,
    );
    if (table === undefined || cellIndexes.includes(-1)) {
      throw new EngineError(
        'table_not_loaded',
        `Table "${schema.name}" is not loaded.`,
      );
    }
    if (
      cellIndexes.every((cellIndex, columnIndex) => cellIndex === columnIndex)
    ) {
      return table.rows;
    }
    return table.rows.map(row => [
      row[ROW_ID_INDEX],
      row[REVISION_INDEX],
      ...cellIndexes.map(index => row[FIRST_CELL_INDEX + index]),
    ]);
  }
}
