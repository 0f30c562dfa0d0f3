import { useTranslation } from 'react-i18next';
import { deleteAccount } from '../../api/accountApi';
import { useSessionServices } from '../../context/SessionContext';
import { useDialogs } from '../../hooks/useDialogs';
import { useIsOffline } from '../../hooks/useIsOffline';
import { ListRow } from '../ui';

export function DeleteAccountRow({ email }: { email: string }) {
  const { t } = useTranslation();
  const { api, endSession } = useSessionServices();
  const { prompt } = useDialogs();
  const isOffline = useIsOffline();

  function confirmDeletion() {
    return prompt({
      title: t('settings.account.deletion.title'),
      message: t('settings.account.deletion.message'),
      label: t('settings.account.deletion.label'),
      placeholder: email,
      confirmLabel: t('common.delete'),
      keyboardType: 'email-address',
      isDestructive: true,
      validate: text =>
        text.toLowerCase() === email
          ? undefined
          : t('settings.account.deletion.mismatch', { email }),
      onSubmit: async () => {
        await deleteAccount(api);
        await endSession();
      },
    });
  }

  return (
    <ListRow
      icon="trash-can-outline"
      title={t('settings.account.deletion.action')}
      isDestructive
      disabled={isOffline}
      onPress={confirmDeletion}
    />
  );
}
