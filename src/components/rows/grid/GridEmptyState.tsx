import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Table } from '../../../api/tablesApi';
import type { GridQuery } from '../../../hooks/rows/useGridQuery';
import { useWriteAction } from '../../../hooks/useWriteAction';
import type { RootNavigation } from '../../../navigation/types';
import { Button, EmptyState } from '../../ui';

interface GridEmptyStateProps {
  table: Table;
  query: GridQuery;
  onAddRow: () => void;
}

export function GridEmptyState({
  table,
  query,
  onAddRow,
}: GridEmptyStateProps) {
  const { databaseId, id: tableId } = table;
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const createAddAction = useWriteAction(databaseId, onAddRow);
  const addAction = createAddAction(t('rows.grid.addFirst'));

  if (query.isNarrowed) {
    return (
      <EmptyState
        icon="magnify"
        tone="neutral"
        title={t('rows.grid.noMatchesTitle')}
        message={t('rows.grid.noMatchesMessage')}
        action={{
          label: t('rows.grid.showAll'),
          variant: 'secondary',
          onPress: query.resetQuery,
        }}
      />
    );
  }
  return (
    <EmptyState
      icon="table-row-plus-after"
      title={t('rows.grid.emptyTitle')}
      message={t(
        addAction ? 'rows.grid.emptyMessage' : 'rows.grid.emptyViewerMessage',
      )}
      action={addAction}
    >
      {addAction && (
        <Button
          label={t('csv.title')}
          variant="plain"
          disabled={addAction.disabled}
          onPress={() =>
            navigation.navigate('CsvImport', { databaseId, tableId })
          }
        />
      )}
    </EmptyState>
  );
}
