import Hash from 'lucide-react-native/icons/hash';
import { Icon, ListRow } from '@/components';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useAppSelector } from '@/hooks/useStore';
import { taskListSelectors } from '@/redux/tasks/taskLists';
import { TaskListPicker } from './TaskListPicker';

interface TaskListFieldProps {
  value: string | null;
  onChange(listId: string | null): void;
}

export function TaskListField({ value, onChange }: TaskListFieldProps) {
  const picker = useDisclosure();
  const list = useAppSelector(state =>
    taskListSelectors.selectById(state, value),
  );
  return (
    <>
      <ListRow
        title="List"
        leading={<Icon icon={Hash} />}
        value={list?.name ?? 'None'}
        valueColor={list?.color}
        onPress={picker.open}
      />
      {picker.isOpen && (
        <TaskListPicker
          title="List"
          listId={list?.id ?? null}
          onChange={chosenList => onChange(chosenList?.id ?? null)}
          onClose={picker.close}
        />
      )}
    </>
  );
}
