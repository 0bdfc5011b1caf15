import { shallowEqual } from 'react-redux';
import { getEventInterval, type CalendarEvent } from '@/domain/calendar/events';
import { findOccurrenceDate } from '@/domain/calendar/eventSeries';
import { getStartDate, type EventInstants } from '@/domain/calendar/eventTimes';
import { moveRuleStart } from '@/domain/calendar/seriesDates';
import type { EventChanges } from '@/domain/calendar/seriesEdits';
import { moveRuleToDate } from '@/domain/repeatRules';
import { getNextFullHour, MORNING_TIME } from '@/domain/calendar/defaultTimes';
import type { Lead } from '@/domain/reminders/leads';
import type { Timing } from '@/domain/reminders/timings';
import { subtractLead } from '@/domain/teams/announcements';
import {
  combineDateAndTime,
  getLocalDate,
  HOUR_MS,
  toIsoInstant,
} from '@/domain/time';
import {
  createDateRange,
  isValidDate,
  type Interval,
} from '@/domain/calendar/dateRanges';
import { getAttendeeId, type AttendeeFields } from '@/redux/teams/attendance';
import { pickChangedFields } from '@/redux/sync/entityWrites';
import { EVENT_DEFAULTS, type EventDraft } from '@/redux/events/events';
import { formatAmountInput, parseAmountInput } from '@/text/money/amountInput';

const DEFAULT_LEAD_MINUTES = 30;

/** For an all-day event, `startAt` and `endAt` are any times on its first and last day. */
export interface EventFormValues extends Interval {
  title: string;
  location: string;
  isAllDay: boolean;
  repeatRule: string | null;
  /** The zone of a timed series, which an edit in another zone keeps. */
  seriesTimeZone: string | null;
  /** Null until the user changes the stored reminders. */
  timings: Timing[] | null;
  attendees: AttendeeFields;
  feeText: string;
  /** Undefined in a form that has no fee field. */
  feeCurrency: string | undefined;
}

export function getDefaultLead(isAllDay: boolean): Lead {
  return isAllDay
    ? { days: 0, time: MORNING_TIME }
    : { minutes: DEFAULT_LEAD_MINUTES };
}

function getMorningTime(instant: number): number {
  return combineDateAndTime(getLocalDate(instant), MORNING_TIME);
}

/** Returns the original date of the occurrence to edit. `requestedDate` can come from a link. */
export function resolveOccurrenceDate(
  event: CalendarEvent,
  requestedDate: string | undefined,
  now: number,
): string {
  if (!event.repeat_rule) {
    return event.original_date ?? getStartDate(event);
  }
  const fromDate =
    requestedDate && isValidDate(requestedDate)
      ? requestedDate
      : getLocalDate(now);
  return (
    findOccurrenceDate(event, fromDate) ??
    findOccurrenceDate(event) ??
    getStartDate(event)
  );
}

export function createEventFormValues(
  draft: EventDraft,
  {
    now,
    timeZone,
    currency,
  }: { now: number; timeZone: string; currency?: string },
): EventFormValues {
  const defaultStartAt = draft.start_at
    ? Date.parse(draft.start_at)
    : getNextFullHour(now);
  const event = {
    ...EVENT_DEFAULTS,
    start_at: toIsoInstant(defaultStartAt),
    end_at: toIsoInstant(defaultStartAt + HOUR_MS),
    time_zone: timeZone,
    ...draft,
  };
  const { startAt, endAt } = getEventInterval(event);
  return {
    title: event.title ?? '',
    location: event.location ?? '',
    isAllDay: event.is_all_day,
    startAt: event.is_all_day ? getMorningTime(startAt) : startAt,
    endAt: event.is_all_day ? getMorningTime(endAt - 1) + HOUR_MS : endAt,
    repeatRule: event.repeat_rule,
    seriesTimeZone:
      event.repeat_rule && !event.is_all_day ? event.time_zone : null,
    timings: null,
    attendees: {
      team_id: event.team_id,
      contact_id: event.contact_id,
      reminder_lead_minutes: event.reminder_lead_minutes,
      reminder_channels: event.reminder_channels,
    },
    feeText: event.fee
      ? formatAmountInput(event.fee.amount, event.fee.currency)
      : '',
    feeCurrency: event.fee?.currency ?? currency,
  };
}

