import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { lightTheme, spacing } from '../../theme/Theme';
import { Button, Text } from '../ui';
import { createHostPage, parseHostMessage } from './previewHostPage';
import { parsePreviewMessage, type ConsoleEntry } from './previewMessages';

export type { ConsoleEntry };

export interface PreviewFrameProps {
  html: string;
  accessibilityLabel: string;
  onConsoleEntry?: (entry: ConsoleEntry) => void;
  onLinkPress?: (href: string) => void;
  onFormSubmit?: () => void;
  /** Receives any other value that `html` passes to `parent.postMessage`. It is untrusted. */
  onMessage?: (data: unknown) => void;
  style?: StyleProp<ViewStyle>;
}

/** Shows a user's HTML with no access to the app's data, storage or bridge. */
export function PreviewFrame({
  html,
  accessibilityLabel,
  onConsoleEntry,
  onLinkPress,
  onFormSubmit,
  onMessage,
  style,
}: PreviewFrameProps) {
  const { t } = useTranslation();
  const { WebView } = useDeviceServices().controls;
  const [channelId] = useState(() => createUuid());
  // The page is not reloaded automatically, since its own script may have ended the process.
  const [terminatedHtml, setTerminatedHtml] = useState<string | null>(null);
  const hostPage = useMemo(
    () => createHostPage(html, channelId),
    [html, channelId],
  );

  function handleMessage(hostMessage: string) {
    const envelope = parseHostMessage(hostMessage, channelId);
    if (!envelope) {
      return;
    }
    const message = parsePreviewMessage(envelope.data);
    switch (message?.type) {
      case 'console':
        return onConsoleEntry?.(message);
      case 'scriptError':
        return onConsoleEntry?.({ ...message, level: 'error' });
      case 'link':
        return onLinkPress?.(message.href);
      case 'formSubmit':
        return onFormSubmit?.();
      default:
        return onMessage?.(envelope.data);
    }
  }

  if (terminatedHtml === html) {
    return (
      <View style={[styles.terminated, style]}>
        <Text align="center" color="textMuted">
          {t('editor.preview.terminated')}
        </Text>
        <Button
          label={t('editor.preview.reload')}
          variant="secondary"
          onPress={() => setTerminatedHtml(null)}
        />
      </View>
    );
  }

  return (
    <WebView
      accessibilityLabel={accessibilityLabel}
      html={hostPage}
      onMessage={handleMessage}
      onProcessTerminated={() => setTerminatedHtml(html)}
      style={[styles.page, style]}
      testID="preview-frame"
    />
  );
}

const styles = StyleSheet.create({
  // A page without a background of its own is white in a visitor's browser, in either theme.
  page: { backgroundColor: lightTheme.colors.surface },
  terminated: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
});
