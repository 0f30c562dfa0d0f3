import type { ExecutionMonitor } from '../ExecutionMonitor';
import { checkNumber } from '../values/arithmetic';
import { formatDateTime } from '../values/dates';
import type { Value } from '../values/types';
import { type CallSite, monitorUserCall } from './userCalls';

/** Copies an array or object, so that user code cannot change a table or a plan. */
export function copyValue(value: Value): Value {
  if (typeof value !== 'object' || value === null) {
    return value;
  }
  return Array.isArray(value)
    ? value.map(copyValue)
    : JSON.parse(JSON.stringify(value));
}

/** Converts a value that has no SQL type. Its getters and `toJSON` method are user code. */
function convertObject(value: unknown): Value {
  if (typeof value === 'function') {
    throw new TypeError('The result is a function. Add () to call it.');
  }
  if (value instanceof Promise) {
    throw new TypeError(
      'The result is a Promise. Functions cannot be asynchronous.',
    );
  }
  if (value instanceof Date) {
    return Number.isNaN(value.getTime())
      ? null
      : formatDateTime(value.getTime());
  }
  const isIterable = Symbol.iterator in Object(value);
  return JSON.parse(
    JSON.stringify(isIterable ? [...(value as Iterable<unknown>)] : value) ??
      'null',
  );
}

/** Returns a function that converts JavaScript results to SQL values. */
export function createResultConverter(
  monitor: ExecutionMonitor,
  site: CallSite,
): (result: unknown) => Value {
  const convertMonitoredObject = monitorUserCall(monitor, site, convertObject);
  return result => {
    if (typeof result === 'number' || typeof result === 'bigint') {
      const number = Number(result);
      return Number.isFinite(number) ? checkNumber(number) : null;
    }
    if (typeof result === 'string' || typeof result === 'boolean') {
      return result;
    }
    return result === null || result === undefined
      ? null
      : (convertMonitoredObject(result) as Value);
  };
}
