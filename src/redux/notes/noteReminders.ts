import type { AppThunk, RootState } from '@/app/store';
import { createId } from '@/domain/ids';
import type { ActionItemDecision } from '@/domain/notes/actionItems';
import { getDueTime, isOpen } from '@/domain/reminders/occurrences';
import { createEntitySelectors } from '@/redux/cache/entitySelectors';
import { selectReminderOccurrences } from '@/redux/reminders/occurrences';
import { selectNextSentOccurrence } from '@/redux/reminders/pauses';
import {
  reminderSelectors,
  selectRemindersBySourceId,
} from '@/redux/reminders/reminders';
import { createEntityWrites } from '@/redux/sync/entityWrites';

const decisionSelectors = createEntitySelectors('action_item_decisions');

/** Returns when the reminder is next due, unless it has finished or is paused indefinitely. */
export function selectUpcomingTime(
  state: RootState,
  reminderId: string | null | undefined,
  now: number,
): number | undefined {
  const reminder = reminderSelectors.selectById(state, reminderId);
  if (!reminder) {
    return undefined;
  }
  const occurrences = selectReminderOccurrences(state, reminder.id);
  const next = selectNextSentOccurrence(state, reminder, now);
  return findEarliestTime([
    next?.scheduledAt,
    ...occurrences.filter(isOpen).map(getDueTime),
  ]);
}

/** Leaves out a conversion whose reminder is no longer upcoming, so that its item is offered again. */
export function selectActionItemDecisions(
  state: RootState,
  noteId: string,
  now: number,
) {
  return decisionSelectors
    .selectAll(state)
    .filter(
      decision =>
        decision.note_id === noteId &&
        (decision.state === 'dismissed' ||
          selectUpcomingTime(state, decision.reminder_id, now)),
    );
}

export const {
  createRecord: createActionItemDecision,
  deleteRecord: deleteActionItemDecision,
} = createEntityWrites({
  selectors: decisionSelectors,
  path: '/action-item-decisions',
  buildRecord: body => ({ sentence: null, ...body }),
  getLabel: decision => decision.title,
});

/** Makes `decision` refer to the edited `sentence`. */
export function renewConversion(
  decision: ActionItemDecision,
  sentence: string,
): AppThunk {
  return dispatch => {
    dispatch(deleteActionItemDecision(decision));
    dispatch(
      createActionItemDecision({ ...decision, id: createId(), sentence }),
    );
  };
}

/** Returns when the next reminder that was made from the note is due. */
export function selectNextReminderTime(
  state: RootState,
  noteId: string,
  now: number,
): number | undefined {
  const reminders = selectRemindersBySourceId(state).get(noteId) ?? [];
  return findEarliestTime(
    reminders.map(({ id }) => selectUpcomingTime(state, id, now)),
  );
}

function findEarliestTime(times: (number | undefined)[]): number | undefined {
  const definedTimes = times.filter(time => time !== undefined);
  return definedTimes.length > 0 ? Math.min(...definedTimes) : undefined;
}
