import { useState } from 'react';
import { createNotFoundError } from '../api/ApiError';
import type { Resource } from '../api/Resource';
import { useResource, type ResourceState } from './useResource';

/**
 * Returns the list item that an editor shows, or null data for a new one. If the item is deleted
 * while the editor is open, its last version is returned, so that the typed text stays on screen.
 */
export function useEditedItem<Item extends { id: string }>(
  listResource: Resource<Item[]>,
  itemId: string | undefined,
): ResourceState<Item | null> {
  const list = useResource(listResource);
  const [lastItem, setLastItem] = useState<Item | null | undefined>(
    itemId ? undefined : null,
  );
  const item = list.data?.find(({ id }) => id === itemId);
  if (item && item !== lastItem) {
    setLastItem(item);
  }
  return {
    ...list,
    data: item ?? lastItem,
    error:
      list.data && lastItem === undefined ? createNotFoundError() : list.error,
  };
}
