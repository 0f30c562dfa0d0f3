import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  getChangesResource,
  getOperationsResource,
} from '../../api/historyApi';
import { getTablesResource } from '../../api/tablesApi';
import { ChangeEntry } from '../../components/rows/history/ChangeEntry';
import { HistoryList } from '../../components/rows/history/HistoryList';
import { OperationEntry } from '../../components/rows/history/OperationEntry';
import { ResourceView, SegmentedTabs } from '../../components/ui';
import { useResourceItem } from '../../hooks/useResourceItem';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme/Theme';

export function RecentChangesScreen({ route }: ScreenProps<'RecentChanges'>) {
  const scope = route.params;
  const { t } = useTranslation();
  const tableResource = useResourceItem(
    getTablesResource(scope.databaseId),
    scope.tableId,
  );
  const [tab, setTab] = useState<'all' | 'deleted'>('all');

  return (
    <>
      <View style={styles.tabs}>
        <SegmentedTabs
          options={[
            { value: 'all', label: t('rows.history.allChanges') },
            { value: 'deleted', label: t('rows.history.deletedRows') },
          ]}
          value={tab}
          onChange={setTab}
        />
      </View>
      <ResourceView key={tab} resource={tableResource}>
        {table =>
          tab === 'all' ? (
            <HistoryList
              getPageResource={pageIndex =>
                getOperationsResource(scope, pageIndex)
              }
              renderEntry={entry => (
                <OperationEntry table={table} entry={entry} />
              )}
              emptyTitle={t('rows.history.emptyTitle')}
            />
          ) : (
            <HistoryList
              getPageResource={pageIndex =>
                getChangesResource(scope, { operation: 'delete' }, pageIndex)
              }
              renderEntry={change => (
                <ChangeEntry table={table} change={change} />
              )}
              emptyTitle={t('rows.history.noDeletedTitle')}
            />
          )
        }
      </ResourceView>
    </>
  );
}

const styles = StyleSheet.create({
  tabs: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
});
