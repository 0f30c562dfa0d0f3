import type { BoundExpression } from '../planner/BoundExpression';
import type { LimitNode, QueryNode } from '../planner/planNodes';
import type { Row } from '../values/types';
import {
  type ExecutionContext,
  type Pipeline,
  type RowConsumer,
  validateIntermediateRowCount,
} from './ExecutionContext';
import { openCompound, openDistinct, openRecursion } from './openSetOperation';
import { openSort } from './openSort';
import { openSource } from './openSource';

/** Returns a pipeline that passes each row of `node` to `consume`. */
export function openQuery(
  node: QueryNode,
  context: ExecutionContext,
  consume: RowConsumer,
): Pipeline {
  switch (node.kind) {
    case 'project':
      return openSource(node.source, context, {
        expression: node.row,
        consume,
      });
    case 'values':
      return openValues(node.rows, context, consume);
    case 'distinct':
      return openDistinct(node.columnCount, consume, consumeInput =>
        openQuery(node.input, context, consumeInput),
      );
    case 'sort':
      return openSort(node, context, consume);
    case 'limit':
      return openLimit(node, context, consume);
    case 'compound':
      return openCompound(node, context, consume);
    case 'recursion':
      return openRecursion(node, context, consume);
  }
}

/** Returns a function that runs `node` and returns all of its rows. */
export function openCollector(
  node: QueryNode,
  context: ExecutionContext,
  validateRowCount: (rowCount: number) => void = validateIntermediateRowCount,
): () => Row[] {
  let rows: Row[];
  const runQuery = openQuery(node, context, row => {
    rows.push(row);
    validateRowCount(rows.length);
    return true;
  });
  return () => {
    rows = [];
    runQuery();
    return rows;
  };
}

/** Generates no code for constant rows, of which an INSERT can have thousands. */
function openValues(
  rows: BoundExpression[],
  context: ExecutionContext,
  consume: RowConsumer,
): Pipeline {
  const pipelines = rows.map(row =>
    row.kind === 'constant'
      ? () => consume(row.value as Row)
      : openSource({ kind: 'singleRow' }, context, {
          expression: row,
          consume,
        }),
  );
  return () =>
    pipelines.every(runRow => {
      context.progress.countStep();
      return runRow();
    });
}

function openLimit(
  { input, rowLimit, rowOffset }: LimitNode,
  context: ExecutionContext,
  consume: RowConsumer,
): Pipeline {
  let rowCount: number;
  let shouldContinue: boolean;
  const runInput = openQuery(input, context, row => {
    rowCount++;
    shouldContinue = rowCount <= rowOffset || consume(row);
    return shouldContinue && rowCount < rowOffset + rowLimit;
  });
  return () => {
    rowCount = 0;
    shouldContinue = true;
    if (rowLimit > 0) {
      runInput();
    }
    return shouldContinue;
  };
}
