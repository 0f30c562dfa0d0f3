import { createContext, useContext, useState, type ReactNode } from 'react';
import { createOverlayStore, type OverlayStore } from '../store/overlayStore';

const OverlayContext = createContext<OverlayStore | null>(null);

export function OverlayProvider({ children }: { children: ReactNode }) {
  const [store] = useState(createOverlayStore);
  return <OverlayContext value={store}>{children}</OverlayContext>;
}

export function useOverlayStore(): OverlayStore {
  const store = useContext(OverlayContext);
  if (!store) {
    throw new Error('useOverlayStore requires an OverlayProvider ancestor.');
  }
  return store;
}
