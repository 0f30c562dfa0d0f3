import { useTranslation } from 'react-i18next';
import { databasesResource } from '../../api/databasesApi';
import { invitationsResource } from '../../api/invitationsApi';
import { InvitationRow } from '../../components/databases/InvitationRow';
import {
  IconButton,
  IconTile,
  ListRow,
  ResourceList,
  RoleBadge,
  ScreenHeader,
  Section,
} from '../../components/ui';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useResource } from '../../hooks/useResource';
import type { ScreenProps } from '../../navigation/types';

export function DatabaseListScreen({
  navigation,
}: ScreenProps<'DatabaseList'>) {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const databases = useResource(databasesResource);
  const { data: invitations = [] } = useResource(invitationsResource);
  const isOffline = useIsOffline();
  const createAction = {
    disabled: isOffline,
    onPress: () => navigation.navigate('CreateDatabase'),
  };

  return (
    <>
      <ScreenHeader>
        <IconButton
          icon="account-circle-outline"
          label={t('databases.account')}
          onPress={() => navigation.navigate('Account')}
        />
      </ScreenHeader>
      <ResourceList
        resource={databases}
        getKey={database => database.id}
        addButton={{ label: t('databases.add'), ...createAction }}
        header={
          invitations.length > 0 && (
            <Section title={t('databases.invitations.title')}>
              {invitations.map(invitation => (
                <InvitationRow key={invitation.id} invitation={invitation} />
              ))}
            </Section>
          )
        }
        emptyState={{
          icon: 'database-outline',
          title: t('databases.emptyTitle'),
          message: t('databases.emptyMessage'),
          action: { label: t('databases.create.submit'), ...createAction },
        }}
        renderItem={database => (
          <ListRow
            title={database.name}
            subtitle={t('databases.updated', {
              time: formatRelativeTime(database.updatedAt),
            })}
            leading={<IconTile icon="database-outline" />}
            trailing={<RoleBadge role={database.role} />}
            hasChevron={false}
            onPress={() =>
              navigation.navigate('DatabaseHome', { databaseId: database.id })
            }
          />
        )}
      />
    </>
  );
}
