import * as acorn from 'acorn';
import { EngineError } from '../../protocol/EngineError';
import type { FunctionDefinition } from '../../protocol/schema';
import { advancePosition } from '../positions';
import { describeSyntaxError, ECMA_VERSION, findReferences } from './syntax';
import { compileFunction, type UserFunction } from './userCalls';

/** Throws an EngineError with a position in the body if `definition` does not parse. */
export function validateFunctionSyntax({
  name,
  params,
  body,
}: FunctionDefinition): void {
  const header = `(function (${params.join(', ')}) {`;
  try {
    acorn.parse(`${header}${body}\n})`, {
      ecmaVersion: ECMA_VERSION,
      sourceType: 'module',
    });
  } catch (error) {
    const { message, offset } = describeSyntaxError(error);
    throw new EngineError(
      'syntax_error',
      `Function "${name}" has a syntax error: ${message}.`,
      advancePosition(
        { line: 1, column: 1 },
        body.slice(0, Math.max(0, offset - header.length)),
      ),
    );
  }
}

/** Returns the functions among `definitions` that the body of `caller` refers to. */
export function findCallees(
  caller: FunctionDefinition,
  definitions: FunctionDefinition[],
): FunctionDefinition[] {
  const referencedNames = new Set(
    findReferences(caller.body).map(reference => reference.name),
  );
  return definitions.filter(definition => referencedNames.has(definition.name));
}

/**
 * Returns callable functions by name. Each is compiled on its first call, so a syntax error in one
 * affects only its callers.
 */
export function linkCustomFunctions(
  definitions: FunctionDefinition[],
): Map<string, UserFunction> {
  const functionsByName = new Map<string, UserFunction>();

  function compileDefinition(definition: FunctionDefinition): UserFunction {
    validateFunctionSyntax(definition);
    const calleeNames = findCallees(definition, definitions).map(
      callee => callee.name,
    );
    const createFunction = compileFunction(
      calleeNames,
      `return (function (${definition.params.join(', ')}) {${definition.body}\n});`,
    );
    return createFunction(
      ...calleeNames.map(name => functionsByName.get(name)),
    ) as UserFunction;
  }

  for (const definition of definitions) {
    let compiledFunction: UserFunction | undefined;
    functionsByName.set(definition.name, (...args) => {
      compiledFunction ??= compileDefinition(definition);
      return compiledFunction(...args);
    });
  }
  return functionsByName;
}
