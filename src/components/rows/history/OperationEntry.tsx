import { useTranslation } from 'react-i18next';
import type { LoggedOperation } from '../../../api/historyApi';
import type { Table } from '../../../api/tablesApi';
import { Text } from '../../ui';
import { ChangeEntry } from './ChangeEntry';
import { HistoryEntry } from './HistoryEntry';

interface OperationEntryProps {
  table: Table;
  entry: LoggedOperation;
}

/** One save, statement or import. */
export function OperationEntry({ table, entry }: OperationEntryProps) {
  const { t } = useTranslation();
  const { insertedRowCount, updatedRowCount, deletedRowCount, changes } = entry;
  const rowCount = insertedRowCount + updatedRowCount + deletedRowCount;

  if (rowCount === 1) {
    return <ChangeEntry table={table} change={changes[0]} />;
  }

  const counts = (
    [
      { operation: 'insert', count: insertedRowCount },
      { operation: 'update', count: updatedRowCount },
      { operation: 'delete', count: deletedRowCount },
    ] as const
  ).filter(({ count }) => count > 0);
  const labels = changes
    .map(({ rowLabel }) => rowLabel || t('rows.history.unlabelledRow'))
    .join(', ');
  const unlistedCount = rowCount - changes.length;

  return (
    <HistoryEntry
      databaseId={table.databaseId}
      entry={entry}
      operation={counts.length === 1 ? counts[0].operation : 'update'}
      summary={counts
        .map(({ operation, count }) =>
          t(`rows.history.counts.${operation}`, { count }),
        )
        .join(', ')}
      isUndoable
    >
      <Text variant="cell" numberOfLines={2}>
        {unlistedCount > 0
          ? t('rows.history.moreRows', { labels, count: unlistedCount })
          : labels}
      </Text>
    </HistoryEntry>
  );
}
