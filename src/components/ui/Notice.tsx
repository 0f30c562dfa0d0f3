import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useVoiceOverAnnouncement } from '../../hooks/useVoiceOverAnnouncement';
import { radius, spacing, toneColors, type Tone } from '../../theme/Theme';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-outline',
  primary: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

interface NoticeProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  action?: ButtonProps;
  children?: ReactNode;
}

/** An inline message that stays on screen. */
export function Notice({
  tone = 'neutral',
  icon = TONE_ICONS[tone],
  title,
  message,
  action,
  children,
}: NoticeProps) {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];
  const isUrgent = tone === 'warning' || tone === 'danger';
  useVoiceOverAnnouncement(isUrgent ? (title ?? message) : undefined);
  return (
    <View
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} color={foreground} size={20} />
      <View style={styles.content}>
        {title ? (
          <Text variant="label" color={foreground}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant="cell" selectable>
            {message}
          </Text>
        ) : null}
        {children}
        {action && (
          <Button
            variant="secondary"
            isCompact
            style={styles.action}
            {...action}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.card,
  },
  content: { flex: 1, gap: 2 },
  action: { alignSelf: 'flex-start', marginTop: spacing.sm },
});
