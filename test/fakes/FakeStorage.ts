import type { KeyValueStorage } from '../../src/services/DeviceServices';

export class FakeStorage implements KeyValueStorage {
  readonly entries = new Map<string, string>();

  async getItem(key: string) {
    return this.entries.get(key) ?? null;
  }

  async setItem(key: string, value: string) {
    this.entries.set(key, value);
  }

  async removeItem(key: string) {
    this.entries.delete(key);
  }

  async getMany(keys: string[]) {
    return Object.fromEntries(
      keys.map(key => [key, this.entries.get(key) ?? null]),
    );
  }

  async setMany(entries: Record<string, string>) {
    for (const [key, value] of Object.entries(entries)) {
      this.entries.set(key, value);
    }
  }

  async removeMany(keys: string[]) {
    keys.forEach(key => this.entries.delete(key));
  }

  async getAllKeys() {
    return [...this.entries.keys()];
  }
}
