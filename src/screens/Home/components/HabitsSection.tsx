import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Circle from 'lucide-react-native/icons/circle';
import { ChipButton, ChipRow, RowCard, SectionHeader } from '@/components';
import { useHabitCheckIn } from '@/components/habits/useHabitCheckIn';
import { isDueOn, type Habit } from '@/domain/habits/habit';
import { getLocalDate } from '@/domain/time';
import { useAppSelector } from '@/hooks/useStore';
import { selectSortedHabits } from '@/redux/habits/habits';

export function HabitsSection({ now }: { now: number }) {
  const navigation = useNavigation();
  const today = getLocalDate(now);
  const habits = useAppSelector(selectSortedHabits).filter(habit =>
    isDueOn(habit, today),
  );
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
      <RowCard>
        <ChipRow>
          {habits.map(habit => (
            <HabitChip key={habit.id} habit={habit} today={today} />
          ))}
        </ChipRow>
      </RowCard>
    </>
  );
}

function HabitChip({ habit, today }: { habit: Habit; today: string }) {
  const { isDone, toggleCheckIn, daySheet } = useHabitCheckIn(habit, today);
  return (
    <>
      <ChipButton
        label={habit.name}
        icon={isDone ? Check : Circle}
        isSelected={isDone}
        onPress={toggleCheckIn}
      />
      {daySheet}
    </>
  );
}
