import { Field, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';

export type TextFieldProps = FieldProps & Omit<InputProps, 'isInvalid'>;

export function TextField({
  label,
  annotation,
  hint,
  error,
  isLabelMonospace,
  ...inputProps
}: TextFieldProps) {
  return (
    <Field
      label={label}
      annotation={annotation}
      hint={hint}
      error={error}
      isLabelMonospace={isLabelMonospace}
    >
      <Input aria-label={label} isInvalid={Boolean(error)} {...inputProps} />
    </Field>
  );
}
