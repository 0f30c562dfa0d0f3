import { getGlobal } from '../javascript/globals';
import {
  type CallSite,
  monitorUserCall,
  type UserFunction,
} from '../javascript/userCalls';
import {
  copyValue,
  createResultConverter,
} from '../javascript/valueConversion';
import type { Identifier } from '../parser/statementNodes';
import {
  type BoundExpression,
  createConstant,
  createRuntimeCall,
} from './BoundExpression';

/** Converts `value` to a SQL value, and keeps the original for a JavaScript call that consumes it. */
export function fromJavaScriptValue(
  value: BoundExpression,
  site: CallSite,
): BoundExpression {
  const sqlValue = createRuntimeCall(
    ({ monitor }) => createResultConverter(monitor, site),
    [value],
    'unknown',
  );
  return { ...sqlValue, javascriptValue: value };
}

/** Returns what JavaScript receives for `expression`: an earlier call's result, or a copy of a SQL value. */
export function toJavaScriptValue(
  expression: BoundExpression,
): BoundExpression {
  if (expression.javascriptValue !== undefined) {
    return expression.javascriptValue;
  }
  const canBeMutable =
    expression.type === 'set' || expression.type === 'unknown';
  return canBeMutable
    ? createRuntimeCall(() => copyValue, [expression], expression.type)
    : expression;
}

export function bindGlobal({ name, offset }: Identifier): BoundExpression {
  return fromJavaScriptValue(createConstant(getGlobal(name), 'unknown'), {
    label: name,
    offset,
  });
}

/** Returns a monitored call of `run`, which can reach user code. */
export function createUserCall(
  site: CallSite,
  run: UserFunction,
  args: BoundExpression[],
  { acceptsNull = true } = {},
): BoundExpression {
  const call = createRuntimeCall(
    ({ monitor }) => monitorUserCall(monitor, site, run),
    args.map(toJavaScriptValue),
    'unknown',
    { acceptsNull },
  );
  return fromJavaScriptValue(call, site);
}
