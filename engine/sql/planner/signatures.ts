import { CurrencyArgument } from '../functions/formatText';
import type { ParameterType, Signature } from '../functions/ScalarFunction';
import type { ExpressionOf } from '../parser/expressionNodes';
import { createUnsupportedError, SqlError } from '../SqlError';
import {
  isNumericType,
  isTemporalType,
  type Value,
  type ValueType,
} from '../values/types';
import { bindExpressions } from './bindExpression';
import { type BoundExpression, createCall } from './BoundExpression';
import { coerceToInteger, coerceToNumber, coerceToText } from './coercions';
import type { Scope } from './Scope';

function describeArgumentCount(min: number, max: number): string {
  const noun = (max === Infinity ? min : max) === 1 ? 'argument' : 'arguments';
  if (max === Infinity) {
    return `at least ${min} ${noun}`;
  }
  return min === max ? `${min} ${noun}` : `${min} or ${max} ${noun}`;
}

export function validateArgumentCount(
  node: ExpressionOf<'call'>,
  [min, max]: [number, number],
): void {
  const count = node.args.length;
  if (count < min || count > max) {
    throw new SqlError(
      'invalid_statement',
      `${node.name.toUpperCase()}() takes ${describeArgumentCount(min, max)}, not ${count}.`,
      node.offset,
    );
  }
}

function toCurrencyArgument(value: Value): Value | CurrencyArgument {
  return typeof value === 'number' ? new CurrencyArgument(value) : value;
}

function coerceArgument(
  argument: BoundExpression,
  type: ParameterType,
): BoundExpression {
  switch (type) {
    case 'text':
    case 'format':
      return coerceToText(argument);
    case 'number':
      return coerceToNumber(argument);
    case 'int':
      return coerceToInteger(argument);
    case 'formatArgument':
      return argument.type === 'currency' || argument.isCurrencyOrText
        ? createCall(toCurrencyArgument, [argument], 'unknown')
        : argument;
    case 'any':
      return argument;
  }
}

/** Binds the arguments of `node` and converts each to the type of its parameter. */
export function bindArguments(
  node: ExpressionOf<'call'>,
  signature: Signature,
  scope: Scope,
): BoundExpression[] {
  const { parameters, argumentCount } = signature;
  validateArgumentCount(
    node,
    argumentCount ?? [parameters.length, parameters.length],
  );
  return bindExpressions(node.args, scope).map((argument, index) => {
    const type = parameters[Math.min(index, parameters.length - 1)];
    if (type === 'number' && isTemporalType(argument.type)) {
      // SQLite would compute with the year alone.
      throw createUnsupportedError(
        `${node.name.toUpperCase()}() of a date`,
        node.offset,
        'Use JULIANDAY(value) to get a number.',
      );
    }
    if (
      type === 'format' &&
      (isNumericType(argument.type) || isTemporalType(argument.type))
    ) {
      throw new SqlError(
        'invalid_statement',
        `${node.name.toUpperCase()}() takes its format first, as in FORMAT('%.2f', number) or STRFTIME('%Y', date).`,
        node.offset,
      );
    }
    return coerceArgument(argument, type);
  });
}

export function getResultType(
  { resultType }: Signature,
  args: BoundExpression[],
): ValueType {
  if (resultType === 'currencyOrNumber') {
    return args[0].type === 'currency' ? 'currency' : 'number';
  }
  return resultType === 'firstArgument' ? args[0].type : resultType;
}
