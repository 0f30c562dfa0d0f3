import * as acorn from 'acorn';
import { EngineError } from '../../protocol/EngineError';
import type { FunctionDefinition } from '../../protocol/schema';
import { advancePosition } from '../positions';
import { describeSyntaxError, ECMA_VERSION, findReferences } from './syntax';
import { compileFunction, type UserFunction } from './userCalls';

function createSyntaxError(
  { name, body }: FunctionDefinition,
  message: string,
  bodyOffset: number,
): EngineError {
  return new EngineError(
    'syntax_error',
    `Function "${name}" has a syntax error: ${message}.`,
    advancePosition(
      { line: 1, column: 1 },
      body.slice(0, Math.max(0, bodyOffset)),
    ),
  );
}

/** Returns the syntax tree of the body, or throws an EngineError with a position in the body. */
export function parseFunctionBody(
  definition: FunctionDefinition,
): acorn.BlockStatement {
  const header = `'use strict'; function customFunction(${definition.params.join(', ')}) {`;
  const source = `${header}${definition.body}\n}`;
  let declaration: acorn.FunctionDeclaration;
  try {
    const program = acorn.parse(source, { ecmaVersion: ECMA_VERSION });
    declaration = program.body[1] as acorn.FunctionDeclaration;
  } catch (error) {
    const { message, offset } = describeSyntaxError(error);
    throw createSyntaxError(definition, message, offset - header.length);
  }
  if (declaration.end !== source.length) {
    throw createSyntaxError(
      definition,
      'Unexpected }',
      declaration.end - 1 - header.length,
    );
  }
  return declaration.body;
}

export function validateFunctionSyntax(definition: FunctionDefinition): void {
  parseFunctionBody(definition);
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

/** Compiles `definition`, and returns a function that creates an instance of it, given the other functions. */
export function compileCustomFunction(
  definition: FunctionDefinition,
  definitions: FunctionDefinition[],
): (functionsByName: Map<string, UserFunction>) => UserFunction {
  validateFunctionSyntax(definition);
  const calleeNames = findCallees(definition, definitions).map(
    callee => callee.name,
  );
  const createFunction = compileFunction(
    calleeNames,
    `return (function (${definition.params.join(', ')}) {${definition.body}\n});`,
  );
  return functionsByName =>
    createFunction(
      ...calleeNames.map(name => functionsByName.get(name)),
    ) as UserFunction;
}

/**
 * Returns callable functions by name. Each is compiled on its first call, so a syntax error in one
 * affects only its callers.
 */
export function linkCustomFunctions(
  definitions: FunctionDefinition[],
): Map<string, UserFunction> {
  const functionsByName = new Map<string, UserFunction>();
  for (const definition of definitions) {
    let compiledFunction: UserFunction | undefined;
    functionsByName.set(definition.name, (...args) => {
      compiledFunction ??= compileCustomFunction(
        definition,
        definitions,
      )(functionsByName);
      return compiledFunction(...args);
    });
  }
  return functionsByName;
}
