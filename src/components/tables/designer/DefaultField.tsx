import { useTranslation } from 'react-i18next';
import type { ColumnOptions } from '../../../../engine/protocol/schema';
import { useCellDrafts } from '../../../hooks/useCellDrafts';
import { useFormatters } from '../../../hooks/useFormatters';
import { formatCell } from '../../../i18n/formatCell';
import { CellInput } from '../../rows/inputs/CellInput';
import { Notice } from '../../ui';
import { parseOptions } from './columnDrafts';
import type { ColumnFieldProps } from './ColumnFieldProps';
import { getSavedDefault } from './valueRenames';

export function DefaultField({
  databaseId,
  draft,
  onChange,
  disabled,
  error,
}: ColumnFieldProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const converter = useCellDrafts();
  const { name, type, savedColumn, defaultValue } = draft;
  const savedDefault = getSavedDefault(draft);
  const options = parseOptions(draft, converter);

  const isRetyped = savedColumn !== null && savedColumn.type !== type;
  if (isRetyped && savedDefault !== null && defaultValue === undefined) {
    const value = formatCell(savedColumn.type, savedDefault, formatters);
    return (
      <Notice
        tone={error ? 'danger' : 'neutral'}
        message={error ?? t('tables.column.convertedDefault', { value })}
        action={{
          label: t('tables.column.replaceDefault'),
          onPress: () => onChange({ ...draft, defaultValue: null }),
        }}
      />
    );
  }
  if ('error' in options || !canOfferValues(options.value)) {
    return null;
  }
  return (
    <CellInput
      key={type}
      databaseId={databaseId}
      column={{ name, type, options: options.value }}
      label={t('tables.column.defaultValue')}
      annotation={t('common.optional')}
      value={
        defaultValue === undefined
          ? converter.toDraft(draft, savedDefault)
          : defaultValue
      }
      onChange={value => onChange({ ...draft, defaultValue: value })}
      error={error}
      disabled={disabled}
    />
  );
}

/** Options that are still being typed can be unfit for a slider or a list of choices. */
function canOfferValues({
  values,
  min = 0,
  max = 100,
  step = 1,
}: ColumnOptions): boolean {
  return values
    ? values.length > 0 && new Set(values).size === values.length
    : min < max && step > 0;
}
