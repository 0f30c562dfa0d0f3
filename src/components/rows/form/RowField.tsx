import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { getCustomTypesResource } from '../../../api/customTypesApi';
import type { Row } from '../../../api/rowsApi';
import type { Table } from '../../../api/tablesApi';
import { useResource } from '../../../hooks/useResource';
import type { CellDraft } from '../../../utils/cells/cellDrafts';
import {
  getCell,
  isEdited,
  type FieldEdit,
} from '../../../utils/cells/rowEdits';
import { CellInput } from '../inputs/CellInput';

interface RowFieldProps {
  table: Table;
  /** Undefined for a new row. */
  row: Row | undefined;
  field: FieldEdit;
  disabled: boolean;
  onChange: (columnId: string, draft: CellDraft) => void;
}

/** Memoized, so that a keystroke renders one field and not up to 100. */
export const RowField = memo(function RowFieldContent({
  table,
  row,
  field,
  disabled,
  onChange,
}: RowFieldProps) {
  const { t } = useTranslation();
  const { column } = field;
  const customTypes = useResource(
    column.customTypeId ? getCustomTypesResource(table.databaseId) : null,
  );
  const customType = customTypes.data?.find(
    ({ id }) => id === column.customTypeId,
  );
  const typeName = customType?.name ?? column.type;
  const generator = row ? null : column.defaultGenerator;

  return (
    <CellInput
      databaseId={table.databaseId}
      tableId={table.id}
      column={column}
      value={field.draft}
      onChange={draft => onChange(column.id, draft)}
      error={field.error}
      annotation={
        column.required && !generator
          ? t('rows.form.required', { type: typeName })
          : typeName
      }
      placeholder={generator ? t(`rows.form.${generator}`) : undefined}
      initialValueLabel={
        isEdited(field) ? undefined : getCell(row?.labels, column)
      }
      inputHtml={customType?.inputHtml.trim()}
      disabled={disabled}
    />
  );
});
