// Assigns each record to one section of Home, so that it appears once.
import type { RootState } from '@/app/store';
import { isDueOn } from '@/domain/habits/habit';
import type { ReminderItem } from '@/domain/reminders/reminderList';
import { getDueDate } from '@/domain/tasks/task';
import { getLocalDate } from '@/domain/time';
import { selectDueBills } from '@/redux/bills/bills';
import { createSingleEntrySelector } from '@/redux/cache/createSingleEntrySelector';
import type { CalendarItem } from '@/redux/calendar/calendarItem';
import { selectSortedHabits } from '@/redux/habits/habits';
import { selectNextTask } from '@/redux/tasks/nextTask';
import { selectOverdueTaskCount } from '@/redux/tasks/taskSections';
import { selectReminderGroups } from './reminderGroups';

/** Returns the ids of the tasks, bills and habits that confirming `items` completes for `today`. */
function collectSourceIds(items: ReminderItem[], today: string): Set<string> {
  return new Set(
    items
      .filter(
        ({ reminder: { source_kind }, key }) =>
          source_kind === 'task' ||
          source_kind === 'bill' ||
          (source_kind === 'habit' && key.local_date === today),
      )
      .flatMap(({ reminder }) => reminder.source_id ?? []),
  );
}

/** Takes `(state, now, cardCount)`. Reminders beyond `cardCount` cards are only counted. */
export const selectHomeSections = createSingleEntrySelector(
  [
    selectReminderGroups,
    selectNextTask,
    (state: RootState, now: number) =>
      selectOverdueTaskCount(state, getLocalDate(now)),
    (state: RootState) => selectDueBills(state),
    (state: RootState) => selectSortedHabits(state),
    (_state: RootState, now: number) => getLocalDate(now),
    (_state: RootState, _now: number, cardCount: number) => cardCount,
  ],
  (
    allGroups,
    suggestedTask,
    overdueTaskCount,
    unpaidBills,
    allHabits,
    today,
    cardCount,
  ) => {
    // A bill's row replaces the card of its reminder, unless that announces a later due date.
    const billGroups = allGroups.filter(
      ([item]) =>
        item?.reminder.source_kind === 'bill' && item.key.local_date <= today,
    );
    const announcedBillIds = collectSourceIds(billGroups.flat(), today);
    const dueBills = unpaidBills.filter(
      ({ bill, dueDate }) =>
        dueDate < today || (dueDate === today && announcedBillIds.has(bill.id)),
    );
    const dueBillIds = dueBills.map(({ bill }) => bill.id);
    const reminderGroups = allGroups.filter(
      group =>
        !billGroups.includes(group) ||
        !dueBillIds.includes(group[0]?.reminder.source_id ?? ''),
    );
    const cardGroups = reminderGroups.slice(0, cardCount);
    const cardSourceIds = collectSourceIds(cardGroups.flat(), today);
    const habits = allHabits.filter(
      habit => isDueOn(habit, today) && !cardSourceIds.has(habit.id),
    );
    const nextTask =
      suggestedTask && !cardSourceIds.has(suggestedTask.id)
        ? suggestedTask
        : undefined;
    const isNextTaskOverdue =
      nextTask && (getDueDate(nextTask) ?? today) < today;
    const shownIds = [
      ...cardSourceIds,
      ...dueBillIds,
      ...habits.map(habit => habit.id),
      ...(nextTask ? [nextTask.id] : []),
    ];
    return {
      reminderGroups: cardGroups,
      hiddenReminderCount: reminderGroups.slice(cardCount).flat().length,
      dueBills,
      overdueTaskCount:
        overdueTaskCount === 1 && isNextTaskOverdue ? 0 : overdueTaskCount,
      nextTask,
      hasOpenTasks: suggestedTask !== undefined,
      habits,
      shownRecordIds: new Set(shownIds),
      escalationTimesByReminderId: new Map(
        reminderGroups
          .flat()
          .filter(item => item.occurrence?.status === 'sending')
          .map(item => [item.reminder.id, item.dueAt]),
      ),
    };
  },
);

export type HomeSections = ReturnType<typeof selectHomeSections>;

/** Returns the remaining `items` that no other section shows: the timed ones, then those without a time. */
export function listTodayItems(
  items: CalendarItem[],
  { shownRecordIds, escalationTimesByReminderId }: HomeSections,
  now: number,
): CalendarItem[] {
  const remainingItems = items.filter(
    item =>
      !(item.isDone ?? item.endAt <= now) &&
      !shownRecordIds.has(item.source?.id ?? item.recordId) &&
      escalationTimesByReminderId.get(item.recordId) !== item.startAt,
  );
  return [
    ...remainingItems.filter(item => !item.isAllDay),
    ...remainingItems.filter(item => item.isAllDay),
  ];
}
