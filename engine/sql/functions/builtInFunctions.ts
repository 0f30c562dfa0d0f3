import { AGGREGATE_FUNCTIONS } from './aggregateFunctions';
import { DATE_FUNCTIONS } from './dateFunctions';
import { NUMBER_FUNCTIONS } from './numberFunctions';
import type { ScalarFunction } from './ScalarFunction';
import { TEXT_FUNCTIONS } from './textFunctions';

export const SCALAR_FUNCTIONS: Record<string, ScalarFunction> = {
  ...NUMBER_FUNCTIONS,
  ...TEXT_FUNCTIONS,
  ...DATE_FUNCTIONS,
};

/** Functions that the planner expands itself, because they are lazy or depend on argument types. */
const INTRINSIC_NAMES = [
  'COALESCE',
  'IFNULL',
  'NULLIF',
  'IIF',
  'IF',
  'GREATEST',
  'LEAST',
  'TYPEOF',
] as const;

export type IntrinsicName = (typeof INTRINSIC_NAMES)[number];

export const BUILT_IN_FUNCTION_NAMES = [
  ...Object.keys(AGGREGATE_FUNCTIONS),
  ...Object.keys(SCALAR_FUNCTIONS),
  ...INTRINSIC_NAMES,
];

export function isIntrinsicName(
  upperCaseName: string,
): upperCaseName is IntrinsicName {
  return INTRINSIC_NAMES.some(name => name === upperCaseName);
}

/** Returns whether `name` is a standard aggregate, which a custom function must not replace. */
export function isReservedFunctionName(name: string): boolean {
  return ['COUNT', 'SUM', 'AVG', 'MIN', 'MAX', 'GROUP_CONCAT'].includes(
    name.toUpperCase(),
  );
}

export function isBuiltInFunction(name: string): boolean {
  return BUILT_IN_FUNCTION_NAMES.includes(name.toUpperCase());
}
