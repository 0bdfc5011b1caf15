// What an answer does not cover. It depends on the query alone, so it holds for any records.
import { addDays } from '@/domain/time';
import type { AssistantQuery } from '@/redux/assistant/assistant';
import { formatList } from '@/text/phrases';
import {
  getAgendaRange,
  isLongerThanWeek,
  type AgendaQuery,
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

function describeOmittedRepeats(query: AgendaQuery, today: string): Omission {
  const { period, position, item_kind: itemKind } = query;
  if (!period) {
    return !position && itemKind !== 'task' && 'later dates of repeats';
  }
  const range = getAgendaRange(query, today);
  // A repeating task has no next date until it is done.
  const kinds = [
    range.lastDate > today && 'task',
    !position && isLongerThanWeek(range) && 'reminder',
  ].filter(kind => kind && (!itemKind || kind === itemKind));
  return (
    kinds.length > 0 &&
    `other dates of repeating ${kinds.map(kind => `${kind}s`).join(' or ')}`
  );
}

function listAgendaOmissions(query: AgendaQuery, today: string): Omission[] {
  const { item_kind: itemKind } = query;
  if (query.is_overdue_only || itemKind === 'habit') {
    return [];
  }
  const includesReminders = !itemKind || itemKind === 'reminder';
  return [
    !itemKind && !query.is_to_do_list && !query.search_text && 'habits',
    includesReminders && !query.period && !query.position && 'missed reminders',
    describeOmittedRepeats(query, today),
    includesReminders &&
      describeDeletedHistory(getAgendaRange(query, today).firstDate, today),
  ];
}

function listOmissions(query: AssistantQuery, today: string): Omission[] {
  switch (query.kind) {
    case 'agenda':
      return listAgendaOmissions(query, today);
    case 'free_time':
      return ['reminders', 'any task without a time or an estimate'];
    case 'person':
      return [
        'team or appointment messages',
        describeDeletedHistory(query.period.first_day, today),
      ];
    case 'balances':
      return [
        query.contact_ids.length > 0 &&
          query.member_ids.length === 0 &&
          !query.space_id &&
          'shared costs',
      ];
    // The sentence of each of these states its whole scope.
    case 'attendance':
    case 'budget':
    case 'next_task':
    case 'note_search':
    case 'spending':
      return [];
  }
}

/** Returns an empty text if the answer leaves nothing out. */
export function describeOmissions(
  query: AssistantQuery,
  today: string,
): string {
  return formatList(
    listOmissions(query, today).filter(omission => omission !== false),
  );
}
