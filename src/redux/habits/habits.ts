import { createSelector } from '@reduxjs/toolkit';
import { createDateRange } from '@/domain/calendar/dateRanges';
import { listReminderItemsInInterval } from '@/domain/calendar/reminderOccurrences';
import {
  ALL_WEEKDAYS,
  applyCheckIn,
  archiveSchedule,
  getCheckInStatus,
  getHabitRepeatRule,
  type CheckInStatus,
  type Habit,
} from '@/domain/habits/habit';
import type { ReminderItem } from '@/domain/reminders/reminderList';
import { getLocalDate } from '@/domain/time';
import { buildRequest } from '@/services/api/requests';
import type { Schemas } from '@/services/api/types';
import { compareText } from '@/text/search';
import { createEntitySelectors } from '@/redux/cache/entitySelectors';
import { createEntityWrites } from '@/redux/sync/entityWrites';
import {
  acknowledgeOccurrence,
  restoreOccurrence,
  selectOccurrencesByReminderId,
  skipOccurrence,
} from '@/redux/reminders/occurrences';
import {
  listReminderDeletions,
  selectSourceReminder,
  updateSourceReminder,
} from '@/redux/reminders/sourceReminders';
import type { AppThunk, RootState } from '@/app/store';
import { queueWrite, type UndoWrite } from '@/redux/sync/writeQueue';

export type HabitDraft = Partial<Omit<Schemas['HabitCreate'], 'id'>>;

export const HABIT_DEFAULTS = {
  icon: 'goal' as const,
  weekdays: ALL_WEEKDAYS,
  times_per_week: null,
  past_schedules: [],
  done_dates: [],
  skipped_dates: [],
};

export const habitSelectors = createEntitySelectors('habits');

export const selectSortedHabits = createSelector(
  [habitSelectors.selectAll],
  habits =>
    [...habits].sort((first, second) => compareText(first.name, second.name)),
);

const habitWrites = createEntityWrites({
  selectors: habitSelectors,
  path: '/habits',
  buildRecord: body => ({ ...HABIT_DEFAULTS, ...body }),
  listRelatedChanges(state, id, changedFields, now) {
    const habit = habitSelectors.selectById(state, id);
    if (
      !habit ||
      !('weekdays' in changedFields || 'times_per_week' in changedFields)
    ) {
      return [];
    }
    const fields = {
      past_schedules: archiveSchedule(habit, getLocalDate(now)),
    };
    return [{ entity: 'habits', id, kind: 'update', fields }];
  },
  getLabel: habit => habit.name,
});

export const createHabit = habitWrites.createRecord;

/** Also gives the habit's reminder the new name and days. */
export function updateHabit(id: string, fields: HabitDraft): AppThunk {
  return (dispatch, getState) => {
    const habit = habitSelectors.selectById(getState(), id);
    dispatch(habitWrites.updateRecord(id, fields));
    if (habit) {
      const updatedHabit = { ...habit, ...fields };
      const rule = getHabitRepeatRule(updatedHabit);
      dispatch(
        updateSourceReminder(
          { kind: 'habit', id },
          {
            previousTitle: habit.name,
            title: updatedHabit.name,
            repeatRule: rule === getHabitRepeatRule(habit) ? undefined : rule,
          },
        ),
      );
    }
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
  habit: Habit,
  date: string,
  status: CheckInStatus,
): AppThunk {
  return (dispatch, getState, { platform }) => {
    dispatch(
      queueWrite({
        label: habit.name,
        request: buildRequest('post', '/habits/{habit_id}/check-ins', {
          path: { habit_id: habit.id },
          body: { date, status },
        }),
        changes: [
          {
            entity: 'habits',
            id: habit.id,
            kind: 'update',
            fields: applyCheckIn(habit, date, status),
          },
        ],
      }),
    );
    if (status) {
      dispatch(endCheckedInReminder(habit.id, date));
      return;
    }
    for (const item of listHabitReminderItems(getState(), habit.id, date)) {
      if (!isOpenItem(item) && item.scheduledAt > platform.clock.now()) {
        dispatch(restoreOccurrence(item));
      }
    }
  };
}

/** Ends the occurrences of the habit's reminder on `date`, if that date is done or skipped. */
export function endCheckedInReminder(habitId: string, date: string): AppThunk {
  return (dispatch, getState) => {
    const habit = habitSelectors.selectById(getState(), habitId);
    const status = habit && getCheckInStatus(habit, date);
    if (status) {
      const endOccurrence =
        status === 'done' ? acknowledgeOccurrence : skipOccurrence;
      listHabitReminderItems(getState(), habitId, date)
        .filter(isOpenItem)
        .forEach(item => dispatch(endOccurrence(item)));
    }
  };
}

function listHabitReminderItems(
  state: RootState,
  id: string,
  date: string,
): ReminderItem[] {
  const reminder = selectSourceReminder(state, { kind: 'habit', id });
  return reminder
    ? listReminderItemsInInterval(
        reminder,
        createDateRange(date),
        selectOccurrencesByReminderId(state).get(reminder.id),
      )
    : [];
}

function isOpenItem({ occurrence }: ReminderItem): boolean {
  return !occurrence || ['sending', 'scheduled'].includes(occurrence.status);
}
