import type { Expression, ExpressionOf } from '../parser/expressionNodes';
import {
  INTEGER_OPERATIONS,
  negateNumber,
  REAL_OPERATIONS,
} from '../values/arithmetic';
import {
  parseNumericText,
  startsWithNumber,
  toNumber,
} from '../values/conversions';
import { DECIMAL_OPERATIONS, removeRoundingError } from '../values/decimals';
import { isTemporalType, type Value } from '../values/types';
import { createUnsupportedError, type SqlError } from '../SqlError';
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

/** SQLite would compute with the year alone. */
function rejectDates(
  operator: string,
  operands: BoundExpression[],
  offset: number,
): void {
  if (operands.some(operand => isTemporalType(operand.type))) {
    throw createUnsupportedError(
      `The operator ${operator} on a date`,
      offset,
      "Use DATE(value, '+1 day') or JULIANDAY(a) - JULIANDAY(b).",
    );
  }
}

function negateBoolean(value: boolean): boolean {
  return !value;
}

export function bindUnary(
  { operator, operand, offset }: ExpressionOf<'unary'>,
  scope: Scope,
): BoundExpression {
  if (operator === 'NOT') {
    return createCall(negateBoolean, [bindCondition(operand, scope)], 'bool');
  }
  const value = bindExpression(operand, scope);
  if (operator === '+') {
    return { ...value, hasAffinity: false };
  }
  rejectDates(operator, [value], offset);
  const number = coerceToNumber(value);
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

/** Returns whether `value` is text that is not empty and does not start with a number. */
function isTextWithoutNumber(value: unknown): boolean {
  return typeof value === 'string' && value !== '' && !startsWithNumber(value);
}

/** SQLite would read the text as 0, which an UPDATE would then store in its place. */
function createTextAdditionError(offset: number): SqlError {
  return createUnsupportedError(
    'The operator + on text',
    offset,
    'Use || to join text.',
  );
}

/** Adds two `operands` that can be text, and refuses a row in which neither is a number. */
function createTextAddition(
  operands: BoundExpression[],
  offset: number,
): BoundExpression {
  if (operands.some(isNonNumericText)) {
    throw createTextAdditionError(offset);
  }
  const addValues = (left: Value, right: Value) => {
    if (isTextWithoutNumber(left) && isTextWithoutNumber(right)) {
      throw createTextAdditionError(offset);
    }
    return REAL_OPERATIONS['+'](toNumber(left), toNumber(right));
  };
  return createCall(addValues, operands, 'number');
}

/** Returns whether `node` joins a literal that cannot be part of a number, as `'Total: ' || price` does. */
function concatenatesLabel(node: Expression): boolean {
  return (
    node.kind === 'concatenation' &&
    [node.left, node.right].some(operand =>
      operand.kind === 'literal' && typeof operand.value === 'string'
        ? /[^\d.+-]/.test(operand.value)
        : concatenatesLabel(operand),
    )
  );
}

/** The factor in `price * (1 - discount)` is computed in binary, because it involves no currency. */
function toDecimalOperand(operand: BoundExpression): BoundExpression {
  return operand.type === 'number'
    ? createCall(removeRoundingError, [operand], 'number')
    : operand;
}

export function bindArithmetic(
  node: ExpressionOf<'arithmetic'>,
  scope: Scope,
): BoundExpression {
  const { operator } = node;
  const values = bindExpressions([node.left, node.right], scope);
  if ([node.left, node.right].some(concatenatesLabel)) {
    throw createUnsupportedError(
      `The operator ${operator} on joined text`,
      node.offset,
      `|| applies first, so use parentheses: 'Total: ' || (a ${operator} b).`,
    );
  }
  rejectDates(operator, values, node.offset);
  if (
    operator === '+' &&
    values.every(value => canBeText(value) && !value.isCurrencyOrText)
  ) {
    return createTextAddition(values, node.offset);
  }
  if (
    operator === '+' &&
    values.some(
      value => value.kind === 'constant' && isTextWithoutNumber(value.value),
    )
  ) {
    throw createTextAdditionError(node.offset);
  }
  const operands = values.map(coerceToNumber);
  if (operands.some(operand => operand.type === 'currency')) {
    const isRatio = operator === '/' && operands[1].type === 'currency';
    return createCall(
      DECIMAL_OPERATIONS[operator],
      operands.map(toDecimalOperand),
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