export function getFormInterval(values: EventFormValues): Interval {
  return values.isAllDay
    ? createDateRange(getLocalDate(values.startAt), getLocalDate(values.endAt))
    : values;
}

function toFee({ attendees, feeText, feeCurrency: currency }: EventFormValues) {
  const amount =
    attendees.contact_id && currency && parseAmountInput(feeText, currency);
  return amount ? { amount, currency } : null;
}

export function toEventFields(values: EventFormValues) {
  return {
    title: values.title,
    location: values.location || null,
    ...values.attendees,
    fee: toFee(values),
  };
}

export type ScheduleFields = EventInstants & Pick<CalendarEvent, 'repeat_rule'>;

export function toScheduleFields(
  values: EventFormValues,
  timeZone: string,
): ScheduleFields {
  const { startAt, endAt } = getFormInterval(values);
  return {
    start_at: toIsoInstant(startAt),
    end_at: toIsoInstant(endAt),
    is_all_day: values.isAllDay,
    time_zone: (!values.isAllDay && values.seriesTimeZone) || timeZone,
    repeat_rule: values.repeatRule,
  };
}

/**
 * Returns the repeat rule for a new start, so that "every Tuesday" follows a move to Wednesday.
 * `stored` is the occurrence that the editor opened, if any.
 */
export function getRuleForStart(
  values: EventFormValues,
  startAt: number,
  timeZone: string,
  stored?: { values: EventFormValues; originalDate: string },
): string | null {
  const getDate = (version: EventFormValues) =>
    getStartDate(toScheduleFields(version, timeZone));
  const date = getDate({ ...values, startAt });
  if (!values.repeatRule || date === getDate(values)) {
    return values.repeatRule;
  }
  const storedRule = stored?.values.repeatRule;
  if (storedRule) {
    // Starting from the stored rule makes the result independent of the dates tried in between.
    const moveStoredRule = (target: string) =>
      target === getDate(stored.values)
        ? storedRule
        : moveRuleStart(storedRule, stored.originalDate, target);
    if (values.repeatRule === moveStoredRule(getDate(values))) {
      return moveStoredRule(date);
    }
  }
  return moveRuleToDate(values.repeatRule, date);
}

/** The times are valid only together, so an edit of one saves all. A new repeat also saves their zone. */
export function getEventChanges(
  values: EventFormValues,
  storedValues: EventFormValues,
  timeZone: string,
): EventChanges {
  const { repeat_rule, ...times } = toScheduleFields(values, timeZone);
  const { repeat_rule: storedRule, ...storedTimes } = toScheduleFields(
    storedValues,
    timeZone,
  );
  const edits = pickChangedFields(
    { ...toEventFields(storedValues), repeat_rule: storedRule },
    { ...toEventFields(values), repeat_rule },
  );
  const savesTimes =
    !shallowEqual(times, storedTimes) || (repeat_rule && !storedRule);
  return savesTimes ? { ...edits, ...times } : edits;
}

export function getEventReminderTime(
  values: EventFormValues,
  leadMinutes: number,
): number {
  const startAt = values.isAllDay
    ? getMorningTime(values.startAt)
    : values.startAt;
  return subtractLead(startAt, leadMinutes);
}

/** The server sends one reminder at once for a new booking whose lead times have all passed. */
export function isAttendeeRemindedOnSave(
  values: EventFormValues,
  storedValues: EventFormValues | undefined,
  now: number,
): boolean {
  const leadTimes = values.attendees.reminder_lead_minutes;
  const hasPassed = (leadMinutes: number) =>
    getEventReminderTime(values, leadMinutes) <= now;
  const isSameBooking =
    storedValues?.startAt === values.startAt &&
    getAttendeeId(storedValues.attendees) === getAttendeeId(values.attendees) &&
    storedValues.attendees.reminder_lead_minutes.length > 0;
  return (
    !isSameBooking &&
    !hasStartPassed(values, now) &&
    leadTimes.length > 0 &&
    leadTimes.every(hasPassed)
  );
}

export function hasStartPassed(values: EventFormValues, now: number): boolean {
  const { startAt, endAt } = getFormInterval(values);
  return (values.isAllDay ? endAt : startAt) <= now;
}
