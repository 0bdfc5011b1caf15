import {
  deriveWallClockTimes,
  type EventInstants,
} from '@/domain/calendar/eventTimes';
import type { RecordChange, Write } from '@/redux/sync/writes';
import type { StorageMigration, StoredRecords } from './migrateCache';

function getWallClockFields(event: object) {
  const { local_start, local_end } = deriveWallClockTimes(
    event as EventInstants,
  );
  return { local_start, local_end };
}

function migrateChange(
  change: RecordChange,
  records: StoredRecords,
): RecordChange {
  const event = records.find('events', change.id);
  if (!event || change.entity !== 'events' || change.kind !== 'update') {
    return change;
  }
  const { fields } = change;
  return fields.start_at || fields.end_at
    ? {
        ...change,
        fields: { ...fields, ...getWallClockFields({ ...event, ...fields }) },
      }
    : change;
}

function migrateRequest(request: Write['request']): Write['request'] {
  const { date_to_exclude } = (request.body ?? {}) as {
    date_to_exclude?: string;
  };
  return date_to_exclude
    ? {
        method: 'post',
        url: `${request.url}/delete-occurrences`,
        body: { original_date: date_to_exclude, scope: 'one' },
      }
    : request;
}

/** Makes each event a series of its own. The next pull brings the links that the server has made. */
export const EVENT_SERIES_MIGRATION: StorageMigration = {
  migrateRecord: (entity, record) =>
    entity === 'events'
      ? {
          ...record,
          ...getWallClockFields(record),
          series_id: record.id,
          original_date: null,
          day_offset: 0,
        }
      : record,
  migrateWrite: (write, records) => [
    {
      ...write,
      request: migrateRequest(write.request),
      changes: write.changes.map(change => migrateChange(change, records)),
    },
  ],
};
