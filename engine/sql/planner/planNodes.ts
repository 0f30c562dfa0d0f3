import type {
  ColumnKey,
  ColumnSchema,
  TableSchema,
} from '../../protocol/schema';
import type {
  SchemaChange,
  StatementAnalysis,
} from '../../protocol/statements';
import type { SetOperator } from '../parser/statementNodes';
import type { ValueType } from '../values/types';
import type { BoundExpression } from './BoundExpression';

/**
 * Indexes the rows of `input` by `buildKey` once, then yields those that match `probeKey`.
 * As the right side of a join this is a hash join; in a correlated subquery, an index lookup.
 */
export interface LookupNode {
  kind: 'lookup';
  input: SourceNode;
  slots: number[];
  buildKey: BoundExpression;
  probeKey: BoundExpression;
  keyLength: number;
}

/** Yields each group: its aggregate states in `slot`, and one of its rows in `inputSlots`. */
export interface AggregateNode {
  kind: 'aggregate';
  input: SourceNode;
  inputSlots: number[];
  slot: number;
  groupKey: BoundExpression;
  keyLength: number;
  /** A sequence with one step for each aggregate. If it gives true, the current row represents the group. */
  steps: BoundExpression;
}

/**
 * Yields combinations of rows without copying them. Every table reference in a statement has a
 * numbered slot, and a source yields by storing the current row of each of its tables in its slot.
 */
export type SourceNode =
  | { kind: 'singleRow' }
  | { kind: 'scan'; table: TableSchema; slot: number }
  | { kind: 'derivedTable'; query: QueryPlan; slot: number }
  | { kind: 'filter'; input: SourceNode; conditions: BoundExpression[] }
  | { kind: 'join'; left: SourceNode; right: SourceNode }
  | {
      kind: 'leftJoin';
      left: SourceNode;
      right: SourceNode;
      rightSlots: number[];
    }
  | LookupNode
  | AggregateNode;

export interface SortKey {
  index: number;
  isDescending: boolean;
  areNullsFirst: boolean;
}

/** Keeps the first `maxRowCount` rows, and drops the key columns that follow `columnCount`. */
export interface SortNode {
  kind: 'sort';
  input: QueryNode;
  keys: SortKey[];
  columnCount: number;
  maxRowCount: number;
}

export interface CompoundNode {
  kind: 'compound';
  operator: SetOperator;
  left: QueryNode;
  right: QueryNode;
  columnCount: number;
}

/** Yields the rows of `initial`, and runs `step` with each yielded row in `slot` to find more. */
export interface RecursionNode {
  kind: 'recursion';
  initial: QueryNode;
  step: QueryNode;
  slot: number;
  isDistinct: boolean;
  columnCount: number;
}

export interface LimitNode {
  kind: 'limit';
  input: QueryNode;
  rowLimit: number;
  rowOffset: number;
}

/** Yields result rows. */
export type QueryNode =
  | { kind: 'project'; source: SourceNode; row: BoundExpression }
  | { kind: 'values'; rows: BoundExpression[] }
  | { kind: 'distinct'; input: QueryNode; columnCount: number }
  | SortNode
  | LimitNode
  | CompoundNode
  | RecursionNode;

export interface QueryColumn {
  name: string;
  type: ValueType;
  isCurrencyOrText?: boolean;
  isConstant?: boolean;
  /** The table column that this one passes through, if any. */
  origin: ColumnKey | null;
}

export interface Relation {
  root: QueryNode;
  columns: QueryColumn[];
}

export interface QueryPlan extends Relation {
  /** The columns of enclosing queries that this one reads. If there are none, it runs only once. */
  outerValues: BoundExpression[];
}

/** A column that a statement writes, and the type of the expression written to it. */
export interface ColumnWrite {
  column: ColumnSchema;
  valueType: ValueType;
}

/** The rows of `table` that `source` yields in `slot`. */
export interface TargetRows {
  table: TableSchema;
  source: SourceNode;
  slot: number;
  /** The tuple of each row's new values, which is empty for DELETE. */
  newValues: BoundExpression;
}

export type StatementNode =
  | { kind: 'select'; query: QueryPlan }
  | {
      kind: 'insert';
      table: TableSchema;
      writes: ColumnWrite[];
      query: QueryPlan;
    }
  | ({
      kind: 'update';
      writes: ColumnWrite[];
    } & TargetRows)
  | ({ kind: 'delete' } & TargetRows)
  | { kind: 'schemaChange'; change: SchemaChange };

/** An immutable plan. It holds no rows, so it stays valid while the catalog is unchanged. */
export interface StatementPlan {
  root: StatementNode;
  slotCount: number;
  analysis: StatementAnalysis;
}
