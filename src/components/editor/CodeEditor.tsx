import {
  useImperativeHandle,
  useReducer,
  type ReactNode,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type {
  CodeLanguage,
  CompletionSchema,
  EditorCommand,
} from '../../../webview/editor/messages';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { editorPage } from '../../generated/editorPage';
import { typography } from '../../theme/Theme';
import { SymbolRow } from './SymbolRow';
import { useEditorPage } from './useEditorPage';

export type { CodeLanguage, CompletionSchema };

export interface CodeEditorHandle {
  /** Resolves to the text including keystrokes that `onChange` has not yet reported. */
  getValue(): Promise<string>;
  /** Replaces the selection with `text`, or surrounds it when `closingText` is given. */
  insertText(text: string, closingText?: string): void;
  blur(): void;
}

export interface CodeEditorProps {
  ref?: Ref<CodeEditorHandle>;
  value: string;
  language: CodeLanguage;
  accessibilityLabel: string;
  onChange?: (value: string) => void;
  onFocusChange?: (isFocused: boolean) => void;
  placeholder?: string;
  readOnly?: boolean;
  /** The 1-based line to mark and scroll to. */
  errorLine?: number | null;
  /** The tables and columns that SQL completes. */
  schema?: CompletionSchema;
  hasSymbolRow?: boolean;
  /** A control at the start of the symbol row. */
  accessory?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function CodeEditor({
  ref,
  value,
  language,
  accessibilityLabel,
  onChange,
  onFocusChange,
  placeholder = '',
  readOnly = false,
  errorLine = null,
  schema = {},
  hasSymbolRow = true,
  accessory,
  style,
}: CodeEditorProps) {
  const { t } = useTranslation();
  const { WebView } = useDeviceServices().controls;
  const { colors, isDark } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [mountKey, remountPage] = useReducer((key: number) => key + 1, 0);

  const fontSize = typography.code.fontSize * fontScale;
  const { webViewRef, handleMessage, sendMessage, getValue } = useEditorPage({
    value,
    errorLine,
    onChange,
    onFocusChange,
    options: {
      language,
      schema,
      label: accessibilityLabel,
      placeholder: readOnly ? t('editor.empty') : placeholder,
      readOnly,
      appearance: { colors, isDark, fontSize },
    },
  });

  const insertText = (text: string, closingText = '') =>
    sendMessage({ type: 'insertText', text, closingText });
  const runCommand = (command: EditorCommand) =>
    sendMessage({ type: 'runCommand', command });

  useImperativeHandle(ref, () => ({
    getValue,
    insertText,
    blur: () => runCommand('blur'),
  }));

  return (
    <View style={[styles.editor, { backgroundColor: colors.surface }, style]}>
      <WebView
        key={mountKey}
        ref={webViewRef}
        accessibilityLabel={accessibilityLabel}
        html={editorPage}
        onMessage={handleMessage}
        onProcessTerminated={remountPage}
        testID="code-editor"
      />
      {hasSymbolRow && !readOnly && (
        <SymbolRow
          accessory={accessory}
          language={language}
          onCommand={runCommand}
          onInsert={insertText}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { flex: 1 },
});
