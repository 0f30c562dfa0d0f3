export type ColumnType =
  | 'varchar'
  | 'text'
  | 'int'
  | 'number'
  | 'date'
  | 'datetime'
  | 'bool'
  | 'currency'
  | 'set'
  | 'enum'
  | 'url'
  | 'image'
  | 'fsimage'
  | 'range'
  | 'email'
  | 'tel'
  | 'file';

/**
 * A cell as the REST API carries it: `currency` in integer minor units, `date` as `YYYY-MM-DD`,
 * `datetime` as `YYYY-MM-DDTHH:MM:SSZ`, `set` as an array, and a file as its absolute path.
 */
export type CellValue = null | boolean | number | string | string[];

export type JsonValue =
  null | boolean | number | string | JsonValue[] | { [key: string]: JsonValue };

export interface ColumnOptions {
  values?: string[];
  min?: number;
  max?: number;
  step?: number;
}

export interface ColumnKey {
  tableId: string;
  columnId: string;
}

export interface ColumnReference extends ColumnKey {
  /** The column of the referenced table that the app displays for a referenced row. */
  labelColumnId?: string | null;
}

/** A column in a create or update request. A column without `id` is new. */
export interface ColumnDefinition {
  id?: string;
  name: string;
  /** The base type when `customTypeId` is set. */
  type: ColumnType;
  required?: boolean;
  unique?: boolean;
  defaultValue?: CellValue;
  defaultGenerator?: 'autoIncrement' | 'currentTime' | null;
  options?: ColumnOptions;
  reference?: ColumnReference | null;
  customTypeId?: string | null;
}

export interface ColumnSchema extends ColumnDefinition {
  id: string;
}

export interface TableSchema {
  id: string;
  name: string;
  version: number;
  columns: ColumnSchema[];
}

export interface FunctionDefinition {
  name: string;
  params: string[];
  body: string;
}

/** Everything that a job can refer to by name. It contains no rows. */
export interface Catalog {
  tables: TableSchema[];
  functions: FunctionDefinition[];
  /** An IANA time zone name. */
  timeZone: string;
  /** A BCP 47 language tag. */
  locale: string;
}

export type SnapshotRow = [
  rowId: string,
  revision: number,
  ...cells: CellValue[],
];

/**
 * The rows of one table in insertion order. A delta replaces or appends `rows` by row id and removes
 * `deletedRowIds`. Cells follow `columnIds`, which can be a superset of the catalog's columns.
 */
export interface TableSnapshot {
  tableId: string;
  version: number;
  dataRevision: number;
  columnIds: string[];
  isDelta: boolean;
  rows: SnapshotRow[];
  deletedRowIds: string[];
}
