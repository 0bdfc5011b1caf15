import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Circle from 'lucide-react-native/icons/circle';
import { ChipButton, ChipRow, RowCard, SectionHeader } from '@/components';
import { getCheckInStatus, isDueOn } from '@/domain/habits/habit';
import { getLocalDate } from '@/domain/time';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectSortedHabits, setCheckIn } from '@/redux/habits/habits';

export function HabitsSection({ now }: { now: number }) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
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
          {habits.map(habit => {
            const isDone = getCheckInStatus(habit, today) === 'done';
            return (
              <ChipButton
                key={habit.id}
                label={habit.name}
                icon={isDone ? Check : Circle}
                isSelected={isDone}
                onPress={() =>
                  dispatch(setCheckIn(habit, today, isDone ? null : 'done'))
                }
              />
            );
          })}
        </ChipRow>
      </RowCard>
    </>
  );
}
