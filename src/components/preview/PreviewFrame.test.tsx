import { fireEvent, render, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { createComponentWrapper } from '../../../test/support/createComponentWrapper';
import { PreviewFrame } from './PreviewFrame';

jest.mock('uuid', () => ({ v4: () => 'channel-id' }));

function renderFrame() {
  const handlers = { onConsoleEntry: jest.fn(), onMessage: jest.fn() };
  render(<PreviewFrame accessibilityLabel="Preview" html="" {...handlers} />, {
    wrapper: createComponentWrapper(createFakeServices()),
  });
  return handlers;
}

function sendMessage(data, channelId = 'channel-id') {
  fireEvent(
    screen.getByLabelText('Preview'),
    'message',
    channelId + JSON.stringify({ data }),
  );
}

it('reports a script error as a console entry with its line', () => {
  const { onConsoleEntry } = renderFrame();

  sendMessage({
    type: 'scriptError',
    text: 'x is not defined',
    source: 'js',
    componentName: 'menu',
    line: 2,
  });

  expect(onConsoleEntry).toHaveBeenCalledWith(
    expect.objectContaining({ level: 'error', line: 2 }),
  );
});

it('passes any other value to onMessage', () => {
  const { onMessage } = renderFrame();

  sendMessage({ type: 'value', value: 3 });

  expect(onMessage).toHaveBeenCalledWith({ type: 'value', value: 3 });
});

it('ignores a message sent to the bridge without the channel id', () => {
  const { onMessage } = renderFrame();

  sendMessage('forged', '');

  expect(onMessage).not.toHaveBeenCalled();
});

it('waits for the user before reloading a page whose process ended', () => {
  renderFrame();

  fireEvent(screen.getByLabelText('Preview'), 'processTerminated');

  expect(screen.queryByLabelText('Preview')).toBeNull();
  expect(screen.getByRole('button', { name: 'Reload preview' })).toBeEnabled();
});
