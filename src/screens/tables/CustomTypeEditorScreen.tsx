import { getCustomTypesResource } from '../../api/customTypesApi';
import { CustomTypeEditor } from '../../components/tables/customTypes/CustomTypeEditor';
import { ResourceView } from '../../components/ui';
import { useEditedItem } from '../../hooks/useEditedItem';
import { closeScreen } from '../../navigation/closeScreen';
import type { ScreenProps } from '../../navigation/types';

export function CustomTypeEditorScreen({
  navigation,
  route,
}: ScreenProps<'DatatypeEditor'>) {
  const { databaseId, customTypeId } = route.params;
  const customType = useEditedItem(
    getCustomTypesResource(databaseId),
    customTypeId,
  );

  return (
    <ResourceView resource={customType}>
      {savedType => (
        <CustomTypeEditor
          databaseId={databaseId}
          savedType={savedType}
          onSaved={({ id }) => navigation.setParams({ customTypeId: id })}
          onDeleted={() => closeScreen(navigation)}
        />
      )}
    </ResourceView>
  );
}
