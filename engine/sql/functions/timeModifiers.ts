import type { RuntimeEnvironment } from '../RuntimeEnvironment';
import { SqlError } from '../SqlError';
import { parseNumericText } from '../values/conversions';
import { MILLISECONDS_PER_DAY, parseTime } from '../values/dates';
import type { Value } from '../values/types';

export const UNIX_EPOCH_JULIAN_DAY = 2440587.5;

const INTERVAL =
  /^([+-]?\d+(?:\.\d+)?) +(second|minute|hour|day|month|year)s?$/;
const WEEKDAY = /^weekday ([0-6])$/;
const TIME_OF_DAY = /^\d\d:\d\d/;
const MILLISECONDS_BY_UNIT: Record<string, number> = {
  second: 1000,
  minute: 60_000,
  hour: 3_600_000,
  day: MILLISECONDS_PER_DAY,
  // As in SQLite, these lengths apply only to the fraction of a count.
  month: 30 * MILLISECONDS_PER_DAY,
  year: 365 * MILLISECONDS_PER_DAY,
};

function addInterval(time: number, count: number, unit: string): number {
  if (unit !== 'month' && unit !== 'year') {
    return time + count * MILLISECONDS_BY_UNIT[unit];
  }
  const date = new Date(time);
  date.setUTCMonth(
    date.getUTCMonth() + Math.trunc(count) * (unit === 'year' ? 12 : 1),
  );
  return date.getTime() + Math.round((count % 1) * MILLISECONDS_BY_UNIT[unit]);
}

function applyModifier(
  time: number,
  modifier: string,
  { getZoneOffset }: RuntimeEnvironment,
): number {
  const interval = INTERVAL.exec(modifier);
  if (interval !== null) {
    return addInterval(time, Number(interval[1]), interval[2]);
  }
  const day = new Date(
    Math.floor(time / MILLISECONDS_PER_DAY) * MILLISECONDS_PER_DAY,
  );
  const weekday = WEEKDAY.exec(modifier);
  if (weekday !== null) {
    return addInterval(
      time,
      (Number(weekday[1]) - day.getUTCDay() + 7) % 7,
      'day',
    );
  }
  switch (modifier) {
    case 'start of day':
      return day.getTime();
    case 'start of month':
      return day.setUTCDate(1);
    case 'start of year':
      return day.setUTCMonth(0, 1);
    case 'localtime':
      return time + getZoneOffset(time);
    case 'utc':
      return time - getZoneOffset(time - getZoneOffset(time));
    case 'unixepoch':
      return time;
    default:
      throw new SqlError(
        'invalid_value',
        `Unknown date modifier '${modifier}'. Examples: '+1 day', 'start of month', 'localtime'.`,
      );
  }
}

function parseTimeValue(
  value: Value,
  isUnixEpoch: boolean,
  currentTime: number,
): number | null {
  if (typeof value === 'number') {
    return Math.round(
      isUnixEpoch
        ? value * 1000
        : (value - UNIX_EPOCH_JULIAN_DAY) * MILLISECONDS_PER_DAY,
    );
  }
  if (typeof value !== 'string') {
    return null;
  }
  if (value.toLowerCase() === 'now') {
    return currentTime;
  }
  return parseTime(TIME_OF_DAY.test(value) ? `2000-01-01T${value}` : value);
}

function hasFourDigitYear(time: number | null): time is number {
  const year = new Date(time ?? NaN).getUTCFullYear();
  return year >= 0 && year <= 9999;
}

function normalizeModifier(modifier: string): string {
  return modifier.trim().toLowerCase();
}

/** Returns whether `modifiers` leave a time in the database's time zone. */
export function isLocalTime(modifiers: string[]): boolean {
  const names = modifiers.map(normalizeModifier);
  return names.lastIndexOf('localtime') > names.lastIndexOf('utc');
}

/** Returns the epoch milliseconds of SQLite's time value and modifiers, or null if there is no such time. */
export function resolveTime(
  value: Value,
  modifiers: string[],
  environment: RuntimeEnvironment,
): number | null {
  const normalizedModifiers = modifiers.map(normalizeModifier);
  const isUnixEpoch = normalizedModifiers[0] === 'unixepoch';
  let time = parseTimeValue(
    isUnixEpoch ? parseNumericText(value) : value,
    isUnixEpoch,
    environment.currentTime,
  );
  for (const modifier of normalizedModifiers) {
    time = hasFourDigitYear(time)
      ? applyModifier(time, modifier, environment)
      : null;
  }
  return hasFourDigitYear(time) ? time : null;
}
