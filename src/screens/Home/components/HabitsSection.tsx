import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { IconTile, SectionHeader } from '@/components';
import { useHabitCheckIn } from '@/components/habits/useHabitCheckIn';
import { PagedRowCard } from '@/components/PagedRowCard';
import type { Habit } from '@/domain/habits/habit';
import { HABIT_APPEARANCE } from '@/theme/appearance/habitAppearance';
import { CheckableRow } from './CheckableRow';
import { ReminderBell } from './ReminderBell';

export function HabitsSection({
  habits,
  today,
}: {
  habits: Habit[];
  today: string;
}) {
  const navigation = useNavigation();
  const openHabits = () =>
    navigation.navigate('Tabs', { screen: 'Plan', params: { view: 'habits' } });
  if (habits.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader
        title="Habits"
        action={{ label: 'See streaks', onPress: openHabits }}
      />
      <PagedRowCard
        items={habits}
        renderItem={habit => (
          <HabitRow key={habit.id} habit={habit} today={today} />
        )}
      />
    </>
  );
}

const HabitRow = memo(function HabitRow({
  habit,
  today,
}: {
  habit: Habit;
  today: string;
}) {
  const navigation = useNavigation();
  const { isDone, toggleCheckIn, daySheet } = useHabitCheckIn(habit, today);
  return (
    <>
      <CheckableRow
        recordId={habit.id}
        title={habit.name}
        leading={<IconTile {...HABIT_APPEARANCE[habit.icon]} size={32} />}
        trailing={<ReminderBell sourceId={habit.id} />}
        isChecked={isDone}
        onToggle={toggleCheckIn}
        onPress={() =>
          navigation.navigate('HabitDetail', { habitId: habit.id })
        }
      />
      {daySheet}
    </>
  );
});
