import isEqual from 'fast-deep-equal';
import type { ApiClient } from '../api/apiClient';
import { ApiError } from '../api/ApiError';
import { serializeKey, type Resource } from '../api/Resource';
import type { BoundedRepository } from '../repositories/BoundedRepository';
import type { ResourceStore } from '../store/resourceStore';

const ACCESS_LOST_STATUSES = [403, 404];

/** Returns true if the user may no longer see the cached data. A proxy's status says nothing about that. */
function isAccessLost(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    error.code !== 'unexpected_response' &&
    ACCESS_LOST_STATUSES.includes(error.status)
  );
}

export interface CacheDependencies {
  api: ApiClient;
  store: ResourceStore;
  repository: BoundedRepository;
}

/** Keeps one resource's entry in the store and in storage in step with the server. */
export class CachedResource<Data> {
  observerCount = 0;
  private readonly key: string;
  private request: Promise<Data> | undefined;
  private followUpRequest: Promise<Data> | undefined;
  /** Incremented by each local change, so that the response to an earlier request cannot overwrite it. */
  private generation = 0;

  constructor(
    private readonly resource: Resource<Data>,
    private readonly dependencies: CacheDependencies,
  ) {
    this.key = serializeKey(resource.key);
  }

  getData(): Data | undefined {
    return this.dependencies.store.getState().entries[this.key]?.data as
      Data | undefined;
  }

  getError(): unknown {
    return this.dependencies.store.getState().entries[this.key]?.error;
  }

  /** Loads the data for the first observer, and for a later one if the load has failed. */
  addObserver(): void {
    this.observerCount++;
    const hasLoadFailed = this.getData() === undefined && this.getError();
    if (this.observerCount === 1 || hasLoadFailed) {
      this.storeError(undefined);
      this.restoreData();
      this.revalidateData();
    }
  }

  removeObserver(): void {
    this.observerCount--;
    if (this.observerCount > 0) {
      return;
    }
    if (this.resource.isTransient) {
      this.discardData();
    } else {
      this.storeError(undefined);
    }
  }

  isInUse(): boolean {
    return this.observerCount > 0 || this.request !== undefined;
  }

  /** Returns the data in memory, after loading it from storage if there is none. */
  async restoreData(): Promise<Data | undefined> {
    if (this.getData() === undefined) {
      const { generation } = this;
      const data = await this.dependencies.repository.readValue(this.key);
      if (
        data !== undefined &&
        this.getData() === undefined &&
        generation === this.generation
      ) {
        this.dependencies.store.getState().updateEntry(this.key, { data });
      }
    }
    return this.getData();
  }

  /** Resolves with the response to a request that starts no earlier than this call. Concurrent calls share one follow-up request. */
  fetchData(): Promise<Data> {
    if (!this.request) {
      this.request = this.sendRequest().finally(() => {
        this.request = undefined;
      });
      return this.request;
    }
    this.followUpRequest ??= Promise.allSettled([this.request]).then(() => {
      this.followUpRequest = undefined;
      return this.request ?? this.fetchData();
    });
    return this.followUpRequest;
  }

  /** Like `fetchData`, but a failure is only recorded in the store. */
  async revalidateData(): Promise<void> {
    await Promise.allSettled([this.fetchData()]);
  }

  setData(data: Data): void {
    this.generation++;
    this.storeData(data);
    if (this.request) {
      this.revalidateData();
    }
  }

  discardData(error?: unknown): void {
    this.generation++;
    this.storeError(error);
    this.dependencies.store
      .getState()
      .updateEntry(this.key, { data: undefined });
    this.dependencies.repository.removeValues(key => key === this.key);
  }

  private async sendRequest(): Promise<Data> {
    const { generation } = this;
    try {
      const data = await this.resource.fetch(this.dependencies.api);
      if (generation === this.generation) {
        this.storeData(data);
      }
      return data;
    } catch (error) {
      if (isAccessLost(error)) {
        this.discardData(error);
      } else {
        // Stored data comes first, so that a screen does not flash its error state while offline.
        await this.restoreData();
        this.storeError(error);
      }
      throw error;
    }
  }

  /** An error is kept only while it is observed, so that the next screen opens in its loading state. */
  private storeError(failure: unknown): void {
    const error = this.observerCount > 0 ? failure : undefined;
    if (error !== this.getError()) {
      this.dependencies.store.getState().updateEntry(this.key, { error });
    }
  }

  private storeData(data: Data): void {
    if (this.resource.isTransient && this.observerCount === 0) {
      return;
    }
    const { store, repository } = this.dependencies;
    const hasChanged = !isEqual(data, this.getData());
    store
      .getState()
      .updateEntry(this.key, { error: undefined, ...(hasChanged && { data }) });
    if (hasChanged && !this.resource.isTransient) {
      repository.writeValue(this.key, data);
    }
  }
}
