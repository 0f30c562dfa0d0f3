import type { ColumnOptions, ColumnType } from '../../protocol/schema';
import type { Expression } from './expressionNodes';

export interface Identifier {
  name: string;
  offset: number;
}

export type SelectItem =
  | { kind: 'wildcard'; table: Identifier | null; offset: number }
  | {
      kind: 'expression';
      expression: Expression;
      alias: string | null;
      text: string;
    };

export interface JoinReference {
  kind: 'join';
  type: 'inner' | 'left' | 'right';
  left: TableReference;
  right: TableReference;
  condition: Expression | null;
  usingColumns: Identifier[];
  isNatural: boolean;
  offset: number;
}

export type TableReference =
  | { kind: 'table'; table: Identifier; alias: string | null }
  | { kind: 'subquery'; query: Query; alias: string | null }
  | JoinReference;

export interface Select {
  kind: 'select';
  isDistinct: boolean;
  items: SelectItem[];
  from: TableReference | null;
  where: Expression | null;
  groupBy: Expression[];
  having: Expression | null;
  offset: number;
}

export interface Values {
  kind: 'values';
  rows: Expression[][];
  offset: number;
}

export type SetOperator = 'UNION' | 'UNION ALL' | 'INTERSECT' | 'EXCEPT';

export interface Compound {
  kind: 'compound';
  operator: SetOperator;
  left: QueryBody;
  right: Select | Values;
  offset: number;
}

export type QueryBody = Select | Values | Compound;

export interface OrderingTerm {
  expression: Expression;
  text: string;
  isDescending: boolean;
  areNullsFirst: boolean;
}

/** One entry of a WITH clause. */
export interface CommonTable extends Identifier {
  columnNames: Identifier[] | null;
  query: Query;
}

export interface Query {
  commonTables: CommonTable[];
  body: QueryBody;
  orderBy: OrderingTerm[];
  rowLimit: Expression | null;
  rowOffset: Expression | null;
}

export interface InsertStatement {
  kind: 'insert';
  commonTables: CommonTable[];
  table: Identifier;
  columns: Identifier[] | null;
  source: Query;
}

/** The rows that an UPDATE or DELETE applies to. */
export interface RowSelection {
  commonTables: CommonTable[];
  table: Identifier;
  alias: string | null;
  where: Expression | null;
}

export interface Assignment {
  column: Identifier;
  value: Expression;
}

export interface UpdateStatement extends RowSelection {
  kind: 'update';
  assignments: Assignment[];
}

export interface DeleteStatement extends RowSelection {
  kind: 'delete';
}

export interface DeclaredType {
  type: ColumnType;
  options: ColumnOptions;
  /** The number of decimals of a `DECIMAL` or `NUMERIC` that has a precision. */
  scale?: number;
}

export interface ReferenceAttribute {
  kind: 'references';
  table: Identifier;
  column: Identifier | null;
}

/** One property that CREATE TABLE or ALTER TABLE sets on a column. */
export type ColumnAttribute =
  | ({ kind: 'type' } & DeclaredType)
  | { kind: 'required'; isRequired: boolean }
  | { kind: 'primaryKey' | 'unique' | 'autoIncrement' }
  | { kind: 'default'; value: Expression | null }
  | ReferenceAttribute;

export interface ColumnAttributes {
  column: Identifier;
  attributes: ColumnAttribute[];
}

export interface CreateTableStatement {
  kind: 'createTable';
  table: Identifier;
  ifNotExists: boolean;
  columns: ColumnAttributes[];
  constraints: ColumnAttributes[];
}

export type AlterAction =
  | { kind: 'renameTable'; newName: Identifier }
  | { kind: 'renameColumn'; column: Identifier; newName: Identifier }
  | ({ kind: 'addColumn'; ifNotExists: boolean } & ColumnAttributes)
  | ({ kind: 'alterColumn' } & ColumnAttributes)
  | { kind: 'dropColumn'; column: Identifier; ifExists: boolean };

export interface AlterTableStatement {
  kind: 'alterTable';
  table: Identifier;
  ifExists: boolean;
  actions: AlterAction[];
}

export interface DropTableStatement {
  kind: 'dropTable';
  table: Identifier;
  ifExists: boolean;
}

export type Statement =
  | { kind: 'select'; query: Query }
  | InsertStatement
  | UpdateStatement
  | DeleteStatement
  | CreateTableStatement
  | AlterTableStatement
  | DropTableStatement;
