import {
  type ComparisonKey,
  isSameValue,
  toComparisonKey,
} from '../values/comparison';
import type { Row } from '../values/types';
import { validateIntermediateRowCount } from './ExecutionContext';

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
export class TupleMap<Item> {
  private readonly roots = new Map<ComparisonKey, TrieNode<Item>>();
  private size = 0;

  constructor(private readonly length: number) {}

  get(tuple: Row): Item | undefined {
    let node = this.roots.get(this.getKey(tuple, 0));
    for (
      let index = 1;
      node !== undefined && !this.hasSameSuffix(node.tuple, tuple, index);
      index++
    ) {
      node = node.children?.get(this.getKey(tuple, index));
    }
    return node?.item;
  }

  /** Adds `tuple`, which must not be in the map. */
  add(tuple: Row, item: Item): void {
    validateIntermediateRowCount(++this.size);
    let siblings = this.roots;
    for (let index = 0; ; index++) {
      const key = this.getKey(tuple, index);
      const node = siblings.get(key);
      if (node === undefined) {
        siblings.set(key, { tuple, item, children: null });
        return;
      }
      node.children ??= new Map();
      siblings = node.children;
    }
  }

  private getKey(tuple: Row, index: number): ComparisonKey {
    return index < this.length ? toComparisonKey(tuple[index]) : null;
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

export class TupleSet {
  private readonly tuples: TupleMap<true>;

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
      this.tuples.add(tuple, true);
    }
    return isNew;
  }
}
