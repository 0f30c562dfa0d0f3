import { EngineError } from '../protocol/EngineError';
import type { ValidationFailure, ValidationRequest } from '../protocol/jobs';
import { toUserValue, type ExecutionMonitor } from '../sql';
import {
  compileFunction,
  describeThrownValue,
  type UserFunction,
} from '../sql/javascript/userCalls';

function compileValidator(source: string): UserFunction {
  const expression = source.trimEnd().replace(/;$/, '');
  try {
    return compileFunction(['value'], `return (${expression}\n);`);
  } catch (error) {
    throw new EngineError(
      'syntax_error',
      `The validator is not a JavaScript expression: ${describeThrownValue(error)}`,
    );
  }
}

export function validateValues(
  { validator, baseType, values }: ValidationRequest,
  monitor: ExecutionMonitor,
): ValidationFailure[] {
  const isValid = compileValidator(validator);
  return values.flatMap<ValidationFailure>((value, index) => {
    monitor.onProgress();
    try {
      return isValid(toUserValue(value, baseType)) === true
        ? []
        : { index, errorMessage: null };
    } catch (error) {
      return { index, errorMessage: describeThrownValue(error) };
    }
  });
}
