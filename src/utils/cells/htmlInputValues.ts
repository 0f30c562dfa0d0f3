import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { CellValue, ColumnType } from '../../../engine/protocol/schema';
import { isNumericType, type CellDraft } from './cellDrafts';
import { toDateCell } from './dateCells';

/** Returns `draft` as HTML controls expect it: numbers in major units, and a datetime as local time without an offset. */
export function toHtmlInputValue(
  type: ColumnType,
  draft: CellDraft,
): CellValue {
  if (typeof draft !== 'string') {
    return draft;
  }
  if (isNumericType(type)) {
    return Number(draft.replace(',', '.'));
  }
  const isInstant = type === 'datetime' && isValid(parseISO(draft));
  return isInstant ? lightFormat(parseISO(draft), "yyyy-MM-dd'T'HH:mm") : draft;
}

/** Converts what a datatype's input HTML supplies. A value that does not fit `type` is left for validation to refuse. */
export function fromHtmlInputValue(
  type: ColumnType,
  value: CellValue,
  decimalSeparator: string,
): CellDraft {
  const text = String(value ?? '');
  if (text === '') {
    return null;
  }
  switch (type) {
    case 'int':
    case 'number':
    case 'currency':
      return text.replace('.', decimalSeparator);
    case 'range':
      return Number.isFinite(Number(text)) ? Number(text) : text;
    case 'bool':
      return text === 'true' || text === 'false' ? text === 'true' : text;
    case 'set':
      return Array.isArray(value) ? value : [text];
    case 'datetime':
      return isValid(parseISO(text)) ? toDateCell(type, parseISO(text)) : text;
    default:
      return text;
  }
}
