import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hash from 'lucide-react-native/icons/hash';
import ListTodo from 'lucide-react-native/icons/list-todo';
import Sun from 'lucide-react-native/icons/sun';
import type { EmptyStateProps } from '@/components';
import type { TaskFilter } from '@/redux/tasks/taskSections';

export function getEmptyState(
  filter: TaskFilter,
  addTask: () => void,
): EmptyStateProps {
  const action = { label: 'Add a task', onPress: addTask };
  switch (filter) {
    case 'today':
      return {
        icon: Sun,
        title: 'All clear for today',
        message: 'Nothing is due today or overdue.',
        action,
      };
    case 'upcoming':
      return {
        icon: CalendarDays,
        title: 'Nothing coming up',
        message: 'Tasks that are due after today appear here.',
        action,
      };
    case 'all':
      return {
        icon: ListTodo,
        title: 'Nothing to do',
        message: 'Add your tasks and Belfry will suggest which to do next.',
        action,
      };
    case 'done':
      return {
        icon: CircleCheck,
        title: 'Nothing done yet',
        message: 'Tasks that you tick off appear here.',
      };
    default:
      return {
        icon: Hash,
        title: 'No open tasks',
        message: `Type #${filter.name} to put a new task here.`,
        action,
      };
  }
}
