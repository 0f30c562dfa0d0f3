import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactNode,
} from 'react';
import { createOverlayStore, type OverlayStore } from '../store/overlayStore';
import { useSessionStore } from './AppContext';

const OverlayContext = createContext<OverlayStore | null>(null);

export function OverlayProvider({ children }: { children: ReactNode }) {
  const [store] = useState(createOverlayStore);
  const token = useSessionStore(state => state.session?.token);

  // Dialogs and toasts can name a session's data, so they end with it.
  useEffect(
    () => (token ? store.getState().clearOverlays : undefined),
    [store, token],
  );

  return <OverlayContext value={store}>{children}</OverlayContext>;
}

export function useOverlayStore(): OverlayStore {
  const store = useContext(OverlayContext);
  if (!store) {
    throw new Error('useOverlayStore requires an OverlayProvider ancestor.');
  }
  return store;
}
