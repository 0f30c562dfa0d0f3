import type { LookupNode } from '../planner/planNodes';
import type { Row } from '../values/types';
import { compileTuple } from './compileExpression';
import {
  type ExecutionContext,
  type Pipeline,
  validateIntermediateRowCount,
} from './ExecutionContext';
import { openSource } from './openSource';
import { TupleMap } from './TupleMap';

/** Maps each key to its matches in one flat array: each match is one row for each of `node.slots`. */
function buildIndex(
  node: LookupNode,
  context: ExecutionContext,
): TupleMap<Row[]> {
  const { slots } = node;
  const { currentRows } = context;
  const index = new TupleMap<Row[]>(node.keyLength);
  const evaluateKey = compileTuple(node.buildKey, context);
  let rowCount = 0;
  const runInput = openSource(node.input, context, () => {
    const key = evaluateKey();
    let matches = index.get(key);
    if (matches === undefined) {
      // NULL equals nothing, not even NULL.
      if (key.includes(null)) {
        return true;
      }
      matches = [];
      index.add(key, matches);
    }
    for (const slot of slots) {
      matches.push(currentRows[slot]);
    }
    validateIntermediateRowCount(++rowCount);
    return true;
  });
  runInput();
  return index;
}

export function openLookup(
  node: LookupNode,
  context: ExecutionContext,
  next: Pipeline,
): Pipeline {
  const { slots } = node;
  const { currentRows, progress } = context;
  const evaluateKey = compileTuple(node.probeKey, context);
  let index: TupleMap<Row[]> | undefined;
  return () => {
    index ??= buildIndex(node, context);
    const matches = index.get(evaluateKey());
    let position = 0;
    while (matches !== undefined && position < matches.length) {
      progress.countStep();
      for (const slot of slots) {
        currentRows[slot] = matches[position++];
      }
      if (!next()) {
        return false;
      }
    }
    return true;
  };
}
