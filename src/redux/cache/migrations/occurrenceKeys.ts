// Occurrences were identified by their instant. The server's migration assigns the same keys.
import { weakMapMemoize } from '@reduxjs/toolkit';
import { groupBy } from '@/domain/collections';
import type { OccurrenceKey } from '@/domain/recurrence';
import { splitRule } from '@/domain/repeatRules';
import { isSameKey } from '@/domain/reminders/schedule';
import { getLocalDate, toWallClock } from '@/domain/time';
import type {
  StorageMigration,
  StoredRecord,
  StoredRecords,
} from './migrateCache';

const ACTION_URL = /^\/reminders\/([^/]+)\/(acknowledge|snooze|skip|restore)$/;
const SLOTS_PER_DAY = 24;

const groupOccurrences = weakMapMemoize((records: StoredRecords) =>
  groupBy(records.list('occurrences'), record => record.reminder_id),
);

function getScheduleKey(
  reminder: StoredRecord | undefined,
  scheduledAt: string,
): OccurrenceKey {
  const instant = Date.parse(scheduledAt);
  const timeZone = String(reminder?.time_zone ?? 'UTC');
  const { FREQ, INTERVAL = 1 } = splitRule(String(reminder?.repeat_rule ?? ''));
  const hour = new Date(toWallClock(instant, timeZone)).getUTCHours();
  return {
    local_date: getLocalDate(instant, timeZone),
    slot: FREQ === 'HOURLY' ? Math.floor(hour / Number(INTERVAL)) : 0,
  };
}

/** An edit of the time could leave several due times with one key. The latest keeps it. */
function deriveOccurrenceFields(
  records: StoredRecords,
  reminderId: string,
  scheduledAt: string,
) {
  const reminder = records.find('reminders', reminderId);
  const key = getScheduleKey(reminder, scheduledAt);
  const occurrences = groupOccurrences(records).get(reminderId) ?? [];
  const dueTimes = new Set([
    reminder?.next_due_at,
    ...occurrences.map(record => record.scheduled_at),
  ]);
  const laterTimes = [...dueTimes]
    .filter(
      (time): time is string => typeof time === 'string' && time > scheduledAt,
    )
    .sort();
  const rank = laterTimes
    .slice(0, SLOTS_PER_DAY)
    .filter(time => isSameKey(getScheduleKey(reminder, time), key)).length;
  return {
    key: { ...key, slot: key.slot + rank * SLOTS_PER_DAY },
    expiresAt: laterTimes[0] ?? null,
  };
}

export const OCCURRENCE_KEYS_MIGRATION: StorageMigration = {
  migrateRecord(entity, record, records) {
    if (entity === 'reminders') {
      return { times_of_day: [], retry_count: 0, ...record };
    }
    if (entity !== 'occurrences') {
      return record;
    }
    const { key, expiresAt } = deriveOccurrenceFields(
      records,
      String(record.reminder_id),
      String(record.scheduled_at),
    );
    return { ...record, ...key, expires_at: expiresAt };
  },

  migrateWrite(write, records) {
    const reminderId = ACTION_URL.exec(write.request.url)?.[1];
    if (!reminderId) {
      return [write];
    }
    const { scheduled_at, ...fields } = write.request.body as {
      scheduled_at: string;
    };
    const { key } = deriveOccurrenceFields(records, reminderId, scheduled_at);
    return [
      { ...write, request: { ...write.request, body: { ...fields, ...key } } },
    ];
  },
};
