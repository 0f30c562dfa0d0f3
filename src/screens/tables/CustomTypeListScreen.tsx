import { useTranslation } from 'react-i18next';
import { getCustomTypesResource } from '../../api/customTypesApi';
import { summarizeCode } from '../../components/queries/summarizeCode';
import { COLUMN_TYPE_ICONS } from '../../components/tables/columnTypes';
import { Badge, IconTile, ListRow, ResourceList } from '../../components/ui';
import { useResource } from '../../hooks/useResource';
import { useWriteAction } from '../../hooks/useWriteAction';
import type { ScreenProps } from '../../navigation/types';

export function CustomTypeListScreen({
  navigation,
  route,
}: ScreenProps<'Datatypes'>) {
  const { databaseId } = route.params;
  const { t } = useTranslation();
  const customTypes = useResource(getCustomTypesResource(databaseId));

  const openEditor = (customTypeId?: string) =>
    navigation.navigate('DatatypeEditor', { databaseId, customTypeId });
  const createAddAction = useWriteAction(databaseId, () => openEditor());

  return (
    <ResourceList
      resource={customTypes}
      getKey={customType => customType.id}
      addButton={createAddAction(t('tables.customTypes.add'))}
      emptyState={{
        icon: 'shape-outline',
        title: t('tables.customTypes.emptyTitle'),
        message: t('tables.customTypes.emptyMessage'),
        action: createAddAction(t('tables.customTypes.create')),
      }}
      renderItem={({ id, name, baseType, validator }) => (
        <ListRow
          leading={<IconTile icon={COLUMN_TYPE_ICONS[baseType]} />}
          title={name}
          subtitle={summarizeCode(validator)}
          trailing={<Badge label={baseType} />}
          hasChevron={false}
          isMonospace
          isSubtitleMonospace
          onPress={() => openEditor(id)}
        />
      )}
    />
  );
}
