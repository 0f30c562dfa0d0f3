import { Keyboard, TextInput } from 'react-native';

/** An Android dialog reports `onShow` before its window has the focus. */
const WINDOW_FOCUS_DELAY_MS = 150;

/** Android gives an `autoFocus` input in a modal the cursor, but does not open the keyboard. */
export function showKeyboardForFocusedInput(): void {
  setTimeout(() => {
    const input = TextInput.State.currentlyFocusedInput();
    if (input && !Keyboard.isVisible()) {
      // `focus` does nothing for the input that already has it.
      input.blur();
      input.focus();
    }
  }, WINDOW_FOCUS_DELAY_MS);
}
