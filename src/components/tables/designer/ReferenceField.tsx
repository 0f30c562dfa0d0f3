import { useTranslation } from 'react-i18next';
import { useCellDrafts } from '../../../hooks/useCellDrafts';
import { SelectField } from '../../ui';
import { COLUMN_TYPE_ICONS } from '../columnTypes';
import { retypeColumnDraft, toColumnDraft } from './columnDrafts';
import type { ColumnFieldProps } from './ColumnFieldProps';
import {
  findReferenceTarget,
  useReferenceTargets,
} from './useReferenceTargets';

export function ReferenceField({
  databaseId,
  draft,
  onChange,
  disabled,
  error,
}: ColumnFieldProps) {
  const { t } = useTranslation();
  const converter = useCellDrafts();
  const targets = useReferenceTargets(databaseId).filter(
    ({ column }) => column.id !== draft.id,
  );
  const { reference } = draft;
  const target = findReferenceTarget(targets, reference);

  /** A reference has the type and the options of its key. */
  function selectTarget(targetName: string): void {
    const [{ table, column }] = targets.filter(
      ({ name }) => name === targetName,
    );
    const { choiceList, range } = toColumnDraft(column, converter);
    onChange({
      ...retypeColumnDraft(draft, column.type, column.customTypeId),
      choiceList,
      range,
      reference: {
        tableId: table.id,
        columnId: column.id,
        labelColumnId: null,
      },
    });
  }

  function selectLabelColumn(labelColumnId: string | null): void {
    onChange({
      ...draft,
      reference: reference && { ...reference, labelColumnId },
    });
  }

  return (
    <>
      <SelectField
        label={t('tables.column.reference')}
        annotation={t('common.optional')}
        placeholder={t('tables.column.referencePlaceholder')}
        hint={t(
          targets.length > 0
            ? 'tables.column.referenceHint'
            : 'tables.column.noReferenceHint',
        )}
        options={targets.map(({ name, column }) => ({
          value: name,
          label: name,
          icon: COLUMN_TYPE_ICONS[column.type],
        }))}
        value={target?.name}
        onChange={selectTarget}
        onClear={() => onChange({ ...draft, reference: null })}
        error={error}
        disabled={disabled || targets.length === 0}
        isMonospace
      />
      {target && (
        <SelectField
          label={t('tables.column.labelColumn')}
          placeholder={t('tables.column.labelColumnPlaceholder')}
          hint={t('tables.column.labelColumnHint')}
          options={target.table.columns.map(({ id, name, type }) => ({
            value: id,
            label: name,
            icon: COLUMN_TYPE_ICONS[type],
          }))}
          value={reference?.labelColumnId}
          onChange={selectLabelColumn}
          onClear={() => selectLabelColumn(null)}
          disabled={disabled}
          isMonospace
        />
      )}
    </>
  );
}
