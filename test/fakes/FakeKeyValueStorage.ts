import type {
  KeyValueStorage,
  StorageKey,
} from '../../src/platform/keyValueStorage/KeyValueStorage';

export class FakeKeyValueStorage implements KeyValueStorage {
  readonly items = new Map<StorageKey, string>();

  async getItem(key: StorageKey): Promise<string | null> {
    return this.items.get(key) ?? null;
  }

  async setItem(key: StorageKey, value: string): Promise<void> {
    this.items.set(key, value);
  }
}
