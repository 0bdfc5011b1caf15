import type { StorageMigration } from './migrateCache';

function createEditorlessMigration(urlPattern: RegExp): StorageMigration {
  return {
    migrateWrite: write => [
      urlPattern.test(write.request.url)
        ? { ...write, hasNoEditor: true }
        : write,
    ],
  };
}

export const EDITORLESS_WRITES_MIGRATION = createEditorlessMigration(
  /\/(payments|reversals|confirmations|delete-occurrences)$/,
);

export const MULTI_RECORD_WRITES_MIGRATION = createEditorlessMigration(
  /\/(change-occurrences|bulk-change)$/,
);
