import { checkNumber } from './arithmetic';
import type { Value } from './types';

const NUMBER_PREFIX = /^\s*[+-]?(?:\d+(?:\.\d*)?|\.\d+)(?:e[+-]?\d+)?\s*/i;
const TRUE_SPELLINGS = ['1', 'true', 't', 'yes', 'y', 'on'];
const FALSE_SPELLINGS = ['0', 'false', 'f', 'no', 'n', 'off'];

/** Converts a non-NULL value to text. A set is its values joined by commas. */
export function toText(value: Value): string {
  if (typeof value === 'string') {
    return value;
  }
  if (typeof value !== 'object') {
    return String(Number(value));
  }
  return Array.isArray(value)
    ? value.map(item => toText(item ?? '')).join(',')
    : JSON.stringify(value);
}

/** Converts a non-NULL value to a number. Text gives the number that it starts with, or 0. */
export function toNumber(value: Value): number {
  if (typeof value === 'number' || typeof value === 'boolean') {
    return Number(value);
  }
  return checkNumber(Number(NUMBER_PREFIX.exec(toText(value))?.[0] ?? 0));
}

export function startsWithNumber(text: string): boolean {
  return NUMBER_PREFIX.test(text);
}

export function toInteger(value: Value): number {
  return checkNumber(Math.trunc(toNumber(value)));
}

/** Converts a non-NULL value to a condition. A set or an array is true unless it is empty. */
export function toBoolean(value: Value): boolean {
  return Array.isArray(value) ? value.length > 0 : toNumber(value) !== 0;
}

/** Converts text that is entirely a number, and returns any other value unchanged. */
export function parseNumericText(value: Value): Value {
  const isNumericText =
    typeof value === 'string' && NUMBER_PREFIX.exec(value)?.[0] === value;
  return isNumericText && Number.isFinite(Number(value))
    ? toNumber(value)
    : value;
}

/** Converts a spelling of true or false, and returns any other value unchanged. */
export function parseBoolean(value: Value): Value {
  const text = toText(value).toLowerCase();
  if (TRUE_SPELLINGS.includes(text)) {
    return true;
  }
  return FALSE_SPELLINGS.includes(text) ? false : value;
}
