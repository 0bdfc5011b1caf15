import { View } from 'react-native';
import { Text } from '@/components';
import { OverdueBills } from '@/components/bills/OverdueBills';
import { getItemKey } from '@/redux/calendar/calendarItem';
import { CalendarItemRow } from '@/components/calendar/CalendarItemRow';
import { TaskRow } from '@/components/tasks/TaskRow';
import { getDueDate } from '@/domain/tasks/task';
import { getLocalDate } from '@/domain/time';
import { useLoadPhoneEvents } from '@/hooks/useCalendarItems';
import { useAppSelector } from '@/hooks/useStore';
import {
  formatDateInSentence,
  formatRelativeDate,
  formatTime,
} from '@/text/dates';
import { describeFilter, describePeriod } from '@/text/money/periods';
import { formatCount, joinWithCommas, joinWords } from '@/text/phrases';
import { TASK_SECTION_TITLES } from '@/text/planner/tasks';
import {
  isCalendarItem,
  selectAgenda,
  selectLastDoneTask,
  type AgendaEntry,
} from '../../agenda';
import { getAgendaRange } from '../../agendaItems';
import { useStyles } from '../../AssistantScreen.styles';
import { AnswerList, type AnswerProps } from './AnswerList';
import { BillStatuses } from './BillStatuses';
import { OpenHabits } from './HabitsAnswer';

export function AgendaAnswer({ query, now }: AnswerProps<'agenda'>) {
  const styles = useStyles();
  const { entries, doneCount } = useAppSelector(state =>
    selectAgenda(state, query, now),
  );
  const { period, item_kind: itemKind, position } = query;
  const today = getLocalDate(now);
  const doneTask = useAppSelector(state => selectLastDoneTask(state, query));
  const range = getAgendaRange(query, today);
  useLoadPhoneEvents(range.firstDate, range.lastDate);
  const overdueCount = period
    ? entries.filter(entry => !isCalendarItem(entry)).length
    : 0;
  const isOneDay = period !== null && period.first_day === period.last_day;
  // A task's row shows its own date.
  const hasSections =
    (!isOneDay || overdueCount > 0) && entries.some(isCalendarItem);

  function summarizeEntries(): string {
    if (query.is_overdue_only) {
      return entries.length > 0
        ? `You have ${formatCount(entries.length, 'overdue task')}.`
        : 'You have no overdue tasks.';
    }
    const noun = itemKind ?? 'thing';
    const filterText = describeFilter(query, today);
    const isPast = position === 'previous' || range.lastDate < today;
    const [entry] = entries;
    if (position && entry && isCalendarItem(entry)) {
      const startsEarlier = !entry.isAllDay && entry.startAt < range.startAt;
      const day =
        (!isOneDay || startsEarlier) &&
        formatDateInSentence(getLocalDate(entry.startAt), today);
      const verb = isPast ? 'was' : 'is';
      const subject = joinWords(
        'Your',
        position,
        itemKind ?? 'item',
        describeFilter(
          { ...query, period: position === 'previous' ? null : period },
          today,
        ),
      );
      return `${subject} ${verb} ${entry.title}, ${joinWords(entry.kind !== 'event' && 'due', day, entry.isAllDay ? isOneDay && 'all day' : `at ${formatTime(entry.startAt)}`)}.`;
    }
    if (position && entry) {
      return `Your ${position} task is ${entry.title}.`;
    }
    if (!entry && doneTask) {
      const doneDate = getLocalDate(Date.parse(doneTask.done_at!));
      return `You marked ${doneTask.title} done ${describePeriod({ first_day: doneDate, last_day: doneDate }, today)}.`;
    }
    const noneText = itemKind ? `no ${noun}s` : 'nothing planned';
    const upcomingText = entries.every(
      other => isCalendarItem(other) && other.endAt >= now,
    )
      ? 'in the next 12 months'
      : 'open now or in the next 12 months';
    const openText = itemKind === 'task' ? 'to do' : upcomingText;
    const clauses = [
      joinWords(
        isPast ? 'You had' : 'You have',
        entries.length > 0 ? formatCount(entries.length, noun) : noneText,
        period
          ? (itemKind === 'task' || itemKind === 'bill') && 'due'
          : openText,
        filterText,
        period && position === 'next' && 'from now on',
        position === 'previous' && 'before now',
      ),
      overdueCount > 0 &&
        `including ${formatCount(overdueCount, 'overdue task')}`,
      doneCount > 0 && `not counting ${doneCount} done or skipped`,
    ];
    return `${joinWithCommas(...clauses)}.`;
  }

  function getSectionTitle(entry: AgendaEntry): string {
    if (isCalendarItem(entry)) {
      return formatRelativeDate(getLocalDate(entry.startAt), today);
    }
    const dueDate = getDueDate(entry);
    return dueDate && dueDate >= today
      ? formatRelativeDate(dueDate, today)
      : TASK_SECTION_TITLES[dueDate ? 'overdue' : 'undated'];
  }

  function renderEntry(entry: AgendaEntry, index: number) {
    const previousEntry = entries[index - 1];
    const sectionTitle = getSectionTitle(entry);
    const startsSection =
      !previousEntry || getSectionTitle(previousEntry) !== sectionTitle;
    return (
      <View key={isCalendarItem(entry) ? getItemKey(entry) : entry.id}>
        {startsSection && hasSections && (
          <Text variant="label" color="muted" style={styles.sectionTitle}>
            {sectionTitle}
          </Text>
        )}
        {isCalendarItem(entry) ? (
          <CalendarItemRow item={entry} />
        ) : (
          <TaskRow task={entry} now={now} />
        )}
      </View>
    );
  }

  return (
    <>
      {query.search_text !== null && (
        <BillStatuses searchText={query.search_text} today={today} />
      )}
      <AnswerList
        summary={summarizeEntries()}
        items={entries}
        renderItem={renderEntry}
      />
      {query.is_to_do_list && isOneDay && (
        <OpenHabits date={period.first_day} today={today} />
      )}
      {(itemKind === 'bill' ||
        query.is_overdue_only ||
        query.is_to_do_list ||
        query.search_text !== null) && (
        <OverdueBills searchText={query.search_text ?? ''} />
      )}
    </>
  );
}
