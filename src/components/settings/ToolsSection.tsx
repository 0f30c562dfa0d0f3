import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FunctionsRow } from '../queries/functions/FunctionsRow';
import { CustomTypesRow } from '../tables/customTypes/CustomTypesRow';
import { ListRow, Section } from '../ui';

export function ToolsSection({ databaseId }: { databaseId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Section title={t('common.tools')}>
      <CustomTypesRow databaseId={databaseId} />
      <FunctionsRow databaseId={databaseId} />
      <ListRow
        icon="archive-arrow-down-outline"
        title={t('backups.title')}
        subtitle={t('backups.summary')}
        onPress={() => navigation.navigate('Backup', { databaseId })}
      />
    </Section>
  );
}
