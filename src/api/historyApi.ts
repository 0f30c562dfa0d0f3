import type { Resource } from './Resource';
import { getRowsKey, type TableScope } from './rowsApi';
import type { Schemas } from './types';

export const HISTORY_PAGE_SIZE = 30;

export type LoggedChange = Schemas['LoggedChange'];
export type LoggedOperation = Schemas['LoggedOperation'];

export interface ChangeFilter {
  rowId?: string;
  operation?: LoggedChange['operation'];
}

function getPageQuery(pageIndex: number): { offset: number; limit: number } {
  return { offset: pageIndex * HISTORY_PAGE_SIZE, limit: HISTORY_PAGE_SIZE };
}

/** Changes to single rows, newest first. */
export function getChangesResource(
  scope: TableScope,
  filter: ChangeFilter,
  pageIndex: number,
): Resource<LoggedChange[]> {
  const query = { ...filter, ...getPageQuery(pageIndex) };
  return {
    key: [...getRowsKey(scope), 'changes', JSON.stringify(query)],
    fetch: api =>
      api.get('/tables/{id}/changes', { path: { id: scope.tableId }, query }),
  };
}

/** One entry for each save, statement or import, newest first. */
export function getOperationsResource(
  scope: TableScope,
  pageIndex: number,
): Resource<LoggedOperation[]> {
  return {
    key: [...getRowsKey(scope), 'operations', String(pageIndex)],
    fetch: api =>
      api.get('/tables/{id}/operations', {
        path: { id: scope.tableId },
        query: getPageQuery(pageIndex),
      }),
  };
}
