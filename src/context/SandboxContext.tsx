import {
  createContext,
  useContext,
  useEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { sandboxPage } from '../generated/sandboxPage';
import type { WebViewHandle } from '../services/DeviceControls';
import { SandboxClient, type Sandbox } from '../services/sandbox/SandboxClient';
import { subscribeToDatabaseIds } from '../sync/subscribeToDatabaseIds';
import { useDeviceServices } from './DeviceServicesContext';
import { useSessionServices } from './SessionContext';

const SandboxContext = createContext<Sandbox | null>(null);

interface SandboxProviderProps {
  children: ReactNode;
}

/** Hosts the web view in which user JavaScript runs. It is attached and 1x1, since iOS suspends a detached one. */
export function SandboxProvider({ children }: SandboxProviderProps) {
  const { WebView } = useDeviceServices().controls;
  const { resourceStore } = useSessionServices();
  const webViewRef = useRef<WebViewHandle>(null);
  const [pageKey, setPageKey] = useState(0);
  const [client] = useState(
    () =>
      new SandboxClient({
        postMessage: data => webViewRef.current?.postMessage(data),
        reload: () => setPageKey(key => key + 1),
      }),
  );

  useEffect(() => {
    client.setEnabled(true);
    return () => client.setEnabled(false);
  }, [client]);
  useEffect(
    () =>
      subscribeToDatabaseIds(resourceStore, databaseIds =>
        client.retainDatabases(databaseIds),
      ),
    [resourceStore, client],
  );

  return (
    <SandboxContext value={client}>
      <View aria-hidden style={styles.host}>
        <WebView
          key={pageKey}
          ref={webViewRef}
          html={sandboxPage}
          onMessage={data => client.handleMessage(data)}
          onProcessTerminated={() => client.recoverPage()}
          testID="sandbox"
        />
      </View>
      {children}
    </SandboxContext>
  );
}

export function useSandbox(): Sandbox {
  const sandbox = useContext(SandboxContext);
  if (!sandbox) {
    throw new Error('useSandbox requires a SandboxProvider.');
  }
  return sandbox;
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    width: 1,
    height: 1,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
