import { EngineError } from '../../protocol/EngineError';
import type { FunctionDefinition } from '../../protocol/schema';
import { NULL_MONITOR } from '../ExecutionMonitor';
import {
  compileCustomFunction,
  findCallees,
  parseFunctionBody,
} from '../javascript/customFunctions';
import { isFormula } from '../javascript/isFormula';
import { monitorUserCall } from '../javascript/userCalls';
import type { ExpressionOf } from '../parser/expressionNodes';
import { SqlError } from '../SqlError';
import { bindExpressions } from './bindExpression';
import { type BoundExpression, createRuntimeCall } from './BoundExpression';
import { fromJavaScriptValue, toJavaScriptValue } from './javascriptValues';
import type { Scope } from './Scope';

export interface PreparedFunction {
  createInstance: ReturnType<typeof compileCustomFunction>;
  /** False for a formula, because timing a call takes several times as long as evaluating one. */
  needsTiming: boolean;
}

/** Compiles `definition` and every custom function that it can call, which reports their syntax errors. */
function prepareFunction(
  definition: FunctionDefinition,
  offset: number,
  scope: Scope,
): PreparedFunction {
  const { preparedFunctionsByName, catalog } = scope.planner;
  let preparedFunction = preparedFunctionsByName.get(definition.name);
  if (preparedFunction !== undefined) {
    return preparedFunction;
  }
  try {
    preparedFunction = {
      createInstance: compileCustomFunction(definition, catalog.functions),
      needsTiming: !isFormula(parseFunctionBody(definition)),
    };
  } catch (error) {
    throw error instanceof EngineError
      ? new SqlError(error.code, error.message, offset)
      : error;
  }
  preparedFunctionsByName.set(definition.name, preparedFunction);
  findCallees(definition, catalog.functions).forEach(callee =>
    prepareFunction(callee, offset, scope),
  );
  return preparedFunction;
}

/** Binds a custom function as a JavaScript value, as in `tags.map(slugify)`. */
export function bindCustomFunctionValue(
  definition: FunctionDefinition,
  offset: number,
  scope: Scope,
): BoundExpression {
  const { name } = definition;
  prepareFunction(definition, offset, scope);
  const value = createRuntimeCall(
    ({ customFunctions }) =>
      () =>
        customFunctions.get(name),
    [],
    'unknown',
  );
  return fromJavaScriptValue(value, { label: name, offset });
}

export function bindCustomFunctionCall(
  definition: FunctionDefinition,
  node: ExpressionOf<'call'>,
  scope: Scope,
): BoundExpression {
  const { createInstance, needsTiming } = prepareFunction(
    definition,
    node.offset,
    scope,
  );
  const site = { label: `${definition.name}()`, offset: node.offset };
  const call = createRuntimeCall(
    ({ customFunctions, monitor }) =>
      monitorUserCall(
        needsTiming ? monitor : NULL_MONITOR,
        site,
        createInstance(customFunctions),
      ),
    bindExpressions(node.args, scope).map(toJavaScriptValue),
    'unknown',
    { acceptsNull: true },
  );
  return fromJavaScriptValue(call, site);
}
