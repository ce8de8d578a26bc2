export type StorageKey = 'lastMapRegion' | 'lastBackupAt' | 'exactAlarmPromptShown';

export interface KeyValueStorage {
  getItem(key: StorageKey): Promise<string | null>;
  setItem(key: StorageKey, value: string): Promise<void>;
}
