import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { serializeKey, type Resource } from '../api/Resource';
import { useSessionServices } from '../context/SessionContext';
import { useToast } from './useToast';

export interface ResourceState<Data> {
  /** Undefined until the cache or the server provides it. */
  data: Data | undefined;
  /** The failure of the last fetch. Cached `data` can accompany it. */
  error: unknown;
  /** True while `refresh` runs. Background revalidation does not set it. */
  isRefreshing: boolean;
  refresh: () => Promise<void>;
}

/** Returns the cached data of `resource` at once, revalidates it and follows live updates. Null fetches nothing. */
export function useResource<Data>(
  resource: Resource<Data> | null,
): ResourceState<Data> {
  const { resources, resourceStore } = useSessionServices();
  const { showError } = useToast();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const key = resource ? serializeKey(resource.key) : '';
  const data = useStore(resourceStore, state => state.entries[key]?.data) as
    Data | undefined;
  const error = useStore(resourceStore, state => state.entries[key]?.error);

  // Callers build `resource` on each render, so it is observed by key and not by identity.
  const [observed, setObserved] = useState({ key, resource });
  if (observed.key !== key) {
    setObserved({ key, resource });
  }
  useEffect(
    () =>
      observed.resource ? resources.observe(observed.resource) : undefined,
    [resources, observed],
  );

  async function refresh(): Promise<void> {
    if (!resource) {
      return;
    }
    setIsRefreshing(true);
    try {
      await resources.fetchData(resource);
    } catch (refreshError) {
      // Without data the screen displays the error itself.
      if (data !== undefined) {
        showError(refreshError);
      }
    } finally {
      setIsRefreshing(false);
    }
  }

  return { data, error, isRefreshing, refresh };
}
