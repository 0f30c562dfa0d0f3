import { useState } from 'react';
import { serializeKey } from '../../api/Resource';
import {
  getRowPageResource,
  type RowPage,
  type TableScope,
} from '../../api/rowsApi';
import { ROWS_PER_PAGE } from '../../config';
import { useResource, type ResourceState } from '../useResource';
import type { GridQuery } from './useGridQuery';

export interface GridPage extends ResourceState<RowPage> {
  /** True while `data` is the previous page, because the requested one is loading. */
  isLoading: boolean;
  /** Identifies the query that `data` answers. */
  dataKey: string | undefined;
  /** The last known count, which remains available when a page fails to load. */
  totalRowCount: number;
}

export function useGridPage(
  scope: TableScope,
  { rowQuery, setPageIndex }: GridQuery,
): GridPage {
  const resource = getRowPageResource(scope, rowQuery);
  const page = useResource(resource);
  const [loaded, setLoaded] = useState<{ data: RowPage; key: string }>();

  if (page.data && page.data !== loaded?.data) {
    setLoaded({ data: page.data, key: serializeKey(resource.key) });
    // Deletions can leave the requested page past the end. An older cached page's count proves nothing.
    if (page.data.dataRevision >= (loaded?.data.dataRevision ?? 0)) {
      const pageCount = Math.ceil(page.data.totalRowCount / ROWS_PER_PAGE);
      setPageIndex(Math.min(rowQuery.pageIndex, Math.max(pageCount - 1, 0)));
    }
  }

  const isLoading = !page.data && !page.error;
  const previousData =
    isLoading && loaded?.data.rows.length ? loaded.data : undefined;
  return {
    ...page,
    data: page.data ?? previousData,
    isLoading,
    dataKey: loaded?.key,
    totalRowCount: loaded?.data.totalRowCount ?? 0,
  };
}
