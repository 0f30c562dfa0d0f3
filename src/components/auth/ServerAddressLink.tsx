import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSessionStore } from '../../context/AppContext';
import { useDialogs } from '../../hooks/useDialogs';
import { useToast } from '../../hooks/useToast';
import { spacing } from '../../theme/Theme';
import { Button } from '../ui';

const SERVER_URL_PATTERN = /^https?:\/\/[^\s/?#@]+(\/[^\s?#]*)?$/;

export function ServerAddressLink() {
  const { t } = useTranslation();
  const { prompt } = useDialogs();
  const { hideToast } = useToast();
  const customServerUrl = useSessionStore(state => state.customServerUrl);
  const setCustomServerUrl = useSessionStore(state => state.setCustomServerUrl);

  async function editAddress(): Promise<void> {
    // A toast's Retry action would call the previous server.
    hideToast();
    const address = await prompt({
      title: t('auth.server.title'),
      message: t('auth.server.message'),
      label: t('auth.server.label'),
      placeholder: t('auth.server.placeholder'),
      initialValue: customServerUrl ?? '',
      confirmLabel: t('common.save'),
      keyboardType: 'url',
      isMonospace: true,
      validate: text =>
        text === '' || SERVER_URL_PATTERN.test(text)
          ? undefined
          : t('auth.server.invalid'),
    });
    if (address !== null) {
      setCustomServerUrl(address.replace(/\/+$/, '') || null);
    }
  }

  return (
    <Button
      label={
        customServerUrl
          ? t('auth.server.current', { address: customServerUrl })
          : t('auth.server.link')
      }
      variant="plain"
      isCompact
      onPress={editAddress}
      style={styles.link}
    />
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', marginLeft: -spacing.md },
});
