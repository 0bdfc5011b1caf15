import type { StorageMigration } from './migrateCache';

const NEW_FIELDS = {
  month_start_day: 1,
  budgets_include_shares: false,
  default_split_mode: 'equal',
  default_shares: [],
};

export const SPACE_SETTINGS_MIGRATION: StorageMigration = {
  migrateRecord: (entity, record) =>
    entity === 'spaces' ? { ...record, ...NEW_FIELDS } : record,
};
