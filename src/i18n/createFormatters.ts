import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';

const BYTES_PER_KILOBYTE = 1024;
const BYTES_PER_MEGABYTE = 1024 * 1024;
const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * 60;
const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;

export interface Formatters {
  /** `.` or `,`, as on the phone's numeric keypad. */
  decimalSeparator: string;
  /** With thousands separators and at most one decimal. */
  formatNumber: (value: number) => string;
  formatByteSize: (byteCount: number) => string;
  /** Takes `YYYY-MM-DD`, which passes through no time zone, or a timestamp. */
  formatDate: (isoDate: string) => string;
  formatDateTime: (isoTimestamp: string) => string;
  /** "just now", "5 min ago", or the date after a week. */
  formatRelativeTime: (isoTimestamp: string) => string;
}

export function createFormatters(locale: string, t: TFunction): Formatters {
  const dateOptions = {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
  } as const;
  const numberFormat = new Intl.NumberFormat(locale, {
    maximumFractionDigits: 1,
  });
  const dateFormat = new Intl.DateTimeFormat(locale, dateOptions);
  const dateTimeFormat = new Intl.DateTimeFormat(locale, {
    ...dateOptions,
    hour: 'numeric',
    minute: '2-digit',
  });

  function formatByteSize(byteCount: number): string {
    if (byteCount < BYTES_PER_KILOBYTE) {
      return t('common.units.bytes', { size: byteCount });
    }
    if (byteCount < BYTES_PER_MEGABYTE) {
      return t('common.units.kilobytes', {
        size: Math.round(byteCount / BYTES_PER_KILOBYTE),
      });
    }
    return t('common.units.megabytes', {
      size: numberFormat.format(byteCount / BYTES_PER_MEGABYTE),
    });
  }

  function formatRelativeTime(isoTimestamp: string): string {
    const date = parseISO(isoTimestamp);
    const minuteCount = differenceInMinutes(Date.now(), date);
    if (minuteCount < 1) {
      return t('common.time.justNow');
    }
    if (minuteCount < MINUTES_PER_HOUR) {
      return t('common.time.minutesAgo', { count: minuteCount });
    }
    if (minuteCount < MINUTES_PER_DAY) {
      return t('common.time.hoursAgo', {
        count: Math.floor(minuteCount / MINUTES_PER_HOUR),
      });
    }
    if (minuteCount < MINUTES_PER_WEEK) {
      return t('common.time.daysAgo', {
        count: Math.floor(minuteCount / MINUTES_PER_DAY),
      });
    }
    return dateFormat.format(date);
  }

  return {
    decimalSeparator: numberFormat.format(0.5).includes(',') ? ',' : '.',
    formatNumber: value => numberFormat.format(value),
    formatByteSize,
    formatDate: isoDate => dateFormat.format(parseISO(isoDate)),
    formatDateTime: isoTimestamp =>
      dateTimeFormat.format(parseISO(isoTimestamp)),
    formatRelativeTime,
  };
}
