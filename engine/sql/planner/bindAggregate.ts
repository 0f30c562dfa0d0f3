import {
  type AggregateFunction,
  discardRepeatedValue,
} from '../functions/aggregateFunctions';
import type { ExpressionOf } from '../parser/expressionNodes';
import { createUnsupportedError, SqlError } from '../SqlError';
import { createCase } from './bindConditional';
import { bindCondition } from './bindExpression';
import {
  type BoundExpression,
  createCall,
  createCell,
  createConstant,
  getSlots,
  NULL_CONSTANT,
} from './BoundExpression';
import type { Aggregation, Scope } from './Scope';
import { bindArguments, getResultType } from './signatures';

type CallNode = ExpressionOf<'call'>;

function getAggregation(
  { name, offset }: CallNode,
  { aggregation }: Scope,
): Aggregation {
  if (aggregation === null) {
    throw new SqlError(
      'invalid_statement',
      `${name.toUpperCase()}() is not allowed here. Aggregates belong in the select list, HAVING or ORDER BY, and cannot be nested.`,
      offset,
    );
  }
  return aggregation;
}

/** In SQL, such a call would aggregate the rows of the outer query. */
function rejectOuterAggregate(
  argument: BoundExpression,
  offset: number,
  { tables }: Scope,
): void {
  const slots = getSlots(argument);
  if (slots.length > 0 && !tables.some(table => slots.includes(table.slot))) {
    throw createUnsupportedError(
      "An aggregate of only an outer query's columns",
      offset,
    );
  }
}

function replaceNullWithEmptyText(text: BoundExpression): BoundExpression {
  return {
    kind: 'coalesce',
    args: [text, createConstant('', 'text')],
    type: 'text',
  };
}

/** Adds the call's per-row step to the scope's aggregation, and returns the expression for its result. */
export function bindAggregateCall(
  node: CallNode,
  definition: AggregateFunction,
  scope: Scope,
): BoundExpression {
  const { slot, steps } = getAggregation(node, scope);
  const rowScope = { ...scope, aggregation: null };
  const args = bindArguments(node, definition, rowScope);
  const [argument = createConstant(1, 'int'), ...separators] = args;
  rejectOuterAggregate(argument, node.offset, scope);

  const state = createCell(slot, steps.length, 'unknown');
  let value = argument;
  if (node.filter !== null) {
    value = createCase(
      [bindCondition(node.filter, rowScope)],
      [value, NULL_CONSTANT],
      value.type,
    );
  }
  if (node.isDistinct) {
    value = createCall(discardRepeatedValue, [state, value], value.type);
  }
  const { addValue, getResult } = definition.getAccumulator(value.type);
  const step = createCall(
    addValue,
    [state, value, ...separators.map(replaceNullWithEmptyText)],
    'unknown',
  );
  if (definition.selectsRow) {
    steps.push(step);
  } else {
    steps.unshift(step);
  }
  const result = {
    ...createCall(getResult, [state], getResultType(definition, args)),
    isCurrencyOrText: definition.selectsRow && argument.isCurrencyOrText,
  };
  scope.planner.referencedValues.push(result);
  return result;
}
