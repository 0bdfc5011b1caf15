import type { RootState } from '@/app/store';
import { getDayStart } from '@/domain/calendar/dateRanges';
import { getPauseEnd, hasCurrentPause } from '@/domain/reminders/pauses';
import { contactSelectors } from '@/redux/contacts/contacts';
import { isContact, pauseTarget, resumeTarget } from '@/redux/reminders/pauses';
import { reminderSelectors } from '@/redux/reminders/reminders';
import { formatDate } from '@/text/dates';
import { CONTACT_PAUSE_EXCEPTIONS } from '@/text/reminders/history';
import { getMessageTitle } from '@/text/reminders/leads';
import { selectReminderRecipients } from '../recipients';
import {
  addToast,
  DELETED,
  TIME_PASSED,
  toDateAndTime,
  type ChangeCard,
  type PlanContext,
  type PlanResult,
} from './changePlan';

/** Pauses or resumes one reminder, or all of a contact's. */
export function planPauseChange(
  state: RootState,
  card: ChangeCard,
  { now }: PlanContext,
): PlanResult {
  const target =
    contactSelectors.selectById(state, card.target_id) ??
    reminderSelectors.selectById(state, card.target_id);
  if (!target) {
    return DELETED;
  }
  const describePause = (endAt: number) =>
    endAt === Infinity
      ? 'Paused until you resume'
      : `Paused, starts again ${formatDate(toDateAndTime(endAt, target.time_zone).date)}`;
  const { isOnline } = state.connection;
  const isPaused = hasCurrentPause(target, now);
  const subject = {
    recordId: target.id,
    before: isPaused ? describePause(getPauseEnd(target)) : 'Not paused',
    ...(isContact(target)
      ? { title: `${target.name}’s reminders`, recipients: target.name }
      : {
          title: getMessageTitle(target),
          recipients: selectReminderRecipients(state, target),
        }),
  };

  if (card.action === 'resume') {
    const pausedNotes = (isContact(target) ? [] : target.recipient_ids)
      .flatMap(id => contactSelectors.selectById(state, id) ?? [])
      .filter(contact => hasCurrentPause(contact, now))
      .map(({ name }) => `All of ${name}’s reminders are paused.`);
    const toast = isOnline
      ? 'Resumed from the next reminder'
      : 'Resumes when you’re online';
    return isPaused
      ? {
          ...subject,
          after: 'Resumed',
          notes: pausedNotes,
          buildAction: () => addToast(toast, resumeTarget(target)),
        }
      : { reason: pausedNotes[0] ?? 'There is no pause to end.' };
  }

  const endAt = card.new_date
    ? getDayStart(card.new_date, target.time_zone)
    : Infinity;
  if (endAt <= now) {
    return TIME_PASSED;
  }
  const after = describePause(endAt);
  if (isPaused && getPauseEnd(target) === endAt) {
    return { reason: 'That pause is already set.' };
  }
  return {
    ...subject,
    after,
    notes: [
      'Nothing is sent or counted as missed.',
      isContact(target) && CONTACT_PAUSE_EXCEPTIONS,
    ],
    buildAction: () =>
      addToast(
        isOnline ? after : 'Pauses when you’re online',
        pauseTarget(target, endAt),
      ),
  };
}
