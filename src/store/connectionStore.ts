import { createStore, type StoreApi } from 'zustand';

export interface ConnectionState {
  isNetworkConnected: boolean;
  /** False from a request that got no answer until the next one that does. */
  isServerReachable: boolean;
  isAppActive: boolean;
}

export type ConnectionStore = StoreApi<ConnectionState>;

export function createConnectionStore(): ConnectionStore {
  return createStore<ConnectionState>(() => ({
    isNetworkConnected: true,
    isServerReachable: true,
    isAppActive: true,
  }));
}

export function selectIsOffline(state: ConnectionState): boolean {
  return !state.isNetworkConnected || !state.isServerReachable;
}

/** Returns whether the app should hold a socket and retry the server. */
export function selectShouldConnect(state: ConnectionState): boolean {
  return state.isNetworkConnected && state.isAppActive;
}
