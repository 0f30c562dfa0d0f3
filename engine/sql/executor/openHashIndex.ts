import type { LookupNode } from '../planner/planNodes';
import type { Value } from '../values/types';
import {
  type ExecutionContext,
  type SlotRow,
  validateIntermediateRowCount,
} from './ExecutionContext';
import { createKeyMap, type KeyMap } from './keyMaps';
import { openSource } from './openSource';

/** Numbers the input's rows as entries, and links the entries with equal keys in input order. */
interface HashIndex {
  /** For each entry in turn, its row in each of the lookup's slots. */
  rows: SlotRow[];
  firstEntriesByKey: KeyMap<number>;
  /** For each entry, the next one with the same key, or -1. */
  nextEntries: Int32Array;
}

function buildHashIndex(
  node: LookupNode,
  context: ExecutionContext,
): HashIndex {
  const { slots } = node;
  const { currentRows, progress } = context;
  const keys: Value[] = [];
  const rows: SlotRow[] = [];
  function addEntry(key: Value): boolean {
    // NULL equals nothing, not even NULL.
    const hasNull = Array.isArray(key) ? key.includes(null) : key === null;
    if (!hasNull) {
      keys.push(key);
      validateIntermediateRowCount(keys.length);
      for (let index = 0; index < slots.length; index++) {
        rows.push(currentRows[slots[index]]);
      }
    }
    return true;
  }
  const runInput = openSource(node.input, context, {
    expression: node.buildKey,
    consume: addEntry,
  });
  runInput();

  const firstEntriesByKey = createKeyMap<number>(node.keyLength);
  const nextEntries = new Int32Array(keys.length);
  for (let entry = keys.length - 1; entry >= 0; entry--) {
    progress.countStep();
    nextEntries[entry] = firstEntriesByKey.get(keys[entry]) ?? -1;
    firstEntriesByKey.set(keys[entry], entry);
  }
  return { rows, firstEntriesByKey, nextEntries };
}

/** Returns a function that builds the index of `node` on its first call and reuses it afterwards. */
export function openHashIndex(
  node: LookupNode,
  context: ExecutionContext,
): () => HashIndex {
  let hashIndex: HashIndex | undefined;
  return () => {
    hashIndex ??= buildHashIndex(node, context);
    return hashIndex;
  };
}
