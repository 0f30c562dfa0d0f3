import { v4 as createUuid } from 'uuid';
import type { CellValue } from '../../engine/protocol/schema';
import { ROWS_PER_PAGE, TRANSFER_TIMEOUT_MS } from '../config';
import type { ApiClient } from './apiClient';
import type { Resource, ResourceKey } from './Resource';
import { retryLostResponse } from './retryLostResponse';
import type { Schemas } from './types';

export type Row = Schemas['Row'];
export type RowPage = Schemas['RowPage'];
export type WriteResult = Schemas['WriteResult'];
export type Batch = Schemas['BatchRequest'];
export type ReferenceChoice = Schemas['ReferenceChoice'];

export type FilterOperator =
  | 'eq'
  | 'ne'
  | 'lt'
  | 'lte'
  | 'gt'
  | 'gte'
  | 'contains'
  | 'startsWith'
  | 'isNull'
  | 'isNotNull';

export interface RowFilter {
  column: string;
  operator: FilterOperator;
  value: CellValue;
}

export interface TableScope {
  databaseId: string;
  tableId: string;
}

export interface RowQuery {
  pageIndex: number;
  search?: string;
  /** A column name, prefixed with `-` for descending order. */
  ordering?: string;
  filters?: RowFilter[];
}

/** The prefix of every resource that a write to the table outdates. */
export function getRowsKey({ databaseId, tableId }: TableScope): ResourceKey {
  return [databaseId, 'rows', tableId];
}

export function getRowPagesKey(scope: TableScope): ResourceKey {
  return [...getRowsKey(scope), 'page'];
}

export function getRowPageResource(
  scope: TableScope,
  { pageIndex, search, ordering, filters = [] }: RowQuery,
): Resource<RowPage> {
  const query = {
    offset: pageIndex * ROWS_PER_PAGE,
    limit: ROWS_PER_PAGE,
    search: search || undefined,
    ordering,
    filters: filters.length > 0 ? JSON.stringify(filters) : undefined,
  };
  return {
    key: [...getRowPagesKey(scope), JSON.stringify(query)],
    fetch: api =>
      api.get('/databases/{id}/tables/{tableId}/rows', {
        path: { id: scope.databaseId, tableId: scope.tableId },
        query,
      }),
  };
}

export function getRowResource(
  scope: TableScope,
  rowId: string,
): Resource<Row> {
  return {
    key: [...getRowsKey(scope), 'row', rowId],
    isTransient: true,
    fetch: api =>
      api.get('/databases/{id}/tables/{tableId}/rows/{rowId}', {
        path: { id: scope.databaseId, tableId: scope.tableId, rowId },
      }),
  };
}

export function getReferenceChoicesResource(
  scope: TableScope,
  columnId: string,
  search: string,
): Resource<ReferenceChoice[]> {
  return {
    key: [...getRowsKey(scope), 'choices', columnId, search],
    isTransient: true,
    fetch: api =>
      api.get('/tables/{id}/columns/{columnId}/choices', {
        path: { id: scope.tableId, columnId },
        query: { search: search || undefined, limit: ROWS_PER_PAGE },
      }),
  };
}

/** Applies up to MAX_BATCH_SIZE changes atomically. A lost response is retried with the same `batchId`. */
export function sendBatch(
  api: ApiClient,
  databaseId: string,
  {
    batchId = createUuid(),
    ...batch
  }: Omit<Batch, 'batchId'> & { batchId?: string },
): Promise<WriteResult> {
  return retryLostResponse(() =>
    api.post('/databases/{id}/batch', {
      path: { id: databaseId },
      body: { ...batch, batchId },
    }),
  );
}

export interface UndoTarget {
  operationId: string;
  /** Limits the undo to one row of the operation. */
  rowId?: string;
}

/** Rejects with `undo_conflict` when a later change would be overwritten and `force` is false. */
export function undoOperation(
  api: ApiClient,
  databaseId: string,
  { operationId, rowId, force }: UndoTarget & { force: boolean },
): Promise<WriteResult> {
  const batchId = createUuid();
  return retryLostResponse(() =>
    api.post('/databases/{id}/operations/{operationId}/undo', {
      path: { id: databaseId, operationId },
      body: { batchId, rowId, force },
      timeoutMs: TRANSFER_TIMEOUT_MS,
    }),
  );
}
