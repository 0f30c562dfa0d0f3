import isEqual from 'fast-deep-equal';
import { v4 as createUuid } from 'uuid';
import type { ApiClient } from '../../api/apiClient';
import { ApiError, hasErrorCode, isConnectionError } from '../../api/ApiError';
import { sendBatch, type Row, type WriteResult } from '../../api/rowsApi';
import type { Table } from '../../api/tablesApi';

export interface RowWrite {
  operation: 'insert' | 'update' | 'delete';
  rowId: string;
  values?: Row['values'];
}

export interface RowWriteAttempt {
  write: RowWrite;
  batchId: string;
  operationId: string;
}

/**
 * Repeats `unconfirmedAttempt` if it has the same `write`, so that the server applies it once.
 * A corrected write continues its operation, so that one undo reverts both.
 */
export function createAttempt(
  write: RowWrite,
  unconfirmedAttempt: RowWriteAttempt | null,
): RowWriteAttempt {
  if (unconfirmedAttempt?.write.operation !== write.operation) {
    return { write, batchId: createUuid(), operationId: createUuid() };
  }
  return isEqual(unconfirmedAttempt.write, write)
    ? unconfirmedAttempt
    : { ...unconfirmedAttempt, write, batchId: createUuid() };
}

/** Writes one row. Rejects with `unconfirmed_row_write` when the server did not answer. */
export async function saveRow(
  api: ApiClient,
  table: Table,
  { write, batchId, operationId }: RowWriteAttempt,
): Promise<WriteResult> {
  try {
    return await sendBatch(api, table.databaseId, {
      batchId,
      operationId,
      changes: [{ ...write, tableId: table.id, tableVersion: table.version }],
    });
  } catch (error) {
    // An unconfirmed attempt has inserted the row with other values.
    if (write.operation === 'insert' && hasErrorCode(error, 'row_exists')) {
      return saveRow(api, table, {
        write: { ...write, operation: 'update' },
        batchId: createUuid(),
        operationId,
      });
    }
    throw isConnectionError(error)
      ? new ApiError(
          0,
          'unconfirmed_row_write',
          'The row write got no response.',
        )
      : error;
  }
}
