import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { sizes, spacing } from '../../theme/Theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';

interface SearchFieldProps {
  /** The placeholder and accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({
  label,
  value,
  onChangeText,
  disabled,
  style,
}: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <View style={style}>
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        disabled={disabled}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, value !== '' && styles.clearableInput]}
      />
      <View style={[styles.adornment, styles.searchIcon]}>
        <Icon name="magnify" size={20} />
      </View>
      {value !== '' && (
        <View style={[styles.adornment, styles.clearButton]}>
          <IconButton
            icon="close"
            color="textMuted"
            label={t('common.clearSearch')}
            onPress={() => onChangeText('')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: sizes.touchTarget, paddingLeft: 38 },
  clearableInput: { paddingRight: sizes.touchTarget },
  adornment: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    justifyContent: 'center',
  },
  searchIcon: { left: spacing.md, pointerEvents: 'none' },
  clearButton: { right: 0 },
});
