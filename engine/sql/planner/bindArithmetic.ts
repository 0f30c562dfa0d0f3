import type { ExpressionOf } from '../parser/expressionNodes';
import {
  INTEGER_OPERATIONS,
  negateNumber,
  REAL_OPERATIONS,
} from '../values/arithmetic';
import { parseNumericText } from '../values/conversions';
import { DECIMAL_OPERATIONS } from '../values/decimals';
import { isTemporalType, type Value } from '../values/types';
import { createUnsupportedError } from '../SqlError';
import {
  bindCondition,
  bindExpression,
  bindExpressions,
} from './bindExpression';
import { type BoundExpression, createCall } from './BoundExpression';
import { coerceToNumber } from './coercions';
import { canBeText } from './comparisonOperands';
import { canBeInteger, createMixedCall } from './mixedNumbers';
import type { Scope } from './Scope';

function negateBoolean(value: boolean): boolean {
  return !value;
}

export function bindUnary(
  { operator, operand }: ExpressionOf<'unary'>,
  scope: Scope,
): BoundExpression {
  if (operator === 'NOT') {
    return createCall(negateBoolean, [bindCondition(operand, scope)], 'bool');
  }
  if (operator === '+') {
    return { ...bindExpression(operand, scope), hasAffinity: false };
  }
  const number = coerceToNumber(bindExpression(operand, scope));
  return number.taggedValue === undefined
    ? createCall(negateNumber, [number], number.type)
    : createMixedCall(negateNumber, negateNumber, [number]);
}

function isNonNumericText(expression: BoundExpression): boolean {
  return (
    expression.kind === 'constant' &&
    typeof parseNumericText(expression.value as Value) === 'string'
  );
}

export function bindArithmetic(
  node: ExpressionOf<'arithmetic'>,
  scope: Scope,
): BoundExpression {
  const { operator } = node;
  const values = bindExpressions([node.left, node.right], scope);
  if (values.some(value => isTemporalType(value.type))) {
    // SQLite would compute with the year alone.
    throw createUnsupportedError(
      `The operator ${operator} on a date`,
      node.offset,
      "Use DATE(value, '+1 day') or JULIANDAY(a) - JULIANDAY(b).",
    );
  }
  if (
    operator === '+' &&
    values.every(canBeText) &&
    values.some(isNonNumericText)
  ) {
    // SQLite would give 0, which an UPDATE would then store in place of the text.
    throw createUnsupportedError(
      'The operator + on text',
      node.offset,
      'Use || to join text.',
    );
  }
  const operands = values.map(coerceToNumber);
  if (operands.some(operand => operand.type === 'currency')) {
    const isRatio = operator === '/' && operands[1].type === 'currency';
    return createCall(
      DECIMAL_OPERATIONS[operator],
      operands,
      isRatio ? 'number' : 'currency',
    );
  }
  if (operands.every(operand => operand.type === 'int')) {
    return createCall(INTEGER_OPERATIONS[operator], operands, 'int');
  }
  return operands.every(canBeInteger)
    ? createMixedCall(
        INTEGER_OPERATIONS[operator],
        REAL_OPERATIONS[operator],
        operands,
      )
    : createCall(REAL_OPERATIONS[operator], operands, 'number');
}
