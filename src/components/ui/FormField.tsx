import {
  useController,
  type FieldPath,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

type FormFieldProps<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
> = Pick<UseControllerProps<Values, Name>, 'control' | 'name' | 'rules'> &
  Omit<TextFieldProps, 'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'>;

/** A `TextField` bound to a string field of a react-hook-form form. */
export function FormField<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
>({ control, name, rules, ...props }: FormFieldProps<Values, Name>) {
  const { field, fieldState } = useController({ control, name, rules });
  return (
    <TextField
      {...props}
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
    />
  );
}
