// What an answer does not cover. A kind of record is named only if the account has one that the query could mean.
import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '@/app/store';
import { isOpen, needsAnswer } from '@/domain/reminders/occurrences';
import { isManagedReminder } from '@/domain/reminders/sources';
import { getDueDate } from '@/domain/tasks/task';
import { addDays } from '@/domain/time';
import type { AssistantQuery } from '@/redux/assistant/assistant';
import { selectContactsById } from '@/redux/contacts/contacts';
import { habitSelectors } from '@/redux/habits/habits';
import { selectSharedSpaces } from '@/redux/money/spaces';
import { involvesPerson } from '@/redux/reminders/personReminders';
import { selectReminderHistories } from '@/redux/reminders/reminderLists';
import { reminderSelectors } from '@/redux/reminders/reminders';
import { taskSelectors } from '@/redux/tasks/tasks';
import { selectEventsByAttendeeId } from '@/redux/teams/attendance';
import { teamAlertSelectors } from '@/redux/teams/teamAlerts';
import { teamSelectors } from '@/redux/teams/teams';
import type { Schemas } from '@/services/api/types';
import { formatList, joinWords } from '@/text/phrases';
import { filterByQuery } from '@/text/search';
import {
  getAgendaRange,
  getQueryArgument,
  getTodayArgument,
  isLongerThanWeek,
  selectMatchingItems,
  SELECTOR_OPTIONS,
} from './agendaItems';

/** The server deletes older occurrences. */
const RETENTION_DAY_COUNT = 90;

type Omission = string | false;

function describeDeletedHistory(firstDate: string, today: string): Omission {
  return (
    firstDate < addDays(today, -RETENTION_DAY_COUNT) &&
    `reminders from more than ${RETENTION_DAY_COUNT} days ago`
  );
}

const selectQueriedTasks = createSelector(
  [taskSelectors.selectAll, getQueryArgument],
  (tasks, query) =>
    (query.item_kind ?? 'task') === 'task'
      ? filterByQuery(
          tasks.filter(task => !task.done_at),
          query.search_text ?? '',
          task => task.title,
        )
      : [],
);

const selectQueriedHistories = createSelector(
  [selectReminderHistories, getQueryArgument],
  (histories, query) =>
    (query.item_kind ?? 'reminder') === 'reminder'
      ? filterByQuery(
          histories.toArray(),
          query.search_text ?? '',
          ([reminder]) => reminder.title,
        ).filter(([reminder]) => !isManagedReminder(reminder))
      : [],
);

const selectOmittedRepeats = createSelector(
  [
    selectQueriedTasks,
    selectQueriedHistories,
    selectMatchingItems,
    getQueryArgument,
    getTodayArgument,
  ],
  (tasks, histories, items, query, today): Omission => {
    const { period, position, item_kind: itemKind } = query;
    const hasRepeatingTask = tasks.some(task => task.repeat_rule);
    const hasRepeatingReminder = histories.some(
      ([reminder]) => reminder.repeat_rule || reminder.lead,
    );
    if (!period) {
      const recordCount = new Set(items.map(item => item.recordId)).size;
      const hasRepeat =
        hasRepeatingTask || hasRepeatingReminder || recordCount < items.length;
      return (
        hasRepeat &&
        !position &&
        itemKind !== 'task' &&
        'later dates of repeats'
      );
    }
    const range = getAgendaRange(query, today);
    // A repeating task has no next date until it is done.
    const kinds = [
      hasRepeatingTask && range.lastDate > today && 'tasks',
      hasRepeatingReminder &&
        !position &&
        isLongerThanWeek(range) &&
        'reminders',
    ].filter(Boolean);
    return kinds.length > 0 && `other dates of repeating ${kinds.join(' or ')}`;
  },
  SELECTOR_OPTIONS,
);

