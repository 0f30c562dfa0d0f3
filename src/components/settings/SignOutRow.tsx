import { useTranslation } from 'react-i18next';
import { useSignOut } from '../../hooks/useSignOut';
import { ListRow } from '../ui';

export function SignOutRow() {
  const { t } = useTranslation();
  const { signOut, isSigningOut } = useSignOut();
  return (
    <ListRow
      icon="logout"
      title={t('settings.signOut')}
      hasChevron={false}
      disabled={isSigningOut}
      onPress={signOut}
    />
  );
}
