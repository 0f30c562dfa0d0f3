import { AGGREGATE_FUNCTIONS } from '../functions/aggregateFunctions';
import {
  BUILT_IN_FUNCTION_NAMES,
  isIntrinsicName,
  SCALAR_FUNCTIONS,
} from '../functions/builtInFunctions';
import type {
  Implementation,
  ImplementationFactory,
  ScalarFunction,
} from '../functions/ScalarFunction';
import { isLocalTime } from '../functions/timeModifiers';
import { isStandardGlobal, STANDARD_GLOBAL_NAMES } from '../javascript/globals';
import { findByName } from '../names';
import type { ExpressionOf } from '../parser/expressionNodes';
import { createUnknownNameError, locateError, SqlError } from '../SqlError';
import { removeTimeZone } from '../values/dates';
import { bindAggregateCall } from './bindAggregate';
import { bindCustomFunctionCall } from './bindCustomFunction';
import { bindExpressions } from './bindExpression';
import { bindGlobalFunctionCall } from './bindJavaScript';
import {
  type BoundExpression,
  createCall,
  createRuntimeCall,
  getConstantValues,
} from './BoundExpression';
import { INTRINSICS } from './intrinsics';
import type { Scope } from './Scope';
import {
  bindArguments,
  getResultType,
  validateArgumentCount,
} from './signatures';

type CallNode = ExpressionOf<'call'>;

/** Functions of MySQL and PostgreSQL for which the most similar name is not the equivalent. */
const ALTERNATIVES_BY_FUNCTION = new Map([
  ['CURDATE', 'CURRENT_DATE'],
  ['DATEDIFF', 'JULIANDAY(a) - JULIANDAY(b)'],
  ['DATE_FORMAT', "STRFTIME('%d.%m.%Y', value)"],
  ['TO_CHAR', 'STRFTIME or PRINTF'],
  ['CONVERT', 'CAST(value AS type)'],
  ['RAND', 'Math.random()'],
]);

/** MIN and MAX with several arguments compare those arguments, and are not aggregates. */
function getBuiltInName({ name, args }: CallNode): string {
  const upperCaseName = name.toUpperCase();
  if (args.length > 1 && (upperCaseName === 'MIN' || upperCaseName === 'MAX')) {
    return upperCaseName === 'MIN' ? 'LEAST' : 'GREATEST';
  }
  return upperCaseName;
}

/** Resolves a name as a custom function, a built-in or a JavaScript global, in that order. */
export function bindCall(node: CallNode, scope: Scope): BoundExpression {
  const builtInName = getBuiltInName(node);
  const customFunction = findByName(scope.planner.catalog.functions, node.name);
  if (
    customFunction === undefined &&
    Object.hasOwn(AGGREGATE_FUNCTIONS, builtInName)
  ) {
    return bindAggregateCall(node, AGGREGATE_FUNCTIONS[builtInName], scope);
  }
  const call = customFunction
    ? bindCustomFunctionCall(customFunction, node, scope)
    : bindScalarCall(node, builtInName, scope);
  if (node.isDistinct || node.filter !== null) {
    throw new SqlError(
      'invalid_statement',
      `DISTINCT and FILTER apply only to aggregate functions, and ${node.name}() is not one.`,
      node.offset,
    );
  }
  return call;
}

function bindScalarCall(
  node: CallNode,
  builtInName: string,
  scope: Scope,
): BoundExpression {
  if (isIntrinsicName(builtInName)) {
    const { argumentCount, expand } = INTRINSICS[builtInName];
    validateArgumentCount(node, argumentCount);
    return expand(bindExpressions(node.args, scope));
  }
  if (Object.hasOwn(SCALAR_FUNCTIONS, builtInName)) {
    return bindBuiltInCall(node, SCALAR_FUNCTIONS[builtInName], scope);
  }
  if (isStandardGlobal(node.name)) {
    return bindGlobalFunctionCall(node, scope);
  }
  const alternative = ALTERNATIVES_BY_FUNCTION.get(builtInName);
  if (alternative !== undefined) {
    throw new SqlError(
      'unknown_name',
      `Unknown function "${node.name}". Use ${alternative}.`,
      node.offset,
    );
  }
  throw createUnknownNameError('function', node, [
    ...scope.planner.catalog.functions.map(definition => definition.name),
    ...BUILT_IN_FUNCTION_NAMES,
    ...STANDARD_GLOBAL_NAMES,
  ]);
}

function bindBuiltInCall(
  node: CallNode,
  definition: ScalarFunction,
  scope: Scope,
): BoundExpression {
  const args = bindArguments(node, definition, scope);
  const call = createBuiltInCall(definition, args, node.offset, scope);
  // Templates and the app show a UTC datetime in a time zone, which would convert it twice.
  return call.type === 'datetime' && isLocalTime(getConstantTexts(args))
    ? createCall(removeTimeZone, [call], 'datetime')
    : { ...call, hasAffinity: definition.hasAffinity };
}

function getConstantTexts(args: BoundExpression[]): string[] {
  return args.flatMap(argument =>
    argument.kind === 'constant' && typeof argument.value === 'string'
      ? argument.value
      : [],
  );
}

function createBuiltInCall(
  definition: ScalarFunction,
  args: BoundExpression[],
  offset: number,
  scope: Scope,
): BoundExpression {
  const type = getResultType(definition, args);
  if ('apply' in definition) {
    return createCall(
      locateCallErrors(definition.apply, offset),
      args,
      type,
      definition,
    );
  }
  const link: ImplementationFactory = environment =>
    locateCallErrors(definition.link(environment), offset);
  const constants = getConstantValues(args);
  if (definition.isVolatile) {
    scope.planner.volatileExpressionCount++;
  } else if (constants !== null && !constants.includes(null)) {
    return createRuntimeCall(callOncePerRun(link, constants), [], type);
  }
  return createRuntimeCall(link, args, type, definition);
}

/** Wraps `apply` so that its errors are reported at `offset`. */
function locateCallErrors(
  apply: Implementation,
  offset: number,
): Implementation {
  return (...args) => {
    try {
      return apply(...args);
    } catch (error) {
      throw locateError(error, offset);
    }
  };
}

/** Avoids evaluating a call such as `DATE('now', '-7 days')` for every row. */
function callOncePerRun(
  link: ImplementationFactory,
  constants: unknown[],
): ImplementationFactory {
  return environment => {
    const result = Reflect.apply(link(environment), undefined, constants);
    return () => result;
  };
}
