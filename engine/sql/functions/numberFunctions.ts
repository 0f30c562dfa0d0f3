import { checkNumber } from '../values/arithmetic';
import { DECIMAL_OPERATIONS, roundDecimal } from '../values/decimals';
import type { ScalarFunction } from './ScalarFunction';

/** Maps results outside a function's domain, such as the square root of -1, to NULL. */
function toFiniteOrNull(value: number): number | null {
  return Number.isFinite(value) ? checkNumber(value) : null;
}

function defineUnary(
  compute: (value: number) => number,
  resultType: ScalarFunction['resultType'] = 'number',
): ScalarFunction {
  return {
    parameters: ['number'],
    resultType,
    apply: (value: number) => toFiniteOrNull(compute(value)),
  };
}

const POWER: ScalarFunction = {
  parameters: ['number', 'number'],
  resultType: 'number',
  apply: (base: number, exponent: number) => toFiniteOrNull(base ** exponent),
};

export const NUMBER_FUNCTIONS: Record<string, ScalarFunction> = {
  ABS: defineUnary(Math.abs, 'firstArgument'),
  CEIL: defineUnary(Math.ceil, 'firstArgument'),
  CEILING: defineUnary(Math.ceil, 'firstArgument'),
  FLOOR: defineUnary(Math.floor, 'firstArgument'),
  TRUNC: defineUnary(Math.trunc, 'firstArgument'),
  SIGN: defineUnary(Math.sign, 'int'),
  SQRT: defineUnary(Math.sqrt),
  EXP: defineUnary(Math.exp),
  LN: defineUnary(Math.log),
  LOG: defineUnary(Math.log10),
  LOG10: defineUnary(Math.log10),
  LOG2: defineUnary(Math.log2),
  POW: POWER,
  POWER,
  MOD: {
    parameters: ['number', 'number'],
    resultType: 'number',
    apply: DECIMAL_OPERATIONS['%'],
  },
  PI: { parameters: [], resultType: 'number', apply: () => Math.PI },
  ROUND: {
    parameters: ['number', 'int'],
    argumentCount: [1, 2],
    resultType: 'currencyOrNumber',
    apply: roundDecimal,
  },
  RANDOM: {
    parameters: [],
    resultType: 'int',
    isVolatile: true,
    link: () => () => Math.floor((Math.random() - 0.5) * 2 ** 48),
  },
};
