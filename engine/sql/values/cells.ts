import type { CellValue, ColumnType } from '../../protocol/schema';
import { toComparisonKey } from './comparison';
import { parseBoolean, parseNumericText, toText } from './conversions';
import { toDate, toDateTime } from './dates';
import { formatCurrency, toMajorUnits, toMinorUnits } from './decimals';
import type { Value, ValueType } from './types';

/** Converts a stored cell to what users read: currency in major units, and a copy of a set. */
export function toUserValue(cell: CellValue, type: ColumnType): CellValue {
  if (type === 'currency' && typeof cell === 'number') {
    return toMajorUnits(cell);
  }
  return Array.isArray(cell) ? [...cell] : cell;
}

/** Converts an array or comma-separated text to a set, without NULL and empty items. */
export function toSet(value: Value): string[] {
  const items = Array.isArray(value)
    ? value.map(item => toText(item ?? ''))
    : toText(value)
        .split(',')
        .map(item => item.trim());
  return items.filter(item => item !== '');
}

/** Returns `value` as a cell of `columnType`, or null if it has no such form. */
function convertToColumnType(
  value: Value,
  valueType: ValueType,
  columnType: ColumnType,
): CellValue {
  switch (columnType) {
    case 'int':
    case 'number':
    case 'range':
    case 'currency': {
      const number = parseNumericText(toComparisonKey(value));
      if (typeof number !== 'number') {
        return null;
      }
      return columnType === 'currency' ? toMinorUnits(number) : number;
    }
    case 'bool': {
      const boolean = parseBoolean(value);
      return typeof boolean === 'boolean' ? boolean : null;
    }
    case 'date':
      // Text with a time of day is refused, not cut to its date in UTC.
      return valueType === 'datetime' || valueType === 'unknown'
        ? toDate(value)
        : null;
    case 'datetime':
      return toDateTime(value);
    case 'set':
      return toSet(value);
    default:
      return null;
  }
}

/**
 * Converts the result of an expression of `valueType` for storage in a column of `columnType`.
 * A value that does not convert is passed on as text, for the server to refuse with the column's rule.
 */
export function toCellValue(
  value: Value,
  valueType: ValueType,
  columnType: ColumnType,
): CellValue {
  if (value === null || (columnType === 'int' && valueType === 'int')) {
    return value as CellValue;
  }
  return (
    convertToColumnType(value, valueType, columnType) ??
    (valueType === 'currency' && typeof value === 'number'
      ? formatCurrency(value)
      : toText(value))
  );
}
