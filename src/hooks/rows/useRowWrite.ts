import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError, hasErrorCode } from '../../api/ApiError';
import type { Table } from '../../api/tablesApi';
import { useSessionServices } from '../../context/SessionContext';
import { applyRowToPages } from '../../sync/applyRowToPages';
import { invalidateRows } from '../../sync/invalidateRows';
import {
  createAttempt,
  saveRow,
  type RowWrite,
  type RowWriteAttempt,
} from '../../usecases/rows/SaveRowUseCase';
import { useMutation, type Mutation } from '../useMutation';
import { useUndo } from '../useUndo';

const SUCCESS_MESSAGE_KEYS = {
  insert: 'rows.form.added',
  update: 'rows.form.saved',
  delete: 'rows.form.deleted',
} as const;

interface RowWriteCallbacks {
  onSuccess: () => void;
  /** Called when the write got no response, so it may have been applied. */
  onUnconfirmed: () => void;
  /** Returns true if it displayed the `[columnName, message]` pairs. */
  onFieldErrors: (errors: [string, string][]) => boolean;
}

/** Writes one row of `table`, updates the grid and offers Undo. */
export function useRowWrite(
  table: Table,
  { onSuccess, onUnconfirmed, onFieldErrors }: RowWriteCallbacks,
): Mutation<[RowWrite]> {
  const { databaseId } = table;
  const { t } = useTranslation();
  const { resources } = useSessionServices();
  const { showUndoToast } = useUndo(databaseId);
  const unconfirmedAttempt = useRef<RowWriteAttempt>(null);

  return useMutation(async (api, write: RowWrite) => {
    const attempt = createAttempt(write, unconfirmedAttempt.current);
    try {
      const { rows, operationId } = await saveRow(api, table, attempt);
      unconfirmedAttempt.current = null;
      applyRowToPages(
        resources,
        { databaseId, tableId: table.id },
        write.rowId,
        rows.at(0),
      );
      showUndoToast(t(SUCCESS_MESSAGE_KEYS[write.operation]), operationId);
      onSuccess();
    } catch (error) {
      if (hasErrorCode(error, 'unconfirmed_row_write')) {
        unconfirmedAttempt.current = attempt;
        onUnconfirmed();
      }
      const isDisplayed =
        error instanceof ApiError &&
        write.operation !== 'delete' &&
        onFieldErrors(error.getFieldErrors());
      if (!isDisplayed) {
        throw error;
      }
    } finally {
      // A refusal can also mean that the row or the table's design has changed.
      invalidateRows(resources, databaseId);
    }
  });
}
