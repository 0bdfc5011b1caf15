import type { RootState } from '@/app/store';
import type { ListRowProps } from '@/components';
import { findNextDueDate } from '@/domain/bills';
import type { CalendarEvent } from '@/domain/calendar/events';
import { findOccurrenceDate } from '@/domain/calendar/eventSeries';
import { getStartDate, getTimesOnDate } from '@/domain/calendar/eventTimes';
import type { Expense } from '@/domain/money/types';
import { joinNoteText } from '@/domain/notes/content';
import {
  createDueBeforePredicate,
  getDueDate,
  type Task,
} from '@/domain/tasks/task';
import { getLocalDate } from '@/domain/time';
import { selectContactsById } from '@/redux/contacts/contacts';
import { categorySelectors } from '@/redux/money/categories';
import { spaceSelectors } from '@/redux/money/spaces';
import { findNextEventDate, joinTaskText } from '@/redux/search/searchIndex';
import { taskListSelectors } from '@/redux/tasks/taskLists';
import { selectTaskSteps } from '@/redux/tasks/taskSteps';
import {
  getAttendeeId,
  selectAttendeeNamesById,
} from '@/redux/teams/attendance';
import type { Schemas } from '@/services/api/types';
import { describeDueDate } from '@/text/money/bills';
import { describeContact } from '@/text/contacts';
import {
  formatDateAndTime,
  formatDateInSentence,
  formatRelativeDate,
} from '@/text/dates';
import { describeRecipients } from '@/text/reminders/deliveries';
import { getExpenseTitle } from '@/text/money/expenses';
import { describeHabitSchedule } from '@/text/planner/habits';
import { formatMoney } from '@/text/money/amounts';
import { summarizeNote } from '@/text/notes';
import { joinDetails } from '@/text/phrases';
import { createExcerpt, findMatchingLine } from '@/text/search';
import { describeDue } from '@/text/planner/tasks';
import { describeReminderStatus } from './reminderStatus';
import type { MatchRow } from './searchRows';

export interface MatchContext {
  query: string;
  now: number;
  /** The server's matches by meaning, which name the line that matched. */
  noteResults: Schemas['NoteSearchResult'][] | null;
}

type RowTexts = Pick<ListRowProps, 'title' | 'subtitle' | 'value'>;

export function describeMatch(
  state: RootState,
  { kind, record }: MatchRow,
  { query, now, noteResults }: MatchContext,
): RowTexts {
  const today = getLocalDate(now);
  /** Shows why a record is listed if its title does not. */
  const quoteLine = (title: string, line: string | undefined) =>
    line && line !== title && createExcerpt(line, query);

  switch (kind) {
    case 'person':
      return {
        title: record.name,
        subtitle: joinDetails(
          record.is_client && 'Client',
          describeContact(record),
        ),
      };
    case 'reminder':
      return {
        title: record.title,
        subtitle: joinDetails(
          describeReminderStatus(state, record, now),
          describeRecipients(record, selectContactsById(state)),
          quoteLine(
            record.title,
            findMatchingLine(`${record.title}\n${record.body ?? ''}`, query),
          ),
        ),
      };
    case 'task': {
      const text = joinTaskText(record, selectTaskSteps(state, record.id));
      return {
        title: record.title,
        subtitle: joinDetails(
          describeTaskStatus(record, now),
          taskListSelectors.selectById(state, record.list_id)?.name,
          quoteLine(record.title, findMatchingLine(text, query)),
        ),
      };
    }
    case 'event':
      return {
        title: record.title,
        subtitle: joinDetails(
          describeEventStart(record, now),
          selectAttendeeNamesById(state).get(getAttendeeId(record)),
          record.location,
        ),
      };
    case 'habit':
      return { title: record.name, subtitle: describeHabitSchedule(record) };
    case 'note': {
      const { title } = summarizeNote(record);
      const line =
        findMatchingLine(joinNoteText(record), query) ??
        noteResults?.find(({ note_id }) => note_id === record.id)?.line;
      return { title, subtitle: joinDetails(quoteLine(title, line)) };
    }
    case 'expense':
      return describeExpense(state, record, today);
    case 'bill': {
      const dueDate = findNextDueDate(record);
      return {
        title: record.name,
        subtitle: dueDate ? describeDueDate(dueDate, today) : 'Paid',
        value: formatMoney(record.amount, record.currency),
      };
    }
  }
}

function describeTaskStatus(task: Task, now: number): string {
  const today = getLocalDate(now);
  if (task.done_at) {
    return `Done ${formatDateInSentence(getLocalDate(Date.parse(task.done_at)), today)}`;
  }
  return joinDetails(
    createDueBeforePredicate(now)(task) && 'Overdue',
    getDueDate(task) && describeDue(task, today),
  );
}

/** Returns the next start of `event`, or its first if none is left. */
function describeEventStart(event: CalendarEvent, now: number): string {
  const today = getLocalDate(now);
  const date =
    findNextEventDate(event, today) ??
    findOccurrenceDate(event) ??
    getStartDate(event);
  return event.is_all_day
    ? formatRelativeDate(date, today)
    : formatDateAndTime(Date.parse(getTimesOnDate(event, date).start_at), now);
}

function describeExpense(
  state: RootState,
  expense: Expense,
  today: string,
): RowTexts {
  const category = categorySelectors.selectById(state, expense.category_id);
  const space = spaceSelectors.selectById(state, expense.space_id);
  return {
    title: getExpenseTitle(expense, category),
    subtitle: joinDetails(
      formatRelativeDate(expense.date, today),
      expense.note && category?.name,
      space?.kind === 'shared' && space.name,
    ),
    value: formatMoney(expense.amount, expense.currency),
  };
}
