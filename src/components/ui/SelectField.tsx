import { useState } from 'react';
import { Field, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { OptionRow } from './OptionRow';
import { PickerButton } from './PickerButton';
import { Sheet } from './Sheet';

export interface SelectOption<Value extends string = string> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
}

interface SelectFieldProps<Value extends string> extends FieldProps {
  options: readonly SelectOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  onClear?: () => void;
  placeholder?: string;
  isMonospace?: boolean;
  disabled?: boolean;
}

export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  onClear,
  placeholder,
  isMonospace,
  disabled,
  ...fieldProps
}: SelectFieldProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(option => option.value === value);

  return (
    <Field {...fieldProps}>
      <PickerButton
        label={fieldProps.label}
        valueText={selectedOption?.label}
        leading={selectedOption?.icon && <Icon name={selectedOption.icon} />}
        placeholder={placeholder}
        onPress={() => setIsOpen(true)}
        onClear={onClear}
        isMonospace={isMonospace}
        isInvalid={Boolean(fieldProps.error)}
        disabled={disabled}
      />
      <Sheet
        visible={isOpen}
        title={fieldProps.label}
        layout="rows"
        onClose={() => setIsOpen(false)}
      >
        {options.map(option => (
          <OptionRow
            key={option.value}
            label={option.label}
            description={option.description}
            icon={option.icon}
            isSelected={option.value === value}
            isMonospace={isMonospace}
            onPress={() => {
              setIsOpen(false);
              onChange(option.value);
            }}
          />
        ))}
      </Sheet>
    </Field>
  );
}
