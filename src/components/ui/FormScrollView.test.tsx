import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { TextInput } from 'react-native';
import { FormScrollView } from './FormScrollView';

/** Shrinks the view to 300 points while an input of 48 points at `inputY` has the focus. */
function shrinkWithFocusedInput(inputY) {
  const ref = createRef();
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_ancestor, onSuccess) => onSuccess(0, inputY, 320, 48),
  });
  render(<FormScrollView ref={ref} />);
  fireEvent(screen.root, 'layout', {
    nativeEvent: { layout: { height: 300 } },
  });
  return ref.current;
}

afterEach(() => jest.clearAllMocks());

it('scrolls to a focused input that the keyboard would cover', () => {
  expect(shrinkWithFocusedInput(500).scrollTo).toHaveBeenCalledWith({ y: 280 });
});

it('does not scroll while the focused input stays in view', () => {
  expect(shrinkWithFocusedInput(100).scrollTo).not.toHaveBeenCalled();
});
