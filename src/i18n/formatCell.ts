import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import type { CellValue, ColumnType } from '../../engine/protocol/schema';
import { formatNumberText } from '../utils/cells/numberText';
import type { Formatters } from './createFormatters';

/** Returns the text that displays a stored value, or null for NULL. */
export function formatCell(
  type: ColumnType,
  value: CellValue,
  formatters: Formatters,
): string | null {
  if (value === null) {
    return null;
  }
  if (typeof value === 'number') {
    return formatNumberText(
      type === 'currency' ? type : 'number',
      value,
      formatters.decimalSeparator,
    );
  }
  if (Array.isArray(value)) {
    return value.join(', ');
  }
  const text = String(value);
  // A cached or logged value can predate its column's conversion to a date type.
  if (type === 'date' && isValid(parseISO(text))) {
    return formatters.formatDate(text);
  }
  if (type === 'datetime' && isValid(parseISO(text))) {
    return formatters.formatDateTime(text);
  }
  return text;
}
