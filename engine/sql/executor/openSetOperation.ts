import type { CompoundNode, RecursionNode } from '../planner/planNodes';
import type { Row } from '../values/types';
import {
  type ExecutionContext,
  type Pipeline,
  type RowConsumer,
  validateIntermediateRowCount,
} from './ExecutionContext';
import { openQuery } from './openQuery';
import { TupleSet } from './keyMaps';

/** Passes on the rows of the pipeline that `openInput` returns, without duplicates. */
export function openDistinct(
  columnCount: number,
  consume: RowConsumer,
  openInput: (consumeInput: RowConsumer) => Pipeline,
): Pipeline {
  let seenRows: TupleSet;
  const runInput = openInput(row => !seenRows.add(row) || consume(row));
  return () => {
    seenRows = new TupleSet(columnCount);
    return runInput();
  };
}

function openConcatenation(
  { left, right }: CompoundNode,
  context: ExecutionContext,
  consume: RowConsumer,
): Pipeline {
  const runLeft = openQuery(left, context, consume);
  const runRight = openQuery(right, context, consume);
  return () => runLeft() && runRight();
}

/** Passes on the left rows that are (INTERSECT) or are not (EXCEPT) among the right rows. */
function openMembershipFilter(
  node: CompoundNode,
  context: ExecutionContext,
  consume: RowConsumer,
): Pipeline {
  const keepsMembers = node.operator === 'INTERSECT';
  let rightRows: TupleSet;
  const runRight = openQuery(node.right, context, row => {
    rightRows.add(row);
    return true;
  });
  const runLeft = openQuery(
    node.left,
    context,
    row => rightRows.has(row) !== keepsMembers || consume(row),
  );
  return () => {
    rightRows = new TupleSet(node.columnCount);
    runRight();
    return runLeft();
  };
}

export function openCompound(
  node: CompoundNode,
  context: ExecutionContext,
  consume: RowConsumer,
): Pipeline {
  if (node.operator === 'UNION ALL') {
    return openConcatenation(node, context, consume);
  }
  const openInput =
    node.operator === 'UNION' ? openConcatenation : openMembershipFilter;
  return openDistinct(node.columnCount, consume, consumeInput =>
    openInput(node, context, consumeInput),
  );
}

export function openRecursion(
  node: RecursionNode,
  context: ExecutionContext,
  consume: RowConsumer,
): Pipeline {
  let queue: Row[];
  let seenRows: TupleSet;
  const enqueueRow: RowConsumer = row => {
    if (!node.isDistinct || seenRows.add(row)) {
      queue.push(row);
      validateIntermediateRowCount(queue.length);
    }
    return true;
  };
  const runInitial = openQuery(node.initial, context, enqueueRow);
  const runStep = openQuery(node.step, context, enqueueRow);
  return () => {
    queue = [];
    seenRows = new TupleSet(node.columnCount);
    runInitial();
    // The loop also visits the rows that each step appends.
    for (const row of queue) {
      if (!consume(row)) {
        return false;
      }
      context.currentRows[node.slot] = row;
      runStep();
    }
    return true;
  };
}
