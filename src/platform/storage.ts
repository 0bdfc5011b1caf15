export type StorageEntry = [key: string, value: string];

export interface KeyValueStorage {
  readEntries(keyPrefix: string): Promise<StorageEntry[]>;
  writeEntries(entries: StorageEntry[]): Promise<void>;
  deleteEntries(keyPrefix: string): Promise<void>;
}
