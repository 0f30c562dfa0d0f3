import { compileFunction, type UserFunction } from '../javascript/userCalls';
import type { BoundExpression } from '../planner/BoundExpression';
import { compareValues } from '../values/comparison';
import type { Row, Value } from '../values/types';
import type { ExecutionContext } from './ExecutionContext';
import { type CodeInput, generateCode } from './generateCode';
import { openSubquery } from './openSubquery';

interface CompiledCode {
  createEvaluator: UserFunction;
  inputs: CodeInput[];
}

/** Keeps the code of a cached plan, which the JavaScript runtime has by then optimized. */
const codeByExpression = new WeakMap<BoundExpression, CompiledCode>();

function getCompiledCode(expression: BoundExpression): CompiledCode {
  let code = codeByExpression.get(expression);
  if (code === undefined) {
    const { source, inputs } = generateCode(expression);
    code = {
      createEvaluator: compileFunction(
        ['rows', 'compareValues', 'inputs'],
        source,
      ),
      inputs,
    };
    codeByExpression.set(expression, code);
  }
  return code;
}

function linkInput(input: CodeInput, context: ExecutionContext): unknown {
  context.progress.countStep();
  switch (input.kind) {
    case 'constant':
      return input.value;
    case 'call':
      return input.apply;
    case 'runtimeCall':
      return input.link(context.environment);
    case 'subquery':
      return openSubquery(input, context);
  }
}

/** Returns a function that evaluates `expression` on the current rows of `context`. */
export function compileExpression(
  expression: BoundExpression,
  context: ExecutionContext,
): () => Value {
  if (expression.kind === 'constant') {
    const value = expression.value as Value;
    return () => value;
  }
  const { createEvaluator, inputs } = getCompiledCode(expression);
  const linkedInputs = inputs.map(input => linkInput(input, context));
  return createEvaluator(
    context.currentRows,
    compareValues,
    linkedInputs,
  ) as () => Value;
}

/** Compiles an expression that `createTuple` returned. */
export function compileTuple(
  tuple: BoundExpression,
  context: ExecutionContext,
): () => Row {
  return compileExpression(tuple, context) as () => Row;
}
