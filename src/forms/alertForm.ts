import { array, object, string } from 'yup';
import { MAX_MESSAGE_LENGTH } from '@/domain/teams/teams';
import {
  combineDateAndTime,
  getLocalDate,
  getLocalTime,
  HOUR_MS,
  toIsoInstant,
} from '@/domain/time';
import {
  TEAM_ALERT_DEFAULTS,
  type TeamAlertDraft,
} from '@/redux/teams/teamAlerts';
import type { Channel } from '@/services/api/types';
import { createTextSchema, PAST_TIME_MESSAGE } from './fieldSchemas';
import { getErrorCodeMessage } from '@/services/api/errorMessages';

export interface AlertFormValues {
  teamId: string;
  message: string;
  isAiDrafted: boolean;
  channels: Channel[];
  escalationMinutes: number;
  isUrgent: boolean;
  isScheduled: boolean;
  date: string;
  time: string;
}

export function createAlertFormValues(
  draft: TeamAlertDraft,
  defaultChannels: Channel[],
  now: number,
): AlertFormValues {
  const fields = { ...TEAM_ALERT_DEFAULTS, ...draft };
  const sendAt = fields.send_at ? Date.parse(fields.send_at) : now;
  const isScheduled = sendAt > now;
  const proposedTime = isScheduled
    ? sendAt
    : (Math.floor(now / HOUR_MS) + 1) * HOUR_MS;
  return {
    teamId: fields.team_id ?? '',
    message: fields.message ?? '',
    isAiDrafted: fields.is_ai_drafted,
    channels: fields.channels ?? defaultChannels,
    escalationMinutes: fields.escalation_minutes,
    isUrgent: fields.is_urgent,
    isScheduled,
    date: getLocalDate(proposedTime),
    time: getLocalTime(proposedTime),
  };
}

/** Returns null for an alert that is sent at once. */
export function getScheduledTime({
  isScheduled,
  date,
  time,
}: AlertFormValues): number | null {
  return isScheduled ? combineDateAndTime(date, time) : null;
}

export function toAlertFields(values: AlertFormValues) {
  const sendAt = getScheduledTime(values);
  return {
    team_id: values.teamId,
    message: values.message,
    is_ai_drafted: values.isAiDrafted,
    channels: values.channels,
    escalation_minutes: values.escalationMinutes,
    is_urgent: values.isUrgent,
    send_at: sendAt === null ? null : toIsoInstant(sendAt),
  };
}

export function createAlertSchema(now: number) {
  return object({
    teamId: string().required('Choose a team.'),
    message: createTextSchema(MAX_MESSAGE_LENGTH).required('Write a message.'),
    channels: array().min(1, getErrorCodeMessage('channel_required')),
    time: string().test(
      'future',
      PAST_TIME_MESSAGE,
      (_time, { parent }) => (getScheduledTime(parent) ?? now) >= now,
    ),
  });
}
