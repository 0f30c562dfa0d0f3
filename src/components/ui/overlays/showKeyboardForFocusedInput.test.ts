import { Keyboard, TextInput } from 'react-native';
import { showKeyboardForFocusedInput } from './showKeyboardForFocusedInput';

jest.useFakeTimers();

it.each([
  [false, 1],
  [true, 0],
])(
  'with Keyboard.isVisible()=%s, focuses the input %d times',
  (isVisible, expected) => {
    const input = { blur: jest.fn(), focus: jest.fn() };
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input);
    jest.spyOn(Keyboard, 'isVisible').mockReturnValue(isVisible);

    showKeyboardForFocusedInput();
    jest.runAllTimers();

    expect(input.focus).toHaveBeenCalledTimes(expected);
  },
);
