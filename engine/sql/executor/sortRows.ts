import type { ProgressCounter } from '../ExecutionMonitor';
import type { SortKey } from '../planner/planNodes';
import { compareValues } from '../values/comparison';
import type { Row } from '../values/types';

/** Fewer rows than this, or a longer common prefix, are sorted by comparison. */
const MIN_RADIX_ROW_COUNT = 24;
const MAX_RADIX_OFFSET = 128;

const CODE_UNIT_COUNT = 0x10000;
const END_OF_TEXT = -1;

export function createRowComparator(
  keys: SortKey[],
  progress: ProgressCounter,
): (left: Row, right: Row) => number {
  return (left, right) => {
    progress.countStep();
    for (let keyIndex = 0; keyIndex < keys.length; keyIndex++) {
      const { index, isDescending, areNullsFirst } = keys[keyIndex];
      const leftValue = left[index];
      const rightValue = right[index];
      const order = compareValues(leftValue, rightValue);
      if (order !== 0) {
        const isReversed =
          leftValue === null || rightValue === null
            ? !areNullsFirst
            : isDescending;
        return isReversed ? -order : order;
      }
    }
    return 0;
  };
}

/** Returns the two code units at `offset` as one number with the same order. */
function getRadixDigit(text: string, offset: number): number {
  if (offset >= text.length) {
    return END_OF_TEXT;
  }
  const secondCodeUnit =
    offset + 1 < text.length ? text.charCodeAt(offset + 1) : 0;
  return text.charCodeAt(offset) * CODE_UNIT_COUNT + secondCodeUnit;
}

function groupByDigit(
  rows: Row[],
  index: number,
  offset: number,
  progress: ProgressCounter,
): Map<number, Row[]> {
  const rowsByDigit = new Map<number, Row[]>();
  for (const row of rows) {
    progress.countStep();
    const digit = getRadixDigit(row[index] as string, offset);
    const bucket = rowsByDigit.get(digit);
    if (bucket === undefined) {
      rowsByDigit.set(digit, [row]);
    } else {
      bucket.push(row);
    }
  }
  return rowsByDigit;
}

/**
 * Returns `rows` in stable sorted order. If the first key is text, this is a most-significant-digit
 * radix sort, which reads a common prefix once for each row and not once for each comparison.
 */
export function sortRows(
  rows: Row[],
  keys: SortKey[],
  progress: ProgressCounter,
): Row[] {
  const compareRows = createRowComparator(keys, progress);
  const [{ index, isDescending, areNullsFirst }] = keys;
  if (
    !rows.every(row => typeof row[index] === 'string' || row[index] === null)
  ) {
    return rows.sort(compareRows);
  }

  const textRows: Row[] = [];
  function appendSorted(bucket: Row[], offset: number): void {
    if (bucket.length < MIN_RADIX_ROW_COUNT || offset >= MAX_RADIX_OFFSET) {
      bucket.sort(compareRows).forEach(row => textRows.push(row));
      return;
    }
    const entries = [...groupByDigit(bucket, index, offset, progress)];
    entries.sort(([left], [right]) =>
      isDescending ? right - left : left - right,
    );
    for (const [digit, digitRows] of entries) {
      appendSorted(
        digitRows,
        digit === END_OF_TEXT ? MAX_RADIX_OFFSET : offset + 2,
      );
    }
  }

  const nullRows = rows.filter(row => row[index] === null).sort(compareRows);
  appendSorted(
    nullRows.length === 0 ? rows : rows.filter(row => row[index] !== null),
    0,
  );
  return areNullsFirst ? nullRows.concat(textRows) : textRows.concat(nullRows);
}
