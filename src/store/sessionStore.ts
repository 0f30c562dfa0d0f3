import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { KeyValueStorage } from '../services/DeviceServices';
import { THEME_PREFERENCES, type ThemePreference } from '../theme/Theme';

const sessionSchema = z.object({
  /** The server that issued `token`. The token is sent to no other. */
  serverUrl: z.string(),
  token: z.string(),
  user: z.object({
    id: z.string(),
    email: z.string(),
    displayName: z.string(),
  }),
});

const persistedStateSchema = z.object({
  session: sessionSchema.nullable().catch(null),
  customServerUrl: z.string().nullable().catch(null),
  themePreference: z.enum(THEME_PREFERENCES).catch('system'),
});

export const SESSION_STORAGE_KEY = 'session';

export type Session = z.infer<typeof sessionSchema>;

export interface SessionState extends z.infer<typeof persistedStateSchema> {
  /** False until the persisted state has been read. */
  isRestored: boolean;
  /** True after the server rejected the token, until the next sign-in. */
  hasSessionExpired: boolean;
  startSession: (session: Session) => void;
  endSession: (options: { hasExpired: boolean }) => void;
  setUser: (user: Session['user']) => void;
  setCustomServerUrl: (serverUrl: string | null) => void;
  setThemePreference: (themePreference: ThemePreference) => void;
}

export type SessionStore = StoreApi<SessionState>;

/** Creates the store of the session and the device's preferences, and starts restoring it from `storage`. */
export function createSessionStore(storage: KeyValueStorage): SessionStore {
  const store: SessionStore = createStore<SessionState>()(
    persist(
      set => ({
        ...persistedStateSchema.parse({}),
        isRestored: false,
        hasSessionExpired: false,
        startSession: session => set({ session, hasSessionExpired: false }),
        endSession: ({ hasExpired }) =>
          set({ session: null, hasSessionExpired: hasExpired }),
        setUser: user =>
          set(({ session }) => ({ session: session && { ...session, user } })),
        setCustomServerUrl: customServerUrl => set({ customServerUrl }),
        setThemePreference: themePreference => set({ themePreference }),
      }),
      {
        name: SESSION_STORAGE_KEY,
        storage: createJSONStorage(() => storage),
        partialize: state => persistedStateSchema.parse(state),
        merge: (persistedState, state) => ({
          ...state,
          ...persistedStateSchema.safeParse(persistedState).data,
        }),
        onRehydrateStorage: () => () => store.setState({ isRestored: true }),
      },
    ),
  );
  return store;
}
