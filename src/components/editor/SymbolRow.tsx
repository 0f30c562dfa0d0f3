import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import type {
  CodeLanguage,
  EditorCommand,
} from '../../../webview/editor/messages';
import { useTheme } from '../../context/ThemeContext';
import { useKeyboardVisibility } from '../../hooks/useKeyboardVisibility';
import { radius, sizes } from '../../theme/Theme';
import { IconButton, Text } from '../ui';

/** The characters that phone keyboards keep on a second page, most frequent first. */
const SYMBOLS: Record<CodeLanguage, string[]> = {
  sql: '* , \' ( ) = . ; < > _ % " - + / | ! [ ] { }'.split(' '),
  html: '< > / = " {{ }} # - ^ \' ! & ; : _ .'.split(' '),
  css: '{ } : ; . - # ( ) % , " / @ & > *'.split(' '),
  javascript: '( ) . \' ; = { } => [ ] " ` $ , : + - * / < > ! & | _'.split(
    ' ',
  ),
  text: ', . " : - _ / { } [ ] < > = # *'.split(' '),
};

interface SymbolRowProps {
  language: CodeLanguage;
  accessory?: ReactNode;
  onInsert: (text: string) => void;
  onCommand: (command: EditorCommand) => void;
}

export function SymbolRow({
  language,
  accessory,
  onInsert,
  onCommand,
}: SymbolRowProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isKeyboardVisible = useKeyboardVisibility();
  const borderStyle = { borderColor: colors.border };

  return (
    <View
      role="toolbar"
      style={[styles.row, borderStyle, { backgroundColor: colors.background }]}
    >
      {accessory ? (
        <View style={[styles.accessory, borderStyle]}>{accessory}</View>
      ) : null}
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
      >
        {SYMBOLS[language].map(symbol => (
          <Pressable
            key={symbol}
            role="button"
            aria-label={t('editor.typeSymbol', { symbol })}
            onPress={() => onInsert(symbol)}
            style={({ pressed }) => [
              styles.key,
              pressed && { backgroundColor: colors.primarySoft },
            ]}
          >
            <Text isMonospace maxFontSizeMultiplier={1.4}>
              {symbol}
            </Text>
          </Pressable>
        ))}
        <IconButton
          icon="keyboard-tab"
          label={t('editor.indent')}
          onPress={() => onCommand('indent')}
        />
        <IconButton
          icon="redo"
          label={t('editor.redo')}
          onPress={() => onCommand('redo')}
        />
      </ScrollView>
      <View style={[styles.commands, borderStyle]}>
        <IconButton
          icon="undo"
          label={t('editor.undo')}
          onPress={() => onCommand('undo')}
        />
        {isKeyboardVisible && (
          <IconButton
            icon="keyboard-close-outline"
            label={t('editor.hideKeyboard')}
            onPress={() => onCommand('blur')}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', borderTopWidth: 1 },
  key: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  accessory: { borderRightWidth: 1 },
  commands: { flexDirection: 'row', borderLeftWidth: 1 },
});
