import { getQueriesResource } from '../../api/queriesApi';
import { QueryEditor } from '../../components/queries/QueryEditor';
import { ResourceView } from '../../components/ui';
import { useEditedItem } from '../../hooks/useEditedItem';
import { closeScreen } from '../../navigation/closeScreen';
import type { ScreenProps } from '../../navigation/types';

export function QueryEditorScreen({
  navigation,
  route,
}: ScreenProps<'QueryEditor'>) {
  const { databaseId, queryId, initialSql } = route.params;
  const query = useEditedItem(getQueriesResource(databaseId), queryId);

  return (
    <ResourceView resource={query}>
      {savedQuery => (
        <QueryEditor
          databaseId={databaseId}
          savedQuery={savedQuery}
          initialSql={initialSql}
          onSaved={({ id }) => navigation.setParams({ queryId: id })}
          onDeleted={() => closeScreen(navigation)}
        />
      )}
    </ResourceView>
  );
}
