import {
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useRef,
  type CSSProperties,
} from 'react';
import { StyleSheet, View } from 'react-native';
import type { WebViewProps } from '../../../src/services/DeviceControls';

const BRIDGE_SCRIPT =
  "<script>window.ReactNativeWebView = { postMessage: data => parent.postMessage(String(data), '*') };</script>";
const DOCTYPE_PATTERN = /^(\s*<!doctype[^>]*>)?/i;

/** An iframe without `allow-same-origin`, whose origin is opaque like that of the native web view. */
export function BrowserWebView({
  ref,
  html,
  onMessage,
  accessibilityLabel,
  style,
  testID,
}: WebViewProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const source = useMemo(
    () => html.replace(DOCTYPE_PATTERN, doctype => doctype + BRIDGE_SCRIPT),
    [html],
  );

  useImperativeHandle(
    ref,
    () => ({
      postMessage: data =>
        frameRef.current?.contentWindow?.postMessage(data, '*'),
    }),
    [],
  );

  const handleMessage = useEffectEvent((event: MessageEvent<string>) => {
    if (event.source === frameRef.current?.contentWindow) {
      onMessage?.(event.data);
    }
  });

  useLayoutEffect(() => {
    const listener = (event: MessageEvent<string>) => handleMessage(event);
    window.addEventListener('message', listener);
    return () => window.removeEventListener('message', listener);
  }, []);

  return (
    <View style={[styles.container, style]}>
      <iframe
        ref={frameRef}
        data-testid={testID}
        sandbox="allow-scripts allow-forms allow-modals"
        srcDoc={source}
        style={frameStyle}
        title={accessibilityLabel}
      />
    </View>
  );
}

const frameStyle: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  border: 0,
  colorScheme: 'normal',
};

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
});
