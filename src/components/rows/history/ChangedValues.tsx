import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ColumnSchema } from '../../../../engine/protocol/schema';
import type { LoggedChange } from '../../../api/historyApi';
import { useFormatters } from '../../../hooks/useFormatters';
import { formatCell } from '../../../i18n/formatCell';
import { getCell } from '../../../utils/cells/rowEdits';
import { Text } from '../../ui';
import { findExcerptOffset, getExcerpt } from './excerpts';

/** An inserted or deleted row is summarized by its first values. An update lists all that changed. */
const MAX_SUMMARY_COLUMN_COUNT = 3;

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
    const value = getCell(source ?? {}, column) ?? null;
    return formatCell(column.type, value, formatters) ?? t('common.null');
  }

  return (
    <>
      {visibleColumns.map(column => (
        <Text key={column.id} variant="cell">
          <Text variant="caption" color="textMuted" isMonospace>
            {column.name}{' '}
          </Text>
          {isUpdate ? (
            <ValueUpdate
              previousText={formatValue(change.previousValues, column)}
              text={formatValue(values, column)}
            />
          ) : (
            getExcerpt(formatValue(values, column), 0)
          )}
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

interface ValueUpdateProps {
  previousText: string;
  text: string;
}

function ValueUpdate({ previousText, text }: ValueUpdateProps) {
  const offset = findExcerptOffset(previousText, text);
  return (
    <>
      <Text variant="cell" color="textMuted">
        <Text variant="cell" color="textMuted" style={styles.previousValue}>
          {getExcerpt(previousText, offset)}
        </Text>
        {' → '}
      </Text>
      {getExcerpt(text, offset)}
    </>
  );
}

const styles = StyleSheet.create({
  previousValue: { textDecorationLine: 'line-through' },
});
