import type { StorageMigration } from './migrateCache';

const NEW_FIELDS = {
  payer_member_id: null,
  split_mode: 'equal',
  shares: [],
  is_automatic: false,
  is_private: true,
};

export const SHARED_BILLS_MIGRATION: StorageMigration = {
  migrateRecord: (entity, record) =>
    entity === 'bills' ? { ...record, ...NEW_FIELDS } : record,
};
