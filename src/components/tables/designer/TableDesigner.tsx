import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import type { Table } from '../../../api/tablesApi';
import { usePermissions } from '../../../hooks/usePermissions';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { FormScreen, Notice, ScreenHeader, TextField } from '../../ui';
import { MigrationReviewSheet } from '../impact/MigrationReviewSheet';
import { ColumnList } from './ColumnList';
import { ColumnSheet } from './ColumnSheet';
import { CustomViewSection } from './CustomViewSection';
import { DeleteTableRow } from './DeleteTableRow';
import type { DesignError } from './designErrors';
import { RemovedColumns } from './RemovedColumns';
import { useColumnEditing } from './useColumnEditing';
import { useTableDesign } from './useTableDesign';
import { useTableSave } from './useTableSave';

interface TableDesignerProps {
  databaseId: string;
  /** Null for a table that has not been created yet. */
  savedTable: Table | null;
  onSaved: (table: Table) => void;
  onDeleted: () => void;
}

export function TableDesigner({
  databaseId,
  savedTable,
  onSaved,
  onDeleted,
}: TableDesignerProps) {
  const { t } = useTranslation();
  const { canEdit, canWrite } = usePermissions(databaseId);
  const {
    design,
    baseDesign,
    isDirty,
    isOutdated,
    updateDesign,
    discardEdits,
  } = useTableDesign(savedTable);
  const { allowRemoval } = useUnsavedChangesGuard(isDirty);
  const [errors, setErrors] = useState<DesignError[]>([]);
  const scrollRef = useRef<ScrollView>(null);
  const nameError = errors.find(
    error => !error.columnId && error.field === 'name',
  );

  const editing = useColumnEditing(
    design.columns,
    (columns, editedColumnId) => {
      updateDesign({ columns });
      setErrors(
        errors.filter(
          error =>
            error.columnId !== editedColumnId && error.field !== 'columns',
        ),
      );
    },
  );

  function showErrors(newErrors: DesignError[]): void {
    setErrors(newErrors);
    const firstError = newErrors.at(0);
    if (firstError?.columnId) {
      editing.openColumn(firstError.columnId);
    } else if (firstError) {
      scrollRef.current?.scrollTo({ y: 0 });
    }
  }

  function reloadDesign(): void {
    discardEdits();
    setErrors([]);
  }

  const save = useTableSave({
    databaseId,
    savedTable,
    design,
    onErrors: showErrors,
    onSaved: table => {
      // Otherwise this save would be reported as someone else's while the screen closes.
      if (savedTable) {
        discardEdits();
      }
      allowRemoval();
      onSaved(table);
    },
  });

  const needsReload = isOutdated && !save.isPending;
  useEffect(() => {
    if (needsReload) {
      scrollRef.current?.scrollTo({ y: 0 });
    }
  }, [needsReload]);

  const saveAction = {
    label: t(savedTable ? 'tables.designer.saveChanges' : 'tables.create'),
    disabled: !canWrite || isOutdated || (savedTable !== null && !isDirty),
    isLoading: save.isPending,
    onPress: () => save.submit(),
  };

  return (
    <>
      <ScreenHeader
        title={t(
          savedTable ? 'tables.designer.title' : 'tables.designer.newTable',
        )}
      />
      <FormScreen
        scrollRef={scrollRef}
        action={canEdit ? saveAction : undefined}
      >
        {needsReload && (
          <Notice
            tone="warning"
            title={t('tables.designer.outdatedTitle')}
            message={t('tables.designer.outdatedMessage')}
            action={{
              label: t('tables.designer.reload'),
              onPress: reloadDesign,
            }}
          />
        )}
        <TextField
          label={t('tables.designer.name')}
          placeholder={t('tables.designer.namePlaceholder')}
          value={design.name}
          onChangeText={name => {
            updateDesign({ name });
            setErrors(errors.filter(error => error !== nameError));
          }}
          error={nameError?.message}
          autoFocus={!savedTable}
          disabled={!canEdit}
          isMonospace
        />
        <ColumnList
          databaseId={databaseId}
          columns={design.columns}
          errors={errors}
          onOpen={editing.openColumn}
          onAdd={editing.addColumn}
          onReorder={columns => updateDesign({ columns })}
        />
        <RemovedColumns
          baseColumns={baseDesign.columns}
          columns={design.columns}
          onChange={columns => updateDesign({ columns })}
        />
        {savedTable && <CustomViewSection table={savedTable} />}
        {savedTable && canEdit && (
          <DeleteTableRow
            table={savedTable}
            onDeleted={() => {
              allowRemoval();
              onDeleted();
            }}
          />
        )}
      </FormScreen>
      <ColumnSheet databaseId={databaseId} editing={editing} errors={errors} />
      {save.review && (
        <MigrationReviewSheet
          scope={{ databaseId, tableId: save.review.tableId }}
          impact={save.review.impact}
          newColumnNames={design.columns
            .filter(column => !column.savedColumn)
            .map(column => column.name.trim())}
          isVisible={save.review.isVisible}
          isPending={save.isPending}
          onChooseDateOrder={save.submit}
          onConfirm={save.confirmReview}
          onClose={save.closeReview}
        />
      )}
    </>
  );
}
