import { useTranslation } from 'react-i18next';
import type { Member } from '../../api/membersApi';
import { useMemberActions } from '../../hooks/useMemberActions';
import { ListRow, RoleBadge } from '../ui';

export function MemberRow({ member }: { member: Member }) {
  const { t } = useTranslation();
  const { showMemberActions, isUpdating } = useMemberActions(member);
  const name = member.displayName ?? member.invitedEmail;
  const isOwner = member.role === 'owner';
  const isInvitation = member.status === 'pending';

  return (
    <ListRow
      title={isOwner ? t('settings.sharing.you', { name }) : name}
      subtitle={
        isInvitation ? t('settings.sharing.pending') : member.invitedEmail
      }
      trailing={<RoleBadge role={member.role} />}
      hasChevron={false}
      disabled={isUpdating}
      onPress={isOwner ? undefined : showMemberActions}
    />
  );
}
