import { SqlError } from '../SqlError';
import { parseBoolean, parseNumericText } from '../values/conversions';
import { toDate, toDateTime } from '../values/dates';
import {
  isNumericType,
  isTemporalType,
  isTextType,
  type Value,
} from '../values/types';
import {
  type BoundExpression,
  createCall,
  type RelationalOperator,
} from './BoundExpression';
import { coerceToText } from './coercions';

/** Matches `1/3/2027` and `2027-3-1`, whose text order is not their time order. */
const NON_ISO_DATE = /^(?!\d{4}-\d\d-\d\d)\d+[-/.]\d+[-/.]\d+/;

/** Matches `2027`, `2027-02`, `2027-02-31` and empty text, whose text order is their time order. */
const ISO_DATE_PREFIX = /^(?:\d{4}(?:-\d\d){0,2})?$/;

/** Matches text that is meant as a date, unlike the `'all'` in `:day = 'all' OR added = :day`. */
const DATE_LIKE_TEXT = /\d|^(?:now|today)$/i;

/** Matches `3,50` and `$3`, which are meant as numbers but compare as text. */
const FORMATTED_NUMBER =
  /^(?:\p{Sc} ?[\d.,]+|[\d.,]+ ?\p{Sc}|[\d.]+,[\d.,]+)$/u;

function createDateFormatError(text: string): SqlError {
  return new SqlError(
    'invalid_value',
    `Write the date '${text}' as YYYY-MM-DD or YYYY-MM-DD HH:MM.`,
  );
}

/** Without quotes, 2027-03-01 is the number 2023, and every date would be greater than it. */
function createNumberComparisonError(): SqlError {
  return new SqlError(
    'invalid_value',
    "A date cannot be compared with a number. Put a date in quotes, as in '2027-03-01', or use NOW() or YEAR(value).",
  );
}

function toMidnight(date: string): string {
  return `${date}T00:00:00Z`;
}

function normalizeTime(value: Value): Value {
  return toDateTime(value) ?? value;
}

function toDateTimeOrSelf(value: Value): Value {
  if (typeof value === 'string' && NON_ISO_DATE.test(value)) {
    throw createDateFormatError(value);
  }
  return normalizeTime(value);
}

function convertJavaScriptTime(value: Value): Value {
  if (typeof value === 'number') {
    throw createNumberComparisonError();
  }
  return toDateTimeOrSelf(value);
}

function isDate(expression: BoundExpression): boolean {
  return (
    expression.type === 'date' ||
    (expression.kind === 'constant' &&
      toDate(expression.value as Value) === expression.value)
  );
}

function isTimeConstant(expression: BoundExpression): boolean {
  return (
    expression.kind === 'constant' &&
    toDateTime(expression.value as Value) !== null
  );
}

export function canBeText({ type }: BoundExpression): boolean {
  return isTextType(type) || type === 'unknown';
}

function isNumberOrBoolean({ type }: BoundExpression): boolean {
  return isNumericType(type) || type === 'bool';
}

/** A computed amount compares with text as a currency column does. */
function hasTypeAffinity({ hasAffinity, type }: BoundExpression): boolean {
  return hasAffinity || type === 'currency';
}

/** Refuses a bound such as `added < 'March 1'`, which every date would satisfy as text. */
function validateDateBound(
  bound: BoundExpression,
  other: BoundExpression,
): void {
  if (
    isTemporalType(other.type) &&
    bound.kind === 'constant' &&
    typeof bound.value === 'string' &&
    toDateTime(bound.value) === null &&
    !ISO_DATE_PREFIX.test(bound.value)
  ) {
    throw createDateFormatError(bound.value);
  }
}

/** Refuses a bound such as `price < '3,50'`, which every number would satisfy. */
function validateNumberBound(
  bound: BoundExpression,
  other: BoundExpression,
): void {
  if (
    isNumericType(other.type) &&
    bound.kind === 'constant' &&
    typeof bound.value === 'string' &&
    FORMATTED_NUMBER.test(bound.value)
  ) {
    throw new SqlError(
      'invalid_value',
      `Write the number '${bound.value}' with digits and a decimal point only, as in 3.50.`,
    );
  }
}

