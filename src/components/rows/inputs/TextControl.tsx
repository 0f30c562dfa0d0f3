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

export function TextControl({
  column,
  label,
  value,
  onChange,
  placeholder,
  isInvalid,
  disabled,
}: CellControlProps) {
  return (
    <Input
      {...INPUT_PROPS_BY_TYPE[column.type]}
      aria-label={label}
      value={String(value ?? '')}
      onChangeText={text => onChange(text === '' ? null : text)}
      placeholder={placeholder}
      isInvalid={isInvalid}
      disabled={disabled}
    />
  );
}
