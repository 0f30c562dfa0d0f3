import { useTranslation } from 'react-i18next';
import type { CsvColumn, CsvColumnOverride } from '../../api/csvApi';
import { Button, Chip, ChipGroup, Field, TextField } from '../ui';

const COLUMN_TYPES = [
  'varchar',
  'text',
  'int',
  'number',
  'currency',
  'bool',
  'date',
  'datetime',
  'email',
  'tel',
  'url',
  'image',
] as const;

/** Only what the user changed, so that the rest stays inferred. */
export type ColumnEdits = Pick<CsvColumnOverride, 'name' | 'type'>;

interface NewColumnFormProps {
  column: CsvColumn;
  edits: ColumnEdits;
  onChange: (edits: ColumnEdits) => void;
  onSubmit: (changes: { isSkipped: boolean }) => void;
}

export function NewColumnForm({
  column,
  edits,
  onChange,
  onSubmit,
}: NewColumnFormProps) {
  const { t } = useTranslation();
  const isSkipped = column.name === null;

  return (
    <>
      <TextField
        label={t('csv.columns.name')}
        value={edits.name ?? column.name ?? ''}
        placeholder={column.header}
        isMonospace
        onChangeText={name => onChange({ ...edits, name })}
      />
      <Field label={t('csv.columns.type')}>
        <ChipGroup>
          {COLUMN_TYPES.map(typeName => (
            <Chip
              key={typeName}
              role="radio"
              label={typeName}
              isMonospace
              isSelected={typeName === (edits.type ?? column.type)}
              onPress={() => onChange({ ...edits, type: typeName })}
            />
          ))}
        </ChipGroup>
      </Field>
      <Button
        label={t(isSkipped ? 'csv.columns.include' : 'common.done')}
        onPress={() => onSubmit({ isSkipped: false })}
      />
      {!isSkipped && (
        <Button
          label={t('csv.columns.skip')}
          variant="plain"
          isCompact
          onPress={() => onSubmit({ isSkipped: true })}
        />
      )}
    </>
  );
}
