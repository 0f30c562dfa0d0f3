import { createContext, useContext, useState, type ReactNode } from 'react';
import { createOverlayStore, type OverlayStore } from '../store/overlayStore';
import { useSessionStore } from './AppContext';

const OverlayContext = createContext<OverlayStore | null>(null);

export function OverlayProvider({ children }: { children: ReactNode }) {
  const token = useSessionStore(state => state.session?.token);
  const [store, setStore] = useState(createOverlayStore);
  const [storeToken, setStoreToken] = useState(token);

  // Dialogs and toasts can name a session's data. A request that outlives its session keeps the previous store.
  if (storeToken !== token) {
    setStoreToken(token);
    setStore(createOverlayStore());
  }

  return <OverlayContext value={store}>{children}</OverlayContext>;
}

export function useOverlayStore(): OverlayStore {
  const store = useContext(OverlayContext);
  if (!store) {
    throw new Error('useOverlayStore requires an OverlayProvider ancestor.');
  }
  return store;
}
