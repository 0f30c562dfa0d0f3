import type { ArithmeticOperator } from '../parser/expressionNodes';
import { SqlError } from '../SqlError';

export type ArithmeticOperations = Record<
  ArithmeticOperator,
  (left: number, right: number) => number | null
>;

/** Returns `value` with -0 as 0, or throws if it has overflowed. */
export function checkNumber(value: number): number {
  if (!Number.isFinite(value)) {
    throw new SqlError('invalid_value', 'A computed number is too large.');
  }
  return value === 0 ? 0 : value;
}

export function negateNumber(value: number): number {
  return 0 - value;
}

export const REAL_OPERATIONS: ArithmeticOperations = {
  '+': (left, right) => checkNumber(left + right),
  '-': (left, right) => checkNumber(left - right),
  '*': (left, right) => checkNumber(left * right),
  '/': (left, right) => (right === 0 ? null : checkNumber(left / right)),
  // As in SQLite, % truncates its operands.
  '%': (left, right) =>
    Math.trunc(right) === 0
      ? null
      : checkNumber(Math.trunc(left) % Math.trunc(right)),
};

export const INTEGER_OPERATIONS: ArithmeticOperations = {
  ...REAL_OPERATIONS,
  '/': (left, right) =>
    right === 0 ? null : checkNumber(Math.trunc(left / right)),
};
