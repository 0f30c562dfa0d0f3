import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { sizes, spacing } from '../../theme/Theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** An `IconTile` or a thumbnail, instead of `icon`. */
  leading?: ReactNode;
  /** Non-interactive content after the text, such as a badge. */
  trailing?: ReactNode;
  /** A separate control beside the pressable area, such as a "More" button. */
  accessory?: ReactNode;
  onPress?: () => void;
  accessibilityLabel?: string;
  /** Defaults to true for a pressable row without `accessory`. */
  hasChevron?: boolean;
  isMonospace?: boolean;
  isSubtitleMonospace?: boolean;
  isDestructive?: boolean;
  disabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  accessory,
  onPress,
  accessibilityLabel,
  isMonospace,
  isSubtitleMonospace,
  isDestructive,
  disabled,
  hasChevron = Boolean(onPress) && !accessory && !isDestructive,
}: ListRowProps) {
  const { colors } = useTheme();
  const contentStyle = [
    styles.content,
    Boolean(accessory) && styles.beforeAccessory,
    disabled && styles.disabled,
  ];
  const content = (
    <>
      {leading}
      {icon && (
        <Icon name={icon} color={isDestructive ? 'danger' : 'textMuted'} />
      )}
      <View style={styles.text}>
        <Text
          numberOfLines={2}
          isMonospace={isMonospace}
          color={isDestructive ? 'danger' : 'text'}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="caption"
            color="textMuted"
            numberOfLines={isSubtitleMonospace ? 1 : 3}
            isMonospace={isSubtitleMonospace}
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing ? <View>{trailing}</View> : null}
      {hasChevron && (
        <View style={styles.chevron}>
          <Icon name="chevron-right" color="borderStrong" />
        </View>
      )}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Pressable
          role="button"
          aria-label={accessibilityLabel}
          disabled={disabled}
          onPress={() => onPress()}
          style={({ pressed }) => [
            contentStyle,
            pressed && { backgroundColor: colors.surfaceMuted },
          ]}
        >
          {content}
        </Pressable>
      ) : (
        <View accessible aria-label={accessibilityLabel} style={contentStyle}>
          {content}
        </View>
      )}
      {accessory ? <View style={styles.accessory}>{accessory}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: sizes.listRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  beforeAccessory: { paddingRight: spacing.xs },
  text: { flex: 1 },
  chevron: { marginHorizontal: -spacing.xs },
  accessory: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
  },
  disabled: { opacity: 0.4 },
});
