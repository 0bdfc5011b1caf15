import { createSelector } from '@reduxjs/toolkit';
import {
  ALL_WEEKDAYS,
  applyCheckIn,
  archiveSchedule,
  type CheckInStatus,
  type Habit,
} from '@/domain/habits/habit';
import { createHabitSource } from '@/domain/reminders/reminderSource';
import { getLocalDate, toIsoInstant } from '@/domain/time';
import { buildRequest } from '@/services/api/requests';
import type { Schemas } from '@/services/api/types';
import { sortByName } from '@/text/search';
import { createEntityWrites } from '@/redux/sync/entityWrites';
import {
  listReminderDeletions,
  listSourceChanges,
} from '@/redux/reminders/sourceReminders';
import type { AppThunk } from '@/app/store';
import { queueWrite, type UndoWrite } from '@/redux/sync/writeQueue';
import { habitSelectors } from './habitSelectors';

export type HabitDraft = Partial<Omit<Schemas['HabitCreate'], 'id'>>;

export const HABIT_DEFAULTS = {
  icon: 'goal' as const,
  weekdays: ALL_WEEKDAYS,
  times_per_week: null,
  past_schedules: [],
  done_dates: [],
  skipped_dates: [],
};

export { habitSelectors };

export const selectSortedHabits = createSelector(
  [habitSelectors.selectAll],
  habits => sortByName(habits),
);

function changesSchedule(fields: object): boolean {
  return 'weekdays' in fields || 'times_per_week' in fields;
}

const habitWrites = createEntityWrites({
  selectors: habitSelectors,
  path: '/habits',
  buildRecord: body => ({ ...HABIT_DEFAULTS, ...body }),
  listRelatedChanges(state, id, changedFields, now) {
    const habit = habitSelectors.selectById(state, id)!;
    const changes = listSourceChanges(
      state,
      createHabitSource({ ...habit, ...changedFields }),
      now,
    );
    if (changesSchedule(changedFields)) {
      const fields = {
        past_schedules: archiveSchedule(habit, getLocalDate(now)),
      };
      changes.push({ entity: 'habits', id, kind: 'update', fields });
    }
    return changes;
  },
  getLabel: habit => habit.name,
});

export const createHabit = habitWrites.createRecord;

export function updateHabit(id: string, fields: HabitDraft): AppThunk {
  return (dispatch, _getState, { platform }) => {
    const saved_at = changesSchedule(fields)
      ? toIsoInstant(platform.clock.now())
      : undefined;
    dispatch(habitWrites.updateRecord(id, { ...fields, saved_at }));
  };
}

export function deleteHabit(habit: Habit): AppThunk<UndoWrite> {
  return (dispatch, getState) =>
    dispatch(
      habitWrites.deleteRecord(
        habit,
        listReminderDeletions(getState(), habit.id),
      ),
    );
}

/** A status ends that day's reminder; null brings it back if its time has not passed. */
export function setCheckIn(
  { id }: Habit,
  date: string,
  status: CheckInStatus,
): AppThunk {
  return (dispatch, getState, { platform }) => {
    const habit = habitSelectors.selectById(getState(), id);
    if (!habit) {
      return;
    }
    const fields = applyCheckIn(habit, date, status);
    const source = createHabitSource({ ...habit, ...fields });
    dispatch(
      queueWrite({
        label: habit.name,
        request: buildRequest('post', '/habits/{habit_id}/check-ins', {
          path: { habit_id: id },
          body: { date, status },
        }),
        changes: [
          { entity: 'habits', id, kind: 'update', fields },
          ...listSourceChanges(getState(), source, platform.clock.now()),
        ],
        orderKey: 'checkIn',
      }),
    );
  };
}
