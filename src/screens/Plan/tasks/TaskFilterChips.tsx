import Plus from 'lucide-react-native/icons/plus';
import {
  useEffect,
  useRef,
  useState,
  type ComponentProps,
  type RefObject,
} from 'react';
import { useWindowDimensions, View, type ScrollView } from 'react-native';
import { ChipButton, HeaderChipRow } from '@/components';
import { useAppSelector } from '@/hooks/useStore';
import { selectSortedTaskLists } from '@/redux/tasks/taskLists';
import {
  selectDueTaskCount,
  type TaskFilter,
} from '@/redux/tasks/taskSections';
import { TOUCH_TARGET } from '@/theme';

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
  const rowRef = useRef<ScrollView>(null);
  const bindChip = (filter: TaskFilter) => ({
    rowRef,
    isSelected: filter === value,
    onPress: () => onChange(filter),
  });
  return (
    <HeaderChipRow ref={rowRef}>
      <FilterChip
        label={dueCount > 0 ? `Today ${dueCount}` : 'Today'}
        accessibilityLabel={`Today, ${dueCount} due`}
        {...bindChip('today')}
      />
      <FilterChip label="Upcoming" {...bindChip('upcoming')} />
      <FilterChip label="All" {...bindChip('all')} />
      {lists.map(list => (
        <FilterChip
          key={list.id}
          label={list.name}
          tone={list.color}
          {...bindChip(list)}
        />
      ))}
      <FilterChip
        label="Done"
        accessibilityLabel="Done tasks"
        {...bindChip('done')}
      />
      <ChipButton icon={Plus} label="New list" onPress={onAddList} />
    </HeaderChipRow>
  );
}

/** Scrolls its row so that it and the start of the next chip are visible when it is selected. */
function FilterChip({
  rowRef,
  ...chip
}: ComponentProps<typeof ChipButton> & {
  rowRef: RefObject<ScrollView | null>;
}) {
  const [rightEdge, setRightEdge] = useState(0);
  const offset = Math.max(
    0,
    rightEdge + TOUCH_TARGET - useWindowDimensions().width,
  );

  useEffect(() => {
    if (chip.isSelected) {
      rowRef.current?.scrollTo({ x: offset });
    }
  }, [chip.isSelected, offset, rowRef]);

  return (
    <View
      onLayout={({ nativeEvent: { layout } }) =>
        setRightEdge(layout.x + layout.width)
      }
    >
      <ChipButton {...chip} />
    </View>
  );
}
