import type { RuntimeEnvironment } from '../RuntimeEnvironment';
import type { ValueType } from '../values/types';

/** A function that a plan calls. The planner converts each argument to its parameter's type. */
export type Implementation = (...args: never[]) => unknown;

export type ImplementationFactory = (
  environment: RuntimeEnvironment,
) => Implementation;

export type ParameterType =
  'text' | 'number' | 'int' | 'format' | 'formatArgument' | 'any';

export interface Signature {
  /** The last type also applies to any further arguments. */
  parameters: ParameterType[];
  /** Defaults to exactly one argument for each parameter. */
  argumentCount?: [min: number, max: number];
  /** `firstArgument` keeps the first argument's type. `currencyOrNumber` keeps it only if it is currency. */
  resultType: ValueType | 'firstArgument' | 'currencyOrNumber';
  /** Unless this is set, a NULL argument gives NULL without a call. */
  acceptsNull?: boolean;
  /** If set, a comparison converts its other operand to the result's type, as it does for a column. */
  hasAffinity?: boolean;
}

/** A pure function has `apply`. One that depends on the run has `link`, and is volatile if it varies within the run. */
export type ScalarFunction = Signature &
  (
    | { apply: Implementation }
    | { link: ImplementationFactory; isVolatile?: boolean }
  );
