import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { IconTile, ListRow } from '@/components';
import { getCheckInStatus, isDueOn, type Habit } from '@/domain/habits/habit';
import { getLocalDate } from '@/domain/time';
import { useAppSelector } from '@/hooks/useStore';
import { selectSortedHabits } from '@/redux/habits/habits';
import { describeHabitSchedule } from '@/text/planner/habits';
import {
  describeFilter,
  describePeriod,
  type Period,
} from '@/text/money/periods';
import { formatDateInSentence } from '@/text/dates';
import { formatCount, joinWords } from '@/text/phrases';
import { filterByQuery } from '@/text/search';
import { CARD_APPEARANCES } from '../../cardAppearance';
import { AnswerList, type AnswerProps } from './AnswerList';

function listCheckInDates(
  habit: Habit,
  { first_day, last_day }: Period,
): string[] {
  return habit.done_dates.filter(date => date >= first_day && date <= last_day);
}

export function HabitsAnswer({ query, now }: AnswerProps<'agenda'>) {
  const today = getLocalDate(now);
  const period = query.period ?? { first_day: today, last_day: today };
  const isOneDay = period.first_day === period.last_day;
  const countsDueHabits = isOneDay && !query.search_text;
  const habits = filterByQuery(
    useAppSelector(selectSortedHabits),
    query.search_text ?? '',
    habit => habit.name,
  );
  const dueCount = habits.filter(habit =>
    isDueOn(habit, period.first_day),
  ).length;
  const doneCount = habits.filter(
    habit => listCheckInDates(habit, period).length > 0,
  ).length;
  const filterText = describeFilter({ ...query, period, hours: null }, today);

  function summarizeHabits(): string {
    const [habit, ...otherHabits] = habits;
    if (!habit) {
      return `You have no habits ${filterText}.`;
    }
    if (countsDueHabits && dueCount < habits.length) {
      return dueCount > 0
        ? `You checked off ${doneCount} of ${formatCount(dueCount, 'habit')} due ${filterText}.`
        : `You have no habits due ${filterText}.`;
    }
    if (otherHabits.length > 0) {
      return `You checked off ${doneCount} of ${habits.length} habits ${joinWords(!isOneDay && 'at least once', filterText)}.`;
    }
    const periodText = describePeriod(period, today);
    if (isOneDay) {
      return `${habit.name} is ${doneCount > 0 ? '' : 'not '}checked off ${periodText}.`;
    }
    const dates = listCheckInDates(habit, period).sort();
    const lastDate = dates.at(-1);
    return lastDate
      ? `You checked off ${habit.name} on ${formatCount(dates.length, 'day')} ${periodText}. The last was ${formatDateInSentence(lastDate, today)}.`
      : `You haven’t checked off ${habit.name} ${periodText}.`;
  }

  return (
    <AnswerList
      summary={summarizeHabits()}
      items={habits}
      renderItem={habit => (
        <HabitRow key={habit.id} habit={habit} period={period} />
      )}
    />
  );
}

/** The habits that still wait for a check-in on `date`. */
export function OpenHabits({ date, today }: { date: string; today: string }) {
  const period = { first_day: date, last_day: date };
  const habits = useAppSelector(selectSortedHabits).filter(
    habit => isDueOn(habit, date) && !getCheckInStatus(habit, date),
  );
  return (
    habits.length > 0 && (
      <AnswerList
        summary={`${formatCount(habits.length, 'habit is', 'habits are')} open ${describePeriod(period, today)}.`}
        items={habits}
        renderItem={habit => (
          <HabitRow key={habit.id} habit={habit} period={period} />
        )}
      />
    )
  );
}

function HabitRow({ habit, period }: { habit: Habit; period: Period }) {
  const navigation = useNavigation();
  const doneCount = listCheckInDates(habit, period).length;
  const label =
    period.first_day === period.last_day
      ? 'Done'
      : formatCount(doneCount, 'day');
  return (
    <ListRow
      title={habit.name}
      subtitle={describeHabitSchedule(habit)}
      leading={<IconTile {...CARD_APPEARANCES.habit} />}
      chip={doneCount > 0 && { icon: Check, tone: 'green', label }}
      onPress={() => navigation.navigate('HabitDetail', { habitId: habit.id })}
    />
  );
}
