import { useTranslation } from 'react-i18next';
import { Card, SwitchRow } from '../../ui';
import { getSupportedGenerator } from './columnDrafts';
import type { ColumnFieldProps } from './ColumnFieldProps';

export function RuleSwitches({ draft, onChange, disabled }: ColumnFieldProps) {
  const { t } = useTranslation();
  const generator = getSupportedGenerator(draft);

  return (
    <Card>
      <SwitchRow
        label={t('tables.column.required')}
        description={t('tables.column.requiredHint')}
        value={draft.required}
        onChange={required => onChange({ ...draft, required })}
        disabled={disabled}
      />
      {draft.type !== 'set' && (
        <SwitchRow
          label={t('tables.column.unique')}
          description={t('tables.column.uniqueHint')}
          value={draft.unique}
          onChange={unique => onChange({ ...draft, unique })}
          disabled={disabled}
        />
      )}
      {generator && (
        <SwitchRow
          label={t(`tables.column.${generator}`)}
          description={t(`tables.column.${generator}Hint`)}
          value={draft.defaultGenerator === generator}
          onChange={isOn =>
            onChange({
              ...draft,
              defaultGenerator: isOn ? generator : null,
              defaultValue: null,
            })
          }
          disabled={disabled}
        />
      )}
    </Card>
  );
}
