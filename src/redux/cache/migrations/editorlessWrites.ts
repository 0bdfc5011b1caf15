import type { StorageMigration } from './migrateCache';

const EDITORLESS_URL_PATTERN =
  /\/(payments|reversals|confirmations|delete-occurrences)$/;

export const EDITORLESS_WRITES_MIGRATION: StorageMigration = {
  migrateWrite: write => [
    EDITORLESS_URL_PATTERN.test(write.request.url)
      ? { ...write, hasNoEditor: true }
      : write,
  ],
};
