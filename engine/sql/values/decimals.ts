import Big from 'big.js';
import { type ArithmeticOperations, checkNumber } from './arithmetic';

/** Operands with up to four decimals are computed as scaled integers, which is faster than big.js. */
const SCALE = 10_000;
const MAX_SCALED_OPERAND = Number.MAX_SAFE_INTEGER / 2;
const MINOR_UNITS_PER_MAJOR_UNIT = 100;
/** A double holds 15 decimal digits exactly. Later digits are binary rounding error. */
const SIGNIFICANT_DIGITS = 15;
const SHORT_DECIMAL_COUNT = 8;
const MAX_DECIMAL_COUNT = 30;

/** Returns `value * SCALE` if that is an exact integer, and NaN otherwise. */
function toScaledInteger(value: number): number {
  const scaled = Math.round(value * SCALE);
  return scaled / SCALE === value && Math.abs(scaled) < MAX_SCALED_OPERAND
    ? scaled
    : NaN;
}

/** Returns the short decimal that `value` misses only by binary rounding, as `1 - 0.7` misses 0.3, or else `value`. */
export function removeRoundingError(value: number): number {
  if (!Number.isNaN(toScaledInteger(value))) {
    return value;
  }
  const decimal = Number(value.toFixed(SHORT_DECIMAL_COUNT));
  const tolerance = Math.max(1, Math.abs(value)) / 10 ** SIGNIFICANT_DIGITS;
  return Math.abs(decimal - value) < tolerance ? decimal : value;
}

export function addDecimals(left: number, right: number): number {
  const sum = toScaledInteger(left) + toScaledInteger(right);
  return checkNumber(
    Number.isNaN(sum) ? new Big(left).plus(right).toNumber() : sum / SCALE,
  );
}

function multiplyDecimals(left: number, right: number): number {
  const product = toScaledInteger(left) * toScaledInteger(right);
  return checkNumber(
    Number.isSafeInteger(product)
      ? product / SCALE ** 2
      : removeRoundingError(new Big(left).times(right).toNumber()),
  );
}

export function divideDecimals(left: number, right: number): number | null {
  if (right === 0) {
    return null;
  }
  const quotient = toScaledInteger(left) / toScaledInteger(right);
  return checkNumber(
    Number.isNaN(quotient) ? new Big(left).div(right).toNumber() : quotient,
  );
}

/** Arithmetic on the decimals that numbers print as, so that 1.10 + 2.20 is exactly 3.30. */
export const DECIMAL_OPERATIONS: ArithmeticOperations = {
  '+': addDecimals,
  '-': (left, right) => addDecimals(left, -right),
  '*': multiplyDecimals,
  '/': divideDecimals,
  '%': (left, right) =>
    right === 0 ? null : checkNumber(new Big(left).mod(right).toNumber()),
};

/** Rounds `value` to `scale` decimals, half away from zero. A `scale` of -2 rounds to hundreds. */
export function roundDecimal(value: number, scale = 0): number {
  const decimalCount = Math.max(
    -MAX_DECIMAL_COUNT,
    Math.min(scale, MAX_DECIMAL_COUNT),
  );
  const factor = 10 ** decimalCount;
  if (Math.round(value * factor) / factor === value) {
    return value;
  }
  return checkNumber(
    new Big(value)
      .prec(SIGNIFICANT_DIGITS)
      .round(decimalCount, Big.roundHalfUp)
      .toNumber(),
  );
}

export function roundCurrency(amount: number): number {
  return roundDecimal(amount, 2);
}

export function toMajorUnits(minorUnits: number): number {
  return minorUnits / MINOR_UNITS_PER_MAJOR_UNIT;
}

export function toMinorUnits(amount: number): number {
  return checkNumber(
    Math.round(roundCurrency(amount) * MINOR_UNITS_PER_MAJOR_UNIT),
  );
}

/** Formats `amount`, in major units, with two decimals. */
export function formatCurrency(amount: number): string {
  return roundCurrency(amount).toFixed(2);
}
