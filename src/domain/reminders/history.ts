import type { Contact, Occurrence, Reminder } from '@/services/api/types';
import { getDayStart, type Interval } from '../calendar/dateRanges';
import { listReminderItemsInInterval } from '../calendar/reminderOccurrences';
import { groupBy, sortByNumber } from '../collections';
import { addDays, getLocalDate, getLocalTime } from '../time';
import type { Delivery } from './occurrences';
import {
  classifyDelivery,
  computeRate,
  isConfirmedByOther,
  OUTCOME_KINDS,
  type ConfirmationRate,
  type OutcomeKind,
} from './outcomes';
import { isRecipientPaused } from './pauses';
import type { ReminderItem } from './reminderList';

export const HISTORY_DAY_COUNT = 14;
const MAX_TIME_ROW_COUNT = 6;
const DAY_PARTS = ['night', 'morning', 'afternoon', 'evening'] as const;
const HOURS_PER_DAY_PART = 24 / DAY_PARTS.length;

export type NamedRowKey = (typeof DAY_PARTS)[number] | 'once';
type ReminderWithOccurrences = [Reminder, Occurrence[] | undefined];

/** One occurrence, as it concerns one person. */
export interface HistoryEntry {
  item: ReminderItem;
  delivery: Delivery | undefined;
  kind: OutcomeKind;
}

export interface HistoryRow {
  /** `HH:mm`, or a `NamedRowKey`. */
  key: string;
  /** One per date; undefined if nothing was due. */
  cells: (OutcomeKind | undefined)[];
}

export interface History {
  dates: string[];
  rows: HistoryRow[];
  rate: ConfirmationRate;
}

/** Here and below, `contact` is undefined for the owner. */
export function isRecipient(
  reminder: Reminder,
  contact: Contact | undefined,
): boolean {
  return contact
    ? reminder.recipient_ids.includes(contact.id)
    : reminder.includes_owner;
}

export function findPersonDelivery(
  { deliveries }: Occurrence,
  contact: Contact | undefined,
): Delivery | undefined {
  return deliveries.find(delivery =>
    contact ? delivery.contact_id === contact.id : delivery.is_owner,
  );
}

/** Returns a person's entries in order of time. The dates are inclusive, and in their time zone. */
export function listHistoryEntries(
  reminders: ReminderWithOccurrences[],
  contact: Contact | undefined,
  firstDate: string,
  lastDate: string,
): HistoryEntry[] {
  const interval: Interval = {
    startAt: getDayStart(firstDate, contact?.time_zone),
    endAt: getDayStart(addDays(lastDate, 1), contact?.time_zone),
  };
  const entries = reminders
    .flatMap(([reminder, occurrences]) =>
      listReminderItemsInInterval(reminder, interval, occurrences),
    )
    .flatMap(item => createEntry(item, contact) ?? []);
  return sortByNumber(entries, entry => entry.item.dueAt);
}

/** A task, habit, bill or event has its own record of what was done, so its reminders are left out. */
export function buildHistory(
  reminders: ReminderWithOccurrences[],
  contact: Contact | undefined,
  today: string,
): History {
  const dates = Array.from({ length: HISTORY_DAY_COUNT }, (_, index) =>
    addDays(today, index + 1 - HISTORY_DAY_COUNT),
  );
  const timeZone = contact?.time_zone;
  const entries = listHistoryEntries(
    reminders.filter(([reminder]) => reminder.source_kind === null),
    contact,
    dates[0]!,
    today,
  );
  const rows = [...groupByRow(entries, timeZone)].map(([key, rowEntries]) => {
    const entriesByDate = groupBy(rowEntries, ({ item }) =>
      getLocalDate(item.scheduledAt, timeZone),
    );
    const cells = dates.map(date =>
      OUTCOME_KINDS.find(kind =>
        entriesByDate.get(date)?.some(entry => entry.kind === kind),
      ),
    );
    return { key, cells };
  });
  return { dates, rows, rate: computeRate(entries.map(entry => entry.kind)) };
}

function createEntry(
  item: ReminderItem,
  contact: Contact | undefined,
): HistoryEntry | undefined {
  const delivery =
    item.occurrence && findPersonDelivery(item.occurrence, contact);
  if (item.occurrence ? !delivery : !isRecipient(item.reminder, contact)) {
    return undefined;
  }
  if (delivery?.status === 'informed') {
    return undefined;
  }
  if (delivery && isConfirmedByOther(delivery, item)) {
    return { item, delivery, kind: 'confirmed_by_other' };
  }
  const kind = delivery
    ? classifyDelivery(delivery, item.scheduledAt)
    : 'pending';
  const isPaused =
    kind === 'pending' && isRecipientPaused(item.reminder, contact, item.dueAt);
  return { item, delivery, kind: isPaused ? 'paused' : kind };
}

/** Groups repeats by time of day, or by part of the day if they have many times. One-off reminders come last. */
function groupByRow(
  entries: HistoryEntry[],
  timeZone: string | undefined,
): Map<string, HistoryEntry[]> {
  const entriesByTime = groupBy(entries, ({ item }) =>
    item.reminder.repeat_rule
      ? getLocalTime(item.scheduledAt, timeZone)
      : 'once',
  );
  const getRowKey = (time: string) =>
    time === 'once' || entriesByTime.size <= MAX_TIME_ROW_COUNT
      ? time
      : DAY_PARTS[Math.floor(Number(time.slice(0, 2)) / HOURS_PER_DAY_PART)]!;
  const timesByRowKey = groupBy([...entriesByTime.keys()].sort(), getRowKey);
  return new Map(
    [...timesByRowKey].map(([key, times]) => [
      key,
      times.flatMap(time => entriesByTime.get(time)!),
    ]),
  );
}
