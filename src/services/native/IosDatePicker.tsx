import DateTimePicker from '@react-native-community/datetimepicker';
import type { DatePickerProps } from '../DeviceControls';

export function IosDatePicker({
  mode,
  value,
  onChange,
  accessibilityLabel,
  appearance,
}: DatePickerProps) {
  return (
    <DateTimePicker
      accentColor={appearance.accentColor}
      accessibilityLabel={accessibilityLabel}
      display="inline"
      mode={mode}
      onValueChange={(_event, date) => onChange(date)}
      themeVariant={appearance.colorScheme}
      value={value}
    />
  );
}
