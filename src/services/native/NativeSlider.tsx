import Slider from '@react-native-community/slider';
import { StyleSheet } from 'react-native';
import type { SliderProps } from '../DeviceControls';

export function NativeSlider({
  min,
  max,
  step,
  value,
  onChange,
  accessibilityLabel,
  appearance,
  disabled = false,
}: SliderProps) {
  return (
    <Slider
      accessibilityLabel={accessibilityLabel}
      disabled={disabled}
      maximumValue={max}
      minimumTrackTintColor={appearance.accentColor}
      minimumValue={min}
      onValueChange={onChange}
      step={step}
      style={styles.slider}
      tapToSeek
      thumbTintColor={appearance.accentColor}
      value={value}
    />
  );
}

const styles = StyleSheet.create({
  slider: { height: 44 },
});
