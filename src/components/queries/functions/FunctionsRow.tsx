import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { RootNavigation } from '../../../navigation/types';
import { ListRow } from '../../ui';

export function FunctionsRow({ databaseId }: { databaseId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  return (
    <ListRow
      icon="function-variant"
      title={t('queries.functions.title')}
      subtitle={t('queries.functions.summary')}
      onPress={() => navigation.navigate('Functions', { databaseId })}
    />
  );
}
