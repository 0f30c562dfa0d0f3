import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import type { WebViewProps } from '../../src/services/DeviceControls';

type MessageHandler = (data: string) => void;

/** Stands in for a page's script: takes the function that posts to the app, and returns the page's message handler. */
export type FakePage = (postToApp: MessageHandler) => MessageHandler;

/** Returns a web view that runs the page registered under its `testID`, if there is one. */
export function createFakeWebView(pageByTestId: Map<string, FakePage>) {
  return function FakeWebView({
    ref,
    accessibilityLabel,
    html,
    onMessage,
    testID = '',
  }: WebViewProps) {
    const pageHandler = useRef<MessageHandler>(undefined);
    const postToApp = useEffectEvent((data: string) => onMessage?.(data));

    useImperativeHandle(ref, () => ({
      postMessage: data => pageHandler.current?.(data),
    }));

    useEffect(() => {
      // Messages that the page posts while it starts are delivered once it can receive the replies.
      const startupMessages: string[] = [];
      let deliver: MessageHandler = data => startupMessages.push(data);
      pageHandler.current = pageByTestId.get(testID)?.(data => deliver(data));
      deliver = data => postToApp(data);
      startupMessages.forEach(deliver);
    }, [html, testID]);

    return <View accessibilityLabel={accessibilityLabel} testID={testID} />;
  };
}
