import type { StorageMigration } from './migrateCache';

const MULTI_RECORD_URL_PATTERN = /\/(change-occurrences|bulk-change)$/;

export const MULTI_RECORD_WRITES_MIGRATION: StorageMigration = {
  migrateWrite: write => [
    MULTI_RECORD_URL_PATTERN.test(write.request.url)
      ? { ...write, hasNoEditor: true }
      : write,
  ],
};
