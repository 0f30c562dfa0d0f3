import type { TableSchema } from '../../protocol/schema';
import type {
  Implementation,
  ImplementationFactory,
} from '../functions/ScalarFunction';
import { toComparisonKey } from '../values/comparison';
import type { ValueType } from '../values/types';
import type { QueryPlan } from './planNodes';

export type RelationalOperator = '===' | '!==' | '<' | '<=' | '>' | '>=';

type Operation =
  | { kind: 'constant'; value: unknown }
  // Reads the current row of a stored table. A `columnId` of null reads the row's id.
  | {
      kind: 'column';
      slot: number;
      table: TableSchema;
      columnId: string | null;
    }
  // Reads the current row of a derived table, or an aggregate state of the current group.
  | { kind: 'cell'; slot: number; index: number }
  | { kind: 'call'; apply: Implementation; acceptsNull: boolean }
  | { kind: 'runtimeCall'; link: ImplementationFactory; acceptsNull: boolean }
  // `isPrimitive` means that the operands are both numbers, both strings or both booleans.
  | { kind: 'compare'; operator: RelationalOperator; isPrimitive: boolean }
  // The arguments of `case` are condition and result pairs, then the fallback.
  | { kind: 'and' | 'or' | 'case' | 'coalesce' | 'tuple' }
  // Evaluates every argument, and gives the value of the last.
  | { kind: 'sequence' }
  // Evaluates its second argument with `variable` set to its first.
  | { kind: 'let'; variable: symbol }
  | { kind: 'variable'; variable: symbol }
  // The argument of `in` is its left operand. That of other modes, if any, is a key to memoize by.
  | { kind: 'subquery'; mode: 'scalar' | 'exists' | 'in'; query: QueryPlan };

/** An expression whose names are resolved and whose implicit conversions are explicit. */
export type BoundExpression = Operation & {
  type: ValueType;
  args: BoundExpression[];
  /** Set for columns and casts: a comparison converts the other operand to this one's type. */
  hasAffinity?: boolean;
  /** Set for a mix of currency and text, such as `COALESCE(price, 'Free')`, whose type is `unknown`. */
  isCurrencyOrText?: boolean;
  /** The result of a JavaScript call before its conversion to a SQL value. */
  javascriptValue?: BoundExpression;
  /** The same number with integers as BigInt: see mixedNumbers.ts. */
  taggedValue?: BoundExpression;
};

export function createConstant(
  value: unknown,
  type: ValueType,
): BoundExpression {
  return { kind: 'constant', value, type, args: [] };
}

export const NULL_CONSTANT = createConstant(null, 'null');

export function createCell(
  slot: number,
  index: number,
  type: ValueType,
): BoundExpression {
  return { kind: 'cell', slot, index, type, args: [] };
}

/** Returns the values of `expressions` if all are constants, and null otherwise. */
export function getConstantValues(
  expressions: BoundExpression[],
): unknown[] | null {
  return expressions.every(expression => expression.kind === 'constant')
    ? expressions.map(constant => constant.value)
    : null;
}

/**
 * Returns a call of the pure function `apply`, or its result if `args` are constants.
 * Unless `acceptsNull` is set, a NULL argument gives NULL without a call.
 */
export function createCall(
  apply: Implementation,
  args: BoundExpression[],
  type: ValueType,
  { acceptsNull = false } = {},
): BoundExpression {
  const values = getConstantValues(args);
  if (values === null) {
    return { kind: 'call', apply, args, type, acceptsNull };
  }
  return createConstant(
    acceptsNull || !values.includes(null)
      ? Reflect.apply(apply, undefined, values)
      : null,
    type,
  );
}

/** Returns a call of the function that `link` creates for each run of the statement. */
export function createRuntimeCall(
  link: ImplementationFactory,
  args: BoundExpression[],
  type: ValueType,
  { acceptsNull = false } = {},
): BoundExpression {
  return { kind: 'runtimeCall', link, args, type, acceptsNull };
}

/** Returns an expression that evaluates to the array of the values of `args`. */
export function createTuple(args: BoundExpression[]): BoundExpression {
  const values = getConstantValues(args);
  return values === null
    ? { kind: 'tuple', args, type: 'unknown' }
    : createConstant(values, 'unknown');
}

/** Returns a hash key for `values`: a primitive for up to one value, and a tuple for more. */
export function createKey(values: BoundExpression[]): BoundExpression {
  if (values.length > 1) {
    return createTuple(values);
  }
  return values.length === 0
    ? createConstant(0, 'int')
    : createCall(toComparisonKey, values, 'unknown');
}

export function createLogical(
  kind: 'and' | 'or',
  conditions: BoundExpression[],
): BoundExpression {
  return { kind, args: conditions, type: 'bool' };
}

/** Lets the expression that `createBody` returns use `value` several times but evaluate it once. */
export function evaluateOnce(
  value: BoundExpression,
  createBody: (reference: BoundExpression) => BoundExpression,
): BoundExpression {
  if (value.kind === 'constant') {
    return createBody(value);
  }
  const variable = Symbol('variable');
  const { type, hasAffinity } = value;
  const body = createBody({
    kind: 'variable',
    variable,
    type,
    hasAffinity,
    args: [],
  });
  return { kind: 'let', variable, type: body.type, args: [value, body] };
}

/** Returns the slots whose current rows `expression` reads, with repetitions. */
export function getSlots(expression: BoundExpression): number[] {
  const argumentSlots = expression.args.flatMap(getSlots);
  switch (expression.kind) {
    case 'column':
    case 'cell':
      return [expression.slot];
    case 'subquery':
      return [
        ...argumentSlots,
        ...expression.query.outerValues.flatMap(getSlots),
      ];
    default:
      return argumentSlots;
  }
}
