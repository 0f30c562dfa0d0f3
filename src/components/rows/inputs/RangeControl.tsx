import { StyleSheet, View } from 'react-native';
import { useDeviceServices } from '../../../context/DeviceServicesContext';
import { useControlAppearance } from '../../../hooks/useControlAppearance';
import { useFormatters } from '../../../hooks/useFormatters';
import { formatCell } from '../../../i18n/formatCell';
import { roundToStep } from '../../../utils/cells/numberText';
import { CellText } from '../../ui';
import type { CellControlProps } from './CellControlProps';
import { ControlFrame } from './ControlFrame';

export function RangeControl(props: CellControlProps) {
  const { column, label, value, onChange, disabled } = props;
  const { Slider } = useDeviceServices().controls;
  const appearance = useControlAppearance();
  const formatters = useFormatters();
  const { min = 0, max = 100, step = 1 } = column.options ?? {};

  return (
    <ControlFrame {...props}>
      <View style={styles.slider}>
        <Slider
          accessibilityLabel={label}
          appearance={appearance}
          min={min}
          max={max}
          step={step}
          value={typeof value === 'number' ? value : min}
          onChange={sliderValue =>
            onChange(roundToStep(sliderValue, { min, max, step }))
          }
          disabled={disabled}
        />
      </View>
      <View style={styles.value}>
        <CellText text={formatCell(column.type, value, formatters)} />
      </View>
    </ControlFrame>
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1 },
  value: { minWidth: 40, alignItems: 'flex-end' },
});
