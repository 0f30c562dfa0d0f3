import type { BoundExpression } from '../planner/BoundExpression';
import type { SourceNode } from '../planner/planNodes';

type InputKind =
  | 'constant'
  | 'column'
  | 'call'
  | 'runtimeCall'
  | 'subquery'
  | 'scan'
  | 'lookup'
  | 'derivedTable'
  | 'aggregate';

/** A plan node whose value, function or rows the code receives as data. */
export type CodeInput = Extract<
  BoundExpression | SourceNode,
  { kind: InputKind }
>;

export const CODE_PARAMETERS = [
  'inputs',
  'rows',
  'progress',
  'consumers',
  'compareValues',
  'nullRow',
];

/**
 * Returns the body of a function of CODE_PARAMETERS. That function returns a Pipeline, which passes
 * the value of each of `outputs` to its consumer for each row of `source`.
 *
 * This is the only code that the engine generates. It consists of the fixed text below and integer
 * indexes: no name or value from a statement is ever part of it.
 */
export function generateCode(
  source: SourceNode,
  outputs: BoundExpression[],
): { code: string; inputs: CodeInput[] } {
  const inputs: CodeInput[] = [];
  const declarations: string[] = [];
  const localsByVariable = new Map<symbol, string>();
  // The variables and scan loops of the function that is being generated.
  let locals: string[] = [];
  let scannedSlots: number[] = [];

  function addDeclaration(
    keyword: 'const' | 'let',
    prefix: string,
    value: string,
  ): string {
    const name = `${prefix}${declarations.length}`;
    declarations.push(`${keyword} ${name} = ${value};`);
    return name;
  }

  function addInput(node: CodeInput): string {
    inputs.push(node);
    return addDeclaration('const', node.kind, `inputs[${inputs.length - 1}]`);
  }

  function addLocal(): string {
    const name = `value${locals.length}`;
    locals.push(name);
    return name;
  }

  /** Declares a Pipeline function with the statements of `emitBody`, and returns its name. */
  function addPipeline(emitBody: () => string): string {
    const outerFunction = { locals, scannedSlots };
    locals = [];
    scannedSlots = [];
    const body = emitBody();
    const localDeclarations = locals.map(name => `let ${name};`).join('');
    ({ locals, scannedSlots } = outerFunction);
    return addDeclaration(
      'const',
      'pipeline',
      `() => { ${localDeclarations} ${body} return true; }`,
    );
  }

  /** Returns statements that run those of `emitBody` for each row of `node`. */
  function emitSource(node: SourceNode, emitBody: () => string): string {
    switch (node.kind) {
      case 'singleRow':
        return emitBody();
      case 'scan': {
        const index = `index${node.slot}`;
        scannedSlots.push(node.slot);
        return `for (let ${index} = 0; ${index} < ${addInput(node)}; ${index}++) {
          progress.countStep(); rows[${node.slot}] = ${index}; ${emitBody()} }`;
      }
      case 'filter':
        return emitSource(node.input, () => {
          const tests = node.conditions.map(
            condition => `${emitValue(condition)} === true`,
          );
          return `if (${tests.join(' && ')}) { ${emitBody()} }`;
        });
      case 'join':
        return emitSource(node.left, () => emitSource(node.right, emitBody));
      case 'leftJoin': {
        const hasMatch = addDeclaration('let', 'hasMatch', 'false');
        const body = `if (!${addPipeline(emitBody)}()) return false;`;
        const nullRows = node.rightSlots.map(
          slot => `rows[${slot}] = nullRow;`,
        );
        return emitSource(
          node.left,
          () => `${hasMatch} = false;
            ${emitSource(node.right, () => `${hasMatch} = true; ${body}`)}
            if (!${hasMatch}) { ${nullRows.join('')} ${body} }`,
        );
      }
      case 'lookup': {
        const matchedRows = node.slots.map(
          slot => `rows[${slot}] = hashIndex.rows[position++];`,
        );
        return `{ const hashIndex = ${addInput(node)}();
          const bucket = hashIndex.bucketsByKey.get(${emitValue(node.probeKey)});
          if (bucket !== undefined) {
            const end = hashIndex.bucketStarts[bucket + 1];
            for (let position = hashIndex.bucketStarts[bucket]; position < end; ) {
              progress.countStep(); ${matchedRows.join('')} ${emitBody()} } } }`;
      }
      case 'derivedTable':
      case 'aggregate':
        return `if (!${addInput(node)}(${addPipeline(emitBody)})) return false;`;
    }
  }

  /** Evaluates `args` in order, and stops at the first that equals `result` to give that result. */
  function emitShortCircuit(
    args: BoundExpression[],
    result: boolean | null,
    emitOtherwise: (values: string[]) => string,
  ): string {
    const tests: string[] = [];
    const values = args.map(argument => {
      if (argument.kind === 'constant' && argument.value !== result) {
        return addInput(argument);
      }
      const local = addLocal();
      tests.push(`(${local} = ${emitValue(argument)}) === ${result}`);
      return local;
    });
    return `(${tests.join(' || ') || false} ? ${result} : ${emitOtherwise(values)})`;
  }

  function emitValue(node: BoundExpression): string {
    const { args } = node;
    switch (node.kind) {
      case 'constant':
        return addInput(node);
      case 'column':
        return scannedSlots.includes(node.slot)
          ? `${addInput(node)}[index${node.slot}]`
          : `(rows[${node.slot}] === nullRow ? null : ${addInput(node)}[rows[${node.slot}]])`;
      case 'cell':
        return `rows[${node.slot}][${node.index}]`;
      case 'subquery':
        return `${addInput(node)}(${args.map(emitValue)})`;
      case 'call':
      case 'runtimeCall': {
        const emitCall = (values: string[]) => `${addInput(node)}(${values})`;
        return node.acceptsNull
          ? emitCall(args.map(emitValue))
          : emitShortCircuit(args, null, emitCall);
      }
      case 'compare':
        return emitShortCircuit(args, null, ([left, right]) =>
          node.isPrimitive
            ? `${left} ${node.operator} ${right}`
            : `compareValues(${left}, ${right}) ${node.operator} 0`,
        );
      case 'and':
      case 'or':
        return emitShortCircuit(args, node.kind === 'or', values => {
          const nullTests = values.map(value => `${value} === null`);
          return `${nullTests.join(' || ')} ? null : ${node.kind === 'and'}`;
        });
      case 'case': {
        const joinParts = (code: string, part: string, index: number) =>
          `${code} ${index % 2 === 1 ? '?' : ':'} ${part}`;
        return `(${args.map(emitValue).reduce(joinParts)})`;
      }
      case 'coalesce':
        return `(${args.map(emitValue).join(' ?? ')})`;
      case 'tuple':
        return `[${args.map(emitValue)}]`;
      case 'sequence':
        return `(${['null', ...args.map(emitValue)]})`;
      case 'let': {
        const local = addLocal();
        localsByVariable.set(node.variable, local);
        return `(${local} = ${emitValue(args[0])}, ${emitValue(args[1])})`;
      }
      case 'variable':
        return localsByVariable.get(node.variable)!;
    }
  }

  const emitOutputs = () =>
    outputs
      .map((output, index) => {
        const consume = addDeclaration(
          'const',
          'consume',
          `consumers[${index}]`,
        );
        return `if (!${consume}(${emitValue(output)})) return false;`;
      })
      .join('');
  const pipeline = addPipeline(() => emitSource(source, emitOutputs));
  return { code: `${declarations.join('\n')} return ${pipeline};`, inputs };
}
