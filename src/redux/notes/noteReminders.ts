import type { AppThunk, RootState } from '@/app/store';
import { createId } from '@/domain/ids';
import type { ActionItemDecision } from '@/domain/notes/actionItems';
import { createEntitySelectors } from '@/redux/cache/entitySelectors';
import {
  reminderSelectors,
  selectRemindersBySourceId,
  updateReminder,
} from '@/redux/reminders/reminders';
import { createEntityWrites } from '@/redux/sync/entityWrites';
import type { Reminder } from '@/services/api/types';

const decisionSelectors = createEntitySelectors('action_item_decisions');

/** Leaves out a conversion whose reminder was deleted, so that its item is offered again. */
export function selectActionItemDecisions(state: RootState, noteId: string) {
  return decisionSelectors
    .selectAll(state)
    .filter(
      decision =>
        decision.note_id === noteId &&
        (decision.state === 'dismissed' ||
          reminderSelectors.selectById(state, decision.reminder_id)),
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

/** Makes `decision` refer to the edited `sentence`, and moves its reminder if `schedule` is given. */
export function renewConversion(
  decision: ActionItemDecision,
  sentence: string,
  schedule?: Pick<Reminder, 'due_at' | 'repeat_rule'>,
): AppThunk {
  return dispatch => {
    if (schedule) {
      dispatch(updateReminder(decision.reminder_id!, schedule));
    }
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
): number | undefined {
  const times = selectRemindersBySourceId(state)
    .get(noteId)
    ?.flatMap(({ next_due_at }) =>
      next_due_at ? Date.parse(next_due_at) : [],
    );
  return times?.length ? Math.min(...times) : undefined;
}
