import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOverlayStore } from '../../../context/OverlayContext';
import { useTheme } from '../../../context/ThemeContext';
import { useKeyboardVisibility } from '../../../hooks/useKeyboardVisibility';
import type { ToastRequest } from '../../../store/overlayStore';
import { floatingShadow, radius, sizes, spacing } from '../../../theme/Theme';
import { ADD_BUTTON_CLEARANCE } from '../AddButton';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 8000;
const BOTTOM_BAR_HEIGHT = 52;

interface ToastProps {
  toast: ToastRequest;
  isAboveSheet: boolean;
}

export function Toast({ toast, isAboveSheet }: ToastProps) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardVisibility();
  const { setToast } = useOverlayStore().getState();
  const { message, tone, action } = toast;
  const isSuccess = tone === 'success';
  const durationMs =
    isSuccess && !action ? SHORT_DURATION_MS : LONG_DURATION_MS;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast, durationMs, setToast]);

  const position =
    isKeyboardVisible || isAboveSheet
      ? { top: insets.top + spacing.sm }
      : { bottom: insets.bottom + BOTTOM_BAR_HEIGHT + ADD_BUTTON_CLEARANCE };

  return (
    <View
      style={[
        styles.toast,
        position,
        isAboveSheet && styles.besideCloseButton,
        { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      <View style={styles.content}>
        <Icon
          name={isSuccess ? 'check-circle-outline' : 'alert-circle-outline'}
          color={tone}
        />
        <Text role="alert" variant="cell" style={styles.message}>
          {message}
        </Text>
      </View>
      {action && (
        <Button
          label={action.label}
          variant="plain"
          isCompact
          onPress={() => {
            setToast(null);
            action.onPress();
          }}
        />
      )}
      <IconButton
        icon="close"
        color="textMuted"
        label={t('common.dismiss')}
        onPress={() => setToast(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radius.card,
    boxShadow: floatingShadow,
  },
  besideCloseButton: { right: sizes.touchTarget + spacing.sm },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingVertical: spacing.md,
  },
  message: { flex: 1 },
});
