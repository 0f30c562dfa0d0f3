import { accountResource } from '../../api/accountApi';
import { DeleteAccountRow } from '../../components/settings/DeleteAccountRow';
import { DevicesSection } from '../../components/settings/DevicesSection';
import { ProfileSection } from '../../components/settings/ProfileSection';
import { SignOutRow } from '../../components/settings/SignOutRow';
import { ThemeSection } from '../../components/settings/ThemeSection';
import { Card, FormScreen } from '../../components/ui';
import { useSessionStore } from '../../context/AppContext';
import { useResource } from '../../hooks/useResource';

export function AccountScreen() {
  const userAtSignIn = useSessionStore(state => state.session?.user);
  const user = useResource(accountResource).data ?? userAtSignIn;
  if (!user) {
    return null;
  }

  return (
    <FormScreen>
      <ProfileSection displayName={user.displayName} email={user.email} />
      <ThemeSection />
      <DevicesSection />
      <Card>
        <SignOutRow />
        <DeleteAccountRow email={user.email} />
      </Card>
    </FormScreen>
  );
}
