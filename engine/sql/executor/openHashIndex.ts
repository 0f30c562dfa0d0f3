import type { LookupNode } from '../planner/planNodes';
import type { Value } from '../values/types';
import { findKeyColumn } from './ColumnKeyMap';
import {
  type ExecutionContext,
  type SlotRow,
  validateIntermediateRowCount,
} from './ExecutionContext';
import { createKeyMap, type KeyMap } from './keyMaps';
import { openSource } from './openSource';

/** The input's rows in one array, in which the rows of each key are adjacent and form a bucket. */
export interface HashIndex {
  bucketsByKey: KeyMap<number>;
  /** The index in `rows` at which each bucket starts, then the length of `rows`. */
  bucketStarts: Int32Array;
  /** Each input row takes one element for each of the lookup's slots. */
  rows: SlotRow[];
}

/** A stable counting sort of `rows`, where `buckets` gives the bucket of each. */
function sortByBucket(
  rows: SlotRow[],
  buckets: number[],
  bucketCount: number,
): Omit<HashIndex, 'bucketsByKey'> {
  const boundaries = new Int32Array(bucketCount + 1);
  for (let index = 0; index < buckets.length; index++) {
    boundaries[buckets[index]]++;
  }
  for (let bucket = 1; bucket <= bucketCount; bucket++) {
    boundaries[bucket] += boundaries[bucket - 1];
  }
  // Filling each bucket from its end moves its boundary to its start.
  const sortedRows = rows.slice();
  for (let index = rows.length - 1; index >= 0; index--) {
    sortedRows[--boundaries[buckets[index]]] = rows[index];
  }
  return { bucketStarts: boundaries, rows: sortedRows };
}

function buildHashIndex(
  node: LookupNode,
  context: ExecutionContext,
): HashIndex {
  const { slots } = node;
  const bucketsByKey = createKeyMap<number>(node.keyLength);
  const buckets: number[] = [];
  const rows: SlotRow[] = [];
  let bucketCount = 0;
  let rowCount = 0;

  function addRow(key: Value): boolean {
    let bucket = bucketsByKey.get(key);
    if (bucket === undefined) {
      // NULL equals nothing, not even NULL.
      if (Array.isArray(key) ? key.includes(null) : key === null) {
        return true;
      }
      bucket = bucketCount++;
      bucketsByKey.set(key, bucket);
    }
    for (let index = 0; index < slots.length; index++) {
      buckets.push(bucket);
      rows.push(context.currentRows[slots[index]]);
    }
    validateIntermediateRowCount(++rowCount);
    return true;
  }

  const runInput = openSource(node.input, context, {
    expression: node.buildKey,
    consume: addRow,
  });
  runInput();
  return { bucketsByKey, ...sortByBucket(rows, buckets, bucketCount) };
}

/** An index on one column of a whole table does not depend on the statement, so the table keeps it. */
function getOrBuildHashIndex(
  node: LookupNode,
  context: ExecutionContext,
): HashIndex {
  const column = findKeyColumn(node.buildKey);
  if (node.input.kind !== 'scan' || column === null) {
    return buildHashIndex(node, context);
  }
  const { hashIndexesByColumnId } = context.store.getTable(column.table);
  const hashIndex =
    hashIndexesByColumnId.get(column.columnId) ?? buildHashIndex(node, context);
  hashIndexesByColumnId.set(column.columnId, hashIndex);
  return hashIndex;
}

/** Returns a function that gets the index of `node` on its first call and reuses it afterwards. */
export function openHashIndex(
  node: LookupNode,
  context: ExecutionContext,
): () => HashIndex {
  let hashIndex: HashIndex | undefined;
  return () => {
    hashIndex ??= getOrBuildHashIndex(node, context);
    return hashIndex;
  };
}
