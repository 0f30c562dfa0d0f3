import { createUnsupportedError } from '../SqlError';
import {
  formatDate,
  formatDateTime,
  formatTimeOfDay,
  MILLISECONDS_PER_DAY,
} from '../values/dates';
import type { Value, ValueType } from '../values/types';
import type { ScalarFunction } from './ScalarFunction';
import { resolveTime, UNIX_EPOCH_JULIAN_DAY } from './timeModifiers';

function padNumber(value: number, width = 2): string {
  return String(value).padStart(width, '0');
}

function getDayOfYear(date: Date): number {
  return (
    (date.getTime() - new Date(date).setUTCMonth(0, 1)) / MILLISECONDS_PER_DAY +
    1
  );
}

/** Week 1 starts on the year's first `firstWeekday`, where 0 is Sunday. */
function getWeekOfYear(date: Date, firstWeekday: number): number {
  return Math.floor(
    (getDayOfYear(date) + 6 - ((date.getUTCDay() + 7 - firstWeekday) % 7)) / 7,
  );
}

/** An ISO 8601 week belongs to the year of its Thursday. */
function getThursdayOfWeek(date: Date): Date {
  return new Date(
    date.getTime() + (4 - (date.getUTCDay() || 7)) * MILLISECONDS_PER_DAY,
  );
}

const FORMATTERS_BY_SPECIFIER: Partial<
  Record<string, (date: Date) => string | number>
> = {
  '%Y': date => padNumber(date.getUTCFullYear(), 4),
  '%m': date => padNumber(date.getUTCMonth() + 1),
  '%d': date => padNumber(date.getUTCDate()),
  '%e': date => String(date.getUTCDate()).padStart(2),
  '%H': date => padNumber(date.getUTCHours()),
  '%I': date => padNumber(date.getUTCHours() % 12 || 12),
  '%p': date => (date.getUTCHours() < 12 ? 'AM' : 'PM'),
  '%P': date => (date.getUTCHours() < 12 ? 'am' : 'pm'),
  '%k': date => String(date.getUTCHours()).padStart(2),
  '%l': date => String(date.getUTCHours() % 12 || 12).padStart(2),
  '%M': date => padNumber(date.getUTCMinutes()),
  '%S': date => padNumber(date.getUTCSeconds()),
  '%F': date => formatDate(date.getTime()),
  '%T': date => formatTimeOfDay(date.getTime()),
  '%R': date => formatTimeOfDay(date.getTime()).slice(0, 5),
  '%j': date => padNumber(getDayOfYear(date), 3),
  '%w': date => date.getUTCDay(),
  '%u': date => date.getUTCDay() || 7,
  '%U': date => padNumber(getWeekOfYear(date, 0)),
  '%W': date => padNumber(getWeekOfYear(date, 1)),
  '%V': date => padNumber(Math.ceil(getDayOfYear(getThursdayOfWeek(date)) / 7)),
  '%G': date => padNumber(getThursdayOfWeek(date).getUTCFullYear(), 4),
  '%s': date => Math.floor(date.getTime() / 1000),
  '%%': () => '%',
};

function formatTime(format: string, time: number): string {
  return format.replace(/%.?/gsu, specifier => {
    const formatPart = FORMATTERS_BY_SPECIFIER[specifier];
    if (formatPart === undefined) {
      throw createUnsupportedError(
        `The STRFTIME format ${specifier}`,
        0,
        `Use one of ${Object.keys(FORMATTERS_BY_SPECIFIER).join(' ')}, or new Date(value).toLocaleString(locale, options).`,
      );
    }
    return String(formatPart(new Date(time)));
  });
}

/** Defines a function of a time value, which defaults to 'now', and its modifiers. */
function defineTimeFunction(
  resultType: ValueType,
  convertTime: (time: number) => Value,
): ScalarFunction {
  return {
    parameters: ['any', 'text'],
    argumentCount: [0, Infinity],
    resultType,
    link:
      environment =>
      (value: Value = 'now', ...modifiers: string[]) => {
        const time = resolveTime(value, modifiers, environment);
        return time === null ? null : convertTime(time);
      },
  };
}

/** Defines one of MySQL's date parts, for which `MONTH(added) = '03'` can be true. */
function defineDatePart(getPart: (date: Date) => number): ScalarFunction {
  return {
    ...defineTimeFunction('int', time => getPart(new Date(time))),
    hasAffinity: true,
  };
}

/** Defines a function of the current time in the database's time zone. */
function defineLocalTimeFunction(
  resultType: ValueType,
  format: (time: number) => string,
): ScalarFunction {
  return {
    parameters: [],
    resultType,
    link:
      ({ currentTime, getZoneOffset }) =>
      () =>
        format(currentTime + getZoneOffset(currentTime)),
  };
}

const CURRENT_TIMESTAMP: ScalarFunction = {
  parameters: [],
  resultType: 'datetime',
  link:
    ({ currentTime }) =>
    () =>
      formatDateTime(currentTime),
};

export const DATE_FUNCTIONS: Record<string, ScalarFunction> = {
  CURRENT_DATE: defineLocalTimeFunction('date', formatDate),
  CURRENT_TIME: defineLocalTimeFunction('text', formatTimeOfDay),
  CURRENT_TIMESTAMP,
  NOW: CURRENT_TIMESTAMP,
  DATE: defineTimeFunction('date', formatDate),
  DATETIME: defineTimeFunction('datetime', formatDateTime),
  TIME: defineTimeFunction('text', formatTimeOfDay),
  YEAR: defineDatePart(date => date.getUTCFullYear()),
  MONTH: defineDatePart(date => date.getUTCMonth() + 1),
  DAY: defineDatePart(date => date.getUTCDate()),
  UNIXEPOCH: defineTimeFunction('int', time => Math.floor(time / 1000)),
  JULIANDAY: defineTimeFunction(
    'number',
    time => time / MILLISECONDS_PER_DAY + UNIX_EPOCH_JULIAN_DAY,
  ),
  STRFTIME: {
    parameters: ['format', 'any', 'text'],
    argumentCount: [1, Infinity],
    resultType: 'text',
    link:
      environment =>
      (format: string, value: Value = 'now', ...modifiers: string[]) => {
        const time = resolveTime(value, modifiers, environment);
        return time === null ? null : formatTime(format, time);
      },
  },
};
