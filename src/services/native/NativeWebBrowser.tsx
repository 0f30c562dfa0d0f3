import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { BackHandler } from 'react-native';
import { WebView } from 'react-native-webview';
import type { BrowserLocation, WebBrowserProps } from '../DeviceControls';
import { ALL_ORIGINS } from './NativeWebView';

const PAGE_URL_PATTERN = /^(https?|about):/;
const EXTERNAL_URL_PATTERN = /^(https?|mailto|tel|sms):/;

/** A web view without `onMessage`, so that its pages get no bridge to the app. */
export function NativeWebBrowser({
  ref,
  initialUrl,
  onNavigate,
  onProgress,
  onExternalLinkPress,
  onError,
  accessibilityLabel,
}: WebBrowserProps) {
  const webViewRef = useRef<WebView>(null);
  const [canGoBack, setCanGoBack] = useState(false);

  useImperativeHandle(
    ref,
    () => ({
      goBack: () => webViewRef.current?.goBack(),
      reload: () => webViewRef.current?.reload(),
    }),
    [],
  );

  useEffect(() => {
    if (!canGoBack) {
      return;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        webViewRef.current?.goBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [canGoBack]);

  function reportExternalLink(url: string) {
    if (EXTERNAL_URL_PATTERN.test(url)) {
      onExternalLinkPress(url);
    }
  }

  function handleNavigationRequest({ url }: { url: string }): boolean {
    const isPage = PAGE_URL_PATTERN.test(url);
    if (!isPage) {
      reportExternalLink(url);
    }
    return isPage;
  }

  function handleNavigation(location: BrowserLocation) {
    setCanGoBack(location.canGoBack);
    onNavigate(location);
  }

  return (
    <WebView
      ref={webViewRef}
      accessibilityLabel={accessibilityLabel}
      allowsInlineMediaPlayback
      onContentProcessDidTerminate={onError}
      onError={onError}
      onLoadProgress={event => onProgress(event.nativeEvent.progress)}
      onNavigationStateChange={handleNavigation}
      onOpenWindow={event => reportExternalLink(event.nativeEvent.targetUrl)}
      onRenderProcessGone={onError}
      onShouldStartLoadWithRequest={handleNavigationRequest}
      originWhitelist={ALL_ORIGINS}
      source={{ uri: initialUrl }}
    />
  );
}
