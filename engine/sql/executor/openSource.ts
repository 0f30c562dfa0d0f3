import type { QueryPlan, SourceNode } from '../planner/planNodes';
import type { Row } from '../values/types';
import { compileExpression } from './compileExpression';
import {
  type ExecutionContext,
  NULL_ROW,
  type Pipeline,
} from './ExecutionContext';
import { openAggregate } from './openAggregate';
import { openLookup } from './openLookup';
import { openCollector, openQuery } from './openQuery';

/** Returns a pipeline that stores each row of `node` in its slots and then calls `next`. */
export function openSource(
  node: SourceNode,
  context: ExecutionContext,
  next: Pipeline,
): Pipeline {
  switch (node.kind) {
    case 'singleRow':
      return next;
    case 'scan': {
      const rows = context.store.getRows(node.table);
      return () => scanRows(rows, node.slot, context, next);
    }
    case 'derivedTable':
      return openDerivedTable(node.query, node.slot, context, next);
    case 'filter': {
      const evaluateCondition = compileExpression(node.condition, context);
      return openSource(
        node.input,
        context,
        () => evaluateCondition() !== true || next(),
      );
    }
    case 'join':
      return openSource(
        node.left,
        context,
        openSource(node.right, context, next),
      );
    case 'leftJoin':
      return openSource(
        node.left,
        context,
        openOptionalSource(node.right, node.rightSlots, context, next),
      );
    case 'lookup':
      return openLookup(node, context, next);
    case 'aggregate':
      return openAggregate(node, context, next);
  }
}

function scanRows(
  rows: readonly Row[],
  slot: number,
  { currentRows, progress }: ExecutionContext,
  next: Pipeline,
): boolean {
  for (let index = 0; index < rows.length; index++) {
    progress.countStep();
    currentRows[slot] = rows[index];
    if (!next()) {
      return false;
    }
  }
  return true;
}

/** Yields the rows of `node`, or one row of NULLs if it has none. */
function openOptionalSource(
  node: SourceNode,
  slots: number[],
  context: ExecutionContext,
  next: Pipeline,
): Pipeline {
  let matchCount = 0;
  const runMatches = openSource(node, context, () => {
    matchCount++;
    return next();
  });
  return () => {
    matchCount = 0;
    const shouldContinue = runMatches();
    if (matchCount > 0) {
      return shouldContinue;
    }
    for (const slot of slots) {
      context.currentRows[slot] = NULL_ROW;
    }
    return next();
  };
}

function openDerivedTable(
  query: QueryPlan,
  slot: number,
  context: ExecutionContext,
  next: Pipeline,
): Pipeline {
  if (query.root.kind === 'recursion') {
    // A recursion can be endless, and rely on the LIMIT of the query that reads it.
    return openQuery(query.root, context, row => {
      context.currentRows[slot] = row;
      return next();
    });
  }
  // Opened on first use, so that a WITH table with several references is opened once.
  let collectRows: (() => Row[]) | undefined;
  return () => {
    let rows = context.materializedRows.get(query);
    if (rows === undefined) {
      collectRows ??= openCollector(query.root, context);
      rows = collectRows();
      if (query.outerSlots.length === 0) {
        context.materializedRows.set(query, rows);
      }
    }
    return scanRows(rows, slot, context, next);
  };
}