const selectAgendaOmissions = createSelector(
  [
    selectQueriedTasks,
    selectQueriedHistories,
    habitSelectors.selectAll,
    selectOmittedRepeats,
    getQueryArgument,
    getTodayArgument,
  ],
  (tasks, histories, habits, omittedRepeats, query, today): Omission[] => {
    const { period, position, item_kind: itemKind } = query;
    const hasMissedReminder = histories.some(([, occurrences = []]) =>
      occurrences.some(
        occurrence => needsAnswer(occurrence) && !isOpen(occurrence),
      ),
    );
    const asksForEverything =
      !itemKind && !query.is_to_do_list && !query.search_text;
    return [
      asksForEverything && habits.length > 0 && 'habits',
      query.is_to_do_list &&
        period !== null &&
        tasks.some(task => !getDueDate(task)) &&
        'tasks without a date',
      hasMissedReminder && !period && !position && 'missed reminders',
      omittedRepeats,
      (itemKind ?? 'reminder') === 'reminder' &&
        describeDeletedHistory(getAgendaRange(query, today).firstDate, today),
    ];
  },
  SELECTOR_OPTIONS,
);

const selectFreeTimeOmissions = createSelector(
  [reminderSelectors.selectAll, taskSelectors.selectAll],
  (reminders, tasks): Omission[] => [
    reminders.some(reminder => reminder.next_due_at) && 'reminders',
    tasks.some(
      task => !task.done_at && !(task.due_at && task.estimate_minutes),
    ) && 'any task without a time or an estimate',
  ],
);

/** Events are checked too, because an event may have no reminder record yet. */
const selectHasManagedMessage = createSelector(
  [
    selectReminderHistories,
    selectContactsById,
    teamSelectors.selectAll,
    selectEventsByAttendeeId,
    (_state: RootState, query: Schemas['PersonQuery']) => query,
  ],
  (histories, contactsById, teams, eventsByAttendeeId, query) => {
    const { contact_id: contactId } = query;
    const reminders = histories
      .toArray()
      .filter(history => involvesPerson(history, contactsById.get(contactId)))
      .map(([reminder]) => reminder)
      .filter(isManagedReminder);
    const teamIds = teams
      .filter(team => team.member_ids.includes(contactId))
      .map(team => team.id);
    const events = [contactId, ...teamIds].flatMap(
      id => eventsByAttendeeId.get(id) ?? [],
    );
    const texts = [
      ...reminders.map(({ title, body }) => joinWords(title, body)),
      ...events.map(({ title }) => title),
    ];
    return filterByQuery(texts, query.search_text ?? '', String).length > 0;
  },
);

const selectHasTeamAlert = createSelector(
  [
    teamAlertSelectors.selectAll,
    teamSelectors.selectAll,
    (_state: RootState, attendeeIds: string[]) => attendeeIds,
  ],
  (alerts, teams, attendeeIds) => {
    const isQueried = (id: string) =>
      attendeeIds.length === 0 || attendeeIds.includes(id);
    return teams
      .filter(team => [team.id, ...team.member_ids].some(isQueried))
      .some(team =>
        alerts.some(alert => alert.team_id === team.id && !alert.is_draft),
      );
  },
);

function selectOmissions(
  state: RootState,
  query: AssistantQuery,
  today: string,
): Omission[] {
  switch (query.kind) {
    case 'agenda':
      return query.is_overdue_only || query.item_kind === 'habit'
        ? []
        : selectAgendaOmissions(state, query, today);
    case 'free_time':
      return selectFreeTimeOmissions(state);
    case 'person':
      return [
        selectHasManagedMessage(state, query) && 'team or appointment messages',
        describeDeletedHistory(query.period.first_day, today),
      ];
    case 'balances':
      return [
        query.contact_ids.length > 0 &&
          query.member_ids.length === 0 &&
          !query.space_id &&
          selectSharedSpaces(state).length > 0 &&
          'shared costs',
      ];
    case 'attendance':
      return [
        selectHasTeamAlert(state, query.attendee_ids) &&
          'answers to team alerts, which are under Teams',
      ];
    // The sentence of each of these states its whole scope.
    case 'budget':
    case 'next_task':
    case 'note_search':
    case 'spending':
      return [];
  }
}

/** Returns an empty text if the answer leaves nothing out. */
export function selectOmissionText(
  state: RootState,
  query: AssistantQuery,
  today: string,
): string {
  return formatList(
    selectOmissions(state, query, today).filter(omission => omission !== false),
  );
}
