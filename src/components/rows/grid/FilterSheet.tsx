import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ColumnSchema } from '../../../../engine/protocol/schema';
import type { FilterOperator } from '../../../api/rowsApi';
import type { Table } from '../../../api/tablesApi';
import type { GridFilter } from '../../../hooks/rows/useGridQuery';
import { useCellDrafts } from '../../../hooks/useCellDrafts';
import type { CellDraft } from '../../../utils/cells/cellDrafts';
import { Button, Chip, ChipGroup, Field, SelectField, Sheet } from '../../ui';
import { CellInput } from '../inputs/CellInput';
import { getFilterOperators, NULL_OPERATORS } from './filterOperators';

interface FilterForm {
  column: ColumnSchema;
  operator: FilterOperator;
  draft: CellDraft;
  valueLabel?: string;
  error?: string;
}

function createForm(column: ColumnSchema): FilterForm {
  return {
    column,
    operator: getFilterOperators(column)[0],
    draft: column.type === 'bool' ? true : null,
  };
}

interface FilterSheetProps {
  visible: boolean;
  table: Table;
  onApply: (filter: GridFilter) => void;
  onClose: () => void;
}

export function FilterSheet({
  visible,
  table,
  onApply,
  onClose,
}: FilterSheetProps) {
  const { t } = useTranslation();
  const { parseDraft } = useCellDrafts();
  const [form, setForm] = useState(() => createForm(table.columns[0]));
  const { column, operator, draft, valueLabel } = form;
  const needsValue = !NULL_OPERATORS.includes(operator);

  function applyFilter(): void {
    const result = parseDraft(column, needsValue ? draft : null);
    if ('error' in result) {
      setForm({ ...form, error: result.error });
    } else if (needsValue && result.value === null) {
      setForm({ ...form, error: t('rows.filter.missingValue') });
    } else {
      onApply({ column, operator, value: result.value, valueLabel });
      onClose();
    }
  }

  return (
    <Sheet
      visible={visible}
      title={t('rows.filter.title')}
      onClose={onClose}
      onClosed={() => setForm(createForm(column))}
      footer={<Button label={t('rows.filter.apply')} onPress={applyFilter} />}
    >
      <SelectField
        label={t('rows.filter.column')}
        options={table.columns.map(({ id, name, type }) => ({
          value: id,
          label: name,
          description: type,
        }))}
        value={column.id}
        onChange={columnId =>
          setForm(
            createForm(
              table.columns.find(({ id }) => id === columnId) ?? column,
            ),
          )
        }
        isMonospace
      />
      <Field label={t('rows.filter.condition')}>
        <ChipGroup label={t('rows.filter.condition')}>
          {getFilterOperators(column).map(option => (
            <Chip
              key={option}
              role="radio"
              label={t(`rows.filter.operators.${option}`)}
              isSelected={option === operator}
              onPress={() => setForm({ ...form, operator: option })}
            />
          ))}
        </ChipGroup>
      </Field>
      {needsValue && (
        <CellInput
          key={column.id}
          databaseId={table.databaseId}
          tableId={table.id}
          column={{ ...column, required: true }}
          label={t('rows.filter.value')}
          value={draft}
          error={form.error}
          onChange={(nextDraft, nextLabel) =>
            setForm({
              column,
              operator,
              draft: nextDraft,
              valueLabel: nextLabel,
            })
          }
        />
      )}
    </Sheet>
  );
}
