import { useTranslation } from 'react-i18next';
import type { Table } from '../../api/tablesApi';
import { Card, Field, OptionRow, SwitchRow, Text } from '../ui';

interface KeyTablesFieldProps {
  tables: Table[];
  /** Null selects all tables. */
  tableIds: string[] | null;
  error?: string;
  onChange: (tableIds: string[] | null) => void;
}

export function KeyTablesField({
  tables,
  tableIds,
  error,
  onChange,
}: KeyTablesFieldProps) {
  const { t } = useTranslation();
  return (
    <Field label={t('keys.tables')}>
      {/* Below a long list of tables, the error would be off the screen. */}
      {error ? (
        <Text
          role="alert"
          accessibilityLiveRegion="polite"
          variant="caption"
          color="danger"
        >
          {error}
        </Text>
      ) : null}
      <Card>
        <SwitchRow
          label={t('keys.allTables')}
          description={t('keys.allTablesDescription')}
          value={tableIds === null}
          onChange={isAll => onChange(isAll ? null : [])}
        />
        {tableIds &&
          tables.map(({ id, name }) => (
            <OptionRow
              key={id}
              role="checkbox"
              label={name}
              isMonospace
              isSelected={tableIds.includes(id)}
              onPress={() =>
                onChange(
                  tableIds.includes(id)
                    ? tableIds.filter(tableId => tableId !== id)
                    : [...tableIds, id],
                )
              }
            />
          ))}
      </Card>
    </Field>
  );
}
