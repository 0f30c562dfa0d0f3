import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import type { ColumnType, JsonValue } from '../../../engine/protocol/schema';
import type { ResultSet } from '../../../engine/protocol/statements';
import { formatCurrency } from '../../../engine/sql/values/decimals';
import type { Formatters } from '../../i18n/createFormatters';

/** Judges by the values, because the result of a JavaScript call has no declared type. */
export function isNumericColumn(
  { rows }: ResultSet,
  columnIndex: number,
): boolean {
  return (
    rows.some(row => row[columnIndex] !== null) &&
    rows.every(
      row => row[columnIndex] === null || typeof row[columnIndex] === 'number',
    )
  );
}

export function formatResultValue(
  value: JsonValue,
  type: ColumnType | null,
  { formatDateTime }: Pick<Formatters, 'formatDateTime'>,
): string | null {
  if (value === null) {
    return null;
  }
  if (type === 'currency' && typeof value === 'number') {
    return formatCurrency(value);
  }
  if (
    type === 'datetime' &&
    typeof value === 'string' &&
    isValid(parseISO(value))
  ) {
    return formatDateTime(value);
  }
  if (type === 'set' && Array.isArray(value)) {
    return value.join(', ');
  }
  return typeof value === 'object' ? JSON.stringify(value) : String(value);
}
