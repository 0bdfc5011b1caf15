import type { StorageMigration } from './migrateCache';

export const TASK_FIELDS_MIGRATION: StorageMigration = {
  migrateRecord: (entity, record) =>
    entity === 'tasks' ? { description: '', list_id: null, ...record } : record,
};
