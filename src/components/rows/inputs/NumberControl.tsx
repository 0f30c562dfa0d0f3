import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes } from '../../../theme/Theme';
import { IconButton, Input } from '../../ui';
import type { CellControlProps } from './CellControlProps';

/** Has its own sign button, because the numeric keypads of iOS have no minus key. */
export function NumberControl({
  column,
  label,
  value,
  onChange,
  placeholder,
  isInvalid,
  disabled,
}: CellControlProps) {
  const { t } = useTranslation();
  const text = String(value ?? '');
  const setText = (nextText: string) =>
    onChange(nextText === '' ? null : nextText);

  return (
    <View style={styles.container}>
      <Input
        aria-label={label}
        inputMode={column.type === 'int' ? 'numeric' : 'decimal'}
        value={text}
        onChangeText={setText}
        placeholder={placeholder}
        isInvalid={isInvalid}
        disabled={disabled}
        style={styles.input}
      />
      {!disabled && (
        <View style={styles.signButton}>
          <IconButton
            icon="plus-minus-variant"
            color="textMuted"
            label={t('rows.input.changeSign', { name: label })}
            onPress={() =>
              setText(text.startsWith('-') ? text.slice(1) : `-${text}`)
            }
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  input: { paddingRight: sizes.touchTarget, fontVariant: ['tabular-nums'] },
  signButton: { position: 'absolute', right: 2 },
});
