import { useTranslation } from 'react-i18next';
import { getMembersResource } from '../../api/membersApi';
import { MemberRow } from '../../components/settings/MemberRow';
import { ResourceList, Text } from '../../components/ui';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useResource } from '../../hooks/useResource';
import type { ScreenProps } from '../../navigation/types';

export function SharingScreen({ navigation, route }: ScreenProps<'Sharing'>) {
  const { databaseId } = route.params;
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const members = useResource(getMembersResource(databaseId));
  const hasOnlyOwner = members.data?.length === 1;
  const inviteButton = {
    label: t('settings.sharing.invite'),
    disabled: isOffline,
    onPress: () => navigation.navigate('InviteMember', { databaseId }),
  };

  return (
    <ResourceList
      resource={hasOnlyOwner ? { ...members, data: [] } : members}
      getKey={member => member.id}
      renderItem={member => <MemberRow member={member} />}
      emptyState={{
        icon: 'account-multiple-outline',
        title: t('settings.sharing.emptyTitle'),
        message: t('settings.sharing.emptyMessage'),
        action: inviteButton,
      }}
      addButton={hasOnlyOwner ? undefined : inviteButton}
      footer={
        !hasOnlyOwner && (
          <Text variant="caption" color="textMuted">
            {t('settings.sharing.footer')}
          </Text>
        )
      }
    />
  );
}
