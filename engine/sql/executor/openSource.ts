import { compileFunction, type UserFunction } from '../javascript/userCalls';
import type { BoundExpression } from '../planner/BoundExpression';
import type { SourceNode } from '../planner/planNodes';
import { compareValues } from '../values/comparison';
import type { Value } from '../values/types';
import {
  type ExecutionContext,
  NULL_ROW,
  type Pipeline,
} from './ExecutionContext';
import { CODE_PARAMETERS, type CodeInput, generateCode } from './generateCode';
import { openAggregate } from './openAggregate';
import { openDerivedTable } from './openDerivedTable';
import { openHashIndex } from './openHashIndex';
import { openSubquery } from './openSubquery';

interface Output {
  expression: BoundExpression;
  consume(value: Value): boolean;
}

interface CompiledCode {
  createPipeline: UserFunction;
  inputs: CodeInput[];
}

/** Keeps the code of cached plans, which the runtime has by then optimized. Each output has one source. */
const codeByOutput = new WeakMap<BoundExpression, CompiledCode>();

function getCompiledCode(
  source: SourceNode,
  outputs: BoundExpression[],
): CompiledCode {
  let compiledCode = codeByOutput.get(outputs[0]);
  if (compiledCode === undefined) {
    const { code, inputs } = generateCode(source, outputs);
    compiledCode = {
      createPipeline: compileFunction(CODE_PARAMETERS, code),
      inputs,
    };
    codeByOutput.set(outputs[0], compiledCode);
  }
  return compiledCode;
}

/** Returns what the generated code receives for `input` in this run. */
function linkInput(input: CodeInput, context: ExecutionContext): unknown {
  context.progress.countStep();
  switch (input.kind) {
    case 'constant':
      return input.value;
    case 'column': {
      const { rowIds, cellsByColumnId } = context.store.getTable(input.table);
      return input.columnId === null
        ? rowIds
        : cellsByColumnId.get(input.columnId);
    }
    case 'call':
      return input.apply;
    case 'runtimeCall':
      return input.link(context.environment);
    case 'subquery':
      return openSubquery(input, context);
    case 'scan':
      return context.store.getTable(input.table).rowIds.length;
    case 'lookup':
      return openHashIndex(input, context);
    case 'derivedTable':
      return openDerivedTable(input.query, input.slot, context);
    case 'aggregate':
      return openAggregate(input, context);
  }
}

/** Returns a pipeline that evaluates and consumes `outputs`, in order, for each row of `source`. */
export function openSource(
  source: SourceNode,
  context: ExecutionContext,
  ...outputs: Output[]
): Pipeline {
  const { createPipeline, inputs } = getCompiledCode(
    source,
    outputs.map(output => output.expression),
  );
  return createPipeline(
    inputs.map(input => linkInput(input, context)),
    context.currentRows,
    context.progress,
    outputs.map(output => output.consume),
    compareValues,
    NULL_ROW,
  ) as Pipeline;
}
