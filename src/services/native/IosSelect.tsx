import { Picker } from '@react-native-picker/picker';
import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { useState } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import type { SelectProps } from '../DeviceControls';

/** Shows the selected option, and expands to the system's wheel when pressed. */
export function IosSelect({
  options,
  value,
  onChange,
  accessibilityLabel,
  appearance,
  disabled = false,
}: SelectProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const selectedLabel = options.find(option => option.value === value)?.label;
  const color = isExpanded ? appearance.accentColor : appearance.textColor;

  return (
    <View>
      <Pressable
        accessibilityLabel={accessibilityLabel}
        accessibilityRole="combobox"
        accessibilityState={{ expanded: isExpanded }}
        accessibilityValue={{ text: selectedLabel }}
        disabled={disabled}
        onPress={() => setIsExpanded(!isExpanded)}
        style={({ pressed }) => [styles.field, pressed && styles.pressed]}
      >
        <Text numberOfLines={1} style={[styles.label, { color }]}>
          {selectedLabel}
        </Text>
        <MaterialDesignIcons
          color={color}
          name="unfold-more-horizontal"
          size={20}
        />
      </Pressable>
      {isExpanded && !disabled && (
        <Picker
          itemStyle={{ color: appearance.textColor }}
          onValueChange={selectedValue => onChange(selectedValue)}
          selectedValue={value}
          testID="select-wheel"
        >
          {options.map(option => (
            <Picker.Item key={option.value} {...option} />
          ))}
        </Picker>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    alignItems: 'center',
    flexDirection: 'row',
    minHeight: 46,
    paddingHorizontal: 12,
  },
  pressed: { opacity: 0.6 },
  label: { flex: 1, fontSize: 16 },
});
