import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View, type ScrollView } from 'react-native';
import { v4 as createUuid } from 'uuid';
import type { Row } from '../../../api/rowsApi';
import type { Table } from '../../../api/tablesApi';
import { useRowFields } from '../../../hooks/rows/useRowFields';
import { useRowWrite } from '../../../hooks/rows/useRowWrite';
import { usePermissions } from '../../../hooks/usePermissions';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { spacing } from '../../../theme/Theme';
import type { RowValues } from '../../../utils/cells/rowEdits';
import { FormScreen, ScreenHeader } from '../../ui';
import { RowField } from './RowField';
import { RowFormNotice } from './RowFormNotice';
import { RowMenu } from './RowMenu';

interface RowFormProps {
  table: Table;
  /** The latest known state of the row. Undefined for a new row. */
  row?: Row;
  /** False while `row` is the grid's copy, which can be outdated. */
  isRowFetched?: boolean;
  isRowDeleted?: boolean;
  /** What a new row starts with, besides the defaults. */
  initialValues?: RowValues;
}

export function RowForm({
  table,
  row,
  isRowFetched = false,
  isRowDeleted = false,
  initialValues = {},
}: RowFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canEdit, isOffline } = usePermissions(table.databaseId);
  const scrollRef = useRef<ScrollView>(null);
  const fieldOffsets = useRef(new Map<string, number>());
  const [newRowId] = useState(() => createUuid());
  const [isClosing, setIsClosing] = useState(false);
  const [wasRowFetched, setWasRowFetched] = useState(isRowFetched);
  const existingRow = isRowDeleted ? undefined : row;

  const form = useRowFields(
    table.columns,
    row?.values ?? initialValues,
    scrollToField,
  );
  const { allowRemoval } = useUnsavedChangesGuard(form.hasEdits);
  const write = useRowWrite(table, {
    onSuccess: closeForm,
    onUnconfirmed: form.markEditsUnconfirmed,
    onFieldErrors: form.showErrors,
  });

  // What the first fetch reveals happened before the form opened, so an untouched form just takes it.
  if (isRowFetched && !wasRowFetched) {
    setWasRowFetched(true);
    if (form.changedColumns.length > 0 && !form.hasEdits) {
      form.reloadFields();
    }
  }

  function scrollToField(columnId: string): void {
    scrollRef.current?.scrollTo({
      y: (fieldOffsets.current.get(columnId) ?? 0) - spacing.lg,
    });
  }

  function closeForm(): void {
    setIsClosing(true);
    allowRemoval();
    // The user can leave while a slow save is pending.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  function saveForm(): void {
    if (existingRow && !form.hasEdits) {
      closeForm();
      return;
    }
    const operation = existingRow ? 'update' : 'insert';
    const values = form.submitFields(operation);
    if (values) {
      Keyboard.dismiss();
      write.mutate({ operation, rowId: existingRow?.id ?? newRowId, values });
    }
  }

  const saveAction = {
    label: t(
      isRowDeleted && !isClosing ? 'rows.form.saveAsNew' : 'common.save',
    ),
    disabled: isOffline || form.hasDesignChanged,
    isLoading: write.isPending,
    onPress: saveForm,
  };
  const existingRowTitle = t(
    canEdit ? 'rows.form.editTitle' : 'rows.form.viewTitle',
  );

  return (
    <>
      <ScreenHeader title={row ? existingRowTitle : t('rows.form.newTitle')}>
        {existingRow && (
          <RowMenu
            table={table}
            row={existingRow}
            onDelete={() =>
              write.mutate({ operation: 'delete', rowId: existingRow.id })
            }
          />
        )}
      </ScreenHeader>
      {!write.isPending && !isClosing && (
        <RowFormNotice
          form={form}
          isRowDeleted={isRowDeleted}
          canEdit={canEdit}
        />
      )}
      <FormScreen
        scrollRef={scrollRef}
        action={canEdit ? saveAction : undefined}
      >
        {form.fields.map(field => (
          <View
            key={`${field.column.id} ${form.reloadCount}`}
            style={write.isPending && styles.pendingField}
            onLayout={event =>
              fieldOffsets.current.set(
                field.column.id,
                event.nativeEvent.layout.y,
              )
            }
          >
            <RowField
              table={table}
              row={row}
              field={field}
              disabled={!canEdit}
              onChange={form.setDraft}
            />
          </View>
        ))}
      </FormScreen>
    </>
  );
}

const styles = StyleSheet.create({
  // An edit during a write would be lost when the form closes.
  pendingField: { pointerEvents: 'none', opacity: 0.5 },
});
