import type { ColumnType } from '../../protocol/schema';
import { toCellValue, toSet } from '../values/cells';
import {
  parseBoolean,
  toBoolean,
  toInteger,
  toNumber,
  toText,
} from '../values/conversions';
import { toDate, toDateTime } from '../values/dates';
import {
  formatCurrency,
  roundCurrency,
  roundDecimal,
} from '../values/decimals';
import { isNumericType, isTextType, type Value } from '../values/types';
import {
  type BoundExpression,
  createCall,
  createConstant,
} from './BoundExpression';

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

/** Applies the conversions of a write that depend on the value's type: datetime to date, and currency to text. */
export function coerceToColumn(
  expression: BoundExpression,
  columnType: ColumnType,
): BoundExpression {
  if (columnType === 'date') {
    const toDateCell = (value: Value) =>
      toCellValue(value, expression.type, columnType);
    return createCall(toDateCell, [expression], columnType);
  }
  return isTextType(columnType) ? coerceToText(expression) : expression;
}

/** `scale` is the number of decimals in `DECIMAL(precision, scale)`. */
export function castToType(
  operand: BoundExpression,
  type: ColumnType,
  scale?: number,
): BoundExpression {
  switch (type) {
    case 'int':
      return coerceToInteger(operand);
    case 'number':
    case 'range': {
      const number = createCall(toNumber, [operand], type);
      return scale === undefined
        ? number
        : createCall(
            roundDecimal,
            [number, createConstant(scale, 'int')],
            type,
          );
    }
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
