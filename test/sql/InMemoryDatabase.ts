import { randomUUID } from 'node:crypto';
import type {
  Catalog,
  CellValue,
  ColumnDefinition,
  ColumnSchema,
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
import {
  FIRST_CELL_INDEX,
  REVISION_INDEX,
  ROW_ID_INDEX,
} from '../../engine/sql/TableStore';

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
      this.saveTable(
        { id: randomUUID(), name: change.name, version: 0, columns: [] },
        change,
        [],
      );
    } else if (change.operation === 'alter') {
      const table = this.getTable(change.tableId);
      this.saveTable(table, change, this.store.getRows(table));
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
    previous: TableSchema,
    definition: { name: string; columns: ColumnDefinition[] },
    previousRows: readonly SnapshotRow[],
  ): void {
    const columns = definition.columns.map(column => ({
      ...column,
      id: column.id ?? randomUUID(),
    }));
    const table = {
      id: previous.id,
      name: definition.name,
      version: previous.version + 1,
      columns,
    };
    const rows = previousRows.map(
      ([rowId, revision, ...cells]): SnapshotRow => {
        const getCell = (column: ColumnSchema) => {
          const index = previous.columns.findIndex(
            ({ id }) => id === column.id,
          );
          return index === -1 ? (column.defaultValue ?? null) : cells[index];
        };
        return [rowId, revision, ...columns.map(getCell)];
      },
    );
    this.removeTable(table.id);
    this.catalog = { ...this.catalog, tables: [...this.catalog.tables, table] };
    this.applySnapshot(table, { rows });
  }

  private applyRowChanges(changes: RowChange[]): void {
    const table = this.getTable(changes[0].tableId);
    const storedRows = this.store.getRows(table);
    const cellIndexesByName = new Map(
      table.columns.map((column, index) => [
        column.name,
        FIRST_CELL_INDEX + index,
      ]),
    );
    const rows: SnapshotRow[] = [];
    const deletedRowIds: string[] = [];
    let rowIndex = 0;
    for (const change of changes) {
      if (change.operation === 'delete') {
        deletedRowIds.push(change.rowId);
        continue;
      }
      let row: SnapshotRow;
      if (change.operation === 'insert') {
        row = createDefaultRow(table, rows.at(-1) ?? storedRows.at(-1));
      } else {
        // A statement returns its changes in table order.
        while (storedRows[rowIndex][ROW_ID_INDEX] !== change.rowId) {
          rowIndex++;
        }
        row = [...storedRows[rowIndex]];
        row[REVISION_INDEX]++;
      }
      for (const name of Object.keys(change.values)) {
        row[cellIndexesByName.get(name)!] = change.values[name];
      }
      rows.push(row);
    }
    this.applySnapshot(table, { isDelta: true, rows, deletedRowIds });
  }
}

function createDefaultRow(
  table: TableSchema,
  previousRow: SnapshotRow | undefined,
): SnapshotRow {
  const cells = table.columns.map((column, index) =>
    column.defaultGenerator === 'autoIncrement'
      ? Number(previousRow?.[FIRST_CELL_INDEX + index] ?? 0) + 1
      : (column.defaultValue ?? null),
  );
  return [randomUUID(), 1, ...cells];
}
