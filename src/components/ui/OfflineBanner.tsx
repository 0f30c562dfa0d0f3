import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useVoiceOverAnnouncement } from '../../hooks/useVoiceOverAnnouncement';
import { spacing } from '../../theme/Theme';
import { Icon } from './Icon';
import { Text } from './Text';

export function OfflineBanner() {
  const { colors } = useTheme();
  const { t } = useTranslation();
  useVoiceOverAnnouncement(t('common.offline'));
  return (
    <View
      accessible
      role="status"
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors.warningSoft }]}
    >
      <Icon name="cloud-off-outline" color="warning" size={18} />
      <Text variant="label" color="warning">
        {t('common.offline')}
      </Text>
      <Text variant="caption" color="warning" style={styles.detail}>
        {t('common.offlineDetail')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  detail: { flex: 1 },
});
