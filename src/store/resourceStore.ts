import { createStore, type StoreApi } from 'zustand';

export interface ResourceEntry {
  data?: unknown;
  /** The failure of the last fetch. */
  error?: unknown;
}

export interface ResourceStoreState {
  /** Keyed by serialized resource key. */
  entries: Record<string, ResourceEntry | undefined>;
  updateEntry: (key: string, update: ResourceEntry) => void;
  removeEntry: (key: string) => void;
}

export type ResourceStore = StoreApi<ResourceStoreState>;

export function createResourceStore(): ResourceStore {
  return createStore<ResourceStoreState>(set => ({
    entries: {},
    updateEntry: (key, update) =>
      set(({ entries }) => ({
        entries: { ...entries, [key]: { ...entries[key], ...update } },
      })),
    removeEntry: key =>
      set(state => {
        const entries = { ...state.entries };
        delete entries[key];
        return { entries };
      }),
  }));
}
