import {
  EDITORLESS_WRITES_MIGRATION,
  MULTI_RECORD_WRITES_MIGRATION,
} from './editorlessWrites';
import { EVENT_SERIES_MIGRATION } from './eventSeries';
import type { StorageMigration } from './migrateCache';
import {
  BACKUP_FIELDS_MIGRATION,
  NOTE_FIELDS_MIGRATION,
  SHARED_BILLS_MIGRATION,
  SPACE_SETTINGS_MIGRATION,
  TASK_FIELDS_MIGRATION,
} from './newFields';
import { OCCURRENCE_KEYS_MIGRATION } from './occurrenceKeys';
import { PLANNER_SCHEDULES_MIGRATION } from './plannerSchedules';
import { REMINDER_LEADS_MIGRATION } from './reminderLeads';
import { SETTLEMENT_VERSIONS_MIGRATION } from './settlementVersions';

/** Append a step for each change of a synced record's shape or of a queued request. Never reorder or remove one. */
export const STORAGE_MIGRATIONS: StorageMigration[] = [
  OCCURRENCE_KEYS_MIGRATION,
  NOTE_FIELDS_MIGRATION,
  SETTLEMENT_VERSIONS_MIGRATION,
  EVENT_SERIES_MIGRATION,
  PLANNER_SCHEDULES_MIGRATION,
  REMINDER_LEADS_MIGRATION,
  BACKUP_FIELDS_MIGRATION,
  TASK_FIELDS_MIGRATION,
  SPACE_SETTINGS_MIGRATION,
  SHARED_BILLS_MIGRATION,
  EDITORLESS_WRITES_MIGRATION,
  MULTI_RECORD_WRITES_MIGRATION,
];
