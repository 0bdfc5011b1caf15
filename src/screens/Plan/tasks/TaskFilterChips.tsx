import Plus from 'lucide-react-native/icons/plus';
import { ChipButton, HeaderChipRow } from '@/components';
import { useAppSelector } from '@/hooks/useStore';
import { selectSortedTaskLists } from '@/redux/tasks/taskLists';
import {
  selectDueTaskCount,
  type TaskFilter,
} from '@/redux/tasks/taskSections';

interface TaskFilterChipsProps {
  value: TaskFilter;
  today: string;
  onChange(filter: TaskFilter): void;
  onAddList(): void;
}

export function TaskFilterChips({
  value,
  today,
  onChange,
  onAddList,
}: TaskFilterChipsProps) {
  const lists = useAppSelector(selectSortedTaskLists);
  const dueCount = useAppSelector(state => selectDueTaskCount(state, today));
  const bindChip = (filter: TaskFilter) => ({
    isSelected: filter === value,
    onPress: () => onChange(filter),
  });
  return (
    <HeaderChipRow>
      <ChipButton
        label={dueCount > 0 ? `Today ${dueCount}` : 'Today'}
        accessibilityLabel={`Today, ${dueCount} due`}
        {...bindChip('today')}
      />
      <ChipButton label="Upcoming" {...bindChip('upcoming')} />
      <ChipButton label="All" {...bindChip('all')} />
      {lists.map(list => (
        <ChipButton
          key={list.id}
          label={list.name}
          tone={list.color}
          {...bindChip(list)}
        />
      ))}
      <ChipButton
        label="Done"
        accessibilityLabel="Done tasks"
        {...bindChip('done')}
      />
      <ChipButton icon={Plus} label="New list" onPress={onAddList} />
    </HeaderChipRow>
  );
}
