import Pencil from 'lucide-react-native/icons/pencil';
import SearchX from 'lucide-react-native/icons/search-x';
import Trash from 'lucide-react-native/icons/trash';
import {
  IconButton,
  MissingRecordScreen,
  Screen,
  ScrollArea,
  SectionHeader,
  showToast,
  SyncBanner,
  TintedHeader,
} from '@/components';
import type { Habit } from '@/domain/habits/habit';
import { useToday } from '@/hooks/useNow';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import type { ScreenProps } from '@/navigation/routes';
import { deleteHabit, habitSelectors } from '@/redux/habits/habits';
import { describeHabitSchedule } from '@/text/planner/habits';
import { HabitHeatMap } from './habits/HabitHeatMap';
import { HabitMonth } from './habits/HabitMonth';
import { HabitSummaryCard } from './habits/HabitSummaryCard';

export function HabitDetailScreen({
  navigation,
  route,
}: ScreenProps<'HabitDetail'>) {
  const { habitId } = route.params;
  const dispatch = useAppDispatch();
  const today = useToday();
  const habit = useAppSelector(state =>
    habitSelectors.selectById(state, habitId),
  );

  function removeHabit(record: Habit): void {
    navigation.goBack();
    showToast('Habit deleted', dispatch(deleteHabit(record)));
  }

  if (!habit) {
    return (
      <MissingRecordScreen
        headerTitle="Habit"
        icon={SearchX}
        title="This habit is gone"
        message="It was deleted, here or on another device."
      />
    );
  }

  const header = (
    <TintedHeader
      hasBackButton
      title={habit.name}
      subtitle={describeHabitSchedule(habit)}
      actions={
        <>
          <IconButton
            icon={Trash}
            label="Delete"
            onPress={() => removeHabit(habit)}
          />
          <IconButton
            icon={Pencil}
            label="Edit"
            onPress={() => navigation.navigate('HabitEditor', { habitId })}
          />
        </>
      }
    >
      <HabitSummaryCard habit={habit} today={today} />
    </TintedHeader>
  );
  return (
    <Screen>
      <ScrollArea header={header}>
        <SyncBanner />
        <SectionHeader title="History" />
        <HabitHeatMap habit={habit} today={today} />
        <HabitMonth habit={habit} today={today} />
      </ScrollArea>
    </Screen>
  );
}
