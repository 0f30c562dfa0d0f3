import { useTranslation } from 'react-i18next';
import { getKeysResource } from '../../api/keysApi';
import { KeyRow } from '../../components/keys/KeyRow';
import { ResourceList } from '../../components/ui';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useResource } from '../../hooks/useResource';
import type { ScreenProps } from '../../navigation/types';

export function ApiKeysScreen({ navigation, route }: ScreenProps<'ApiKeys'>) {
  const { databaseId } = route.params;
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const apiKeys = useResource(getKeysResource(databaseId));
  const addButton = {
    label: t('keys.add'),
    disabled: isOffline,
    onPress: () => navigation.navigate('CreateApiKey', { databaseId }),
  };

  return (
    <ResourceList
      resource={apiKeys}
      getKey={apiKey => apiKey.id}
      renderItem={apiKey => <KeyRow apiKey={apiKey} />}
      emptyState={{
        icon: 'key-outline',
        title: t('keys.emptyTitle'),
        message: t('keys.emptyMessage'),
        action: { ...addButton, label: t('keys.create') },
      }}
      addButton={addButton}
    />
  );
}
