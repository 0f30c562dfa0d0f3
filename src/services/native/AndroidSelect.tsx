import { Picker } from '@react-native-picker/picker';
import type { SelectProps } from '../DeviceControls';

export function AndroidSelect({
  options,
  value,
  onChange,
  accessibilityLabel,
  appearance,
  disabled = false,
}: SelectProps) {
  return (
    <Picker
      accessibilityLabel={accessibilityLabel}
      dropdownIconColor={appearance.textColor}
      enabled={!disabled}
      mode="dropdown"
      onValueChange={selectedValue => onChange(selectedValue)}
      selectedValue={value}
      style={{ color: appearance.textColor }}
    >
      {options.map(option => (
        <Picker.Item key={option.value} {...option} />
      ))}
    </Picker>
  );
}
