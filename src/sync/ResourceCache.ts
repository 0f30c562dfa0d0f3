import { isConnectionError } from '../api/ApiError';
import { serializeKey, type Resource, type ResourceKey } from '../api/Resource';
import { CachedResource, type CacheDependencies } from './CachedResource';

/** Beyond this count, resources that no screen displays are kept in storage only. */
const MAX_UNUSED_RESOURCE_COUNT = 100;

/** The session's cached server data. A resource is displayed from the cache at once and then revalidated. */
export class ResourceCache {
  /** Ordered from the least to the most recently used. */
  private readonly resources = new Map<string, CachedResource<unknown>>();

  constructor(
    private readonly dependencies: CacheDependencies,
    private readonly isOffline: () => boolean,
  ) {}

  /** Keeps `resource` current until the returned function is called. */
  observe(resource: Resource<unknown>): () => void {
    const cached = this.getCachedResource(resource);
    cached.addObserver();
    return () => {
      cached.removeObserver();
      this.evictUnusedResources();
    };
  }

  /** Refetches the observed resources whose key starts with `keyPrefix`. Others are refetched when next observed. */
  async invalidate(keyPrefix: ResourceKey): Promise<void> {
    const prefix = serializeKey(keyPrefix);
    await Promise.all(
      [...this.resources]
        .filter(
          ([key, cached]) => key.startsWith(prefix) && cached.observerCount > 0,
        )
        .map(([, cached]) => cached.revalidateData()),
    );
  }

  /** Refetches the observed resources whose last fetch failed. */
  retryFailedFetches(): void {
    this.resources.forEach(cached => {
      if (cached.observerCount > 0 && cached.getError()) {
        cached.revalidateData();
      }
    });
  }

  /** Fetches `resource` from the server and caches it. */
  fetchData<Data>(resource: Resource<Data>): Promise<Data> {
    return this.getCachedResource(resource).fetchData();
  }

  /** Fetches `resource`, or returns its cached data when the server is unreachable. */
  async loadData<Data>(
    resource: Resource<Data>,
  ): Promise<{ data: Data; isCached: boolean }> {
    const cachedData = await this.readCachedData(resource);
    if (cachedData !== undefined && this.isOffline()) {
      return { data: cachedData, isCached: true };
    }
    try {
      return { data: await this.fetchData(resource), isCached: false };
    } catch (error) {
      if (cachedData === undefined || !isConnectionError(error)) {
        throw error;
      }
      return { data: cachedData, isCached: true };
    }
  }

  /** Returns the data in memory or in storage, without a request. */
  readCachedData<Data>(resource: Resource<Data>): Promise<Data | undefined> {
    return this.getCachedResource(resource).restoreData();
  }

  setData<Data>(resource: Resource<Data>, data: Data): void {
    this.getCachedResource(resource).setData(data);
  }

  /** Applies `update` to the data of `resource` if it is in memory, and otherwise invalidates it. */
  updateData<Data>(
    resource: Resource<Data>,
    update: (data: Data) => Data,
  ): void {
    const cached = this.getCachedResource(resource);
    const data = cached.getData();
    if (data === undefined) {
      this.invalidate(resource.key);
    } else {
      cached.setData(update(data));
    }
  }

  /** Applies `update` to each resource in memory under `keyPrefix`. All of them must hold `Data`. */
  updateMatchingData<Data>(
    keyPrefix: ResourceKey,
    update: (data: Data) => Data,
  ): void {
    const prefix = serializeKey(keyPrefix);
    this.resources.forEach((cached, key) => {
      const data = cached.getData();
      if (key.startsWith(prefix) && data !== undefined) {
        cached.setData(update(data as Data));
      }
    });
  }

  /** Replaces the item with the same id in a cached list, or appends it. */
  upsertItem<Item extends { id: string }>(
    resource: Resource<Item[]>,
    item: Item,
  ): void {
    this.updateData(resource, items =>
      items.some(({ id }) => id === item.id)
        ? items.map(existingItem =>
            existingItem.id === item.id ? item : existingItem,
          )
        : [...items, item],
    );
  }

  removeItem<Item extends { id: string }>(
    resource: Resource<Item[]>,
    itemId: string,
  ): void {
    this.updateData(resource, items => items.filter(({ id }) => id !== itemId));
  }

  /** Removes matching data from memory and storage. Screens that display it get `error` instead. */
  discardData(
    matchesKey: (serializedKey: string) => boolean,
    error: unknown,
  ): void {
    this.resources.forEach((cached, key) => {
      if (!matchesKey(key)) {
        return;
      }
      cached.discardData(error);
      if (cached.observerCount === 0) {
        this.removeFromMemory(key);
      }
    });
    this.dependencies.repository.removeValues(matchesKey);
  }

  private getCachedResource<Data>(
    resource: Resource<Data>,
  ): CachedResource<Data> {
    const key = serializeKey(resource.key);
    const cached =
      this.resources.get(key) ??
      new CachedResource<unknown>(resource, this.dependencies);
    this.resources.delete(key);
    this.resources.set(key, cached);
    return cached as CachedResource<Data>;
  }

  private evictUnusedResources(): void {
    [...this.resources]
      .filter(([, cached]) => !cached.isInUse())
      .slice(0, -MAX_UNUSED_RESOURCE_COUNT)
      .forEach(([key]) => this.removeFromMemory(key));
  }

  private removeFromMemory(key: string): void {
    this.resources.delete(key);
    this.dependencies.store.getState().removeEntry(key);
  }
}
