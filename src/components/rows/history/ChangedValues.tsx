import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ColumnSchema } from '../../../../engine/protocol/schema';
import type { LoggedChange } from '../../../api/historyApi';
import { useFormatters } from '../../../hooks/useFormatters';
import { formatCell } from '../../../i18n/formatCell';
import { getCell } from '../../../utils/cells/rowEdits';
import { Text } from '../../ui';

/** An inserted or deleted row is summarized by its first values. An update lists all that changed. */
const MAX_SUMMARY_COLUMN_COUNT = 3;
const MAX_VALUE_LENGTH = 80;

interface ChangedValuesProps {
  columns: ColumnSchema[];
  change: LoggedChange;
}

export function ChangedValues({ columns, change }: ChangedValuesProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const isUpdate = change.operation === 'update';
  const values = change.values ?? change.previousValues ?? {};
  const loggedColumns = columns.filter(column => {
    const value = getCell(values, column);
    return value !== undefined && (isUpdate || value !== null);
  });
  const visibleColumns = isUpdate
    ? loggedColumns
    : loggedColumns.slice(0, MAX_SUMMARY_COLUMN_COUNT);
  const hiddenCount = loggedColumns.length - visibleColumns.length;

  function formatValue(
    source: LoggedChange['values'],
    column: ColumnSchema,
  ): string {
    const text =
      formatCell(
        column.type,
        getCell(source ?? {}, column) ?? null,
        formatters,
      ) ?? t('common.null');
    return text.length > MAX_VALUE_LENGTH
      ? `${text.slice(0, MAX_VALUE_LENGTH)}…`
      : text;
  }

  return (
    <>
      {visibleColumns.map(column => (
        <Text key={column.id} variant="cell">
          <Text variant="caption" color="textMuted" isMonospace>
            {column.name}{' '}
          </Text>
          {isUpdate && (
            <Text variant="cell" color="textMuted">
              <Text
                variant="cell"
                color="textMuted"
                style={styles.previousValue}
              >
                {formatValue(change.previousValues, column)}
              </Text>
              {' → '}
            </Text>
          )}
          {formatValue(values, column)}
        </Text>
      ))}
      {hiddenCount > 0 && (
        <Text variant="caption" color="textMuted">
          {t('rows.history.moreColumns', { count: hiddenCount })}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  previousValue: { textDecorationLine: 'line-through' },
});
