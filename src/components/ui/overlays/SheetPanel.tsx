import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  Easing,
  Keyboard,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../../context/ThemeContext';
import { useKeyboardVisibility } from '../../../hooks/useKeyboardVisibility';
import { radius, spacing } from '../../../theme/Theme';
import { FormScrollView } from '../FormScrollView';
import { IconButton } from '../IconButton';
import { KeyboardInsetView } from '../KeyboardInsetView';
import { Text } from '../Text';

const ENTRANCE_OFFSET = 64;
const ENTRANCE_DURATION_MS = 240;

export interface SheetPanelProps {
  title: string;
  onClose: () => void;
  /** `form` scrolls with padding, `rows` scrolls without, and `fill` takes the full height for a virtualized list. */
  layout?: 'form' | 'rows' | 'fill';
  /** Pinned below the content. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function SheetPanel({
  title,
  onClose,
  layout = 'form',
  footer,
  children,
}: SheetPanelProps) {
  const { colors, isMotionReduced } = useTheme();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardVisibility();
  const bottomInset = isKeyboardVisible ? 0 : insets.bottom;
  const [translateY] = useState(
    () => new Animated.Value(isMotionReduced ? 0 : ENTRANCE_OFFSET),
  );

  useEffect(() => {
    const animation = Animated.timing(translateY, {
      toValue: 0,
      duration: ENTRANCE_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [translateY]);

  return (
    <KeyboardInsetView
      style={[
        styles.backdrop,
        {
          backgroundColor: colors.backdrop,
          paddingTop: insets.top + spacing.xl,
        },
      ]}
    >
      {/* A tap that is meant to hide the keyboard must not discard the typed text. */}
      <Pressable
        testID="sheet-backdrop"
        aria-hidden
        tabIndex={-1}
        onPress={isKeyboardVisible ? Keyboard.dismiss : onClose}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[
          styles.panel,
          layout === 'fill' && styles.fill,
          {
            backgroundColor: colors.surface,
            paddingBottom: bottomInset + spacing.sm,
            transform: [{ translateY }],
          },
        ]}
      >
        <View style={styles.header}>
          <Text
            role="heading"
            variant="heading"
            numberOfLines={3}
            style={styles.title}
          >
            {title}
          </Text>
          <IconButton
            icon="close"
            color="textMuted"
            label={t('common.close')}
            onPress={onClose}
          />
        </View>
        {layout === 'fill' ? (
          <View style={styles.fill}>{children}</View>
        ) : (
          <FormScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={layout === 'form' && styles.form}
          >
            {children}
          </FormScrollView>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Animated.View>
    </KeyboardInsetView>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  panel: {
    width: '100%',
    maxWidth: 560,
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  title: { flex: 1, marginVertical: spacing.sm },
  form: {
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
