import { fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { NativeWebBrowser } from './NativeWebBrowser';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

afterEach(() => jest.restoreAllMocks());

function renderBrowser() {
  const onExternalLinkPress = jest.fn();
  const nativeHandle = { goBack: jest.fn() };
  render(
    <NativeWebBrowser
      initialUrl="https://rowpress.example/s/my-cafe"
      accessibilityLabel="Live site"
      onNavigate={jest.fn()}
      onExternalLinkPress={onExternalLinkPress}
    />,
    { createNodeMock: () => nativeHandle },
  );
  const webView = screen.getByLabelText('Live site');
  return { webView, nativeHandle, onExternalLinkPress };
}

it('gives pages no bridge to the app', () => {
  expect(renderBrowser().webView.props.onMessage).toBeUndefined();
});

it.each([
  ['https://my-cafe.sites.example/menu', true, 0],
  ['tel:5550100', false, 1],
  ['intent://scan#Intent;end', false, 0],
  ['file:///data/token', false, 0],
])(
  'a link to %s loads in the view: %s, and is reported %d times',
  (url, isLoadExpected, expectedReportCount) => {
    const { webView, onExternalLinkPress } = renderBrowser();

    const isLoaded = webView.props.onShouldStartLoadWithRequest({ url });

    expect(isLoaded).toBe(isLoadExpected);
    expect(onExternalLinkPress).toHaveBeenCalledTimes(expectedReportCount);
  },
);

it('reports a link that opens a new window', () => {
  const { webView, onExternalLinkPress } = renderBrowser();

  fireEvent(webView, 'openWindow', {
    nativeEvent: { targetUrl: 'https://example.com/' },
  });

  expect(onExternalLinkPress).toHaveBeenCalledWith('https://example.com/');
});

it("returns to the previous page on Android's back button", () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const { webView, nativeHandle } = renderBrowser();
  fireEvent(webView, 'navigationStateChange', { canGoBack: true });

  const [, handleBackPress] = addListener.mock.lastCall;

  expect(handleBackPress()).toBe(true);
  expect(nativeHandle.goBack).toHaveBeenCalledTimes(1);
});
