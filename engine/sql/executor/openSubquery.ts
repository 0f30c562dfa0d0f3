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
import { createKeyMap } from './keyMaps';
import { openQuery } from './openQuery';

const MAX_MEMOIZED_RESULTS = 10_000;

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

/** Runs a subquery once for each distinct key, and every time if it is correlated but has no key. */
function memoizeByKey<Result>(
  query: QueryPlan,
  hasKey: boolean,
  runQuery: () => Result,
): (key?: Value) => Result {
  if (query.outerValues.length > 0 && !hasKey) {
    return runQuery;
  }
  const resultsByKey = createKeyMap<Result>(query.outerValues.length);
  let resultCount = 0;
  return (key = null) => {
    let result = resultsByKey.get(key);
    if (result === undefined) {
      result = runQuery();
      if (++resultCount <= MAX_MEMOIZED_RESULTS) {
        resultsByKey.set(key, result);
      }
    }
    return result;
  };
}

/** Returns the function that evaluates a subquery from the value of its argument. */
export function openSubquery(
  { mode, query, args }: SubqueryExpression,
  context: ExecutionContext,
): (argument: Value) => Value {
  if (mode === 'in') {
    const getKeys = memoizeByKey(query, false, openKeySet(query, context));
    return operand => isInKeySet(operand, getKeys());
  }
  const getFirstRow = memoizeByKey(
    query,
    args.length > 0,
    openFirstRow(query, context),
  );
  return mode === 'exists'
    ? key => getFirstRow(key) !== null
    : key => getFirstRow(key)?.[0] ?? null;
}
