import { getFunctionsResource } from '../../api/functionsApi';
import { FunctionEditor } from '../../components/queries/functions/FunctionEditor';
import { ResourceView } from '../../components/ui';
import { useEditedItem } from '../../hooks/useEditedItem';
import { closeScreen } from '../../navigation/closeScreen';
import type { ScreenProps } from '../../navigation/types';

export function FunctionEditorScreen({
  navigation,
  route,
}: ScreenProps<'FunctionEditor'>) {
  const { databaseId, functionId } = route.params;
  const customFunction = useEditedItem(
    getFunctionsResource(databaseId),
    functionId,
  );

  return (
    <ResourceView resource={customFunction}>
      {savedFunction => (
        <FunctionEditor
          databaseId={databaseId}
          savedFunction={savedFunction}
          onSaved={({ id }) => navigation.setParams({ functionId: id })}
          onDeleted={() => closeScreen(navigation)}
        />
      )}
    </ResourceView>
  );
}
