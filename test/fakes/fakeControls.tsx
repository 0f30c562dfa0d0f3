import { View } from 'react-native';
import type {
  DatePickerProps,
  SelectProps,
  SliderProps,
  WebBrowserProps,
} from '../../src/services/DeviceControls';

// Drive each control with `fireEvent(screen.getByLabelText(label), 'change', value)`.

export function FakeDatePicker({ accessibilityLabel, value }: DatePickerProps) {
  return (
    <View
      accessible
      accessibilityLabel={accessibilityLabel}
      accessibilityValue={{ text: value.toISOString() }}
      testID="date-picker"
    />
  );
}

export function FakeSelect({
  accessibilityLabel,
  disabled,
  options,
  value,
}: SelectProps) {
  const selectedOption = options.find(option => option.value === value);
  return (
    <View
      accessible
      accessibilityRole="combobox"
      accessibilityLabel={accessibilityLabel}
      accessibilityState={{ disabled }}
      accessibilityValue={{ text: selectedOption?.label }}
    />
  );
}

export function FakeSlider({
  accessibilityLabel,
  disabled,
  min,
  max,
  value,
}: SliderProps) {
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      accessibilityLabel={accessibilityLabel}
      accessibilityState={{ disabled }}
      accessibilityValue={{ min, max, now: value }}
    />
  );
}

export function FakeWebBrowser({
  accessibilityLabel,
  initialUrl,
}: WebBrowserProps) {
  return (
    <View
      accessible
      accessibilityLabel={accessibilityLabel}
      accessibilityValue={{ text: initialUrl }}
    />
  );
}
