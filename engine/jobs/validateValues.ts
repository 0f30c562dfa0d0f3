import { EngineError } from '../protocol/EngineError';
import type { ValidationFailure, ValidationRequest } from '../protocol/jobs';
import { describeException } from './describeException';

const MINOR_UNITS_PER_MAJOR_UNIT = 100;

type Validator = (value: unknown) => unknown;

function compileValidator(source: string): Validator {
  try {
    // eslint-disable-next-line no-new-func -- Jobs run in a sandbox, to run user code.
    return new Function(
      'value',
      `'use strict'; return (${source.trimEnd().replace(/;$/, '')}\n);`,
    ) as Validator;
  } catch (error) {
    throw new EngineError(
      'syntax_error',
      `The validator is not a JavaScript expression: ${describeException(error)}`,
    );
  }
}

export function validateValues(
  { validator, baseType, values }: ValidationRequest,
  heartbeat: () => void,
): ValidationFailure[] {
  const isValid = compileValidator(validator);
  return values.flatMap<ValidationFailure>((value, index) => {
    const userValue =
      baseType === 'currency' && typeof value === 'number'
        ? value / MINOR_UNITS_PER_MAJOR_UNIT
        : value;
    heartbeat();
    try {
      return isValid(userValue) === true ? [] : { index, errorMessage: null };
    } catch (error) {
      return { index, errorMessage: describeException(error) };
    }
  });
}
