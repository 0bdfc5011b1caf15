import { useNavigation } from '@react-navigation/native';
import Flame from 'lucide-react-native/icons/flame';
import { FloatingButton, RecordList, SearchButton } from '@/components';
import { createId } from '@/domain/ids';
import { useToday } from '@/hooks/useNow';
import { useAppSelector } from '@/hooks/useStore';
import { selectSortedHabits } from '@/redux/habits/habits';
import { describeHabitProgress } from '@/text/planner/habits';
import { HabitCard } from './HabitCard';
import { PlanHeader } from '../components/PlanHeader';

export function HabitsView() {
  const navigation = useNavigation();
  const today = useToday();
  const habits = useAppSelector(selectSortedHabits);
  const addHabit = () =>
    navigation.navigate('HabitEditor', { habitId: createId() });
  return (
    <>
      <PlanHeader
        subtitle={describeHabitProgress(habits, today)}
        actions={<SearchButton firstKind="habit" />}
      />
      <RecordList
        items={habits}
        getKey={habit => habit.id}
        renderItem={habit => <HabitCard habit={habit} today={today} />}
        emptyState={{
          icon: Flame,
          title: 'Start a streak',
          message:
            'Pick something small to do regularly, and check it off as you go.',
          action: { label: 'Add a habit', onPress: addHabit },
        }}
      />
      <FloatingButton label="New habit" onPress={addHabit} />
    </>
  );
}
