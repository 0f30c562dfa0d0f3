import type { SortNode } from '../planner/planNodes';
import type { Row } from '../values/types';
import {
  type ExecutionContext,
  type Pipeline,
  type RowConsumer,
  validateIntermediateRowCount,
} from './ExecutionContext';
import { openQuery } from './openQuery';
import { createRowComparator, sortRows } from './sortRows';

const MIN_BUFFER_ROW_COUNT = 64;

/**
 * Sorts stably. With a LIMIT this is a top-N selection: whenever the buffer holds twice the rows
 * needed it is sorted and cut, and later rows that sort after the last one kept are discarded.
 */
export function openSort(
  node: SortNode,
  context: ExecutionContext,
  consume: RowConsumer,
): Pipeline {
  const { keys, columnCount, maxRowCount } = node;
  const compareRows = createRowComparator(keys, context.progress);
  const bufferRowCount = Math.max(2 * maxRowCount, MIN_BUFFER_ROW_COUNT);
  let rows: Row[];
  let lastKeptRow: Row | undefined;

  function sortAndTruncate(): void {
    rows = sortRows(rows, keys, context.progress);
    rows.length = Math.min(rows.length, maxRowCount);
    lastKeptRow = rows.at(-1);
  }

  const runInput = openQuery(node.input, context, row => {
    if (lastKeptRow === undefined || compareRows(row, lastKeptRow) < 0) {
      rows.push(row);
      validateIntermediateRowCount(rows.length);
      if (rows.length >= bufferRowCount) {
        sortAndTruncate();
      }
    }
    return true;
  });

  return () => {
    rows = [];
    lastKeptRow = undefined;
    runInput();
    sortAndTruncate();
    const hasKeyColumns = rows.length > 0 && rows[0].length > columnCount;
    return rows.every(row =>
      consume(hasKeyColumns ? row.slice(0, columnCount) : row),
    );
  };
}
