import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { RootNavigation } from '../../../navigation/types';
import { ListRow } from '../../ui';

export function CustomTypesRow({ databaseId }: { databaseId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  return (
    <ListRow
      icon="shape-outline"
      title={t('tables.customTypes.title')}
      subtitle={t('tables.customTypes.summary')}
      onPress={() => navigation.navigate('Datatypes', { databaseId })}
    />
  );
}
