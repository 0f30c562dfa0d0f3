import { useImperativeHandle, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import type { WebViewProps } from '../DeviceControls';

/** The library opens any URL outside this list in the system's browser, without asking. */
export const ALL_ORIGINS = ['*'];

interface NavigationRequest {
  url: string;
  isTopFrame: boolean;
}

/** Allows the page itself and the frames inside it, such as an embedded map. */
function isNavigationAllowed({ url, isTopFrame }: NavigationRequest): boolean {
  return url.startsWith('about:') || (!isTopFrame && /^https?:/.test(url));
}

/** The library's own postMessage targets `document` on Android and `window` on iOS. */
function createDispatchScript(data: string): string {
  const eventOptions = `{ data: ${JSON.stringify(data)}, source: window }`;
  return `window.dispatchEvent(new MessageEvent('message', ${eventOptions})); true;`;
}

export function NativeWebView({
  ref,
  html,
  onMessage,
  onProcessTerminated,
  accessibilityLabel,
  style,
  testID,
}: WebViewProps) {
  const webViewRef = useRef<WebView>(null);
  const source = useMemo(() => ({ html }), [html]);

  useImperativeHandle(
    ref,
    () => ({
      postMessage: data =>
        webViewRef.current?.injectJavaScript(createDispatchScript(data)),
    }),
    [],
  );

  return (
    <WebView
      ref={webViewRef}
      accessibilityLabel={accessibilityLabel}
      allowsLinkPreview={false}
      automaticallyAdjustContentInsets={false}
      bounces={false}
      containerStyle={style}
      dataDetectorTypes={['none']}
      domStorageEnabled={false}
      hideKeyboardAccessoryView
      keyboardDisplayRequiresUserAction={false}
      nestedScrollEnabled
      onContentProcessDidTerminate={() => onProcessTerminated?.()}
      onMessage={event => onMessage?.(event.nativeEvent.data)}
      onRenderProcessGone={() => onProcessTerminated?.()}
      onShouldStartLoadWithRequest={isNavigationAllowed}
      originWhitelist={ALL_ORIGINS}
      overScrollMode="never"
      // The screen already makes room for the keyboard, and WKWebView would scroll the page as well.
      removeIosKeyboardObserver
      setBuiltInZoomControls={false}
      source={source}
      style={styles.webView}
      testID={testID}
      textZoom={100}
      thirdPartyCookiesEnabled={false}
    />
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
});
