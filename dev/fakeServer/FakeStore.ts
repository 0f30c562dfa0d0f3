import type { Schemas } from '../../src/api/types';
import { FakeApiError } from './FakeApiError';

/** Objects by id, in insertion order. */
export class Collection<Item extends { id: string }> {
  private readonly itemsById = new Map<string, Item>();

  listItems(): Item[] {
    return [...this.itemsById.values()];
  }

  getItem(id: string): Item {
    const item = this.itemsById.get(id);
    if (!item) {
      throw new FakeApiError(404, 'not_found');
    }
    return item;
  }

  saveItem(item: Item): Item {
    this.itemsById.set(item.id, item);
    return item;
  }

  updateItem(id: string, fields: Partial<Item>): Item {
    return this.saveItem({ ...this.getItem(id), ...fields });
  }

  deleteItem(id: string): void {
    this.itemsById.delete(this.getItem(id).id);
  }
}

export class FakeStore {
  readonly databases = new Collection<Schemas['Database']>();
  readonly members = new Collection<Schemas['Membership']>();
  readonly tables = new Collection<Schemas['Table']>();
  readonly types = new Collection<Schemas['CustomType']>();
  readonly queries = new Collection<Schemas['SavedQuery']>();
  readonly functions = new Collection<Schemas['CustomFunction']>();
  readonly components = new Collection<Schemas['Component']>();
  readonly sites = new Collection<Schemas['Site']>();
  readonly files = new Collection<Schemas['FileEntry']>();
  readonly directories = new Collection<Schemas['Directory']>();
  readonly keys = new Collection<Schemas['ApiKey']>();
  rowsById = new Map<string, Schemas['Row']>();

  listRows(tableId: string): Schemas['Row'][] {
    return [...this.rowsById.values()].filter(row => row.tableId === tableId);
  }
}
