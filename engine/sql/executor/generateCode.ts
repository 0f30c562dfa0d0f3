import type { BoundExpression } from '../planner/BoundExpression';

/** The expressions whose constant, function or subquery the code receives as `input0`, `input1`, ... */
export type CodeInput = Extract<
  BoundExpression,
  { kind: 'constant' | 'call' | 'runtimeCall' | 'subquery' }
>;

export interface GeneratedCode {
  /** The body of a function of `rows`, `compareValues` and `inputs` that returns the evaluator. */
  source: string;
  inputs: CodeInput[];
}

/**
 * Translates `root` to JavaScript. The source consists only of the fixed text below and integer
 * indexes: no name or value from the statement is ever part of it.
 */
export function generateCode(root: BoundExpression): GeneratedCode {
  const inputs: CodeInput[] = [];
  const temporaries: string[] = [];
  const temporariesByVariable = new Map<symbol, string>();

  function addInput(node: CodeInput): string {
    inputs.push(node);
    return `input${inputs.length - 1}`;
  }

  function addTemporary(): string {
    const name = `value${temporaries.length}`;
    temporaries.push(name);
    return name;
  }

  /** Evaluates `args` in order, and stops at the first that equals `result` to give that result. */
  function emitShortCircuit(
    args: BoundExpression[],
    result: string,
    emitOtherwise: (values: string[]) => string,
  ): string {
    const values = args.map(addTemporary);
    const tests = args.map(
      (argument, index) =>
        `(${values[index]} = ${emit(argument)}) === ${result}`,
    );
    return tests.length === 0
      ? emitOtherwise([])
      : `(${tests.join(' || ')} ? ${result} : ${emitOtherwise(values)})`;
  }

  function emitLogical(
    args: BoundExpression[],
    decidingValue: boolean,
  ): string {
    return emitShortCircuit(args, String(decidingValue), values => {
      const hasNull = values.map(value => `${value} === null`).join(' || ');
      return `${hasNull} ? null : ${!decidingValue}`;
    });
  }

  function emit(node: BoundExpression): string {
    const { args } = node;
    switch (node.kind) {
      case 'constant':
        return addInput(node);
      case 'cell':
        return `rows[${node.slot}][${node.index}]`;
      case 'subquery':
        return `${addInput(node)}(${args.map(emit).join(', ')})`;
      case 'call':
      case 'runtimeCall': {
        const emitCall = (values: string[]) =>
          `${addInput(node)}(${values.join(', ')})`;
        return node.acceptsNull
          ? emitCall(args.map(emit))
          : emitShortCircuit(args, 'null', emitCall);
      }
      case 'compare':
        return emitShortCircuit(args, 'null', ([left, right]) =>
          node.isPrimitive
            ? `${left} ${node.operator} ${right}`
            : `compareValues(${left}, ${right}) ${node.operator} 0`,
        );
      case 'and':
        return emitLogical(args, false);
      case 'or':
        return emitLogical(args, true);
      case 'case':
        return `(${args.map(emit).reduce((code, part, index) => `${code} ${index % 2 === 1 ? '?' : ':'} ${part}`)})`;
      case 'coalesce':
        return `(${args.map(emit).join(' ?? ')})`;
      case 'tuple':
        return `[${args.map(emit).join(', ')}]`;
      case 'let': {
        const temporary = addTemporary();
        temporariesByVariable.set(node.variable, temporary);
        return `(${temporary} = ${emit(args[0])}, ${emit(args[1])})`;
      }
      case 'variable':
        return temporariesByVariable.get(node.variable)!;
    }
  }

  const expression = emit(root);
  const inputDeclarations = inputs
    .map((_, index) => `const input${index} = inputs[${index}];`)
    .join('');
  const temporaryDeclarations = temporaries
    .map(name => `let ${name};`)
    .join('');
  return {
    source: `${inputDeclarations} return () => { ${temporaryDeclarations} return ${expression}; };`,
    inputs,
  };
}
