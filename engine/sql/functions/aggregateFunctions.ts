import { checkNumber } from '../values/arithmetic';
import {
  compareValues,
  type ComparisonKey,
  toComparisonKey,
} from '../values/comparison';
import { addDecimals, divideDecimals } from '../values/decimals';
import type { Value, ValueType } from '../values/types';
import type { Signature } from './ScalarFunction';

/** What one aggregate call has accumulated for one group. Each function uses the fields that it needs. */
export class AggregateState {
  count = 0;
  sum = 0;
  /** The rounding error of `sum`. */
  compensation = 0;
  value: Value = null;
  seenKeys: Set<ComparisonKey> | null = null;
}

export interface Accumulator {
  /** Receives each non-NULL value. MIN and MAX return whether it is their new result. */
  addValue(
    state: AggregateState,
    value: Value,
    separator?: string,
  ): boolean | void;
  getResult(state: AggregateState): Value;
}

export interface AggregateFunction extends Signature {
  getAccumulator(argumentType: ValueType): Accumulator;
  /** As in SQLite, the row with the minimum or maximum supplies the columns that are not aggregated. */
  selectsRow?: boolean;
}

/** Implements DISTINCT by replacing a repeated value with NULL, which aggregates ignore. */
export function discardRepeatedValue(
  state: AggregateState,
  value: Value,
): Value {
  state.seenKeys ??= new Set();
  const previousSize = state.seenKeys.size;
  return state.seenKeys.add(toComparisonKey(value)).size > previousSize
    ? value
    : null;
}

function incrementCount(state: AggregateState): void {
  state.count++;
}

/** Uses Kahan-Babuska summation, as SQLite does, so that rounding errors do not accumulate. */
function addReal(state: AggregateState, value: number): void {
  const { sum } = state;
  state.sum += value;
  state.compensation +=
    Math.abs(sum) > Math.abs(value)
      ? sum - state.sum + value
      : value - state.sum + sum;
  state.count++;
}

function addDecimal(state: AggregateState, value: number): void {
  state.sum = addDecimals(state.sum, value);
  state.count++;
}

function appendText(
  state: AggregateState,
  text: string,
  separator = ',',
): void {
  state.value = state.value === null ? text : state.value + separator + text;
}

function getStateValue(state: AggregateState): Value {
  return state.value;
}

function defineSum(
  resultType: Signature['resultType'],
  computeResult: (sum: number, count: number) => Value,
  computeDecimalResult = computeResult,
): AggregateFunction {
  return {
    parameters: ['number'],
    resultType,
    getAccumulator: type =>
      type === 'currency'
        ? {
            addValue: addDecimal,
            getResult: ({ sum, count }) => computeDecimalResult(sum, count),
          }
        : {
            addValue: addReal,
            getResult: ({ sum, compensation, count }) =>
              computeResult(checkNumber(sum + compensation), count),
          },
  };
}

/** `direction` is 1 for the maximum and -1 for the minimum. */
function defineExtremum(direction: 1 | -1): AggregateFunction {
  function addValue(state: AggregateState, value: Value): boolean {
    const isExtremum =
      state.value === null || direction * compareValues(value, state.value) > 0;
    if (isExtremum) {
      state.value = value;
    }
    return isExtremum;
  }
  return {
    parameters: ['any'],
    resultType: 'firstArgument',
    selectsRow: true,
    getAccumulator: () => ({ addValue, getResult: getStateValue }),
  };
}

const GROUP_CONCAT: AggregateFunction = {
  parameters: ['text'],
  argumentCount: [1, 2],
  resultType: 'text',
  getAccumulator: () => ({ addValue: appendText, getResult: getStateValue }),
};

export const AGGREGATE_FUNCTIONS: Record<string, AggregateFunction> = {
  COUNT: {
    parameters: ['any'],
    argumentCount: [0, 1],
    resultType: 'int',
    getAccumulator: () => ({
      addValue: incrementCount,
      getResult: state => state.count,
    }),
  },
  SUM: defineSum('firstArgument', (sum, count) => (count === 0 ? null : sum)),
  TOTAL: defineSum('currencyOrNumber', sum => sum),
  AVG: defineSum(
    'currencyOrNumber',
    (sum, count) => (count === 0 ? null : sum / count),
    divideDecimals,
  ),
  MIN: defineExtremum(-1),
  MAX: defineExtremum(1),
  GROUP_CONCAT,
  STRING_AGG: GROUP_CONCAT,
};
