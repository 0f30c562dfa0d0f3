import type { ColumnType } from '../../protocol/schema';
import { toSet } from '../values/cells';
import {
  parseBoolean,
  toBoolean,
  toInteger,
  toNumber,
  toText,
} from '../values/conversions';
import { toDate, toDateTime } from '../values/dates';
import { formatCurrency, roundCurrency } from '../values/decimals';
import { isNumericType, isTextType, type Value } from '../values/types';
import { type BoundExpression, createCall } from './BoundExpression';

function formatCurrencyOrText(value: Value): string {
  return typeof value === 'number' ? formatCurrency(value) : toText(value);
}

export function coerceToText(expression: BoundExpression): BoundExpression {
  if (isTextType(expression.type)) {
    return expression;
  }
  return createCall(
    expression.type === 'currency' || expression.isCurrencyOrText
      ? formatCurrencyOrText
      : toText,
    [expression],
    'text',
  );
}

export function coerceToNumber(expression: BoundExpression): BoundExpression {
  const { type } = expression;
  if (isNumericType(type)) {
    return expression;
  }
  if (expression.isCurrencyOrText) {
    return createCall(toNumber, [expression], 'currency');
  }
  return createCall(
    toNumber,
    [expression],
    type === 'bool' || type === 'null' ? 'int' : 'number',
  );
}

export function coerceToInteger(expression: BoundExpression): BoundExpression {
  return expression.type === 'int'
    ? expression
    : createCall(toInteger, [expression], 'int');
}

/** SQL reads text as the number that it starts with, but a result such as `name.match(/a/)` follows JavaScript. */
export function coerceToBoolean(expression: BoundExpression): BoundExpression {
  if (expression.type === 'bool') {
    return expression;
  }
  return createCall(
    expression.javascriptValue === undefined ? toBoolean : Boolean,
    [expression],
    'bool',
  );
}

export function castToType(
  operand: BoundExpression,
  type: ColumnType,
): BoundExpression {
  switch (type) {
    case 'int':
      return coerceToInteger(operand);
    case 'number':
    case 'range':
      return createCall(toNumber, [operand], type);
    case 'currency':
      return createCall(roundCurrency, [coerceToNumber(operand)], type);
    case 'bool':
      return coerceToBoolean(createCall(parseBoolean, [operand], 'unknown'));
    case 'date':
      return createCall(toDate, [operand], type);
    case 'datetime':
      return createCall(toDateTime, [operand], type);
    case 'set':
      return createCall(toSet, [operand], type);
    default:
      return { ...coerceToText(operand), type };
  }
}
