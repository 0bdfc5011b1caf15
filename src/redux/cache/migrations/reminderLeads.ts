import { addDays } from '@/domain/time';
import type { RecordChange, Write } from '@/redux/sync/writes';
import type { Reminder } from '@/services/api/types';
import {
  convertReminder,
  findAnnouncedDueDate,
  type StoredBill,
} from './leadConversion';
import type { StorageMigration, StoredRecords } from './migrateCache';

type Fields = Record<string, unknown>;

/** The reminder of a task, habit, event or bill gets a lead, and its occurrences get the dates of that source. */
export const REMINDER_LEADS_MIGRATION: StorageMigration = {
  migrateRecord(entity, record, records) {
    switch (entity) {
      case 'bills':
        return { ...omitLeadDays(record), id: record.id };
      case 'reminders':
        return {
          ...record,
          ...getScheduleFields(record as Reminder, records),
          title: removeAmount(record as Reminder),
        };
      case 'occurrences': {
        const reminder = records.find(
          'reminders',
          record.reminder_id as string,
        ) as Reminder | undefined;
        return reminder
          ? {
              ...record,
              local_date: getSourceDate(
                reminder,
                record.local_date as string,
                records,
              ),
            }
          : record;
      }
      default:
        return record;
    }
  },

  migrateWrite(write, records) {
    const [, collection, id = ''] = write.request.url.split('/');
    const body = write.request.body as Fields | undefined;
    if (body && collection === 'bills') {
      return [
        replaceBody(
          write,
          migrateBillBody(
            body,
            records.find('bills', id) as StoredBill | undefined,
          ),
        ),
      ];
    }
    if (!body || collection !== 'reminders') {
      return [write];
    }
    const reminder = {
      repeat_rule: null,
      ...records.find('reminders', id),
      ...body,
    } as Reminder;
    if (!reminder.source_id) {
      return [write];
    }
    if (typeof body.local_date === 'string') {
      const local_date = getSourceDate(reminder, body.local_date, records);
      const excludedDates = records.find('events', reminder.source_id)
        ?.excluded_dates as string[] | undefined;
      // A lead has no occurrence on a deleted date, so there is none to skip.
      const isObsolete =
        excludedDates?.includes(local_date) &&
        convertReminder(reminder, records);
      return isObsolete ? [] : [replaceBody(write, { ...body, local_date })];
    }
    const renamed = body.title
      ? replaceBody(write, { ...body, title: removeAmount(reminder) })
      : write;
    return 'due_at' in body || 'repeat_rule' in body
      ? [replaceSchedule(renamed, reminder, records)]
      : [renamed];
  },
};

function getScheduleFields(reminder: Reminder, records: StoredRecords) {
  const lead = convertReminder(reminder, records)?.lead ?? null;
  return {
    lead,
    due_at: reminder.due_at,
    repeat_rule: lead ? null : reminder.repeat_rule,
  };
}

/** Messages now add the current amount to these default titles. */
function removeAmount({ title, source_kind }: Reminder): string {
  if (source_kind === 'bill') {
    return title.replace(/^(Pay .+) \([^()]+\)$/, '$1');
  }
  return source_kind === 'debt'
    ? title.replace(
        /^Pay back [^\d ]{0,4} ?\d+(\W\d+)* ?[^\d ]{0,4} for /,
        'Settle up in ',
      )
    : title;
}

function getSourceDate(
  reminder: Reminder,
  sendDate: string,
  records: StoredRecords,
): string {
  const conversion = convertReminder(reminder, records);
  if (!conversion) {
    return sendDate;
  }
  const bill = records.find('bills', reminder.source_id!) as
    StoredBill | undefined;
  return (
    (bill && findAnnouncedDueDate(bill, sendDate)) ??
    addDays(sendDate, conversion.dayCount)
  );
}

function migrateBillBody(body: Fields, bill: StoredBill | undefined): Fields {
  const dueDate =
    bill &&
    typeof body.reminder_date === 'string' &&
    findAnnouncedDueDate(bill, body.reminder_date);
  return dueDate ? { ...body, reminder_date: dueDate } : omitLeadDays(body);
}

function omitLeadDays({ reminder_lead_days, ...fields }: Fields): Fields {
  return fields;
}

function replaceBody(write: Write, body: Fields): Write {
  return { ...write, request: { ...write.request, body } };
}

function replaceSchedule(
  write: Write,
  reminder: Reminder,
  records: StoredRecords,
): Write {
  const fields = getScheduleFields(reminder, records);
  return {
    ...replaceBody(write, { ...(write.request.body as Fields), ...fields }),
    changes: write.changes.map(change =>
      change.kind === 'update' && change.id === reminder.id
        ? ({
            ...change,
            fields: { ...change.fields, ...fields },
          } as RecordChange)
        : change,
    ),
  };
}
