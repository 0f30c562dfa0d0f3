import { getTablesResource } from '../../api/tablesApi';
import { CustomViewEditor } from '../../components/tables/customView/CustomViewEditor';
import { ResourceView } from '../../components/ui';
import { useEditedItem } from '../../hooks/useEditedItem';
import type { ScreenProps } from '../../navigation/types';

export function CustomViewEditorScreen({
  route,
}: ScreenProps<'CustomViewEditor'>) {
  const { databaseId, tableId, initialField = 'customHtml' } = route.params;
  const table = useEditedItem(getTablesResource(databaseId), tableId);

  return (
    <ResourceView resource={table}>
      {savedTable =>
        savedTable && (
          <CustomViewEditor table={savedTable} initialField={initialField} />
        )
      }
    </ResourceView>
  );
}
