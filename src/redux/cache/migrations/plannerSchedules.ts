import type { StorageMigration } from './migrateCache';

const ADDED_FIELDS: Record<string, object> = {
  tasks: {
    repeats_from_completion: false,
    scheduled_date: null,
    scheduled_time: null,
  },
  habits: { past_schedules: [] },
};

export const PLANNER_SCHEDULES_MIGRATION: StorageMigration = {
  migrateRecord: (entity, record) => ({ ...ADDED_FIELDS[entity], ...record }),
};
