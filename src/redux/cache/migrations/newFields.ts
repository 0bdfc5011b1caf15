// The steps that only add fields with a constant value.
import type { EntityName } from '@/services/api/types';
import type { StorageMigration } from './migrateCache';

function createFieldsMigration(
  fieldsByEntity: Partial<Record<EntityName, object>>,
): StorageMigration {
  return {
    migrateRecord: (entity, record) => ({
      ...record,
      ...fieldsByEntity[entity],
    }),
  };
}

export const NOTE_FIELDS_MIGRATION = createFieldsMigration({
  notes: { color: null, sorts_done_items_last: false },
  action_item_decisions: { sentence: null },
});

export const BACKUP_FIELDS_MIGRATION = createFieldsMigration({
  contacts: { default_backups: [] },
  occurrences: { backup_deliveries: [] },
  reminders: { backups: [] },
  replies: { other_delivery_ids: [] },
});

export const TASK_FIELDS_MIGRATION = createFieldsMigration({
  tasks: { description: '', list_id: null },
});

export const SPACE_SETTINGS_MIGRATION = createFieldsMigration({
  spaces: {
    month_start_day: 1,
    budgets_include_shares: false,
    default_split_mode: 'equal',
    default_shares: [],
  },
});

export const SHARED_BILLS_MIGRATION = createFieldsMigration({
  bills: {
    payer_member_id: null,
    split_mode: 'equal',
    shares: [],
    is_automatic: false,
    is_private: true,
  },
});
