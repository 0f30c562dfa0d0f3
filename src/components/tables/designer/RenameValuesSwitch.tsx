import { useTranslation } from 'react-i18next';
import { Section, SwitchRow } from '../../ui';
import type { ColumnFieldProps } from './ColumnFieldProps';
import { findReplacedValues } from './valueRenames';

/** Asks whether edited enum or set values are renames, which an edit of the list alone cannot tell. */
export function RenameValuesSwitch({ draft, onChange }: ColumnFieldProps) {
  const { t } = useTranslation();
  const replacedValues = [...findReplacedValues(draft)];
  if (replacedValues.length === 0) {
    return null;
  }
  return (
    <Section footer={replacedValues.map(pair => pair.join(' → ')).join('\n')}>
      <SwitchRow
        label={t('tables.column.renameValues')}
        value={draft.renamesValues}
        onChange={renamesValues => onChange({ ...draft, renamesValues })}
      />
    </Section>
  );
}
