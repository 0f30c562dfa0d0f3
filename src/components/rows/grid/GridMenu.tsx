import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Table } from '../../../api/tablesApi';
import { useCsvExport } from '../../../hooks/useCsvExport';
import { usePermissions } from '../../../hooks/usePermissions';
import type { RootNavigation } from '../../../navigation/types';
import { buildSelectAllSql } from '../../queries/buildSelectAllSql';
import { MoreButton } from '../../ui';

export function GridMenu({ table }: { table: Table }) {
  const { databaseId, id: tableId } = table;
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const { canEdit, isOffline } = usePermissions(databaseId);
  const { exportTable, isExporting } = useCsvExport(databaseId);

  return (
    <MoreButton
      title={table.name}
      actions={[
        {
          label: t(canEdit ? 'rows.grid.designTable' : 'rows.grid.viewDesign'),
          icon: 'table-cog',
          onPress: () =>
            navigation.navigate('TableDesigner', { databaseId, tableId }),
        },
        {
          label: t('rows.grid.queryTable'),
          icon: 'database-search-outline',
          onPress: () =>
            navigation.navigate('QueryEditor', {
              databaseId,
              initialSql: buildSelectAllSql(table.name),
            }),
        },
        {
          label: t('rows.history.tableTitle'),
          icon: 'history',
          onPress: () =>
            navigation.navigate('RecentChanges', { databaseId, tableId }),
        },
        canEdit && {
          label: t('csv.title'),
          icon: 'file-delimited-outline',
          disabled: isOffline,
          onPress: () =>
            navigation.navigate('CsvImport', { databaseId, tableId }),
        },
        {
          label: t('csv.export'),
          icon: 'tray-arrow-down',
          disabled: isOffline || isExporting,
          onPress: () => exportTable(table),
        },
      ]}
    />
  );
}
