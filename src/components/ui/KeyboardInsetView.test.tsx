import { act, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard, Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { KeyboardInsetView } from './KeyboardInsetView';

function renderView() {
  render(
    <SafeAreaInsetsContext value={{ bottom: 24 }}>
      <KeyboardInsetView testID="view" />
    </SafeAreaInsetsContext>,
  );
}

function emitKeyboardEvent(eventName) {
  act(() =>
    DeviceEventEmitter.emit(eventName, { endCoordinates: { height: 300 } }),
  );
}

afterEach(() => jest.restoreAllMocks());

it.each([
  ['ios', 'keyboardWillShow', 300],
  ['android', 'keyboardDidShow', 324],
])('on %s, pads after %s by %d', (platform, eventName, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);
  renderView();

  emitKeyboardEvent(eventName);

  expect(screen.getByTestId('view')).toHaveStyle({ paddingBottom: expected });
});

describe('with a keyboard that was open before it mounted', () => {
  beforeEach(() => {
    jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
    jest.spyOn(Keyboard, 'metrics').mockReturnValue({ height: 280 });
    renderView();
  });

  it('pads at once', () => {
    expect(screen.getByTestId('view')).toHaveStyle({ paddingBottom: 280 });
  });

  it('removes the padding without a keyboardWillHide event', () => {
    emitKeyboardEvent('keyboardDidHide');

    expect(screen.getByTestId('view')).toHaveStyle({ paddingBottom: 0 });
  });
});
