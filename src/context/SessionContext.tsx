import {
  createContext,
  useContext,
  useLayoutEffect,
  useState,
  type ReactNode,
} from 'react';
import { useStore } from 'zustand';
import { selectIsOffline } from '../store/connectionStore';
import type { Session } from '../store/sessionStore';
import {
  createSessionServices,
  type SessionServices,
} from '../sync/createSessionServices';
import { startSync } from '../sync/startSync';
import { useAppContext } from './AppContext';
import { useDeviceServices } from './DeviceServicesContext';
import { useOverlayStore } from './OverlayContext';

const SessionContext = createContext<SessionServices | null>(null);

interface SessionProviderProps {
  /** Read once. Remount the provider for another session. */
  initialSession: Session;
  children: ReactNode;
}

export function SessionProvider({
  initialSession,
  children,
}: SessionProviderProps) {
  const { storage, network } = useDeviceServices();
  const { sessionStore } = useAppContext();
  const [session] = useState(initialSession);
  const [services] = useState(() =>
    createSessionServices(session, sessionStore, storage),
  );
  const overlayStore = useOverlayStore();
  const isOffline = useStore(services.connectionStore, selectIsOffline);

  // A layout effect, so that the network status is known before the screens' effects send requests.
  useLayoutEffect(
    () => startSync(session, services, network),
    [session, services, network],
  );

  useLayoutEffect(() => {
    overlayStore.setState({ isOffline });
    return () => overlayStore.setState({ isOffline: false });
  }, [overlayStore, isOffline]);

  return <SessionContext value={services}>{children}</SessionContext>;
}

export function useSessionServices(): SessionServices {
  const services = useContext(SessionContext);
  if (!services) {
    throw new Error('useSessionServices requires a SessionProvider ancestor.');
  }
  return services;
}
