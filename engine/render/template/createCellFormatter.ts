import type { RenderRequest } from '../../protocol/rendering';
import type { ColumnType, JsonValue } from '../../protocol/schema';
import { formatCurrency } from '../../sql';
import { addStyleSheetScope } from '../fileUrls';
import type { CellBinding } from './TemplateContext';

export type CellFormatter = (cell: CellBinding) => string;

const FILE_TYPES = new Set<ColumnType | null>(['image', 'fsimage', 'file']);

/** A datetime column can also hold fallback text, as in `COALESCE(opening, 'Week 5')`. */
function isDateTime(text: string): boolean {
  return /^\d{4}-\d\d-\d\dT/.test(text) && !Number.isNaN(Date.parse(text));
}

export function formatUntypedValue(value: JsonValue): string {
  if (value === null) {
    return '';
  }
  if (Array.isArray(value)) {
    return value.map(formatUntypedValue).join(', ');
  }
  return typeof value === 'object' ? JSON.stringify(value) : String(value);
}

/** Returns the function that gives the text which `{{column}}` prints. */
export function createCellFormatter({
  fileUrls,
  locale,
  timeZone,
}: Pick<RenderRequest, 'fileUrls' | 'locale' | 'timeZone'>): CellFormatter {
  let dateTimeFormat: Intl.DateTimeFormat | undefined;

  return ({ value, type }) => {
    if (
      type === 'currency' &&
      typeof value === 'number' &&
      Number.isFinite(value)
    ) {
      return formatCurrency(value);
    }
    if (type === 'datetime' && typeof value === 'string' && isDateTime(value)) {
      dateTimeFormat ??= new Intl.DateTimeFormat(locale, {
        dateStyle: 'medium',
        timeStyle: 'short',
        timeZone,
      });
      // JavaScript engines differ in the space before "PM", and Preview must match the server.
      return dateTimeFormat.format(Date.parse(value)).replaceAll('\u202f', ' ');
    }
    if (
      FILE_TYPES.has(type) &&
      typeof value === 'string' &&
      value.startsWith('/')
    ) {
      const url = fileUrls[value];
      return url === undefined ? '' : addStyleSheetScope(url, value, '');
    }
    return formatUntypedValue(value);
  };
}
