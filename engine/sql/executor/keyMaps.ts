import {
  type ComparisonKey,
  isSameValue,
  toComparisonKey,
} from '../values/comparison';
import type { Row, Value } from '../values/types';
import { validateIntermediateRowCount } from './ExecutionContext';

/** A map from the values of an expression that `createKey` returned. */
export interface KeyMap<Item> {
  get(key: Value): Item | undefined;
  set(key: Value, item: Item): void;
}

/** Holds the first tuple with a given prefix. Later tuples with that prefix are its children. */
interface TrieNode<Item> {
  tuple: Row;
  item: Item;
  children: Map<ComparisonKey, TrieNode<Item>> | null;
}

/**
 * A map whose keys are the first `length` values of tuples, with NULL equal to NULL. It is a trie
 * with one level for each value, which is faster than joining the values into a string key.
 */
class TupleMap<Item> implements KeyMap<Item> {
  private readonly roots = new Map<ComparisonKey, TrieNode<Item>>();

  constructor(private readonly length: number) {}

  get(tuple: Row): Item | undefined {
    let node = this.roots.get(toComparisonKey(tuple[0]));
    for (
      let index = 1;
      node !== undefined && !this.hasSameSuffix(node.tuple, tuple, index);
      index++
    ) {
      node = node.children?.get(toComparisonKey(tuple[index]));
    }
    return node?.item;
  }

  set(tuple: Row, item: Item): void {
    let siblings = this.roots;
    for (let index = 0; ; index++) {
      const key = toComparisonKey(tuple[index]);
      const node = siblings.get(key);
      if (node === undefined) {
        siblings.set(key, { tuple, item, children: null });
        return;
      }
      if (this.hasSameSuffix(node.tuple, tuple, index + 1)) {
        node.item = item;
        return;
      }
      node.children ??= new Map();
      siblings = node.children;
    }
  }

  private hasSameSuffix(left: Row, right: Row, startIndex: number): boolean {
    for (let index = startIndex; index < this.length; index++) {
      if (!isSameValue(left[index], right[index])) {
        return false;
      }
    }
    return true;
  }
}

export function createKeyMap<Item>(keyLength: number): KeyMap<Item> {
  return keyLength > 1 ? new TupleMap(keyLength) : new Map();
}

export class TupleSet {
  private readonly tuples: TupleMap<true>;
  private size = 0;

  constructor(length: number) {
    this.tuples = new TupleMap(length);
  }

  has(tuple: Row): boolean {
    return this.tuples.get(tuple) === true;
  }

  /** Adds `tuple`, and returns whether it is new. */
  add(tuple: Row): boolean {
    const isNew = !this.has(tuple);
    if (isNew) {
      validateIntermediateRowCount(++this.size);
      this.tuples.set(tuple, true);
    }
    return isNew;
  }
}
