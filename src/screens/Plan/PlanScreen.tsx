import { Screen } from '@/components';
import { CalendarView } from './calendar/CalendarView';
import { HabitsView } from './habits/HabitsView';
import { TasksView } from './tasks/TasksView';
import { usePlanParams } from './usePlanParams';

const VIEWS = { calendar: CalendarView, tasks: TasksView, habits: HabitsView };

export function PlanScreen() {
  const SelectedView = VIEWS[usePlanParams().view];
  return (
    <Screen>
      <SelectedView />
    </Screen>
  );
}
