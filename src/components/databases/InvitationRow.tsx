import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { databasesResource } from '../../api/databasesApi';
import {
  acceptInvitation,
  declineInvitation,
  invitationsResource,
  type Invitation,
} from '../../api/invitationsApi';
import { useDialogs } from '../../hooks/useDialogs';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useMutation } from '../../hooks/useMutation';
import { spacing } from '../../theme/Theme';
import { Button, ListRow, RoleBadge } from '../ui';

export function InvitationRow({ invitation }: { invitation: Invitation }) {
  const { t } = useTranslation();
  const { confirm } = useDialogs();
  const isOffline = useIsOffline();
  const { id, databaseName: name } = invitation;

  const acceptance = useMutation(acceptInvitation, {
    onSuccess: (database, resources) => {
      resources.upsertItem(databasesResource, database);
      resources.removeItem(invitationsResource, id);
    },
  });
  const refusal = useMutation(declineInvitation, {
    onSuccess: (_, resources) => resources.removeItem(invitationsResource, id),
  });

  async function declineAfterConfirmation(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('databases.invitations.declineTitle', { name }),
      message: t('databases.invitations.declineMessage'),
      confirmLabel: t('databases.invitations.decline'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await refusal.mutate(id);
    }
  }

  return (
    <View>
      <ListRow
        title={name}
        subtitle={t('databases.invitations.invitedBy', {
          name: invitation.ownerEmail,
        })}
        trailing={<RoleBadge role={invitation.role} />}
      />
      <View style={styles.actions}>
        <Button
          label={t('databases.invitations.decline')}
          accessibilityLabel={t('databases.invitations.declineLabel', { name })}
          variant="secondary"
          isCompact
          disabled={isOffline || acceptance.isPending}
          isLoading={refusal.isPending}
          onPress={declineAfterConfirmation}
          style={styles.action}
        />
        <Button
          label={t('databases.invitations.accept')}
          accessibilityLabel={t('databases.invitations.acceptLabel', { name })}
          isCompact
          disabled={isOffline || refusal.isPending}
          isLoading={acceptance.isPending}
          onPress={() => acceptance.mutate(id)}
          style={styles.action}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  action: { flex: 1 },
});
