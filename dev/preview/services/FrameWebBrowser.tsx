import { useImperativeHandle, useState, type CSSProperties } from 'react';
import type { WebBrowserProps } from '../../../src/services/DeviceControls';

/** A cross-origin frame hides its location, so this reports no navigation and reloads `initialUrl`. */
export function FrameWebBrowser({
  ref,
  initialUrl,
  onProgress,
  accessibilityLabel,
}: WebBrowserProps) {
  const [reloadCount, setReloadCount] = useState(0);

  useImperativeHandle(
    ref,
    () => ({
      goBack: () => window.history.back(),
      reload: () => setReloadCount(count => count + 1),
    }),
    [],
  );

  return (
    <iframe
      key={reloadCount}
      onLoad={() => onProgress(1)}
      src={initialUrl}
      style={frameStyle}
      title={accessibilityLabel}
    />
  );
}

const frameStyle: CSSProperties = {
  flex: 1,
  border: 0,
  background: 'white',
  colorScheme: 'normal',
};
