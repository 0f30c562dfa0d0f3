import { runInNewContext } from 'node:vm';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { NativeWebView } from './NativeWebView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

function renderWebView(props = {}, nativeHandle = {}) {
  render(<NativeWebView html="<p>Tea</p>" testID="page" {...props} />, {
    createNodeMock: () => nativeHandle,
  });
  return screen.getByTestId('page');
}

it('loads the page without a base URL, so that its origin is opaque', () => {
  expect(renderWebView().props.source).toEqual({ html: '<p>Tea</p>' });
});

it.each([
  ['about:blank', true, true],
  ['about:srcdoc', false, true],
  ['https://maps.example/embed', false, true],
  ['https://example.com/', true, false],
  ['file:///data/token', false, false],
  ['tel:5550100', false, false],
])(
  'navigation to %s with isTopFrame=%s is allowed: %s',
  (url, isTopFrame, expected) => {
    const { onShouldStartLoadWithRequest } = renderWebView().props;

    expect(onShouldStartLoadWithRequest({ url, isTopFrame })).toBe(expected);
  },
);

it('delivers a message to the page as data, whatever it contains', () => {
  const message = `"'\`); alert(1) // \\ \n \u2028 </script>`;
  const window = { dispatchEvent: jest.fn() };
  const ref = createRef();
  renderWebView(
    { ref },
    {
      injectJavaScript: script =>
        runInNewContext(script, {
          window,
          MessageEvent: jest.fn((_type, options) => options),
        }),
    },
  );

  ref.current.postMessage(message);

  expect(window.dispatchEvent).toHaveBeenCalledWith({
    data: message,
    source: window,
  });
});

it("passes the page's messages to onMessage", () => {
  const onMessage = jest.fn();

  fireEvent(renderWebView({ onMessage }), 'message', {
    nativeEvent: { data: 'ready' },
  });

  expect(onMessage).toHaveBeenCalledWith('ready');
});

it.each(['renderProcessGone', 'contentProcessDidTerminate'])(
  'reports %s as a terminated process',
  eventName => {
    const onProcessTerminated = jest.fn();

    fireEvent(renderWebView({ onProcessTerminated }), eventName);

    expect(onProcessTerminated).toHaveBeenCalledTimes(1);
  },
);
