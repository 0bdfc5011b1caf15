import type { EntityName } from '@/services/api/types';
import type { StorageMigration } from './migrateCache';

const NEW_FIELDS: Partial<Record<EntityName, object>> = {
  contacts: { default_backups: [] },
  occurrences: { backup_deliveries: [] },
  reminders: { backups: [] },
  replies: { other_delivery_ids: [] },
};

export const BACKUP_FIELDS_MIGRATION: StorageMigration = {
  migrateRecord: (entity, record) => ({ ...record, ...NEW_FIELDS[entity] }),
};
