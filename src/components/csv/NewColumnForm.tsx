import { useState } from 'react';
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

interface NewColumnFormProps {
  column: CsvColumn;
  /** Receives only what the user changed, so that the rest stays inferred. */
  onSubmit: (changes: Partial<CsvColumnOverride>) => void;
}

export function NewColumnForm({ column, onSubmit }: NewColumnFormProps) {
  const { t } = useTranslation();
  const [name, setName] = useState<string>();
  const [type, setType] = useState<CsvColumnOverride['type']>();
  const isSkipped = column.name === null;

  function submitChanges(): void {
    onSubmit({
      isSkipped: false,
      ...(name?.trim() && { name: name.trim() }),
      ...(type && { type }),
    });
  }

  return (
    <>
      <TextField
        label={t('csv.columns.name')}
        value={name ?? column.name ?? ''}
        placeholder={column.header}
        isMonospace
        onChangeText={setName}
      />
      <Field label={t('csv.columns.type')}>
        <ChipGroup>
          {COLUMN_TYPES.map(typeName => (
            <Chip
              key={typeName}
              role="radio"
              label={typeName}
              isMonospace
              isSelected={typeName === (type ?? column.type)}
              onPress={() => setType(typeName)}
            />
          ))}
        </ChipGroup>
      </Field>
      <Button
        label={t(isSkipped ? 'csv.columns.include' : 'common.done')}
        onPress={submitChanges}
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
