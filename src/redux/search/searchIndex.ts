// The text of every record, in the order in which equal matches are listed: what is still ahead, then the latest.
import type { RootState } from '@/app/store';
import type { CalendarEvent } from '@/domain/calendar/events';
import { findOccurrenceDate } from '@/domain/calendar/eventSeries';
import { getStartDate } from '@/domain/calendar/eventTimes';
import { sortByNumber } from '@/domain/collections';
import { sortExpenses } from '@/domain/money/totals';
import { joinNoteText } from '@/domain/notes/content';
import { isEventAnnouncement } from '@/domain/reminders/sources';
import { getDueSortKey, type Task, type TaskStep } from '@/domain/tasks/task';
import { billSelectors } from '@/redux/bills/billSelectors';
import { createSingleEntrySelector } from '@/redux/cache/createSingleEntrySelector';
import {
  selectContactsById,
  selectSortedContacts,
} from '@/redux/contacts/contacts';
import { eventSelectors } from '@/redux/events/eventSelectors';
import { selectSortedHabits } from '@/redux/habits/habits';
import { categorySelectors } from '@/redux/money/categories';
import { expenseSelectors } from '@/redux/money/expenses';
import { selectActiveNotes } from '@/redux/notes/notes';
import { reminderSelectors } from '@/redux/reminders/reminders';
import { taskSelectors } from '@/redux/tasks/taskSelectors';
import { selectStepsByTaskId } from '@/redux/tasks/taskSteps';
import {
  getAttendeeId,
  selectAttendeeNamesById,
} from '@/redux/teams/attendance';
import type { Reminder } from '@/services/api/types';
import { searchContacts } from '@/text/contacts';
import { createExpenseIndex, searchExpenses } from '@/text/money/expenseSearch';
import { createTextIndex, searchTextIndex } from '@/text/search';

/** Returns the items that have a next time, soonest first, and then the others, latest first. */
function sortByRelevance<Item>(
  items: Item[],
  getNextTime: (item: Item) => number | undefined,
  getLastTime: (item: Item) => number,
): Item[] {
  const entries = items.map(item => ({ item, nextTime: getNextTime(item) }));
  return [
    ...sortByNumber(
      entries.filter(({ nextTime }) => nextTime),
      ({ nextTime }) => nextTime!,
    ),
    ...sortByNumber(
      entries.filter(({ nextTime }) => !nextTime),
      ({ item }) => -getLastTime(item),
    ),
  ].map(({ item }) => item);
}

/** Such a reminder would list its task, habit, event or bill a second time. */
function repeatsSource(reminder: Reminder): boolean {
  return (
    isEventAnnouncement(reminder) || reminder.title === reminder.source?.title
  );
}

const selectReminderIndex = createSingleEntrySelector(
  [reminderSelectors.selectAll, selectContactsById],
  (reminders, contactsById) =>
    createTextIndex(
      sortByRelevance(
        reminders.filter(reminder => !repeatsSource(reminder)),
        ({ next_due_at }) =>
          next_due_at ? Date.parse(next_due_at) : undefined,
        ({ due_at }) => Date.parse(due_at),
      ),
      ({ title, body, recipient_ids }) =>
        [
          title,
          body,
          ...recipient_ids.map(id => contactsById.get(id)?.name),
        ].join('\n'),
    ),
);

export function joinTaskText(task: Task, steps: TaskStep[] = []): string {
  return [task, ...steps]
    .map(({ title, description }) => `${title}\n${description}`)
    .join('\n');
}

const selectTaskIndex = createSingleEntrySelector(
  [taskSelectors.selectAll, selectStepsByTaskId],
  (tasks, stepsByTaskId) =>
    createTextIndex(
      sortByRelevance(
        tasks,
        task => (task.done_at ? undefined : getDueSortKey(task)),
        task => Date.parse(task.done_at!),
      ),
      task => joinTaskText(task, stepsByTaskId.get(task.id)),
    ),
);

export function findNextEventDate(
  event: CalendarEvent,
  today: string,
): string | undefined {
  return event.repeat_rule || getStartDate(event) >= today
    ? findOccurrenceDate(event, today)
    : undefined;
}

/** A part of a series stays stored after its last date is moved or deleted. */
function hasOccurrence(event: CalendarEvent): boolean {
  return !event.repeat_rule || findOccurrenceDate(event) !== undefined;
}

const selectEventIndex = createSingleEntrySelector(
  [
    eventSelectors.selectAll,
    selectAttendeeNamesById,
    (_state: RootState, today: string) => today,
  ],
  (events, attendeeNamesById, today) =>
    createTextIndex(
      sortByRelevance(
        events.filter(hasOccurrence),
        event => {
          const date = findNextEventDate(event, today);
          return date ? Date.parse(date) : undefined;
        },
        event => Date.parse(event.start_at),
      ),
      event =>
        [
          event.title,
          event.location,
          attendeeNamesById.get(getAttendeeId(event)),
        ].join('\n'),
    ),
);

const selectHabitIndex = createSingleEntrySelector(
  [selectSortedHabits],
  habits => createTextIndex(habits, habit => habit.name),
);

const selectNoteIndex = createSingleEntrySelector([selectActiveNotes], notes =>
  createTextIndex(notes, joinNoteText),
);

const selectExpenseIndex = createSingleEntrySelector(
  [expenseSelectors.selectAll, categorySelectors.selectAll],
  (expenses, categories) =>
    createExpenseIndex(sortExpenses(expenses), categories),
);

const selectBillIndex = createSingleEntrySelector(
  [billSelectors.selectAll],
  bills => createTextIndex(bills, bill => bill.name),
);

/** Takes `(state, today)`. */
export const selectSearchIndex = createSingleEntrySelector(
  [
    selectSortedContacts,
    selectReminderIndex,
    selectTaskIndex,
    selectEventIndex,
    selectHabitIndex,
    selectNoteIndex,
    selectExpenseIndex,
    selectBillIndex,
  ],
  (person, reminder, task, event, habit, note, expense, bill) => ({
    person,
    reminder,
    task,
    event,
    habit,
    note,
    expense,
    bill,
  }),
);

export function searchRecords(
  index: ReturnType<typeof selectSearchIndex>,
  query: string,
) {
  return {
    person: searchContacts(index.person, query),
    reminder: searchTextIndex(index.reminder, query),
    task: searchTextIndex(index.task, query),
    event: searchTextIndex(index.event, query),
    habit: searchTextIndex(index.habit, query),
    note: searchTextIndex(index.note, query),
    expense: searchExpenses(index.expense, query),
    bill: searchTextIndex(index.bill, query),
  };
}

export type SearchMatches = ReturnType<typeof searchRecords>;
export type SearchKind = keyof SearchMatches;
