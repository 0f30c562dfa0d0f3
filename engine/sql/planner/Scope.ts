import type { ColumnKey } from '../../protocol/schema';
import type { Expression } from '../parser/expressionNodes';
import type { BoundExpression } from './BoundExpression';
import type { PlannerState } from './PlannerState';
import type { QueryPlan } from './planNodes';

export interface ScopeColumn {
  name: string;
  expression: BoundExpression;
  origin: ColumnKey | null;
}

export interface ScopeTable {
  /** The alias or table name. Empty for a subquery without an alias. */
  name: string;
  slot: number;
  columns: ScopeColumn[];
  /** The row's UUID as `id`, for a stored table that declares no such column. */
  implicitColumns: ScopeColumn[];
}

/** Collects the aggregate calls of one SELECT. Their states form a row in `slot`. */
export interface Aggregation {
  slot: number;
  /** The expressions that add the current row to each call's state. MIN and MAX come last. */
  steps: BoundExpression[];
}

export interface CommonTableBinding {
  name: string;
  query: QueryPlan;
}

/** The names that an expression can refer to. */
export interface Scope {
  planner: PlannerState;
  /** The scope of the enclosing query. */
  parent: Scope | null;
  commonTables: CommonTableBinding[];
  tables: ScopeTable[];
  /** The columns of `tables` that `*` returns and that need no qualifier. */
  columns: ScopeColumn[];
  aliases: { name: string; expression: Expression }[];
  /** Null where aggregate functions are not allowed. */
  aggregation: Aggregation | null;
}

export function createRootScope(planner: PlannerState): Scope {
  return {
    planner,
    parent: null,
    commonTables: [],
    tables: [],
    columns: [],
    aliases: [],
    aggregation: null,
  };
}

export function createChildScope(
  parent: Scope,
  { tables, columns }: Pick<Scope, 'tables' | 'columns'>,
): Scope {
  return { ...parent, parent, tables, columns, aliases: [], aggregation: null };
}

/** Returns `scope` and its ancestors, innermost first. */
export function getScopeChain(scope: Scope): Scope[] {
  const chain = [];
  for (
    let current: Scope | null = scope;
    current !== null;
    current = current.parent
  ) {
    chain.push(current);
  }
  return chain;
}
