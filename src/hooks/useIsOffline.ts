import { useStore } from 'zustand';
import { useSessionServices } from '../context/SessionContext';
import { selectIsOffline } from '../store/connectionStore';

/** Returns true while the network or the server is unreachable. */
export function useIsOffline(): boolean {
  return useStore(useSessionServices().connectionStore, selectIsOffline);
}
