import Big from 'big.js';

export type NumericType = 'int' | 'number' | 'currency';

export type NumberProblem =
  | 'notNumber'
  | 'notInteger'
  | 'hasThousandsSeparator'
  | 'tooManyDecimals'
  | 'tooManyDigits';

const MINOR_UNITS_PER_MAJOR_UNIT = 100;
const CURRENCY_DECIMAL_COUNT = 2;

const DECIMAL_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d{1,3})?$/i;
const GROUPED_PATTERNS: Record<string, RegExp> = {
  '.': /^-?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/,
  ',': /^-?[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/,
};

export function toMajorUnits(minorUnits: number): number {
  return minorUnits / MINOR_UNITS_PER_MAJOR_UNIT;
}

/** Returns the stored `value` as a user types it: without thousands separators, and currency in major units. */
export function formatNumberText(
  type: NumericType,
  value: number,
  decimalSeparator: string,
): string {
  const text =
    type === 'currency'
      ? toMajorUnits(value).toFixed(CURRENCY_DECIMAL_COUNT)
      : String(value);
  return text.replace('.', decimalSeparator);
}

/**
 * Converts typed `text` to a stored value without rounding. Either separator marks the decimals, since
 * some keypads offer only one, but text that reads as thousands groups under `decimalSeparator` is refused.
 */
export function parseNumberText(
  type: NumericType,
  text: string,
  decimalSeparator: string,
): { value: number } | { problem: NumberProblem } {
  const asciiText = toAsciiNumerals(text.trim());
  if (GROUPED_PATTERNS[decimalSeparator].test(asciiText)) {
    return { problem: 'hasThousandsSeparator' };
  }
  if (!DECIMAL_PATTERN.test(asciiText)) {
    return { problem: type === 'int' ? 'notInteger' : 'notNumber' };
  }

  const scale = type === 'currency' ? MINOR_UNITS_PER_MAJOR_UNIT : 1;
  const decimal = new Big(asciiText.replace(',', '.')).times(scale);
  if (type !== 'number' && !decimal.eq(decimal.round())) {
    return { problem: type === 'int' ? 'notInteger' : 'tooManyDecimals' };
  }
  const value = decimal.toNumber();
  return Number.isFinite(value) && decimal.eq(value)
    ? { value }
    : { problem: 'tooManyDigits' };
}

/** Returns the multiple of `step`, counted from `min`, that is nearest to `value` and at most `max`. */
export function roundToStep(
  value: number,
  { min, max, step }: { min: number; max: number; step: number },
): number {
  const stepCount = new Big(value).minus(min).div(step).round();
  const nearest = stepCount.times(step).plus(min);
  return (nearest.gt(max) ? nearest.minus(step) : nearest).toNumber();
}

/** Arabic and Persian keypads type their own digits, whose values are their code points modulo 16. */
function toAsciiNumerals(text: string): string {
  return text
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, digit =>
      String(digit.charCodeAt(0) % 16),
    )
    .replace('\u066b', '.')
    .replace('\u2212', '-');
}
