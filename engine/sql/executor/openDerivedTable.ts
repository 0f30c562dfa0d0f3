import type { QueryPlan } from '../planner/planNodes';
import type { Row } from '../values/types';
import type {
  ExecutionContext,
  Pipeline,
  RowIterator,
} from './ExecutionContext';
import { openCollector, openQuery } from './openQuery';

/** Passes on rows as they are found, because a recursion can be endless and rely on an outer LIMIT. */
function openStreamedTable(
  query: QueryPlan,
  slot: number,
  context: ExecutionContext,
): RowIterator {
  let processRow: Pipeline;
  const runQuery = openQuery(query.root, context, row => {
    context.currentRows[slot] = row;
    return processRow();
  });
  return next => {
    processRow = next;
    return runQuery();
  };
}

/** Collects the rows on first use. If `query` is uncorrelated, all references to it share them. */
function openMaterializedTable(
  query: QueryPlan,
  slot: number,
  context: ExecutionContext,
): RowIterator {
  const { materializedRows, currentRows, progress } = context;
  let collectRows: (() => Row[]) | undefined;
  return next => {
    let rows = materializedRows.get(query);
    if (rows === undefined) {
      collectRows ??= openCollector(query.root, context);
      rows = collectRows();
      if (query.outerValues.length === 0) {
        materializedRows.set(query, rows);
      }
    }
    return rows.every(row => {
      progress.countStep();
      currentRows[slot] = row;
      return next();
    });
  };
}

/** Opens a subquery in FROM or a WITH table. */
export function openDerivedTable(
  query: QueryPlan,
  slot: number,
  context: ExecutionContext,
): RowIterator {
  return query.root.kind === 'recursion'
    ? openStreamedTable(query, slot, context)
    : openMaterializedTable(query, slot, context);
}
