import Hash from 'lucide-react-native/icons/hash';
import Inbox from 'lucide-react-native/icons/inbox';
import { Icon, OptionSheet } from '@/components';
import type { TaskList } from '@/domain/tasks/task';
import { useAppSelector } from '@/hooks/useStore';
import { selectSortedTaskLists } from '@/redux/tasks/taskLists';

interface TaskListPickerProps {
  title: string;
  /** Undefined selects no option. */
  listId: string | null | undefined;
  onChange(list: TaskList | undefined): void;
  onClose(): void;
}

export function TaskListPicker({
  listId,
  onChange,
  ...sheet
}: TaskListPickerProps) {
  const lists = useAppSelector(selectSortedTaskLists);
  return (
    <OptionSheet
      {...sheet}
      message={
        lists.length === 0
          ? 'Create a list with “New list” above your tasks.'
          : undefined
      }
      options={[
        {
          value: null,
          title: 'No list',
          leading: <Icon icon={Inbox} color="muted" />,
        },
        ...lists.map(list => ({
          value: list.id,
          title: list.name,
          leading: <Icon icon={Hash} color={list.color} />,
        })),
      ]}
      value={listId}
      onChange={id => onChange(lists.find(list => list.id === id))}
    />
  );
}
