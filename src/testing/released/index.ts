import { MemoryStorage } from '../MemoryStorage';
import entries from './storage.json';

export const RELEASED_USER_ID = '96a964d0-750b-433a-a1b3-0fcd2a42faf1';

/** Returns the storage of a phone with version 0.1.0 that last synced with `server/tests/released/database.sql`. */
export function createReleasedStorage(): MemoryStorage {
  const storage = new MemoryStorage();
  for (const [key, value] of Object.entries(entries)) {
    storage.entries.set(key, value);
  }
  return storage;
}
