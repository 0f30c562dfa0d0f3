import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSessionStore } from '../../context/AppContext';
import { useServerAddress } from '../../hooks/useServerAddress';
import { spacing } from '../../theme/Theme';
import { Button } from '../ui';

export function ServerAddressLink() {
  const { t } = useTranslation();
  const { promptForServerUrl } = useServerAddress();
  const customServerUrl = useSessionStore(state => state.customServerUrl);

  return (
    <Button
      label={
        customServerUrl
          ? t('auth.server.current', { address: customServerUrl })
          : t('auth.server.link')
      }
      variant="plain"
      isCompact
      onPress={promptForServerUrl}
      style={styles.link}
    />
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', marginLeft: -spacing.md },
});
