import { useTranslation } from 'react-i18next';
import { getFunctionsResource } from '../../api/functionsApi';
import { summarizeCode } from '../../components/queries/summarizeCode';
import { IconTile, ListRow, ResourceList } from '../../components/ui';
import { usePermissions } from '../../hooks/usePermissions';
import { useResource } from '../../hooks/useResource';
import { useWriteAction } from '../../hooks/useWriteAction';
import type { ScreenProps } from '../../navigation/types';

export function FunctionListScreen({
  navigation,
  route,
}: ScreenProps<'Functions'>) {
  const { databaseId } = route.params;
  const { t } = useTranslation();
  const { canEdit } = usePermissions(databaseId);
  const functions = useResource(getFunctionsResource(databaseId));

  const openEditor = (functionId?: string) =>
    navigation.navigate('FunctionEditor', { databaseId, functionId });
  const createAddAction = useWriteAction(databaseId, () => openEditor());

  return (
    <ResourceList
      resource={functions}
      getKey={({ id }) => id}
      addButton={createAddAction(t('queries.functions.add'))}
      emptyState={{
        icon: 'function-variant',
        title: t('queries.functions.emptyTitle'),
        message: t(
          canEdit
            ? 'queries.functions.emptyMessage'
            : 'queries.functions.emptyViewerMessage',
        ),
        action: createAddAction(t('queries.functions.write')),
      }}
      renderItem={({ id, name, params, body }) => (
        <ListRow
          leading={<IconTile icon="function-variant" />}
          title={`${name}(${params.join(', ')})`}
          subtitle={summarizeCode(body)}
          hasChevron={false}
          isMonospace
          isSubtitleMonospace
          onPress={() => openEditor(id)}
        />
      )}
    />
  );
}
