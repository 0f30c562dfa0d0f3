import { format, isValid, parseISO } from 'date-fns';
import type { CSSProperties } from 'react';
import type {
  ControlAppearance,
  DatePickerProps,
  SelectProps,
  SliderProps,
} from '../../../src/services/DeviceControls';

const DATE_INPUTS = {
  date: { type: 'date', pattern: 'yyyy-MM-dd' },
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm" },
};

function getControlStyle(appearance: ControlAppearance): CSSProperties {
  return {
    boxSizing: 'border-box',
    width: '100%',
    minHeight: 46,
    margin: 0,
    padding: '0 8px',
    border: 0,
    background: 'transparent',
    font: '16px system-ui, sans-serif',
    color: appearance.textColor,
    accentColor: appearance.accentColor,
    colorScheme: appearance.colorScheme,
  };
}

export function BrowserDatePicker(props: DatePickerProps) {
  const { type, pattern } = DATE_INPUTS[props.mode];
  return (
    <input
      aria-label={props.accessibilityLabel}
      data-testid="date-picker"
      defaultValue={format(props.value, pattern)}
      onChange={event => {
        const date = parseISO(event.target.value);
        if (isValid(date)) {
          props.onChange(date);
        }
      }}
      style={getControlStyle(props.appearance)}
      type={type}
    />
  );
}

export function BrowserSelect(props: SelectProps) {
  return (
    <select
      aria-label={props.accessibilityLabel}
      disabled={props.disabled}
      onChange={event => props.onChange(event.target.value)}
      style={getControlStyle(props.appearance)}
      value={props.value}
    >
      {props.options.map(option => (
        <option key={option.value} style={optionStyle} value={option.value}>
          {option.label}
        </option>
      ))}
    </select>
  );
}

export function BrowserSlider(props: SliderProps) {
  return (
    <input
      aria-label={props.accessibilityLabel}
      disabled={props.disabled}
      max={props.max}
      min={props.min}
      onChange={event => props.onChange(event.target.valueAsNumber)}
      step={props.step}
      style={getControlStyle(props.appearance)}
      type="range"
      value={props.value}
    />
  );
}

const optionStyle: CSSProperties = { background: 'Canvas' };
