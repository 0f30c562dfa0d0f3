import type { ExpressionOf } from '../parser/expressionNodes';
import {
  isNumericType,
  isTextType,
  unifyTypes,
  type ValueType,
} from '../values/types';
import { bindCondition, bindExpression } from './bindExpression';
import {
  type BoundExpression,
  evaluateOnce,
  NULL_CONSTANT,
} from './BoundExpression';
import { coerceToNumber, coerceToText } from './coercions';
import { createComparison } from './comparisonOperands';
import { canBeInteger, fromTagged, toTagged } from './mixedNumbers';
import type { Scope } from './Scope';

/** A datetime that falls back to a date or to text is still printed as a datetime. */
function getCommonType(expressions: BoundExpression[]): ValueType {
  const types = expressions.map(expression => expression.type);
  return types.includes('datetime') && types.every(isTextType)
    ? 'datetime'
    : types.reduce(unifyTypes, 'null');
}

/** A text constant adopts the type of the other results, so `COALESCE(photo, '/a.png')` is still a file. */
function getResultType(results: BoundExpression[]): ValueType {
  const type = getCommonType(results);
  const nonConstantType = getCommonType(
    results.filter(result => result.kind !== 'constant'),
  );
  return isTextType(type) && isTextType(nonConstantType)
    ? nonConstantType
    : type;
}

/** Returns whether a value that is one of `alternatives` is an amount in some rows and can be text in others. */
export function isCurrencyOrText(
  alternatives: Pick<BoundExpression, 'type' | 'isCurrencyOrText'>[],
): boolean {
  const types = alternatives.flatMap<ValueType>(alternative =>
    alternative.isCurrencyOrText ? ['currency', 'text'] : alternative.type,
  );
  return (
    types.includes('currency') &&
    types.some(type => isTextType(type) || type === 'unknown')
  );
}

/** Gives a type to the expression that `createExpression` builds, whose value is one of `results`. */
export function createChoice(
  results: BoundExpression[],
  createExpression: (
    results: BoundExpression[],
    type: ValueType,
  ) => BoundExpression,
): BoundExpression {
  const hasNumber = results.some(result => isNumericType(result.type));
  const hasDateTime = results.some(result => result.type === 'datetime');
  const values = results.map(result => {
    if (hasDateTime && result.type === 'unknown') {
      return coerceToText(result);
    }
    return hasNumber && result.type === 'bool'
      ? coerceToNumber(result)
      : result;
  });
  const type = getResultType(values);
  return type === 'number' && values.some(canBeInteger)
    ? fromTagged(createExpression(values.map(toTagged), 'unknown'))
    : {
        ...createExpression(values, type),
        isCurrencyOrText: isCurrencyOrText(values),
      };
}

/** `results` has one value for each condition, then the fallback. */
export function createCase(
  conditions: BoundExpression[],
  results: BoundExpression[],
  type: ValueType,
): BoundExpression {
  const branches = conditions.flatMap((condition, index) => [
    condition,
    results[index],
  ]);
  return {
    kind: 'case',
    args: [...branches, results[conditions.length]],
    type,
  };
}

export function bindCase(
  { operand, branches, fallback }: ExpressionOf<'case'>,
  scope: Scope,
): BoundExpression {
  const boundResults = [
    ...branches.map(branch => bindExpression(branch.result, scope)),
    fallback === null ? NULL_CONSTANT : bindExpression(fallback, scope),
  ];
  return createChoice(boundResults, (results, type) => {
    if (operand === null) {
      return createCase(
        branches.map(branch => bindCondition(branch.condition, scope)),
        results,
        type,
      );
    }
    return evaluateOnce(bindExpression(operand, scope), value => {
      const conditions = branches.map(branch =>
        createComparison('===', value, bindExpression(branch.condition, scope)),
      );
      return createCase(conditions, results, type);
    });
  });
}
