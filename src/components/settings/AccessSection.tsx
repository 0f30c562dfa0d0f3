import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Database } from '../../api/databasesApi';
import { ListRow, RoleBadge, Section } from '../ui';

export function AccessSection({ database }: { database: Database }) {
  const { id: databaseId, role } = database;
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (role !== 'owner') {
    return (
      <Section title={t('settings.access.title')}>
        <ListRow
          title={t('settings.access.yourRole')}
          subtitle={t(`settings.roleDescriptions.${role}`)}
          trailing={<RoleBadge role={role} />}
        />
      </Section>
    );
  }

  return (
    <Section title={t('settings.access.title')}>
      <ListRow
        icon="account-multiple-outline"
        title={t('settings.sharing.title')}
        subtitle={t('settings.access.sharingSubtitle')}
        onPress={() => navigation.navigate('Sharing', { databaseId })}
      />
      <ListRow
        icon="key-outline"
        title={t('keys.title')}
        subtitle={t('settings.access.apiKeysSubtitle')}
        onPress={() => navigation.navigate('ApiKeys', { databaseId })}
      />
    </Section>
  );
}
