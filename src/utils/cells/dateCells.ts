import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfMinute } from 'date-fns/startOfMinute';

export type DateType = 'date' | 'datetime';

/** A `date` takes the picked local calendar day. A `datetime` takes the instant in UTC, to the minute as pickers show it. */
export function toDateCell(type: DateType, pickedDate: Date): string {
  return type === 'date'
    ? lightFormat(pickedDate, 'yyyy-MM-dd')
    : startOfMinute(pickedDate).toISOString().replace('.000Z', 'Z');
}

/** A `date` becomes local noon, which falls on the same day whatever offset the picker assumes for that year. */
export function toPickerDate(type: DateType, cell: string): Date {
  return parseISO(type === 'date' ? `${cell}T12:00` : cell);
}

/** Returns the last second in the minute of the `datetime` value `cell`. */
export function getEndOfMinute(cell: string): string {
  return cell.replace(/\d\dZ$/, '59Z');
}
