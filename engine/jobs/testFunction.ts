import { EngineError } from '../protocol/EngineError';
import type { FunctionTestRequest } from '../protocol/jobs';
import type { JsonValue } from '../protocol/schema';
import { callCustomFunction, type ExecutionMonitor } from '../sql';
import {
  compileFunction,
  describeThrownValue,
} from '../sql/javascript/userCalls';

function evaluateArgument(source: string, index: number): JsonValue {
  try {
    return compileFunction([], `return (${source}\n);`)() as JsonValue;
  } catch (error) {
    throw new EngineError(
      'invalid_value',
      `Argument ${index + 1} is not a JavaScript value: ${describeThrownValue(error)}. Text needs straight quotes.`,
    );
  }
}

export function testFunction(
  { catalog, functionName, argumentSources }: FunctionTestRequest,
  monitor: ExecutionMonitor,
): JsonValue {
  return callCustomFunction(
    catalog,
    functionName,
    argumentSources.map(evaluateArgument),
    monitor,
  );
}
