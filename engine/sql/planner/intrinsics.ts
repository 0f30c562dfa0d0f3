import type { IntrinsicName } from '../functions/builtInFunctions';
import { compareValues } from '../values/comparison';
import { isNumericType, unifyTypes, type Value } from '../values/types';
import { createCase, createChoice, isCurrencyOrText } from './bindConditional';
import {
  type BoundExpression,
  createCall,
  evaluateOnce,
  NULL_CONSTANT,
} from './BoundExpression';
import { coerceToBoolean } from './coercions';
import { convertOperand, createComparison } from './comparisonOperands';
import { fromTagged, toTagged } from './mixedNumbers';

interface Intrinsic {
  argumentCount: [min: number, max: number];
  expand: (args: BoundExpression[]) => BoundExpression;
}

function expandCoalesce(values: BoundExpression[]): BoundExpression {
  return createChoice(values, (args, type) => ({
    kind: 'coalesce',
    args,
    type,
  }));
}

function expandIf([
  condition,
  result,
  fallback = NULL_CONSTANT,
]: BoundExpression[]): BoundExpression {
  return createChoice([result, fallback], (results, type) =>
    createCase([coerceToBoolean(condition)], results, type),
  );
}

function expandNullIf([first, second]: BoundExpression[]): BoundExpression {
  return createChoice([first], ([result], type) =>
    evaluateOnce(result, value => {
      const comparedValue =
        first.taggedValue === undefined ? value : fromTagged(value);
      const isEqual = createComparison(
        '===',
        { ...comparedValue, hasAffinity: false },
        { ...second, hasAffinity: false },
      );
      return createCase([isEqual], [NULL_CONSTANT, value], type);
    }),
  );
}

/** `direction` is 1 for the greatest value and -1 for the least. */
function defineExtremum(direction: 1 | -1): Intrinsic {
  const findExtremum = (...values: Value[]) =>
    values.reduce((extremum, value) =>
      direction * compareValues(value, extremum) > 0 ? value : extremum,
    );
  return {
    argumentCount: [2, Infinity],
    expand(args) {
      const dateTime = args.find(argument => argument.type === 'datetime');
      if (dateTime) {
        const times = args.map(argument => convertOperand(argument, dateTime));
        return createCall(findExtremum, times, 'datetime');
      }
      const type = args.map(argument => argument.type).reduce(unifyTypes);
      return {
        ...createCall(findExtremum, args, type),
        isCurrencyOrText: isCurrencyOrText(args),
      };
    },
  };
}

/** Returns SQLite's name for the storage class of a value. */
function expandTypeOf([argument]: BoundExpression[]): BoundExpression {
  const getStorageClass = (value: Value | bigint): string => {
    if (typeof value === 'number') {
      return isNumericType(argument.type) || !Number.isInteger(value)
        ? 'real'
        : 'integer';
    }
    if (typeof value === 'bigint' || typeof value === 'boolean') {
      return 'integer';
    }
    return value === null ? 'null' : 'text';
  };
  return createCall(getStorageClass, [toTagged(argument)], 'text', {
    acceptsNull: true,
  });
}

export const INTRINSICS: Record<IntrinsicName, Intrinsic> = {
  COALESCE: { argumentCount: [2, Infinity], expand: expandCoalesce },
  IFNULL: { argumentCount: [2, 2], expand: expandCoalesce },
  NULLIF: { argumentCount: [2, 2], expand: expandNullIf },
  IIF: { argumentCount: [2, 3], expand: expandIf },
  IF: { argumentCount: [2, 3], expand: expandIf },
  GREATEST: defineExtremum(1),
  LEAST: defineExtremum(-1),
  TYPEOF: { argumentCount: [1, 1], expand: expandTypeOf },
};
