import { useTranslation } from 'react-i18next';
import { isConnectionError } from '../api/ApiError';
import { revokeCurrentSession } from '../api/authApi';
import { useSessionServices } from '../context/SessionContext';
import { useDialogs } from './useDialogs';
import { useMutation } from './useMutation';

/** Revokes the token and erases the device's data. If the token cannot be revoked, asks before erasing. */
export function useSignOut(): {
  signOut: () => Promise<unknown>;
  isSigningOut: boolean;
} {
  const { endSession } = useSessionServices();
  const { confirm } = useDialogs();
  const { t } = useTranslation();

  const { mutate, isPending } = useMutation(async api => {
    try {
      await revokeCurrentSession(api);
    } catch (error) {
      if (!isConnectionError(error)) {
        throw error;
      }
      const isConfirmed = await confirm({
        title: t('auth.offlineSignOut.title'),
        message: t('auth.offlineSignOut.message'),
        confirmLabel: t('auth.offlineSignOut.confirm'),
        isDestructive: true,
        isAllowedOffline: true,
      });
      if (!isConfirmed) {
        return;
      }
    }
    await endSession();
  });

  return { signOut: mutate, isSigningOut: isPending };
}
