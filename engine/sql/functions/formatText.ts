import { createUnsupportedError } from '../SqlError';
import { toInteger, toNumber, toText } from '../values/conversions';
import { formatCurrency, roundDecimal } from '../values/decimals';
import type { Value } from '../values/types';

const SPECIFIER = /%([-+0,]*)(\d{0,4})(?:\.(\d{1,2}))?(.?)/gsu;
const DEFAULT_PRECISION = 6;

/** An argument of PRINTF that `%s` prints with two decimals, and that `%f` reads unrounded. */
export class CurrencyArgument {
  constructor(readonly amount: number) {}
}

function formatNumber(
  value: number,
  decimalCount: number,
  flags: string,
  width: number,
  minDigitCount = 0,
): string {
  const positiveSign = flags.includes('+') ? '+' : '';
  const sign = value < 0 ? '-' : positiveSign;
  let digits = Math.abs(roundDecimal(value, decimalCount))
    .toFixed(decimalCount)
    .padStart(minDigitCount, '0');
  if (flags.includes(',')) {
    digits = digits.replace(/^\d+/, integerPart =>
      BigInt(integerPart).toLocaleString('en-US'),
    );
  }
  return (
    sign +
    (flags.includes('0') ? digits.padStart(width - sign.length, '0') : digits)
  );
}

/** Implements PRINTF for `%d`, `%f`, `%s` and `%%`, with flags, width and precision. */
export function formatText(
  format: string | null,
  ...args: (Value | CurrencyArgument)[]
): string | null {
  const formatSpecifier = (
    specifier: string,
    flags: string,
    widthText: string,
    precision: string | undefined,
    conversion: string,
  ): string => {
    if (conversion === '%') {
      return '%';
    }
    const argument = args.shift() ?? '';
    const isCurrency = argument instanceof CurrencyArgument;
    const value = isCurrency ? argument.amount : argument;
    const valueText = isCurrency
      ? formatCurrency(argument.amount)
      : toText(argument);
    const width = Number(widthText);
    const padText = (text: string) =>
      flags.includes('-') ? text.padEnd(width) : text.padStart(width);
    switch (conversion) {
      case 'd':
      case 'i':
        return padText(
          formatNumber(
            toInteger(value),
            0,
            flags,
            width,
            Number(precision ?? 0),
          ),
        );
      case 'f':
        return padText(
          formatNumber(
            toNumber(value),
            Number(precision ?? DEFAULT_PRECISION),
            flags,
            width,
          ),
        );
      case 's':
        return padText(
          [...valueText].slice(0, Number(precision ?? Infinity)).join(''),
        );
      default:
        throw createUnsupportedError(
          `The format ${specifier}`,
          0,
          'Use %d, %f or %s.',
        );
    }
  };
  return format?.replace(SPECIFIER, formatSpecifier) ?? null;
}
