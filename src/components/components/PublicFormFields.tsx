import { useTranslation } from 'react-i18next';
import type { FormDeclaration } from '../../api/componentsApi';
import type { Column, Table } from '../../api/tablesApi';
import {
  Card,
  OptionRow,
  Section,
  SelectField,
  SwitchRow,
  TextField,
} from '../ui';
import { canVisitorFill, mustVisitorFill } from './publicForm';

const MAX_SUCCESS_MESSAGE_LENGTH = 500;

interface PublicFormFieldsProps {
  tables: Table[];
  form: FormDeclaration;
  onChange: (changes: Partial<FormDeclaration>) => void;
}

export function PublicFormFields({
  tables,
  form,
  onChange,
}: PublicFormFieldsProps) {
  const { t } = useTranslation();
  const getColumns = (tableId: string) =>
    tables.find(({ id }) => id === tableId)?.columns ?? [];
  const isSelected = (column: Column) => form.columnIds.includes(column.id);

  function selectColumns(
    tableId: string,
    predicate: (column: Column) => boolean,
  ) {
    const columns = getColumns(tableId)
      .filter(canVisitorFill)
      .filter(predicate);
    onChange({ tableId, columnIds: columns.map(({ id }) => id) });
  }

  function toggleColumn(toggledColumn: Column) {
    selectColumns(form.tableId, column =>
      column === toggledColumn ? !isSelected(column) : isSelected(column),
    );
  }

  function describeColumn(column: Column): string {
    if (!canVisitorFill(column)) {
      return t('components.form.fileColumn');
    }
    return mustVisitorFill(column)
      ? t('components.form.requiredColumn', { type: column.type })
      : column.type;
  }

  return (
    <>
      <SelectField
        label={t('components.form.table')}
        hint={t(
          tables.length > 0
            ? 'components.form.tableHint'
            : 'components.form.noTables',
        )}
        options={tables.map(({ id, name }) => ({ value: id, label: name }))}
        value={form.tableId}
        onChange={tableId => selectColumns(tableId, mustVisitorFill)}
        disabled={tables.length === 0}
        isMonospace
      />
      {getColumns(form.tableId).length > 0 && (
        <>
          <Section
            title={t('components.form.columns')}
            footer={
              form.columnIds.length === 0
                ? t('components.form.columnsRequired')
                : undefined
            }
          >
            {getColumns(form.tableId).map(column => (
              <OptionRow
                key={column.id}
                role="checkbox"
                label={column.name}
                description={describeColumn(column)}
                isSelected={isSelected(column)}
                disabled={!canVisitorFill(column)}
                isMonospace
                onPress={() => toggleColumn(column)}
              />
            ))}
          </Section>
          <TextField
            label={t('components.form.successMessage')}
            value={form.successMessage}
            maxLength={MAX_SUCCESS_MESSAGE_LENGTH}
            onChangeText={successMessage => onChange({ successMessage })}
          />
          <Card>
            <SwitchRow
              label={t('components.form.notifyOwner')}
              description={t('components.form.notifyOwnerHint')}
              value={form.notifyOwner}
              onChange={notifyOwner => onChange({ notifyOwner })}
            />
          </Card>
        </>
      )}
    </>
  );
}
