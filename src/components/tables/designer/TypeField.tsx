import { useTranslation } from 'react-i18next';
import { getCustomTypesResource } from '../../../api/customTypesApi';
import { useResource } from '../../../hooks/useResource';
import { SelectField, type SelectOption } from '../../ui';
import { getColumnTypeOptions, isColumnType } from '../columnTypes';
import { retypeColumnDraft } from './columnDrafts';
import type { ColumnFieldProps } from './ColumnFieldProps';

export function TypeField({
  databaseId,
  draft,
  onChange,
  ...fieldProps
}: ColumnFieldProps) {
  const { t } = useTranslation();
  const { data: customTypes = [] } = useResource(
    getCustomTypesResource(databaseId),
  );
  const customTypeOptions = customTypes.map<SelectOption>(
    ({ id, name, baseType }) => ({
      value: id,
      label: name,
      description: t('tables.column.customType', { baseType }),
      icon: 'shape-outline',
    }),
  );
  const savedType = draft.savedColumn?.type ?? draft.type;

  function selectType(value: string): void {
    const customType = customTypes.find(({ id }) => id === value);
    if (customType) {
      onChange(retypeColumnDraft(draft, customType.baseType, customType.id));
    } else if (isColumnType(value)) {
      onChange(retypeColumnDraft(draft, value, null));
    }
  }

  return (
    <SelectField
      {...fieldProps}
      label={t('tables.column.type')}
      hint={
        savedType === draft.type
          ? undefined
          : t('tables.column.retypeHint', { type: savedType })
      }
      options={[...getColumnTypeOptions(t), ...customTypeOptions]}
      value={draft.customTypeId ?? draft.type}
      onChange={selectType}
      isMonospace
    />
  );
}
