import type { Value } from './types';

export const MILLISECONDS_PER_DAY = 86_400_000;

const DATE_TIME =
  /^(\d{4}-\d\d-\d\d)(?:[T ](\d\d:\d\d(?::\d\d(?:\.\d+)?)?) ?(Z|[+-]\d\d:\d\d)?)?$/;

/** Returns the epoch milliseconds of an ISO 8601 date or datetime, which is UTC unless it has an offset. */
export function parseTime(value: Value): number | null {
  const match = typeof value === 'string' ? DATE_TIME.exec(value) : null;
  if (match === null) {
    return null;
  }
  const [, date, timeOfDay = '00:00', zone = 'Z'] = match;
  const time = Date.parse(`${date}T${timeOfDay}${zone}`);
  // Date.parse accepts 30 February as a day in March.
  const isCalendarDate = new Date(date).getUTCDate() === Number(date.slice(8));
  return isCalendarDate && !Number.isNaN(time) ? time : null;
}

export function formatDate(time: number): string {
  return new Date(time).toISOString().split('T')[0];
}

export function formatDateTime(time: number): string {
  return `${new Date(time).toISOString().split('.')[0]}Z`;
}

/** Converts `dateTime` from `YYYY-MM-DDTHH:MM:SSZ` to `YYYY-MM-DD HH:MM:SS`. */
export function removeTimeZone(dateTime: string): string {
  return dateTime.replace('T', ' ').replace('Z', '');
}

export function formatTimeOfDay(time: number): string {
  return new Date(time).toISOString().slice(11, 19);
}

export function toDate(value: Value): string | null {
  const time = parseTime(value);
  return time === null ? null : formatDate(time);
}

export function toDateTime(value: Value): string | null {
  const time = parseTime(value);
  return time === null ? null : formatDateTime(time);
}

/** Returns a function that gives the milliseconds by which `timeZone` is ahead of UTC at a time. */
export function createZoneOffsetGetter(
  timeZone: string,
): (time: number) => number {
  let formatter: Intl.DateTimeFormat | undefined;
  return time => {
    formatter ??= new Intl.DateTimeFormat('en-US', {
      timeZone,
      timeZoneName: 'longOffset',
    });
    const [, sign, hours = 0, minutes = 0] =
      /GMT([+-])(\d\d):(\d\d)/.exec(formatter.format(time)) ?? [];
    return (
      (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes)) * 60_000
    );
  };
}
