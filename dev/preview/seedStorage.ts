import type { KeyValueStorage } from '../../src/services/DeviceServices';

/** Moves the `key=value` pairs of the URL's fragment into `storage`, as if an earlier run had stored them. */
export async function seedStorage(storage: KeyValueStorage): Promise<void> {
  const entries = new URLSearchParams(window.location.hash.slice(1));
  window.history.replaceState(null, '', window.location.pathname);
  for (const [key, value] of entries) {
    await storage.setItem(key, value);
  }
}
