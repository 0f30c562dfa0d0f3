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

/** Returns the first offset, from `startOffset` on, at which the texts of `positions` differ or one ends. */
function findCommonPrefixEnd(
  positions: number[],
  texts: string[],
  startOffset: number,
): number {
  const firstText = texts[positions[0]];
  let end = Math.min(firstText.length, MAX_RADIX_OFFSET);
  for (let index = 1; index < positions.length && end > startOffset; index++) {
    const text = texts[positions[index]];
    let offset = startOffset;
    while (
      offset < end &&
      text.charCodeAt(offset) === firstText.charCodeAt(offset)
    ) {
      offset++;
    }
    end = offset;
  }
  return Math.max(end, startOffset);
}

/** Groups `positions` by the digit at `offset` of their text. */
function groupByDigit(
  positions: number[],
  texts: string[],
  offset: number,
  progress: ProgressCounter,
): Map<number, number[]> {
  const positionsByDigit = new Map<number, number[]>();
  for (const position of positions) {
    progress.countStep();
    const digit = getRadixDigit(texts[position], offset);
    const bucket = positionsByDigit.get(digit);
    if (bucket === undefined) {
      positionsByDigit.set(digit, [position]);
    } else {
      bucket.push(position);
    }
  }
  return positionsByDigit;
}

/** A most-significant-digit radix sort: it reads a common prefix once for each row, not for each comparison. */
function sortByText(
  rows: Row[],
  keys: SortKey[],
  progress: ProgressCounter,
): Row[] {
  const compareRows = createRowComparator(keys, progress);
  const [{ index, isDescending }] = keys;
  const direction = isDescending ? -1 : 1;
  const texts = rows.map(row => row[index] as string);
  const sortedRows: Row[] = [];

  function comparePositions(left: number, right: number): number {
    progress.countStep();
    if (texts[left] === texts[right]) {
      return compareRows(rows[left], rows[right]);
    }
    return texts[left] < texts[right] ? -direction : direction;
  }

  function appendSorted(positions: number[], offset: number): void {
    if (positions.length < MIN_RADIX_ROW_COUNT || offset >= MAX_RADIX_OFFSET) {
      for (const position of positions.length > 1
        ? positions.sort(comparePositions)
        : positions) {
        sortedRows.push(rows[position]);
      }
      return;
    }
    const digitOffset = findCommonPrefixEnd(positions, texts, offset);
    const buckets = groupByDigit(positions, texts, digitOffset, progress);
    const digits = new Float64Array([...buckets.keys()]).sort();
    for (const digit of isDescending ? digits.reverse() : digits) {
      appendSorted(
        buckets.get(digit)!,
        digit === END_OF_TEXT ? MAX_RADIX_OFFSET : digitOffset + 2,
      );
    }
  }

  appendSorted(
    rows.map((_, position) => position),
    0,
  );
  return sortedRows;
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
