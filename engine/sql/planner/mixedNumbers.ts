import { type BoundExpression, createCall } from './BoundExpression';

/*
 * `COALESCE(stock, 0.5)` is an integer in some rows and a real number in others, so whether a
 * division truncates is known only at run time. Such an expression also has a tagged form, in which
 * integers are BigInt values. Arithmetic on it uses that form.
 */

type TaggedNumber = bigint | number;

export function canBeInteger(expression: BoundExpression): boolean {
  return expression.type === 'int' || expression.taggedValue !== undefined;
}

export function toTagged(expression: BoundExpression): BoundExpression {
  return expression.type === 'int'
    ? createCall(BigInt, [expression], 'unknown')
    : (expression.taggedValue ?? expression);
}

export function fromTagged(taggedValue: BoundExpression): BoundExpression {
  return { ...createCall(Number, [taggedValue], 'number'), taggedValue };
}

type NumericOperation = (...operands: number[]) => number | null;

/** Calls `integerOperation` for rows in which all operands are integers, and `realOperation` for others. */
export function createMixedCall(
  integerOperation: NumericOperation,
  realOperation: NumericOperation,
  operands: BoundExpression[],
): BoundExpression {
  const applyTagged = (...values: TaggedNumber[]): TaggedNumber | null => {
    if (values.some(value => typeof value === 'number')) {
      return realOperation(...values.map(Number));
    }
    const result = integerOperation(...values.map(Number));
    return result === null ? null : BigInt(result);
  };
  return fromTagged(createCall(applyTagged, operands.map(toTagged), 'unknown'));
}
