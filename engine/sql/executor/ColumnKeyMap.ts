import type { BoundExpression } from '../planner/BoundExpression';
import type { Value } from '../values/types';
import type { ExecutionContext, SlotRow } from './ExecutionContext';
import type { KeyMap } from './keyMaps';

type ColumnExpression = Extract<BoundExpression, { kind: 'column' }>;

/** Numbers the distinct keys of one column from 1, as statements read its rows. */
export interface ColumnDictionary {
  codesByKey: Map<Value, number>;
  /** 0 for a row that has not been read. */
  codesByRowIndex: Int32Array;
}

const NULL_CODE = 0;

/** Returns the stored column that `key`, a result of `createKey`, consists of, or null. */
export function findKeyColumn(key: BoundExpression): ColumnExpression | null {
  const [value] = key.args;
  return key.args.length === 1 && value.kind === 'column' ? value : null;
}

/**
 * A map whose key is always `column` of the current row. The table keeps the column's dictionary, so
 * only the first statement that reads a row hashes its key.
 */
export class ColumnKeyMap<Item> implements KeyMap<Item> {
  private readonly itemsByCode: Item[] = [];
  private readonly slot: number;
  private readonly currentRows: SlotRow[];
  private readonly dictionary: ColumnDictionary;

  constructor(column: ColumnExpression, context: ExecutionContext) {
    const { rowIds, dictionariesByColumnId } = context.store.getTable(
      column.table,
    );
    this.slot = column.slot;
    this.currentRows = context.currentRows;
    this.dictionary = dictionariesByColumnId.get(column.columnId) ?? {
      codesByKey: new Map(),
      codesByRowIndex: new Int32Array(rowIds.length),
    };
    dictionariesByColumnId.set(column.columnId, this.dictionary);
  }

  get(key: Value): Item | undefined {
    return this.itemsByCode[this.getCode(key)];
  }

  set(key: Value, item: Item): void {
    this.itemsByCode[this.getCode(key)] = item;
  }

  private getCode(key: Value): number {
    // The unmatched side of an outer join has a NULL key and no row index.
    if (key === null) {
      return NULL_CODE;
    }
    const { codesByKey, codesByRowIndex } = this.dictionary;
    const rowIndex = this.currentRows[this.slot] as number;
    if (codesByRowIndex[rowIndex] === 0) {
      codesByRowIndex[rowIndex] = codesByKey.get(key) ?? codesByKey.size + 1;
      codesByKey.set(key, codesByRowIndex[rowIndex]);
    }
    return codesByRowIndex[rowIndex];
  }
}
