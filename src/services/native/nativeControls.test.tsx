import { Picker } from '@react-native-picker/picker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { AndroidSelect } from './AndroidSelect';
import { IosDatePicker } from './IosDatePicker';
import { IosSelect } from './IosSelect';
import { NativeSlider } from './NativeSlider';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('@react-native-community/slider', () => 'Slider');

const onChange = jest.fn();
const commonProps = {
  accessibilityLabel: 'Field',
  appearance: { colorScheme: 'light', accentColor: 'blue', textColor: 'black' },
  onChange,
};
const options = [
  { label: 'Small', value: 's' },
  { label: 'Large', value: 'l' },
];

afterEach(() => onChange.mockClear());

it('shows only the selected option until the iOS select is pressed', () => {
  render(<IosSelect {...commonProps} options={options} value="s" />);

  expect(screen.getByRole('combobox')).toHaveAccessibilityValue({
    text: 'Small',
  });
  expect(screen.queryByTestId('select-wheel')).toBeNull();
});

it('reports the value chosen on the iOS wheel', () => {
  render(<IosSelect {...commonProps} options={options} value="s" />);

  fireEvent.press(screen.getByRole('combobox'));
  fireEvent(screen.getByTestId('select-wheel'), 'valueChange', 'l', 1);

  expect(onChange).toHaveBeenCalledWith('l');
});

it('reports the value chosen in the Android select', () => {
  render(<AndroidSelect {...commonProps} options={options} value="s" />);

  fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', 'l', 1);

  expect(onChange).toHaveBeenCalledWith('l');
});

it('reports the date chosen in the iOS calendar', () => {
  const date = new Date(2027, 2, 1);
  render(<IosDatePicker {...commonProps} mode="date" value={new Date(0)} />);

  fireEvent(screen.getByLabelText('Field'), 'valueChange', {}, date);

  expect(onChange).toHaveBeenCalledWith(date);
});

it("gives the slider the column's range", () => {
  render(
    <NativeSlider {...commonProps} min={1} max={5} step={0.5} value={2} />,
  );

  expect(screen.getByLabelText('Field').props).toMatchObject({
    minimumValue: 1,
    maximumValue: 5,
    step: 0.5,
    value: 2,
  });
});
