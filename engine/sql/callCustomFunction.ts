import { EngineError } from '../protocol/EngineError';
import type { Catalog, JsonValue } from '../protocol/schema';
import { type ExecutionMonitor, NULL_MONITOR } from './ExecutionMonitor';
import {
  linkCustomFunctions,
  validateFunctionSyntax,
} from './javascript/customFunctions';
import { monitorUserCall } from './javascript/userCalls';
import { createResultConverter } from './javascript/valueConversion';
import { findByName } from './names';
import { SqlError } from './SqlError';

/** Calls one custom function outside a statement, and converts its result as a statement would. */
export function callCustomFunction(
  catalog: Catalog,
  name: string,
  args: JsonValue[],
  monitor: ExecutionMonitor = NULL_MONITOR,
): JsonValue {
  const definition = findByName(catalog.functions, name);
  if (definition === undefined) {
    throw new EngineError('unknown_name', `Unknown function "${name}".`);
  }
  validateFunctionSyntax(definition);
  const customFunction = linkCustomFunctions(catalog.functions).get(
    definition.name,
  )!;
  const site = { label: `${definition.name}()`, offset: 0 };
  try {
    const result = monitorUserCall(monitor, site, customFunction)(...args);
    return createResultConverter(monitor, site)(result);
  } catch (error) {
    throw error instanceof SqlError
      ? new EngineError(error.code, error.message)
      : error;
  }
}
