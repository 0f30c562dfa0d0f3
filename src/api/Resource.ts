import type { ApiClient } from './apiClient';

/** The first key part of resources that belong to no database. */
export const ACCOUNT_SCOPE = 'account';

/** A database id or ACCOUNT_SCOPE, then a collection name, then any parameters. Prefixes select groups of resources. */
export type ResourceKey = readonly string[];

/** Describes server data that the app caches. `Data` must survive JSON serialization. */
export interface Resource<Data> {
  key: ResourceKey;
  fetch: (api: ApiClient) => Promise<Data>;
  /** Keeps the data only while a screen observes it, and never in storage. */
  isTransient?: boolean;
}

/** Returns a string that starts with the serialization of each prefix of `key`. */
export function serializeKey(key: ResourceKey): string {
  return key.map(part => JSON.stringify(part)).join('');
}
