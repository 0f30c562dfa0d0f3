import { getTablesResource, type Table } from '../../api/tablesApi';
import { TableDesigner } from '../../components/tables/designer/TableDesigner';
import { ResourceView } from '../../components/ui';
import { useEditedItem } from '../../hooks/useEditedItem';
import { closeScreen } from '../../navigation/closeScreen';
import type { ScreenProps } from '../../navigation/types';

export function TableDesignerScreen({
  navigation,
  route,
}: ScreenProps<'TableDesigner'>) {
  const { databaseId, tableId } = route.params;
  const table = useEditedItem(getTablesResource(databaseId), tableId);

  // The user may have left this screen while the request was pending.
  function showSavedTable({ id }: Table): void {
    if (tableId) {
      closeScreen(navigation);
    } else if (navigation.isFocused()) {
      navigation.replace('DataGrid', { databaseId, tableId: id });
    }
  }

  function showTableList(): void {
    if (navigation.isFocused()) {
      navigation.popTo('DatabaseHome', { databaseId });
    }
  }

  return (
    <ResourceView resource={table}>
      {savedTable => (
        <TableDesigner
          databaseId={databaseId}
          savedTable={savedTable}
          onSaved={showSavedTable}
          onDeleted={showTableList}
        />
      )}
    </ResourceView>
  );
}
