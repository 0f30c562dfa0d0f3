import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSessionStore } from '../../context/AppContext';
import { Card, ListRow } from '../ui';
import { SignOutRow } from './SignOutRow';

export function AccountSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const email = useSessionStore(state => state.session?.user.email);
  return (
    <Card>
      <ListRow
        icon="account-circle-outline"
        title={t('settings.account.title')}
        subtitle={email}
        onPress={() => navigation.navigate('Account')}
      />
      <SignOutRow />
    </Card>
  );
}
