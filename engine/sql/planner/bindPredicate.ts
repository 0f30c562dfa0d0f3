import type {
  ComparisonOperator,
  Expression,
  ExpressionOf,
} from '../parser/expressionNodes';
import { createUnsupportedError } from '../SqlError';
import { isInKeySet, isSameValue, toComparisonKey } from '../values/comparison';
import { createLikeMatcher } from '../values/like';
import { getValueType, type Value } from '../values/types';
import { bindCondition, bindExpression } from './bindExpression';
import {
  type BoundExpression,
  createCall,
  createConstant,
  createLogical,
  evaluateOnce,
  getConstantValues,
  type RelationalOperator,
} from './BoundExpression';
import { coerceToText } from './coercions';
import {
  convertOperand,
  convertOperands,
  createComparison,
  foldCase,
} from './comparisonOperands';
import type { Scope } from './Scope';

const RELATIONAL_OPERATORS: Record<
  Exclude<ComparisonOperator, 'IS'>,
  RelationalOperator
> = {
  '=': '===',
  '<>': '!==',
  '<': '<',
  '<=': '<=',
  '>': '>',
  '>=': '>=',
};

/** Binds values that are compared with each other. COLLATE NOCASE on one applies to all. */
export function bindComparedValues(
  nodes: Expression[],
  scope: Scope,
): BoundExpression[] {
  const values = nodes.map(node =>
    bindExpression(node.kind === 'noCase' ? node.operand : node, scope),
  );
  return nodes.some(node => node.kind === 'noCase')
    ? values.map(foldCase)
    : values;
}

export function bindComparison(
  node: ExpressionOf<'comparison'>,
  scope: Scope,
): BoundExpression {
  const isTruthTest =
    node.operator === 'IS' &&
    node.right.kind === 'literal' &&
    typeof node.right.value === 'boolean';
  const [left, right] = isTruthTest
    ? [bindCondition(node.left, scope), bindCondition(node.right, scope)]
    : bindComparedValues([node.left, node.right], scope);
  return node.operator === 'IS'
    ? createCall(isSameValue, convertOperands(left, right), 'bool', {
        acceptsNull: true,
      })
    : createComparison(RELATIONAL_OPERATORS[node.operator], left, right);
}

export function bindBetween(
  node: ExpressionOf<'between'>,
  scope: Scope,
): BoundExpression {
  const [operand, low, high] = bindComparedValues(
    [node.operand, node.low, node.high],
    scope,
  );
  return evaluateOnce(operand, value =>
    createLogical('and', [
      createComparison('>=', value, low),
      createComparison('<=', value, high),
    ]),
  );
}

/** Returns the values that one item of an IN list stands for: all those of an array parameter. */
function expandListItem(
  item: BoundExpression,
  offset: number,
): BoundExpression[] {
  if (item.type === 'set' || item.javascriptValue !== undefined) {
    const rejectArray = (value: Value): Value => {
      if (Array.isArray(value)) {
        throw createUnsupportedError(
          'IN with a set or a JavaScript array',
          offset,
          'Use array.includes(value).',
        );
      }
      return value;
    };
    return [createCall(rejectArray, [item], item.type)];
  }
  return item.kind === 'constant' && Array.isArray(item.value)
    ? item.value.map(value => createConstant(value, getValueType(value)))
    : [item];
}

export function bindInList(
  node: ExpressionOf<'inList'>,
  scope: Scope,
): BoundExpression {
  const [operand, ...boundItems] = bindComparedValues(
    [node.operand, ...node.items],
    scope,
  );
  const items = boundItems
    .flatMap(item =>
      operand.type === 'set' ? item : expandListItem(item, node.offset),
    )
    .map(item => ({ ...item, hasAffinity: false }));
  const constants = getConstantValues(
    items.map(item => convertOperand(item, operand)),
  );
  const isOperandUnconverted = items.every(
    item => convertOperand(operand, item) === operand,
  );
  if (constants !== null && isOperandUnconverted) {
    const keys = createConstant(
      new Set((constants as Value[]).map(toComparisonKey)),
      'unknown',
    );
    return createCall(isInKeySet, [operand, keys], 'bool', {
      acceptsNull: true,
    });
  }
  return evaluateOnce(operand, value =>
    createLogical(
      'or',
      items.map(item => createComparison('===', value, item)),
    ),
  );
}

function matchLikePattern(
  text: string,
  pattern: string,
  escape?: string,
): boolean {
  return createLikeMatcher(pattern, escape)(text);
}

export function bindLike(
  { operand, pattern, escape }: ExpressionOf<'like'>,
  scope: Scope,
): BoundExpression {
  const nodes =
    escape === null ? [operand, pattern] : [operand, pattern, escape];
  const [text, ...patternArguments] = bindComparedValues(nodes, scope).map(
    coerceToText,
  );
  const constants = getConstantValues(patternArguments);
  return constants?.every(value => typeof value === 'string')
    ? createCall(createLikeMatcher(constants[0], constants[1]), [text], 'bool')
    : createCall(matchLikePattern, [text, ...patternArguments], 'bool');
}
