import { getTablesResource } from '../../api/tablesApi';
import { TableDesigner } from '../../components/tables/designer/TableDesigner';
import { ResourceView } from '../../components/ui';
import { useEditedItem } from '../../hooks/useEditedItem';
import type { ScreenProps } from '../../navigation/types';

export function TableDesignerScreen({
  navigation,
  route,
}: ScreenProps<'TableDesigner'>) {
  const { databaseId, tableId } = route.params;
  const table = useEditedItem(getTablesResource(databaseId), tableId);

  return (
    <ResourceView resource={table}>
      {savedTable => (
        <TableDesigner
          databaseId={databaseId}
          savedTable={savedTable}
          onSaved={({ id }) =>
            savedTable
              ? navigation.goBack()
              : navigation.replace('DataGrid', { databaseId, tableId: id })
          }
          onDeleted={() => navigation.popTo('DatabaseHome', { databaseId })}
        />
      )}
    </ResourceView>
  );
}
