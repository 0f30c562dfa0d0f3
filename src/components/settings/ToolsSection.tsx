import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow, Section } from '../ui';

export function ToolsSection({ databaseId }: { databaseId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Section title={t('settings.tools.title')}>
      <ListRow
        icon="shape-outline"
        title={t('settings.tools.datatypes')}
        subtitle={t('settings.tools.datatypesSubtitle')}
        onPress={() => navigation.navigate('Datatypes', { databaseId })}
      />
      <ListRow
        icon="function-variant"
        title={t('settings.tools.functions')}
        subtitle={t('settings.tools.functionsSubtitle')}
        onPress={() => navigation.navigate('Functions', { databaseId })}
      />
      <ListRow
        icon="archive-arrow-down-outline"
        title={t('settings.tools.backup')}
        subtitle={t('settings.tools.backupSubtitle')}
        onPress={() => navigation.navigate('Backup', { databaseId })}
      />
    </Section>
  );
}