/** Puts `operand` in the stored format of datetimes, whose text order is their time order. */
function convertTemporalOperand(
  operand: BoundExpression,
  other: BoundExpression,
): BoundExpression {
  if (
    other.kind === 'column' &&
    operand.kind === 'constant' &&
    DATE_LIKE_TEXT.test(String(operand.value))
  ) {
    validateDateBound(operand, other);
  }
  // A column, cast or date function has its type's format, whereas `COALESCE(sold, '2027-01-01')` need not.
  const formatType =
    operand.hasAffinity || operand.kind === 'runtimeCall'
      ? operand.type
      : 'text';
  if (formatType === 'datetime' || (isDate(operand) && isDate(other))) {
    return operand;
  }
  // In `COALESCE(sold, note) <> ''`, the note is not compared with a time, so it can have any format.
  const convertText =
    isTemporalType(other.type) || isTimeConstant(other)
      ? toDateTimeOrSelf
      : normalizeTime;
  return createCall(
    formatType === 'date' ? toMidnight : convertText,
    [operand],
    operand.type,
  );
}

/**
 * Converts `operand` for comparison with `other`. Dates and datetimes compare as times. Otherwise
 * SQLite's affinity rules apply, under which `id = '1'` and `name = 1` can both be true.
 */
export function convertOperand(
  operand: BoundExpression,
  other: BoundExpression,
): BoundExpression {
  if (isTemporalType(operand.type) || isTemporalType(other.type)) {
    if (isNumericType(operand.type)) {
      throw createNumberComparisonError();
    }
    if (operand.javascriptValue !== undefined) {
      return createCall(convertJavaScriptTime, [operand], operand.type);
    }
    return canBeText(operand)
      ? convertTemporalOperand(operand, other)
      : operand;
  }
  // An untyped value, such as a custom function's result, can be a datetime.
  if (
    (operand.type === 'unknown' && isTimeConstant(other)) ||
    (other.type === 'unknown' && isTimeConstant(operand))
  ) {
    return createCall(normalizeTime, [operand], operand.type);
  }
  if (
    hasTypeAffinity(other) &&
    isNumberOrBoolean(other) &&
    canBeText(operand)
  ) {
    return createCall(
      other.type === 'bool' ? parseBoolean : parseNumericText,
      [operand],
      'unknown',
    );
  }
  if (
    other.hasAffinity &&
    isTextType(other.type) &&
    !hasTypeAffinity(operand)
  ) {
    return coerceToText(operand);
  }
  return operand;
}

export function convertOperands(
  left: BoundExpression,
  right: BoundExpression,
): BoundExpression[] {
  return [convertOperand(left, right), convertOperand(right, left)];
}

export function createComparison(
  operator: RelationalOperator,
  left: BoundExpression,
  right: BoundExpression,
): BoundExpression {
  if (operator !== '===' && operator !== '!==') {
    validateDateBound(left, right);
    validateDateBound(right, left);
    validateNumberBound(left, right);
    validateNumberBound(right, left);
  }
  const args = convertOperands(left, right);
  const types = args.map(argument => argument.type);
  const isPrimitive =
    types.every(isNumericType) ||
    types.every(isTextType) ||
    types.every(type => type === 'bool');
  return { kind: 'compare', operator, isPrimitive, args, type: 'bool' };
}

function toLowerCaseIfText(value: Value): Value {
  if (Array.isArray(value)) {
    return value.map(toLowerCaseIfText);
  }
  return typeof value === 'string' ? value.toLowerCase() : value;
}

/** Returns the value that `expression` compares as under COLLATE NOCASE. */
export function foldCase(expression: BoundExpression): BoundExpression {
  const { type, hasAffinity } = expression;
  return isTemporalType(type)
    ? expression
    : { ...createCall(toLowerCaseIfText, [expression], type), hasAffinity };
}
