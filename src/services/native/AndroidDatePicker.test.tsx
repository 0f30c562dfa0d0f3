import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render } from '@testing-library/react-native';
import { AndroidDatePicker } from './AndroidDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));

const pickedDate = new Date(2027, 5, 10);
const pickedDateTime = new Date(2027, 5, 10, 19, 30);

function renderPicker(mode) {
  const handlers = { onChange: jest.fn(), onClose: jest.fn() };
  render(
    <AndroidDatePicker
      mode={mode}
      value={new Date(2027, 0, 1)}
      {...handlers}
    />,
  );
  return handlers;
}

const getOpenDialog = () => DateTimePickerAndroid.open.mock.lastCall[0];
const confirmDialog = date =>
  act(async () => getOpenDialog().onValueChange({}, date));

it('reports a date after one dialog', async () => {
  const { onChange, onClose } = renderPicker('date');

  await confirmDialog(pickedDate);

  expect(onChange).toHaveBeenCalledWith(pickedDate);
  expect(onClose).toHaveBeenCalledTimes(1);
});

it('opens the time dialog on the picked date', async () => {
  renderPicker('datetime');

  await confirmDialog(pickedDate);

  expect(getOpenDialog()).toMatchObject({ mode: 'time', value: pickedDate });
});

it('reports a datetime once, after both dialogs', async () => {
  const { onChange } = renderPicker('datetime');

  await confirmDialog(pickedDate);
  await confirmDialog(pickedDateTime);

  expect(onChange.mock.calls).toEqual([[pickedDateTime]]);
});

it('changes nothing when the time dialog is dismissed', async () => {
  const { onChange, onClose } = renderPicker('datetime');

  await confirmDialog(pickedDate);
  await act(async () => getOpenDialog().onDismiss());

  expect(onChange).not.toHaveBeenCalled();
  expect(onClose).toHaveBeenCalledTimes(1);
});
