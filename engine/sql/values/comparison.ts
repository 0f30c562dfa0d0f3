import { toText } from './conversions';
import type { Value } from './types';

export type ComparisonKey = number | string | null;

/** Returns the primitive that `value` compares as. Equal values have identical keys. */
export function toComparisonKey(value: Value): ComparisonKey {
  if (
    typeof value === 'number' ||
    typeof value === 'string' ||
    value === null
  ) {
    return value;
  }
  return typeof value === 'boolean' ? Number(value) : toText(value);
}

function getTypeRank(key: ComparisonKey): number {
  if (key === null) {
    return 0;
  }
  return typeof key === 'number' ? 1 : 2;
}

/** Orders values as SQLite does: NULL, then numbers, then text. */
export function compareValues(left: Value, right: Value): number {
  if (typeof left === 'number' && typeof right === 'number') {
    return left < right ? -1 : Number(left !== right);
  }
  if (typeof left === 'string' && typeof right === 'string') {
    return left < right ? -1 : Number(left !== right);
  }
  const leftKey = toComparisonKey(left);
  const rightKey = toComparisonKey(right);
  const rankDifference = getTypeRank(leftKey) - getTypeRank(rightKey);
  return rankDifference !== 0 || leftKey === null
    ? rankDifference
    : compareValues(leftKey, rightKey);
}

/** Implements IS, under which NULL equals NULL. */
export function isSameValue(left: Value, right: Value): boolean {
  return left === right || toComparisonKey(left) === toComparisonKey(right);
}

/** Implements IN with three-valued logic. */
export function isInKeySet(
  value: Value,
  keys: ReadonlySet<ComparisonKey>,
): boolean | null {
  if (keys.size === 0) {
    return false;
  }
  if (value !== null && keys.has(toComparisonKey(value))) {
    return true;
  }
  return value === null || keys.has(null) ? null : false;
}
