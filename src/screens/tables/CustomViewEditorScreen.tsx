import { getTablesResource } from '../../api/tablesApi';
import { CustomViewEditor } from '../../components/tables/customView/CustomViewEditor';
import { ResourceView } from '../../components/ui';
import { useResourceItem } from '../../hooks/useResourceItem';
import type { ScreenProps } from '../../navigation/types';

export function CustomViewEditorScreen({
  route,
}: ScreenProps<'CustomViewEditor'>) {
  const { databaseId, tableId, initialField = 'customHtml' } = route.params;
  const table = useResourceItem(getTablesResource(databaseId), tableId);

  return (
    <ResourceView resource={table}>
      {savedTable => (
        <CustomViewEditor table={savedTable} initialField={initialField} />
      )}
    </ResourceView>
  );
}
