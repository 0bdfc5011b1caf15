import type { EntityName } from '@/services/api/types';
import type { StorageMigration } from './migrateCache';

const NEW_FIELDS: Partial<Record<EntityName, object>> = {
  notes: { color: null, sorts_done_items_last: false },
  action_item_decisions: { sentence: null },
};

export const NOTE_FIELDS_MIGRATION: StorageMigration = {
  migrateRecord: (entity, record) => ({ ...record, ...NEW_FIELDS[entity] }),
};
