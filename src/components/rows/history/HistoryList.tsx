import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HISTORY_PAGE_SIZE } from '../../../api/historyApi';
import type { Resource } from '../../../api/Resource';
import { useResource } from '../../../hooks/useResource';
import { ActionBar, Button, ResourceList } from '../../ui';

interface HistoryListProps<Entry> {
  getPageResource: (pageIndex: number) => Resource<Entry[]>;
  renderEntry: (entry: Entry) => ReactElement;
  emptyTitle: string;
}

/** Pages through the change log, newest first. */
export function HistoryList<
  Entry extends { operationId: string; rowId?: string; revision?: number },
>({ getPageResource, renderEntry, emptyTitle }: HistoryListProps<Entry>) {
  const { t } = useTranslation();
  const [pageIndex, setPageIndex] = useState(0);
  const resource = useResource(getPageResource(pageIndex));
  const hasOlderEntries = resource.data?.length === HISTORY_PAGE_SIZE;

  return (
    <View style={styles.fill}>
      <ResourceList
        key={pageIndex}
        resource={resource}
        getKey={({ operationId, rowId, revision }) =>
          [operationId, rowId, revision].join()
        }
        renderItem={renderEntry}
        emptyState={{
          icon: 'history',
          tone: 'neutral',
          title: pageIndex === 0 ? emptyTitle : t('rows.history.noOlderTitle'),
          message: t('rows.history.emptyMessage'),
        }}
      />
      {(hasOlderEntries || pageIndex > 0) && (
        <ActionBar>
          <Button
            label={t('rows.history.newer')}
            variant="secondary"
            isCompact
            disabled={pageIndex === 0}
            onPress={() => setPageIndex(pageIndex - 1)}
            style={styles.fill}
          />
          <Button
            label={t('rows.history.older')}
            variant="secondary"
            isCompact
            disabled={!hasOlderEntries}
            onPress={() => setPageIndex(pageIndex + 1)}
            style={styles.fill}
          />
        </ActionBar>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
