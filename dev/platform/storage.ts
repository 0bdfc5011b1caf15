import { delMany, entries, keys, setMany } from 'idb-keyval';
import type { KeyValueStorage } from '@/platform/storage';

export const storage: KeyValueStorage = {
  readEntries: async keyPrefix =>
    (await entries<string, string>()).filter(([key]) =>
      key.startsWith(keyPrefix),
    ),
  writeEntries: setMany,
  deleteEntries: async keyPrefix =>
    delMany((await keys<string>()).filter(key => key.startsWith(keyPrefix))),
};
