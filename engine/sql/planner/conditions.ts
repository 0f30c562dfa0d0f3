import type { Expression } from '../parser/expressionNodes';
import { bindCondition } from './bindExpression';
import { type BoundExpression, getSlots } from './BoundExpression';
import type { SourceNode } from './planNodes';
import type { Scope } from './Scope';

/** One operand of the AND in a WHERE or ON clause, and the slots that it reads. */
export interface Condition {
  expression: BoundExpression;
  slots: number[];
}

/** The two sides of an equality between one join input and rows that are already known. */
export interface KeyPair {
  buildKey: BoundExpression;
  probeKey: BoundExpression;
}

export function createCondition(expression: BoundExpression): Condition {
  return { expression, slots: [...new Set(getSlots(expression))] };
}

function splitConjunction(expression: BoundExpression): BoundExpression[] {
  return expression.kind === 'and'
    ? expression.args.flatMap(splitConjunction)
    : [expression];
}

export function bindConditions(
  clause: Expression | null,
  scope: Scope,
): Condition[] {
  return clause === null
    ? []
    : splitConjunction(bindCondition(clause, scope)).map(createCondition);
}

/** Returns the conditions that satisfy `predicate`, and the others. */
export function partitionConditions(
  conditions: Condition[],
  predicate: (condition: Condition) => boolean,
): [Condition[], Condition[]] {
  return [
    conditions.filter(predicate),
    conditions.filter(condition => !predicate(condition)),
  ];
}

export function readsAnySlot(condition: Condition, slots: number[]): boolean {
  return condition.slots.some(slot => slots.includes(slot));
}

export function readsOnlySlots(condition: Condition, slots: number[]): boolean {
  return condition.slots.every(slot => slots.includes(slot));
}

/** Returns the keys of `condition` if it equates a value of `slots` with a value of other slots. */
export function findKeyPair(
  { expression }: Condition,
  slots: number[],
): KeyPair | null {
  if (expression.kind !== 'compare' || expression.operator !== '===') {
    return null;
  }
  const sides = expression.args
    .map(createCondition)
    .filter(side => side.slots.length > 0);
  const buildSide = sides.find(side => readsOnlySlots(side, slots));
  const probeSide = sides.find(side => !readsAnySlot(side, slots));
  return buildSide && probeSide
    ? { buildKey: buildSide.expression, probeKey: probeSide.expression }
    : null;
}

export function addFilter(
  input: SourceNode,
  conditions: Condition[],
): SourceNode {
  if (conditions.length === 0) {
    return input;
  }
  return {
    kind: 'filter',
    input,
    conditions: conditions.map(({ expression }) => expression),
  };
}
