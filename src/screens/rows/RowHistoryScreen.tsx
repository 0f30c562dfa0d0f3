import { useTranslation } from 'react-i18next';
import { getChangesResource } from '../../api/historyApi';
import { getTablesResource } from '../../api/tablesApi';
import { ChangeEntry } from '../../components/rows/history/ChangeEntry';
import { HistoryList } from '../../components/rows/history/HistoryList';
import { ResourceView } from '../../components/ui';
import { useResourceItem } from '../../hooks/useResourceItem';
import type { ScreenProps } from '../../navigation/types';

export function RowHistoryScreen({
  navigation,
  route,
}: ScreenProps<'RowHistory'>) {
  const { databaseId, tableId, rowId } = route.params;
  const { t } = useTranslation();
  const tableResource = useResourceItem(getTablesResource(databaseId), tableId);

  // The row form below this screen would report this device's undo as someone else's change.
  function closeWithRowForm(): void {
    if (navigation.isFocused()) {
      navigation.pop(2);
    }
  }

  return (
    <ResourceView resource={tableResource}>
      {table => (
        <HistoryList
          getPageResource={pageIndex =>
            getChangesResource(route.params, { rowId }, pageIndex)
          }
          renderEntry={change => (
            <ChangeEntry
              table={table}
              change={change}
              onUndone={closeWithRowForm}
            />
          )}
          emptyTitle={t('rows.history.emptyTitle')}
        />
      )}
    </ResourceView>
  );
}
