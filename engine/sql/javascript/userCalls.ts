import type { ExecutionMonitor } from '../ExecutionMonitor';
import { SqlError } from '../SqlError';

export type UserFunction = (...args: unknown[]) => unknown;

/** Where a statement calls JavaScript. `label` names the call in error messages. */
export interface CallSite {
  label: string;
  offset: number;
}

/** Compiles a strict-mode function without running it. */
export function compileFunction(
  parameterNames: string[],
  body: string,
): UserFunction {
  // eslint-disable-next-line no-new-func -- The engine runs only in a sandbox, whose purpose is to run this code.
  return new Function(
    ...parameterNames,
    `'use strict';${body}`,
  ) as UserFunction;
}

export function describeThrownValue(error: unknown): string {
  try {
    return String(error instanceof Error ? error.message : error);
  } catch {
    // User code can throw an object whose conversion to a string throws too.
    return 'Unknown error';
  }
}

/** Wraps `run`, which can reach user code, so that `monitor` times it and its errors name `site`. */
export function monitorUserCall(
  monitor: ExecutionMonitor,
  site: CallSite,
  run: UserFunction,
): UserFunction {
  return (...args) => {
    monitor.onUserCallStart();
    try {
      return run(...args);
    } catch (error) {
      throw new SqlError(
        'function_error',
        `${site.label} failed: ${describeThrownValue(error)}`,
        site.offset,
      );
    } finally {
      monitor.onUserCallEnd();
    }
  };
}

/** Reads a property, giving NULL for a NULL object. */
export function getProperty(object: unknown, key: unknown): unknown {
  return object === null || object === undefined
    ? null
    : (object as Record<string, unknown>)[key as string];
}

/** Returns whether the methods of `object` would read a null argument as the text "null" or as 0. */
function coercesNull(object: unknown): boolean {
  return (
    typeof object === 'string' ||
    object instanceof RegExp ||
    Object.prototype.toString.call(object).startsWith('[object Intl.')
  );
}

/** Calls a method, giving NULL for a NULL object and for a NULL argument that it would coerce. */
export function callMethod(
  object: unknown,
  name: string,
  args: unknown[],
): unknown {
  if (object === null || object === undefined) {
    return null;
  }
  const method = getProperty(object, name);
  if (typeof method !== 'function') {
    throw new TypeError(`This ${typeof object} has no method "${name}".`);
  }
  return args.includes(null) && coercesNull(object)
    ? null
    : Reflect.apply(method, object, args);
}
