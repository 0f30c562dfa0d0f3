import { useTranslation } from 'react-i18next';
import {
  changeMemberRole,
  getMembersResource,
  resendInvitation,
  revokeMember,
  type Member,
} from '../api/membersApi';
import { ROLE_ICONS } from '../components/settings/roleIcons';
import { useDialogs } from './useDialogs';
import { useIsOffline } from './useIsOffline';
import { useMutation } from './useMutation';

interface MemberActions {
  showMemberActions: () => void;
  isUpdating: boolean;
}

export function useMemberActions(member: Member): MemberActions {
  const { t } = useTranslation();
  const { confirm, showActions } = useDialogs();
  const isOffline = useIsOffline();
  const membersResource = getMembersResource(member.databaseId);
  const name = member.displayName ?? member.invitedEmail;
  const isInvitation = member.status === 'pending';
  const otherRole = member.role === 'editor' ? 'viewer' : 'editor';
  const removalKey = isInvitation ? 'withdraw' : 'revoke';

  const roleChange = useMutation(
    api => changeMemberRole(api, member.id, otherRole),
    {
      successMessage: t('settings.sharing.roleChanged'),
      onSuccess: (savedMember, resources) =>
        resources.upsertItem(membersResource, savedMember),
    },
  );
  const resend = useMutation(api => resendInvitation(api, member.id), {
    successMessage: t('settings.sharing.sent'),
  });
  const removal = useMutation(api => revokeMember(api, member.id), {
    onSuccess: (_, resources) =>
      resources.removeItem(membersResource, member.id),
  });

  async function confirmRemoval() {
    const isConfirmed = await confirm({
      title: t(`settings.sharing.${removalKey}.title`, { name }),
      message: t(`settings.sharing.${removalKey}.message`),
      confirmLabel: t(`settings.sharing.${removalKey}.confirm`),
      isDestructive: true,
    });
    if (isConfirmed) {
      await removal.mutate();
    }
  }

  function showMemberActions() {
    showActions({
      title: name,
      actions: [
        {
          label: t(`settings.sharing.changeRole.${otherRole}`),
          description: t(`settings.roleDescriptions.${otherRole}`),
          icon: ROLE_ICONS[otherRole],
          disabled: isOffline,
          onPress: roleChange.mutate,
        },
        isInvitation && {
          label: t('settings.sharing.resend'),
          icon: 'email-fast-outline',
          disabled: isOffline,
          onPress: resend.mutate,
        },
        {
          label: t(`settings.sharing.${removalKey}.action`),
          icon: 'account-remove-outline',
          isDestructive: true,
          disabled: isOffline,
          onPress: confirmRemoval,
        },
      ],
    });
  }

  return {
    showMemberActions,
    isUpdating: roleChange.isPending || resend.isPending || removal.isPending,
  };
}
