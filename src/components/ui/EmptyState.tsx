import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { radius, spacing, toneColors, type Tone } from '../../theme/Theme';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonProps;
  /** Omits the illustration and the vertical padding. */
  isCompact?: boolean;
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'primary',
  action,
  isCompact,
  children,
}: EmptyStateProps) {
  return (
    <View style={[styles.container, isCompact && styles.compact]}>
      {!isCompact && <Illustration icon={icon} tone={tone} />}
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="textMuted" align="center" style={styles.message}>
          {message}
        </Text>
      ) : null}
      {action && <Button style={styles.action} {...action} />}
      {children}
    </View>
  );
}

function Illustration({ icon, tone }: { icon: IconName; tone: Tone }) {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];
  return (
    <View aria-hidden style={styles.illustration}>
      <Svg width={184} height={104} style={StyleSheet.absoluteFill}>
        <Rect
          x={0.5}
          y={0.5}
          width={183}
          height={103}
          rx={radius.card}
          fill={colors.surface}
          stroke={colors.border}
        />
        <Path d="M1 34.5h182M1 69.5h182" stroke={colors.border} />
        <Path
          d="M18 18h44M140 18h26M18 52h24M148 52h18M18 86h36M134 86h32"
          stroke={colors.surfaceMuted}
          strokeWidth={8}
          strokeLinecap="round"
        />
      </Svg>
      <View
        style={[
          styles.tile,
          {
            backgroundColor: colors[background],
            borderColor: colors.surface,
          },
        ]}
      >
        <Icon name={icon} color={foreground} size={30} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  compact: { paddingVertical: 0 },
  illustration: {
    width: 184,
    height: 104,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.lg,
  },
  tile: {
    width: 68,
    height: 68,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 5,
    borderRadius: radius.sheet,
  },
  message: { maxWidth: 300 },
  action: { marginTop: spacing.md },
});
