import { createContext, useContext, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import {
  createSessionStore,
  type SessionState,
  type SessionStore,
} from '../store/sessionStore';
import { useDeviceServices } from './DeviceServicesContext';

interface AppContextValue {
  defaultServerUrl: string | null;
  sessionStore: SessionStore;
}

const AppContext = createContext<AppContextValue | null>(null);

interface AppContextProviderProps {
  defaultServerUrl: string | null;
  children: ReactNode;
}

/** Renders `children` once the persisted session and preferences have been read. */
export function AppContextProvider({
  defaultServerUrl,
  children,
}: AppContextProviderProps) {
  const { storage } = useDeviceServices();
  const [value] = useState(() => ({
    defaultServerUrl,
    sessionStore: createSessionStore(storage),
  }));
  const isRestored = useStore(value.sessionStore, state => state.isRestored);
  return isRestored ? <AppContext value={value}>{children}</AppContext> : null;
}

export function useAppContext(): AppContextValue {
  const value = useContext(AppContext);
  if (!value) {
    throw new Error('useAppContext requires an AppContextProvider ancestor.');
  }
  return value;
}

export function useSessionStore<Selection>(
  selector: (state: SessionState) => Selection,
): Selection {
  return useStore(useAppContext().sessionStore, selector);
}
