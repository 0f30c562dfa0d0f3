import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { createComponentWrapper } from '../../../test/support/createComponentWrapper';
import { CodeEditor } from './CodeEditor';
import { FLUSH_TIMEOUT_MS } from './useEditorPage';

/** Renders the editor over a page that records its messages and answers none by itself. */
function renderEditor(initialProps = {}) {
  const services = createFakeServices();
  const ref = createRef();
  const onChange = jest.fn();
  const messages = [];
  let postToApp;
  services.webViewPages.set('code-editor', post => {
    postToApp = message => post(JSON.stringify(message));
    postToApp({ type: 'ready' });
    return data => messages.push(JSON.parse(data));
  });
  const createElement = props => (
    <CodeEditor
      ref={ref}
      accessibilityLabel="SQL"
      language="sql"
      value="S"
      onChange={onChange}
      {...props}
    />
  );
  render(createElement(initialProps), {
    wrapper: createComponentWrapper(services),
  });

  return {
    ref,
    onChange,
    setProps: props => screen.rerender(createElement(props)),
    sendFromPage: message => act(() => postToApp(message)),
    getLastMessage: type => messages.findLast(message => message.type === type),
  };
}

afterEach(() => jest.useRealTimers());

it('sends the initial text outside the undo history', () => {
  const { getLastMessage } = renderEditor();

  expect(getLastMessage('setValue')).toMatchObject({
    value: 'S',
    isUndoable: false,
  });
});

it('shows no example as the placeholder of a read-only editor', () => {
  const { getLastMessage } = renderEditor({
    readOnly: true,
    placeholder: 'SELECT 1',
  });

  expect(getLastMessage('configure').options.placeholder).toBe('Empty');
});

it('reports an edit', () => {
  const { onChange, sendFromPage } = renderEditor();

  sendFromPage({ type: 'change', value: 'SE' });

  expect(onChange).toHaveBeenCalledWith('SE');
});

it('does not overwrite fast typing with a value that lags behind it', () => {
  const { getLastMessage, sendFromPage, setProps } = renderEditor();

  sendFromPage({ type: 'change', value: 'SE' });
  sendFromPage({ type: 'change', value: 'SEL' });
  setProps({ value: 'SE' });
  setProps({ value: 'SEL' });

  expect(getLastMessage('setValue').value).toBe('S');
});

it('replaces the text when the app changes the value', () => {
  const { getLastMessage, setProps } = renderEditor();

  setProps({ value: 'SELECT 1' });

  expect(getLastMessage('setValue').value).toBe('SELECT 1');
});

it('includes a keystroke that is still in transit in getValue', async () => {
  const { ref, getLastMessage, sendFromPage } = renderEditor();

  const value = ref.current.getValue();
  sendFromPage({ type: 'change', value: 'SE' });
  sendFromPage({ ...getLastMessage('flush'), type: 'flushed' });

  expect(await value).toBe('SE');
});

it('returns the last reported text when the page has hung', async () => {
  jest.useFakeTimers();
  const { ref } = renderEditor();

  const value = ref.current.getValue();
  jest.advanceTimersByTime(FLUSH_TIMEOUT_MS);

  expect(await value).toBe('S');
});

it('restores the text after the web view process ends', () => {
  const { getLastMessage, sendFromPage } = renderEditor();
  sendFromPage({ type: 'change', value: 'SE' });

  fireEvent(screen.getByLabelText('SQL'), 'processTerminated');

  expect(getLastMessage('setValue').value).toBe('SE');
});

it('inserts a symbol from the symbol row', () => {
  const { getLastMessage } = renderEditor();

  fireEvent.press(screen.getByRole('button', { name: 'Type *' }));

  expect(getLastMessage('insertText').text).toBe('*');
});

it('has no symbol row when it is read-only', () => {
  renderEditor({ readOnly: true });

  expect(screen.queryByRole('button')).toBeNull();
});
