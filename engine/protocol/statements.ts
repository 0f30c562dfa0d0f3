import type {
  CellValue,
  ColumnDefinition,
  ColumnKey,
  ColumnType,
  JsonValue,
} from './schema';

/** One statement and its 1-based position in the script. The position defaults to 1, 1, 1. */
export interface StatementSource {
  sql: string;
  statementNumber?: number;
  line?: number;
  column?: number;
}

export type StatementKind =
  | 'select'
  | 'insert'
  | 'update'
  | 'delete'
  | 'createTable'
  | 'alterTable'
  | 'dropTable';

/** What the syntax alone says of a statement. */
export interface StatementOutline extends Required<StatementSource> {
  /** An `invalid` statement ends the outline. Analyzing or running it reports its error. */
  kind: StatementKind | 'invalid';
  /** The table that the statement writes, as spelled in the statement. */
  targetTableName: string | null;
  /** True for UPDATE or DELETE without WHERE, DROP TABLE and DROP COLUMN. */
  isDestructive: boolean;
}

/** Values for `?` and `?1` by position, or for `:name`, `@name` and `$name` by name. */
export type StatementParameters = JsonValue[] | Record<string, JsonValue>;

export interface ResultColumn {
  name: string;
  /**
   * Null when the planner cannot infer a type, as for a JavaScript call. A column of any type can
   * also hold fallback text, as in `COALESCE(price, 'Free')`.
   */
  type: ColumnType | null;
}

export interface StatementAnalysis {
  kind: StatementKind;
  /** The tables whose rows must be loaded to run the statement. */
  readTableIds: string[];
  /** The existing table that the statement writes, alters or drops. */
  targetTableId: string | null;
  /** The columns that the statement refers to by name. */
  namedColumns: ColumnKey[];
  /** The columns that the statement reaches only through `*`. */
  wildcardColumns: ColumnKey[];
  resultColumns: ResultColumn[];
  /** Whether running the statement can evaluate JavaScript, such as a method or a custom function. */
  usesJavaScript: boolean;
}

/** One entry of a batch request. `values` is keyed by column name; the caller assigns ids to inserts. */
export type RowChange =
  | { operation: 'insert'; tableId: string; values: Record<string, CellValue> }
  | {
      operation: 'update';
      tableId: string;
      rowId: string;
      expectedRevision: number;
      values: Record<string, CellValue>;
    }
  | {
      operation: 'delete';
      tableId: string;
      rowId: string;
      expectedRevision: number;
    };

/** A reference between two columns of a new table, which has no ids yet. */
export interface SelfReference {
  columnName: string;
  keyColumnName: string;
}

/** `alter` carries the complete new definition. `none` results from IF EXISTS and IF NOT EXISTS. */
export type SchemaChange =
  | {
      operation: 'create';
      name: string;
      columns: ColumnDefinition[];
      selfReferences: SelfReference[];
    }
  | {
      operation: 'alter';
      tableId: string;
      version: number;
      name: string;
      columns: ColumnDefinition[];
    }
  | { operation: 'drop'; tableId: string }
  | { operation: 'none' };

/** A SELECT's result. Currency values are in major units. */
export interface ResultSet {
  columns: ResultColumn[];
  rows: JsonValue[][];
}

export type StatementResult =
  | ({ type: 'rows' } & ResultSet)
  | { type: 'rowChanges'; changes: RowChange[] }
  | { type: 'schemaChange'; change: SchemaChange };
