import { checkNumber } from '../values/arithmetic';
import {
  compareValues,
  type ComparisonKey,
  toComparisonKey,
} from '../values/comparison';
import { addDecimals, divideDecimals } from '../values/decimals';
import type { Value, ValueType } from '../values/types';
import type { Signature } from './ScalarFunction';

/** The state of one aggregate for one group. It receives only non-NULL values. */
export interface Accumulator<Input = Value> {
  /** Returns true if `value` is the new minimum or maximum, whose row then represents the group. */
  addValue(value: Input, separator?: Value): boolean | void;
  getResult(): Value;
}

export interface AggregateFunction extends Signature {
  createAccumulator(argumentType: ValueType): Accumulator;
}

class CountAccumulator implements Accumulator {
  private count = 0;

  addValue(): void {
    this.count++;
  }

  getResult(): Value {
    return this.count;
  }
}

type SumResult = (sum: number, count: number) => Value;

/** Uses Kahan-Babuska summation, as SQLite does, so that rounding errors do not accumulate. */
class RealSumAccumulator implements Accumulator<number> {
  private sum = 0;
  private compensation = 0;
  private count = 0;

  constructor(private readonly computeResult: SumResult) {}

  addValue(value: number): void {
    const nextSum = this.sum + value;
    this.compensation +=
      Math.abs(this.sum) > Math.abs(value)
        ? this.sum - nextSum + value
        : value - nextSum + this.sum;
    this.sum = nextSum;
    this.count++;
  }

  getResult(): Value {
    return this.computeResult(
      checkNumber(this.sum + this.compensation),
      this.count,
    );
  }
}

class DecimalSumAccumulator implements Accumulator<number> {
  private sum = 0;
  private count = 0;

  constructor(private readonly computeResult: SumResult) {}

  addValue(value: number): void {
    this.sum = addDecimals(this.sum, value);
    this.count++;
  }

  getResult(): Value {
    return this.computeResult(this.sum, this.count);
  }
}

class ExtremumAccumulator implements Accumulator {
  private extremum: Value = null;

  /** `direction` is 1 for the maximum and -1 for the minimum. */
  constructor(private readonly direction: 1 | -1) {}

  addValue(value: Value): boolean {
    const isExtremum =
      this.extremum === null ||
      this.direction * compareValues(value, this.extremum) > 0;
    if (isExtremum) {
      this.extremum = value;
    }
    return isExtremum;
  }

  getResult(): Value {
    return this.extremum;
  }
}

class ConcatenationAccumulator implements Accumulator<string> {
  private text: string | null = null;

  addValue(value: string, separator: Value = ','): void {
    this.text =
      this.text === null ? value : `${this.text}${separator ?? ''}${value}`;
  }

  getResult(): Value {
    return this.text;
  }
}

/** Passes each distinct value to `accumulator` once. */
export class DistinctAccumulator implements Accumulator {
  private readonly seenKeys = new Set<ComparisonKey>();

  constructor(private readonly accumulator: Accumulator) {}

  addValue(value: Value, separator?: Value): boolean | void {
    const key = toComparisonKey(value);
    if (!this.seenKeys.has(key)) {
      this.seenKeys.add(key);
      return this.accumulator.addValue(value, separator);
    }
  }

  getResult(): Value {
    return this.accumulator.getResult();
  }
}

function defineSum(
  resultType: Signature['resultType'],
  computeResult: SumResult,
  computeDecimalResult = computeResult,
): AggregateFunction {
  return {
    parameters: ['number'],
    resultType,
    createAccumulator: type =>
      type === 'currency'
        ? new DecimalSumAccumulator(computeDecimalResult)
        : new RealSumAccumulator(computeResult),
  };
}

const GROUP_CONCAT: AggregateFunction = {
  parameters: ['text'],
  argumentCount: [1, 2],
  resultType: 'text',
  createAccumulator: () => new ConcatenationAccumulator(),
};

export const AGGREGATE_FUNCTIONS: Record<string, AggregateFunction> = {
  COUNT: {
    parameters: ['any'],
    argumentCount: [0, 1],
    resultType: 'int',
    createAccumulator: () => new CountAccumulator(),
  },
  SUM: defineSum('firstArgument', (sum, count) => (count === 0 ? null : sum)),
  TOTAL: defineSum('currencyOrNumber', sum => sum),
  AVG: defineSum(
    'currencyOrNumber',
    (sum, count) => (count === 0 ? null : sum / count),
    divideDecimals,
  ),
  MIN: {
    parameters: ['any'],
    resultType: 'firstArgument',
    createAccumulator: () => new ExtremumAccumulator(-1),
  },
  MAX: {
    parameters: ['any'],
    resultType: 'firstArgument',
    createAccumulator: () => new ExtremumAccumulator(1),
  },
  GROUP_CONCAT,
  STRING_AGG: GROUP_CONCAT,
};
