// The schedule of a reminder that precedes its source. The server has the same rules; test-vectors/leads.json tests both.
import type { Schemas } from '@/services/api/types';
import { getDayStart } from '../calendar/dateRanges';
import { MORNING_TIME } from '../calendar/defaultTimes';
import type { OccurrenceKey, PlannedOccurrence } from '../recurrence';
import {
  addDays,
  combineDateAndTime,
  DAY_MS,
  fromWallClock,
  getLocalDate,
  MINUTE_MS,
  toWallClock,
} from '../time';
import {
  findSourceOccurrence,
  type ReminderSource,
  type SourceOccurrence,
} from './reminderSource';

export type DayLead = Schemas['DayLead'];
export type Lead = Schemas['MinuteLead'] | DayLead;

export interface LinkedSource extends ReminderSource {
  /** The leads of all its reminders. */
  leads: Lead[];
}

export interface LeadSchedule {
  source: LinkedSource;
  lead: Lead;
  /** When the lead or the source last changed. A lead that had passed by then is due then. */
  startAt: number;
  timeZone: string;
}

export const DAY_MINUTES = DAY_MS / MINUTE_MS;
/** Replaces a time of day that is after the source's start. */
const FALLBACK_LEAD = { minutes: 30 };
const EPOCH_DATE = '1970-01-01';
/** Between two time zones at one instant. */
const MAX_DATE_DIFFERENCE_MS = 2 * DAY_MS;

/** Returns what `lead` means for a source that has only a date. */
export function toDayLead(lead: Lead): DayLead {
  return 'days' in lead
    ? lead
    : { days: Math.floor(lead.minutes / DAY_MINUTES), time: MORNING_TIME };
}

/** Returns the lead that schedules the reminder, which differs from `lead` if its time of day is after the start of `source`. */
export function getEffectiveLead(
  lead: Lead,
  source: ReminderSource | undefined,
  timeZone?: string,
): Lead {
  const [occurrence] = source?.hasTimes
    ? source.generateOccurrences(EPOCH_DATE, timeZone)
    : [];
  return occurrence?.startAt === undefined
    ? lead
    : replaceLateLead(lead, occurrence.startAt, timeZone);
}

/** Of several occurrences that are due at `startAt`, returns the last, which supersedes the others. */
export function expandLeadSchedule(
  schedule: LeadSchedule,
  from: number,
  to: number,
  maxCount: number,
): PlannedOccurrence[] {
  const { source, startAt, timeZone } = schedule;
  const earliest = Math.max(from, startAt);
  const firstDate = getLocalDate(earliest - MAX_DATE_DIFFERENCE_MS, 'UTC');
  let occurrences: PlannedOccurrence[] = [];
  for (const occurrence of source.generateOccurrences(firstDate, timeZone)) {
    const planned = planOccurrence(schedule, occurrence);
    const { scheduledAt } = planned;
    if (
      scheduledAt >= to ||
      (occurrences.length >= maxCount && scheduledAt > startAt)
    ) {
      break;
    }
    if (scheduledAt >= earliest && !source.isCompleted(occurrence.date)) {
      occurrences =
        scheduledAt === startAt ? [planned] : [...occurrences, planned];
    }
  }
  return occurrences;
}

export function findLeadOccurrence(
  schedule: LeadSchedule,
  key: OccurrenceKey,
): PlannedOccurrence | undefined {
  const occurrence = findSourceOccurrence(
    schedule.source,
    key.local_date,
    schedule.timeZone,
  );
  return occurrence && key.slot === 0
    ? planOccurrence(schedule, occurrence)
    : undefined;
}

function planOccurrence(
  { source, lead, startAt, timeZone }: LeadSchedule,
  occurrence: SourceOccurrence,
): PlannedOccurrence {
  const leadAt = getLeadTime(lead, occurrence, timeZone);
  const isImmediate =
    leadAt < startAt &&
    source.hasDeadlines &&
    getDeadline(occurrence, timeZone) > startAt &&
    source.leads.every(
      other => getLeadTime(other, occurrence, timeZone) <= leadAt,
    );
  return {
    key: { local_date: occurrence.date, slot: 0 },
    scheduledAt: isImmediate ? startAt : leadAt,
  };
}

export function getDeadline(
  { date, startAt }: SourceOccurrence,
  timeZone?: string,
): number {
  return startAt ?? getDayStart(addDays(date, 1), timeZone);
}

function getLeadTime(
  lead: Lead,
  { date, startAt }: SourceOccurrence,
  timeZone: string,
): number {
  if (startAt === undefined) {
    return getDayLeadTime(toDayLead(lead), date, timeZone);
  }
  const effectiveLead = replaceLateLead(lead, startAt, timeZone);
  if ('days' in effectiveLead) {
    return getDayLeadTime(
      effectiveLead,
      getLocalDate(startAt, timeZone),
      timeZone,
    );
  }
  const leadMs = effectiveLead.minutes * MINUTE_MS;
  // A day or more is counted on the wall clock, so that it keeps its time across daylight saving.
  return leadMs < DAY_MS
    ? startAt - leadMs
    : fromWallClock(toWallClock(startAt, timeZone) - leadMs, timeZone);
}

function replaceLateLead(lead: Lead, startAt: number, timeZone?: string): Lead {
  const isLate =
    'days' in lead &&
    getDayLeadTime(lead, getLocalDate(startAt, timeZone), timeZone) > startAt;
  return isLate ? FALLBACK_LEAD : lead;
}

function getDayLeadTime(
  { days, time }: DayLead,
  date: string,
  timeZone?: string,
): number {
  return combineDateAndTime(addDays(date, -days), time, timeZone);
}
