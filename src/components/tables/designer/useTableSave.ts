import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../../api/ApiError';
import {
  createTable,
  getTablesResource,
  previewMigration,
  updateTable,
  type SchemaImpact,
  type Table,
  type TableUpdate,
} from '../../../api/tablesApi';
import { useSessionServices } from '../../../context/SessionContext';
import { useCellDrafts } from '../../../hooks/useCellDrafts';
import { useMutation } from '../../../hooks/useMutation';
import { useToast } from '../../../hooks/useToast';
import { invalidateRows } from '../../../sync/invalidateRows';
import { needsReview } from '../impact/schemaImpact';
import {
  parseDesign,
  readDesignErrors,
  type DesignError,
} from './designErrors';
import type { TableDesign } from './useTableDesign';
import { collectRenamedValues } from './valueRenames';

interface TableSaveOptions {
  databaseId: string;
  savedTable: Table | null;
  design: TableDesign;
  onErrors: (errors: DesignError[]) => void;
  onSaved: (table: Table) => void;
}

interface MigrationReview {
  tableId: string;
  update: TableUpdate;
  impact: SchemaImpact;
  isVisible: boolean;
}

export interface TableSave {
  isPending: boolean;
  review: MigrationReview | undefined;
  /** Saves the design, or opens a review if saving would affect rows or other objects. */
  submit: (dateOrder?: TableUpdate['dateOrder']) => void;
  confirmReview: () => void;
  closeReview: () => void;
}

export function useTableSave({
  databaseId,
  savedTable,
  design,
  onErrors,
  onSaved,
}: TableSaveOptions): TableSave {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { resources } = useSessionServices();
  const converter = useCellDrafts();
  const [review, setReview] = useState<MigrationReview>();
  const tablesResource = getTablesResource(databaseId);

  function closeReview(): void {
    setReview(current => current && { ...current, isVisible: false });
  }

  function finishSave(table: Table): void {
    closeReview();
    resources.upsertItem(tablesResource, table);
    invalidateRows(resources, databaseId);
    // A new table's grid confirms its creation, and a toast would cover its first action.
    if (savedTable) {
      showToast(t('common.saved'));
    }
    onSaved(table);
  }

  function handleError(error: unknown): boolean {
    closeReview();
    if (hasErrorCode(error, 'stale_version')) {
      resources.invalidate(tablesResource.key);
    }
    const errors = readDesignErrors(error, design);
    onErrors(errors);
    return errors.length > 0;
  }

  const submission = useMutation(
    async (api, dateOrder?: TableUpdate['dateOrder']) => {
      const { definition, errors } = parseDesign(design, converter, t);
      onErrors(errors);
      if (errors.length > 0) {
        return;
      }
      if (!savedTable) {
        finishSave(await createTable(api, { databaseId, ...definition }));
        return;
      }
      const { id: tableId, version } = savedTable;
      const renamedValues = collectRenamedValues(design.columns);
      const update = { ...definition, version, dateOrder, renamedValues };
      const impact = await previewMigration(api, tableId, update);
      if (needsReview(impact)) {
        setReview({ tableId, update, impact, isVisible: true });
      } else {
        finishSave(await updateTable(api, tableId, update));
      }
    },
    { onError: handleError },
  );
  const confirmation = useMutation(updateTable, {
    onSuccess: finishSave,
    onError: handleError,
  });

  return {
    isPending: submission.isPending || confirmation.isPending,
    review,
    submit: submission.mutate,
    confirmReview: () =>
      review && confirmation.mutate(review.tableId, review.update),
    closeReview,
  };
}
