import { useMemo } from 'react';
import { createNotFoundError } from '../api/ApiError';
import type { Resource } from '../api/Resource';
import { useResource, type ResourceState } from './useResource';

/** Returns one item of a cached list. Its error is `not_found` when the list lacks `itemId`. */
export function useResourceItem<Item extends { id: string }>(
  listResource: Resource<Item[]>,
  itemId: string,
): ResourceState<Item> {
  const list = useResource(listResource);
  const item = list.data?.find(({ id }) => id === itemId);
  const isMissing = list.data !== undefined && item === undefined;
  const error = useMemo(
    () => (isMissing ? createNotFoundError() : list.error),
    [isMissing, list.error],
  );
  return { ...list, data: item, error };
}
