import type { RootState } from '@/app/store';
import {
  listAwaitedContacts,
  needsCheck,
  planRemainingBackups,
} from '@/domain/reminders/backups';
import { occurrenceSelectors } from '@/redux/reminders/occurrences';
import { reminderSelectors } from '@/redux/reminders/reminders';
import { selectTriggerContext } from '@/redux/reminders/stepContext';
import type { Occurrence } from '@/services/api/types';
import type { NotificationPlan } from '@/services/notifications/DeviceNotifier';
import { formatTime } from '@/text/dates';
import { formatNames } from '@/text/phrases';

/** With the reminders' own triggers, this stays within the 64 that iOS keeps. */
const MAX_TRIGGER_COUNT = 10;

const listEscalatingOccurrences = (occurrences: Occurrence[]) =>
  occurrences.filter(({ status }) => status === 'sending');

/** The server's record of the same push has this `device_key`. */
export function getBackupNotificationId(occurrence: Occurrence): string {
  return `${occurrence.id}:backup`;
}

export function isBackupNotificationCurrent(occurrence: Occurrence): boolean {
  return occurrence.status === 'sending' || needsCheck(occurrence);
}

/**
 * Returns the pushes to the owner as a backup. A closed app cannot learn of a confirmation, so only an occurrence
 * that it has seen unanswered gets a trigger; one for every future occurrence would be a daily false alarm.
 */
export function listBackupTriggers(
  state: RootState,
): NotificationPlan['triggers'] {
  return occurrenceSelectors
    .selectCollection(state)
    .deriveItems(listEscalatingOccurrences)
    .toArray()
    .flatMap(occurrence => buildTrigger(state, occurrence) ?? [])
    .slice(0, MAX_TRIGGER_COUNT);
}

function buildTrigger(state: RootState, occurrence: Occurrence) {
  const reminder = reminderSelectors.selectById(state, occurrence.reminder_id);
  const step =
    reminder &&
    planRemainingBackups(reminder, occurrence, selectTriggerContext(state))
      .flatMap(plan => plan.steps)
      .find(({ channel, skipReason }) => channel === 'push' && !skipReason);
  if (!step) {
    return undefined;
  }
  const deliveries = listAwaitedContacts(reminder, occurrence);
  return {
    notification: {
      id: getBackupNotificationId(occurrence),
      title: `Check that ${formatNames(deliveries.map(delivery => delivery.recipient_name))} answered`,
      body: `${reminder.title} (${formatTime(occurrence.scheduled_at)})`,
      link: `reminders/${reminder.id}`,
      isUrgent: reminder.is_urgent,
    },
    fireAt: step.dueAt,
    sequenceStartAt: Date.parse(
      deliveries[0]?.attempts.at(-1)?.attempted_at ?? occurrence.scheduled_at,
    ),
  };
}
