import type { KeyValueStorage, StorageEntry } from '@/platform/storage';

export class MemoryStorage implements KeyValueStorage {
  readonly entries = new Map<string, string>();

  async readEntries(keyPrefix: string): Promise<StorageEntry[]> {
    return [...this.entries].filter(([key]) => key.startsWith(keyPrefix));
  }

  async writeEntries(entries: StorageEntry[]): Promise<void> {
    entries.forEach(([key, value]) => this.entries.set(key, value));
  }

  async deleteEntries(keyPrefix: string): Promise<void> {
    (await this.readEntries(keyPrefix)).forEach(([key]) =>
      this.entries.delete(key),
    );
  }
}
