import { useTranslation } from 'react-i18next';
import { accountResource, updateDisplayName } from '../../api/accountApi';
import { useSessionStore } from '../../context/AppContext';
import { useSessionServices } from '../../context/SessionContext';
import { useDialogs } from '../../hooks/useDialogs';
import { useIsOffline } from '../../hooks/useIsOffline';
import { ListRow, Section } from '../ui';

interface ProfileSectionProps {
  displayName: string;
  email: string;
}

export function ProfileSection({ displayName, email }: ProfileSectionProps) {
  const { t } = useTranslation();
  const { api, resources } = useSessionServices();
  const setUser = useSessionStore(state => state.setUser);
  const { prompt } = useDialogs();
  const isOffline = useIsOffline();

  function promptForDisplayName() {
    return prompt({
      title: t('settings.account.displayNameTitle'),
      message: t('settings.account.displayNameHint'),
      label: t('settings.account.displayName'),
      confirmLabel: t('common.save'),
      initialValue: displayName,
      validate: text => (text ? undefined : t('common.nameRequired')),
      onSubmit: async text => {
        const user = await updateDisplayName(api, text);
        resources.setData(accountResource, user);
        await setUser(user);
      },
    });
  }

  return (
    <Section title={t('settings.account.profile')}>
      <ListRow
        icon="account-outline"
        title={t('settings.account.displayName')}
        subtitle={displayName}
        onPress={isOffline ? undefined : promptForDisplayName}
      />
      <ListRow icon="email-outline" title={t('auth.email')} subtitle={email} />
    </Section>
  );
}
