import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePermissions } from '../../../hooks/usePermissions';
import { spacing } from '../../../theme/Theme';
import { Button, IconButton, Notice, Sheet, TextField } from '../../ui';
import { DefaultField } from './DefaultField';
import type { DesignError } from './designErrors';
import { OptionsField } from './OptionsField';
import { ReferenceField } from './ReferenceField';
import { RenameValuesSwitch } from './RenameValuesSwitch';
import { RuleSwitches } from './RuleSwitches';
import { TypeField } from './TypeField';
import type { ColumnEditing } from './useColumnEditing';

interface ColumnSheetProps {
  databaseId: string;
  editing: ColumnEditing;
  errors: DesignError[];
}

export function ColumnSheet({ databaseId, editing, errors }: ColumnSheetProps) {
  const { t } = useTranslation();
  const { canEdit } = usePermissions(databaseId);
  const { column: draft, changeColumn: onChange } = editing;
  if (!draft) {
    return null;
  }

  const fieldProps = { databaseId, draft, onChange, disabled: !canEdit };
  const columnErrors = errors.filter(({ columnId }) => columnId === draft.id);
  const getError = (field: string) =>
    columnErrors.find(error => error.field === field)?.message;
  // The sheet opens at its top, where an error under a later field would be out of view.
  const offscreenError = columnErrors.find(
    ({ field }) => !['name', 'type', 'options'].includes(field),
  );

  return (
    <Sheet
      visible={editing.isOpen}
      title={t(
        draft.savedColumn ? 'tables.column.title' : 'tables.column.newColumn',
      )}
      onClose={editing.closeColumn}
      footer={
        canEdit && (
          <View style={styles.footer}>
            <IconButton
              icon="trash-can-outline"
              color="danger"
              label={t('tables.column.remove')}
              onPress={editing.removeColumn}
            />
            {!draft.savedColumn && (
              <Button
                variant="secondary"
                label={t('tables.column.addAnother')}
                disabled={!draft.name.trim()}
                onPress={editing.addColumn}
              />
            )}
            <Button
              label={t('common.done')}
              onPress={editing.closeColumn}
              style={styles.button}
            />
          </View>
        )
      }
    >
      <Fragment key={draft.id}>
        {offscreenError && (
          <Notice tone="danger" message={offscreenError.message} />
        )}
        <TextField
          label={t('tables.column.name')}
          placeholder={t('tables.column.namePlaceholder')}
          value={draft.name}
          onChangeText={name => onChange({ ...draft, name })}
          error={getError('name')}
          autoFocus={!draft.name}
          disabled={!canEdit}
          isMonospace
        />
        <TypeField {...fieldProps} error={getError('type')} />
        <OptionsField {...fieldProps} error={getError('options')} />
        <RenameValuesSwitch {...fieldProps} />
        <RuleSwitches {...fieldProps} />
        {!draft.defaultGenerator && (
          <DefaultField {...fieldProps} error={getError('defaultValue')} />
        )}
        <ReferenceField {...fieldProps} error={getError('reference')} />
      </Fragment>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  button: { flex: 1 },
});
