import { mixed, number, object, string } from 'yup';
import { findRepeatDate, getStartDate } from '@/domain/calendar/eventTimes';
import { DAY_MS } from '@/domain/time';
import type { AttendeeFields } from '@/redux/teams/attendance';
import { getErrorCodeMessage } from '@/services/api/errorMessages';
import { createAmountSchema } from '@/text/money/amountInput';
import {
  getFormInterval,
  toScheduleFields,
  type EventFormValues,
} from './eventForm';
import { createTextSchema, titleSchema } from './fieldSchemas';

const MAX_DURATION_MS = 366 * DAY_MS;

function getDurationMs(values: EventFormValues): number {
  const { startAt, endAt } = getFormInterval(values);
  return endAt - startAt;
}

export function createEventSchema(timeZone: string) {
  return object({
    title: titleSchema,
    location: createTextSchema(120),
    endAt: number()
      .test(
        'afterStart',
        getErrorCodeMessage('event_ends_before_start'),
        (_endAt, { parent }) => getDurationMs(parent) > 0,
      )
      .test(
        'maxDuration',
        getErrorCodeMessage('event_too_long'),
        (_endAt, { parent }) => getDurationMs(parent) <= MAX_DURATION_MS,
      ),
    repeatRule: string()
      .nullable()
      .test(
        'occurs',
        getErrorCodeMessage('invalid_repeat_rule'),
        (rule, { parent }) => {
          const startDate = getStartDate(toScheduleFields(parent, timeZone));
          return (
            findRepeatDate({ startDate, rule: rule ?? null }) !== undefined
          );
        },
      ),
    feeText: string().when(
      ['attendees', 'feeCurrency'],
      ([attendees, currency], schema) =>
        attendees.contact_id && currency
          ? createAmountSchema(currency, { isOptional: true })
          : schema,
    ),
    attendees: mixed<AttendeeFields>()
      .defined()
      .test(
        'hasChannel',
        getErrorCodeMessage('channel_required'),
        attendees =>
          attendees.reminder_lead_minutes.length === 0 ||
          attendees.reminder_channels.length > 0,
      ),
  });
}
