import type { ProgressCounter } from '../ExecutionMonitor';
import type { SortKey } from '../planner/planNodes';
import { compareValues } from '../values/comparison';
import type { Row } from '../values/types';
import { sortTextIndexes } from './sortTextIndexes';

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

/** Sorts `rows`, whose first key is always text. */
function sortByText(
  rows: Row[],
  keys: SortKey[],
  progress: ProgressCounter,
): Row[] {
  const compareRows = createRowComparator(keys, progress);
  const [{ index, isDescending }] = keys;
  const sortedIndexes = sortTextIndexes(
    rows.map(row => row[index] as string),
    isDescending ? -1 : 1,
    (left, right) => compareRows(rows[left], rows[right]) || left - right,
    progress,
  );
  return rows.map((_, position) => rows[sortedIndexes[position]]);
}

/** Returns `rows` in stable sorted order. */
export function sortRows(
  rows: Row[],
  keys: SortKey[],
  progress: ProgressCounter,
): Row[] {
  const compareRows = createRowComparator(keys, progress);
  const [{ index, areNullsFirst }] = keys;
  const hasText = (row: Row) => typeof row[index] === 'string';
  if (rows.every(hasText)) {
    return sortByText(rows, keys, progress);
  }
  const textRows = rows.filter(hasText);
  const nullRows = rows.filter(row => row[index] === null);
  if (textRows.length + nullRows.length < rows.length) {
    return rows.sort(compareRows);
  }
  const sortedTextRows = sortByText(textRows, keys, progress);
  nullRows.sort(compareRows);
  return areNullsFirst
    ? nullRows.concat(sortedTextRows)
    : sortedTextRows.concat(nullRows);
}
