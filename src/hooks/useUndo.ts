import { useTranslation } from 'react-i18next';
import type { ApiClient } from '../api/apiClient';
import { hasErrorCode } from '../api/ApiError';
import {
  undoOperation,
  type UndoTarget,
  type WriteResult,
} from '../api/rowsApi';
import { invalidateRows } from '../sync/invalidateRows';
import { useDialogs } from './useDialogs';
import { useMutation } from './useMutation';
import { useToast } from './useToast';

interface Undo {
  /** Asks first if a later change would be overwritten. Resolves to whether the undo was applied. */
  undo: (target: UndoTarget) => Promise<boolean>;
  isUndoing: boolean;
  /** Shows `message` in a toast with an Undo action. */
  showUndoToast: (message: string, operationId: string) => void;
}

export function useUndo(databaseId: string): Undo {
  const { t } = useTranslation();
  const { confirm } = useDialogs();
  const { showToast } = useToast();

  async function undoAfterConfirmation(
    api: ApiClient,
    target: UndoTarget,
  ): Promise<WriteResult> {
    try {
      return await undoOperation(api, databaseId, { ...target, force: false });
    } catch (error) {
      if (!hasErrorCode(error, 'undo_conflict')) {
        throw error;
      }
      const isConfirmed = await confirm({
        title: t('rows.undo.conflictTitle'),
        message: t('rows.undo.conflictMessage', {
          count: Number(error.details.conflictingRowCount),
        }),
        confirmLabel: t('rows.undo.overwrite'),
        isDestructive: true,
      });
      if (!isConfirmed) {
        throw error;
      }
      return undoOperation(api, databaseId, { ...target, force: true });
    }
  }

  const { mutate: undo, isPending } = useMutation(undoAfterConfirmation, {
    onSuccess: (result, resources) => {
      invalidateRows(resources, databaseId);
      showToast(t('rows.undo.done', { count: result.affectedRowCount }));
    },
    onError: error => hasErrorCode(error, 'undo_conflict'),
  });

  return {
    undo,
    isUndoing: isPending,
    showUndoToast: (message, operationId) =>
      showToast(message, {
        label: t('common.undo'),
        onPress: () => undo({ operationId }),
      }),
  };
}
