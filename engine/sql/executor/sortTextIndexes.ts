import type { ProgressCounter } from '../ExecutionMonitor';

/** Three code units fit exactly in a double. */
const CODE_UNITS_PER_DIGIT = 3;
/** One value for each code unit, and 0 for the end of a text. */
const CODE_UNIT_BASE = 0x10001;
/** Texts with a common prefix of this length are sorted by comparison, which bounds the recursion. */
const MAX_OFFSET = 128;

/** Returns the code units of `text` that start at `offset`, as one number with the same order. */
function getDigit(text: string, offset: number): number {
  let digit = 0;
  for (let index = offset; index < offset + CODE_UNITS_PER_DIGIT; index++) {
    const codeUnit = index < text.length ? text.charCodeAt(index) + 1 : 0;
    digit = digit * CODE_UNIT_BASE + codeUnit;
  }
  return digit;
}

/**
 * Returns the indexes of `texts` in sorted order. `direction` is 1 or -1, and `compareIndexes` orders
 * the texts that are equal up to MAX_OFFSET.
 *
 * This is a three-way radix quicksort. It reads a common prefix once for each text, where
 * `Array.prototype.sort` reads it in each comparison.
 */
export function sortTextIndexes(
  texts: string[],
  direction: number,
  compareIndexes: (left: number, right: number) => number,
  progress: ProgressCounter,
): Int32Array {
  const indexes = new Int32Array(texts.length).map((_, index) => index);
  // The current digit of the text at the same position of `indexes`.
  const digits = new Float64Array(texts.length);

  function swapPositions(left: number, right: number): void {
    const index = indexes[left];
    const digit = digits[left];
    indexes[left] = indexes[right];
    digits[left] = digits[right];
    indexes[right] = index;
    digits[right] = digit;
  }

  /** Sorts the positions from `start` up to `end`, whose texts are equal before `offset`. */
  function sortFromOffset(start: number, end: number, offset: number): void {
    if (end - start < 2) {
      return;
    }
    if (offset > Math.min(texts[indexes[start]].length, MAX_OFFSET)) {
      indexes.subarray(start, end).sort(compareIndexes);
      return;
    }
    for (let position = start; position < end; position++) {
      progress.countStep();
      digits[position] = direction * getDigit(texts[indexes[position]], offset);
    }
    sortByDigit(start, end, offset);
  }

  function sortByDigit(start: number, end: number, offset: number): void {
    if (end - start < 2) {
      return;
    }
    // With a random pivot, no order of the input takes quadratic time.
    const pivot = digits[start + Math.floor(Math.random() * (end - start))];
    let equalStart = start;
    let equalEnd = end;
    for (let position = start; position < equalEnd;) {
      if (digits[position] < pivot) {
        swapPositions(position++, equalStart++);
      } else if (digits[position] > pivot) {
        swapPositions(position, --equalEnd);
      } else {
        position++;
      }
    }
    sortByDigit(start, equalStart, offset);
    sortFromOffset(equalStart, equalEnd, offset + CODE_UNITS_PER_DIGIT);
    sortByDigit(equalEnd, end, offset);
  }

  sortFromOffset(0, texts.length, 0);
  return indexes;
}
