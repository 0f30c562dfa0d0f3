import type { ColumnType, JsonValue } from '../../protocol/schema';

/** A value in a running statement. Currency is in major units, and numbers are finite. */
export type Value = JsonValue;

export type Row = Value[];

/** `null` is the type of the NULL literal. `unknown` allows any value. */
export type ValueType = ColumnType | 'null' | 'unknown';

const NUMERIC_TYPES: ValueType[] = ['int', 'number', 'range', 'currency'];
const FILE_TYPES: ValueType[] = ['image', 'fsimage', 'file'];
const NON_TEXT_TYPES: ValueType[] = [
  ...NUMERIC_TYPES,
  'bool',
  'set',
  'null',
  'unknown',
];

/** Returns whether every value of `type` is a number or NULL. */
export function isNumericType(type: ValueType): boolean {
  return NUMERIC_TYPES.includes(type);
}

/** Returns whether every value of `type` is a string or NULL. */
export function isTextType(type: ValueType): boolean {
  return !NON_TEXT_TYPES.includes(type);
}

export function isTemporalType(type: ValueType): boolean {
  return type === 'date' || type === 'datetime';
}

/** Returns the narrowest type that includes the values of both types. */
export function unifyTypes(left: ValueType, right: ValueType): ValueType {
  if (left === right || right === 'null') {
    return left;
  }
  if (left === 'null') {
    return right;
  }
  if (isNumericType(left) && isNumericType(right)) {
    return left === 'currency' || right === 'currency' ? 'currency' : 'number';
  }
  if (
    [left, right].every(type => type === 'url' || FILE_TYPES.includes(type))
  ) {
    return left === 'file' || right === 'file' ? 'file' : 'image';
  }
  return isTextType(left) && isTextType(right) ? 'text' : 'unknown';
}

export function getValueType(value: Value): ValueType {
  switch (typeof value) {
    case 'number':
      return Number.isSafeInteger(value) ? 'int' : 'number';
    case 'string':
      return 'text';
    case 'boolean':
      return 'bool';
    default:
      return value === null ? 'null' : 'unknown';
  }
}
