import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getTablesResource } from '../../api/tablesApi';
import { CustomTypesRow } from '../../components/tables/customTypes/CustomTypesRow';
import {
  IconButton,
  IconTile,
  ListRow,
  ResourceList,
  Section,
} from '../../components/ui';
import { usePermissions } from '../../hooks/usePermissions';
import { useResource } from '../../hooks/useResource';
import { useWriteAction } from '../../hooks/useWriteAction';
import type { DatabaseTabProps, RootNavigation } from '../../navigation/types';

export function TablesTab({ databaseId }: DatabaseTabProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const { canEdit, canWrite } = usePermissions(databaseId);
  const tables = useResource(getTablesResource(databaseId));

  const openDesigner = (tableId?: string) =>
    navigation.navigate('TableDesigner', { databaseId, tableId });
  const createAddAction = useWriteAction(databaseId, () => openDesigner());

  return (
    <ResourceList
      resource={tables}
      getKey={table => table.id}
      addButton={createAddAction(t('tables.add'))}
      emptyState={{
        icon: 'table',
        title: t('tables.emptyTitle'),
        message: t(
          canEdit ? 'tables.emptyMessage' : 'tables.emptyViewerMessage',
        ),
        action: createAddAction(t('tables.create')),
      }}
      renderItem={({ id, name, rowCount, columns }) => (
        <ListRow
          leading={<IconTile icon="table" />}
          title={name}
          subtitle={[
            t('common.rowCount', { count: rowCount }),
            t('common.columnCount', { count: columns.length }),
          ].join(' · ')}
          isMonospace
          onPress={() =>
            navigation.navigate('DataGrid', { databaseId, tableId: id })
          }
          accessory={
            <IconButton
              icon="table-cog"
              color="textMuted"
              label={t('tables.designFor', { name })}
              onPress={() => openDesigner(id)}
            />
          }
        />
      )}
      footer={
        <Section title={t('common.tools')}>
          {canEdit && (
            <ListRow
              icon="file-delimited-outline"
              title={t('csv.title')}
              subtitle={t('tables.importCsvSummary')}
              disabled={!canWrite}
              onPress={() => navigation.navigate('CsvImport', { databaseId })}
            />
          )}
          <CustomTypesRow databaseId={databaseId} />
        </Section>
      }
    />
  );
}
