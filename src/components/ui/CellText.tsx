import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ColorToken } from '../../theme/Theme';
import { Text } from './Text';

/** Longer text cannot fit a column, and would slow down text layout. */
const MAX_TEXT_LENGTH = 120;

interface CellTextProps {
  /** Null is displayed as a muted NULL. */
  text: string | null;
  color?: ColorToken;
  isMonospace?: boolean;
}

/** One line of text in a `DataTable` cell. */
export function CellText({ text, color, isMonospace }: CellTextProps) {
  const { t } = useTranslation();
  if (text === null) {
    return (
      <Text variant="caption" color="textMuted" isMonospace>
        {t('common.null')}
      </Text>
    );
  }
  return (
    <Text
      variant="cell"
      color={color}
      isMonospace={isMonospace}
      isNumeric
      numberOfLines={1}
      style={styles.text}
    >
      {text.slice(0, MAX_TEXT_LENGTH)}
    </Text>
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
