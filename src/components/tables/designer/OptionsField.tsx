import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme/Theme';
import { Text, TextField } from '../../ui';
import { hasChoices, RANGE_OPTIONS } from './columnDrafts';
import type { ColumnFieldProps } from './ColumnFieldProps';

// The decimal pad of iOS has no minus sign.
const SIGNED_NUMBER_KEYBOARD =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

/** The values of an enum or set, or the bounds of a range. Other types have no options. */
export function OptionsField({
  draft,
  onChange,
  disabled,
  error,
}: ColumnFieldProps) {
  const { t } = useTranslation();

  if (hasChoices(draft.type)) {
    return (
      <TextField
        label={t('tables.column.values')}
        hint={t('tables.column.valuesHint')}
        placeholder={t('tables.column.valuesPlaceholder')}
        value={draft.choiceList}
        onChangeText={choiceList => onChange({ ...draft, choiceList })}
        error={error}
        disabled={disabled}
        autoCapitalize="none"
        multiline
      />
    );
  }
  if (draft.type !== 'range') {
    return null;
  }
  return (
    <View style={styles.range}>
      <View style={styles.inputs}>
        {RANGE_OPTIONS.map(name => (
          <View key={name} style={styles.input}>
            <TextField
              label={t(`tables.column.${name}`)}
              value={draft.range[name]}
              onChangeText={text =>
                onChange({ ...draft, range: { ...draft.range, [name]: text } })
              }
              keyboardType={SIGNED_NUMBER_KEYBOARD}
              disabled={disabled}
            />
          </View>
        ))}
      </View>
      {error && (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  range: { gap: spacing.xs },
  inputs: { flexDirection: 'row', gap: spacing.sm },
  input: { flex: 1 },
});
