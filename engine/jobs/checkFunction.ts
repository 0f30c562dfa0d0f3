import * as acorn from 'acorn';
import { EngineError } from '../protocol/EngineError';
import type { FunctionProblem } from '../protocol/jobs';
import type { FunctionDefinition } from '../protocol/schema';
import { isReservedFunctionName } from '../sql/functions/builtInFunctions';
import { validateFunctionSyntax } from '../sql/javascript/customFunctions';
import { ECMA_VERSION } from '../sql/javascript/syntax';
import { RESERVED_WORDS } from '../sql/parser/keywords';
import { STANDARD_GLOBAL_NAMES } from './realm/standardGlobals';

const IDENTIFIER = /^[\p{L}_][\p{L}\d_]*$/u;

/** Returns why `name` cannot name a function or a parameter, or null if it can. */
function describeInvalidName(name: string): string | null {
  if (!IDENTIFIER.test(name)) {
    return 'Use letters, digits and underscores, starting with a letter.';
  }
  try {
    acorn.parse(`let ${name}`, {
      ecmaVersion: ECMA_VERSION,
      sourceType: 'module',
    });
    return null;
  } catch {
    return `"${name}" is a reserved word in JavaScript.`;
  }
}

function checkName(name: string): FunctionProblem | null {
  const isBuiltIn =
    isReservedFunctionName(name) ||
    RESERVED_WORDS.has(name.toUpperCase()) ||
    STANDARD_GLOBAL_NAMES.includes(name);
  const message = isBuiltIn
    ? `"${name}" is a built-in name.`
    : describeInvalidName(name);
  return message ? { field: 'name', message } : null;
}

function checkParameters(params: string[]): FunctionProblem | null {
  const message = params
    .map((name, index) =>
      params.indexOf(name) < index
        ? `"${name}" is listed twice.`
        : describeInvalidName(name),
    )
    .find(Boolean);
  return message ? { field: 'params', message } : null;
}

function checkBody(definition: FunctionDefinition): FunctionProblem | null {
  if (definition.body.trim() === '') {
    return { field: 'body', message: 'Write the body of the function.' };
  }
  try {
    validateFunctionSyntax(definition);
    return null;
  } catch (error) {
    if (!(error instanceof EngineError)) {
      throw error;
    }
    return { field: 'body', message: error.message, line: error.position.line };
  }
}

/** Returns the first problem of `definition`, without running it. */
export function checkFunction(
  definition: FunctionDefinition,
): FunctionProblem | null {
  return (
    checkName(definition.name) ??
    checkParameters(definition.params) ??
    checkBody(definition)
  );
}
