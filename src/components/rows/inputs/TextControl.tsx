import type { TextInputProps } from 'react-native';
import type { ColumnType } from '../../../../engine/protocol/schema';
import { Input } from '../../ui';
import type { CellControlProps } from './CellControlProps';

const INPUT_PROPS_BY_TYPE: Partial<Record<ColumnType, TextInputProps>> = {
  text: { multiline: true },
  url: { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  tel: { inputMode: 'tel' },
};

/** About one line on the smallest phone. */
const MAX_SINGLE_LINE_LENGTH = 30;

export function TextControl({
  column,
  label,
  value,
  onChange,
  placeholder,
  isInvalid,
  disabled,
}: CellControlProps) {
  const text = String(value ?? '');
  return (
    <Input
      // A disabled input cannot be scrolled sideways.
      multiline={disabled && text.length > MAX_SINGLE_LINE_LENGTH}
      {...INPUT_PROPS_BY_TYPE[column.type]}
      aria-label={label}
      value={text}
      onChangeText={newText => onChange(newText === '' ? null : newText)}
      placeholder={placeholder}
      isInvalid={isInvalid}
      disabled={disabled}
    />
  );
}
