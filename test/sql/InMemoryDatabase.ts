import { randomUUID } from 'node:crypto';
import type {
  Catalog,
  CellValue,
  ColumnDefinition,
  SnapshotRow,
  TableSchema,
  TableSnapshot,
} from '../../engine/protocol/schema';
import type {
  ResultSet,
  RowChange,
  SchemaChange,
  StatementParameters,
  StatementResult,
  StatementSource,
} from '../../engine/protocol/statements';
import {
  type ExecutionMonitor,
  outlineScript,
  PlanCache,
  runStatement,
  TableStore,
} from '../../engine/sql';
import { getIndexesByRowId } from '../../engine/sql/TableStore';

function createRow(
  { columns }: TableSchema,
  values: Record<string, CellValue>,
): SnapshotRow {
  const cells = columns.map(({ name, defaultValue = null }) =>
    Object.hasOwn(values, name) ? values[name] : defaultValue,
  );
  return [randomUUID(), 1, ...cells];
}

/** Runs SQL and persists its changes in memory. It fills in defaults, but enforces no column rules. */
export class InMemoryDatabase {
  readonly store = new TableStore();
  catalog: Catalog;
  currentTime = Date.parse('2027-06-10T22:30:00Z');
  monitor: ExecutionMonitor | undefined;
  private readonly planCache = new PlanCache();

  constructor(catalog: Partial<Catalog> = {}) {
    this.catalog = {
      tables: [],
      functions: [],
      timeZone: 'UTC',
      locale: 'en-US',
      ...catalog,
    };
  }

  /** Runs one statement without persisting its changes. */
  computeResult(
    source: StatementSource,
    parameters?: StatementParameters,
  ): StatementResult {
    const { catalog, store, currentTime, monitor, planCache } = this;
    return runStatement({
      catalog,
      store,
      source,
      parameters,
      currentTime,
      monitor,
      planCache,
    });
  }

  runStatement(
    source: StatementSource,
    parameters?: StatementParameters,
  ): StatementResult {
    const result = this.computeResult(source, parameters);
    if (result.type === 'schemaChange') {
      this.applySchemaChange(result.change);
    } else if (result.type === 'rowChanges' && result.changes.length > 0) {
      this.applyRowChanges(result.changes);
    }
    return result;
  }

  runScript(sql: string): this {
    outlineScript(sql).forEach(source => this.runStatement(source));
    return this;
  }

  runQuery(sql: string, parameters?: StatementParameters): ResultSet {
    const result = this.computeResult({ sql }, parameters);
    if (result.type !== 'rows') {
      throw new Error(
        `Expected a result of type rows, received ${result.type}.`,
      );
    }
    return result;
  }

  /** Replaces the rows of the table `tableName`. They pass through JSON, as a real snapshot does. */
  loadRows(tableName: string, cellRows: CellValue[][]): void {
    const table = this.catalog.tables.find(({ name }) => name === tableName)!;
    const json = JSON.stringify(
      cellRows.map(cells => [randomUUID(), 1, ...cells]),
    );
    this.applySnapshot(table, { rows: JSON.parse(json) });
  }

  private getTable(tableId: string): TableSchema {
    return this.catalog.tables.find(table => table.id === tableId)!;
  }

  private applySnapshot(
    table: TableSchema,
    content: Partial<TableSnapshot>,
  ): void {
    this.store.applySnapshot({
      tableId: table.id,
      version: table.version,
      dataRevision:
        (this.store.getLoadedRevision(table.id)?.dataRevision ?? 0) + 1,
      columnIds: table.columns.map(column => column.id),
      isDelta: false,
      rows: [],
      deletedRowIds: [],
      ...content,
    });
  }

  private applySchemaChange(change: SchemaChange): void {
    if (change.operation === 'create') {
      this.saveTable(null, change);
    } else if (change.operation === 'alter') {
      this.saveTable(this.getTable(change.tableId), change);
    } else if (change.operation === 'drop') {
      this.removeTable(change.tableId);
    }
  }

  private removeTable(tableId: string): void {
    this.store.removeTable(tableId);
    this.catalog = {
      ...this.catalog,
      tables: this.catalog.tables.filter(table => table.id !== tableId),
    };
  }

  private saveTable(
    previous: TableSchema | null,
    definition: { name: string; columns: ColumnDefinition[] },
  ): void {
    const columns = definition.columns.map(column => ({
      ...column,
      id: column.id ?? randomUUID(),
    }));
    const table = {
      id: previous?.id ?? randomUUID(),
      name: definition.name,
      version: (previous?.version ?? 0) + 1,
      columns,
    };
    const stored = previous && this.store.getTable(previous);
    const rows = (stored?.rowIds ?? []).map((rowId, rowIndex): SnapshotRow => {
      const cells = columns.map(({ id, defaultValue = null }) => {
        const storedCells = stored?.cellsByColumnId.get(id);
        return storedCells === undefined ? defaultValue : storedCells[rowIndex];
      });
      return [rowId, 1, ...cells];
    });
    this.removeTable(table.id);
    this.catalog = { ...this.catalog, tables: [...this.catalog.tables, table] };
    this.applySnapshot(table, { rows });
  }

  /** Writes updated cells in place, and applies inserts and deletes as one delta. */
  private applyRowChanges(changes: RowChange[]): void {
    const table = this.getTable(changes[0].tableId);
    const loadedTable = this.store.getTable(table);
    const indexesByRowId = getIndexesByRowId(loadedTable);
    const cellsByName = new Map(
      table.columns.map(({ id, name }) => [
        name,
        loadedTable.cellsByColumnId.get(id),
      ]),
    );
    const rows: SnapshotRow[] = [];
    const deletedRowIds: string[] = [];
    for (const change of changes) {
      if (change.operation === 'insert') {
        rows.push(createRow(table, change.values));
      } else if (change.operation === 'delete') {
        deletedRowIds.push(change.rowId);
      } else {
        const rowIndex = indexesByRowId.get(change.rowId)!;
        loadedTable.revisions[rowIndex]++;
        for (const name in change.values) {
          cellsByName.get(name)![rowIndex] = change.values[name];
        }
      }
    }
    this.applySnapshot(table, { isDelta: true, rows, deletedRowIds });
  }
}
