import type { BoundExpression } from '../planner/BoundExpression';
import type { QueryPlan } from '../planner/planNodes';
import {
  type ComparisonKey,
  isInKeySet,
  toComparisonKey,
} from '../values/comparison';
import type { Row, Value } from '../values/types';
import {
  type ExecutionContext,
  validateIntermediateRowCount,
} from './ExecutionContext';
import { openQuery } from './openQuery';

type SubqueryExpression = Extract<BoundExpression, { kind: 'subquery' }>;

function openFirstRow(
  { root }: QueryPlan,
  context: ExecutionContext,
): () => Row | null {
  let firstRow: Row | null;
  const runQuery = openQuery(root, context, row => {
    firstRow = row;
    return false;
  });
  return () => {
    firstRow = null;
    runQuery();
    return firstRow;
  };
}

function openKeySet(
  { root }: QueryPlan,
  context: ExecutionContext,
): () => Set<ComparisonKey> {
  let keys: Set<ComparisonKey>;
  const runQuery = openQuery(root, context, row => {
    keys.add(toComparisonKey(row[0]));
    validateIntermediateRowCount(keys.size);
    return true;
  });
  return () => {
    keys = new Set();
    runQuery();
    return keys;
  };
}

/** An uncorrelated subquery has the same result for every outer row, so it runs once. */
function memoizeIfUncorrelated<Result>(
  query: QueryPlan,
  run: () => Result,
): () => Result {
  if (query.outerSlots.length > 0) {
    return run;
  }
  let memo: { result: Result } | undefined;
  return () => {
    memo ??= { result: run() };
    return memo.result;
  };
}

/** Returns the function that evaluates a subquery. For IN, it takes the left operand. */
export function openSubquery(
  { mode, query }: SubqueryExpression,
  context: ExecutionContext,
): (operand: Value) => Value {
  if (mode === 'in') {
    const getKeys = memoizeIfUncorrelated(query, openKeySet(query, context));
    return operand => isInKeySet(operand, getKeys());
  }
  const getFirstRow = memoizeIfUncorrelated(
    query,
    openFirstRow(query, context),
  );
  return mode === 'exists'
    ? () => getFirstRow() !== null
    : () => getFirstRow()?.[0] ?? null;
}
