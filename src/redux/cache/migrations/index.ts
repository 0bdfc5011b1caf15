import type { StorageMigration } from './migrateCache';

/** Append a step for each change of a synced record's shape or of a queued request. Never reorder or remove one. */
export const STORAGE_MIGRATIONS: StorageMigration[] = [];
