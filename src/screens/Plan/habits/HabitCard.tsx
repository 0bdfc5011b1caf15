import { useNavigation } from '@react-navigation/native';
import Flame from 'lucide-react-native/icons/flame';
import { memo } from 'react';
import { Card, Checkbox, Column, IconTile, Row, SyncedRow } from '@/components';
import { useHabitCheckIn } from '@/components/habits/useHabitCheckIn';
import { getWeekRange, listDates } from '@/domain/calendar/dateRanges';
import { getCheckInStatus, type Habit } from '@/domain/habits/habit';
import { computeStreaks } from '@/domain/habits/streaks';
import { useAppDispatch } from '@/hooks/useStore';
import { setCheckIn } from '@/redux/habits/habits';
import { describeHabitSchedule } from '@/text/planner/habits';
import { formatCount } from '@/text/phrases';
import { HABIT_APPEARANCE } from '@/theme/appearance/habitAppearance';
import { CARD_PADDING, styles } from './HabitCard.styles';
import { HabitDay } from './HabitDay';
import { useWeekCardInsets } from '../components/useWeekCardInsets';
import { WeekdayLabels } from '../components/WeekdayLabels';

export const HabitCard = memo(function HabitCard({
  habit,
  today,
}: {
  habit: Habit;
  today: string;
}) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const insets = useWeekCardInsets(CARD_PADDING);
  const { current, unit } = computeStreaks(habit, today);
  const { isDone, toggleCheckIn, daySheet } = useHabitCheckIn(habit, today);
  const isDoneOn = (date: string) => getCheckInStatus(habit, date) === 'done';
  const toggleDate = (date: string) =>
    dispatch(setCheckIn(habit, date, isDoneOn(date) ? null : 'done'));
  return (
    <Card
      style={[
        styles.card,
        { marginHorizontal: insets.margin, paddingHorizontal: insets.padding },
      ]}
    >
      <Row style={styles.heading}>
        <Column flex={1} gap={0}>
          <SyncedRow
            recordId={habit.id}
            title={habit.name}
            subtitle={describeHabitSchedule(habit)}
            leading={<IconTile {...HABIT_APPEARANCE[habit.icon]} />}
            chip={
              current > 0 && {
                icon: Flame,
                tone: 'warning',
                label: formatCount(current, unit),
              }
            }
            onPress={() =>
              navigation.navigate('HabitDetail', { habitId: habit.id })
            }
            onEdit={() =>
              navigation.navigate('HabitEditor', { habitId: habit.id })
            }
          />
        </Column>
        <Checkbox
          label={`${habit.name} today`}
          isChecked={isDone}
          onPress={toggleCheckIn}
        />
      </Row>
      <Column gap={0}>
        <WeekdayLabels today={today} />
        <Row gap={0}>
          {listDates(getWeekRange(today)).map(date => (
            <HabitDay
              key={date}
              habit={habit}
              date={date}
              today={today}
              onPress={toggleDate}
            />
          ))}
        </Row>
      </Column>
      {daySheet}
    </Card>
  );
});
