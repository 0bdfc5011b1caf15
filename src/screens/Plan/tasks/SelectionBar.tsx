import Calendar from 'lucide-react-native/icons/calendar';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Flag from 'lucide-react-native/icons/flag';
import Hash from 'lucide-react-native/icons/hash';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import {
  hideToast,
  Icon,
  OptionSheet,
  showToast,
  Text,
  Touchable,
  type ForegroundColor,
  type IconComponent,
  type TouchableProps,
} from '@/components';
import { PRIORITY_TONES } from '@/components/tasks/taskAppearance';
import {
  PRIORITIES,
  type TaskList,
  type TaskPriority,
} from '@/domain/tasks/task';
import { useBottomInset } from '@/hooks/layout/useBottomInset';
import { useAppDispatch } from '@/hooks/useStore';
import {
  completeTasks,
  deleteTasks,
  updateTasks,
  type BulkAction,
} from '@/redux/tasks/bulkChanges';
import { formatTaskNames, PRIORITY_NAMES } from '@/text/planner/tasks';
import { GAP } from '@/theme';
import { RescheduleSheet } from './RescheduleSheet';
import { useStyles } from './SelectionBar.styles';
import { TaskListPicker } from './TaskListPicker';
import type { TaskSelection } from './useTaskSelection';

const PRIORITY_OPTIONS = PRIORITIES.map(priority => ({
  value: priority,
  title: PRIORITY_NAMES[priority],
  leading: <Icon icon={Flag} color={PRIORITY_TONES[priority]} />,
}));

interface SelectionBarProps {
  selection: TaskSelection;
  today: string;
}

export function SelectionBar({
  selection: { tasks, endSelection },
  today,
}: SelectionBarProps) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const [openSheet, setOpenSheet] = useState<'date' | 'list' | 'priority'>();
  const closeSheet = () => setOpenSheet(undefined);
  const openTasks = tasks.filter(task => !task.done_at);
  const taskNames = formatTaskNames(tasks);
  const ids = tasks.map(task => task.id);

  // A toast has the same position, and would cover the bar.
  useEffect(hideToast, []);

  function applyAction(action: BulkAction, message: string): void {
    showToast(message, dispatch(action));
    endSelection();
  }

  function moveToList(list: TaskList | undefined): void {
    applyAction(
      updateTasks(ids, () => ({ list_id: list?.id ?? null })),
      list
        ? `${taskNames} moved to ${list.name}`
        : `${taskNames} no longer in a list`,
    );
  }

  function setPriority(priority: TaskPriority | undefined): void {
    applyAction(
      updateTasks(ids, () => ({ priority })),
      `${taskNames} set to ${priority} priority`,
    );
  }

  return (
    <View
      role="toolbar"
      aria-label="Selected tasks"
      style={[styles.bar, { bottom: useBottomInset() + GAP }]}
    >
      <BarAction
        icon={CircleCheck}
        label="Done"
        disabled={openTasks.length === 0}
        onPress={() =>
          applyAction(completeTasks(ids), `${formatTaskNames(openTasks)} done`)
        }
      />
      <BarAction
        icon={Calendar}
        label="Date"
        disabled={openTasks.length === 0}
        onPress={() => setOpenSheet('date')}
      />
      <BarAction
        icon={Hash}
        label="List"
        disabled={tasks.length === 0}
        onPress={() => setOpenSheet('list')}
      />
      <BarAction
        icon={Flag}
        label="Priority"
        disabled={tasks.length === 0}
        onPress={() => setOpenSheet('priority')}
      />
      <BarAction
        icon={Trash}
        label="Delete"
        color="danger"
        disabled={tasks.length === 0}
        onPress={() => applyAction(deleteTasks(ids), `${taskNames} deleted`)}
      />
      {openSheet === 'date' && (
        <RescheduleSheet
          tasks={openTasks}
          today={today}
          onRescheduled={endSelection}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'list' && (
        <TaskListPicker
          title={`Move ${taskNames}`}
          listId={findCommonValue(tasks.map(task => task.list_id))}
          onChange={moveToList}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'priority' && (
        <OptionSheet
          title="Priority"
          options={PRIORITY_OPTIONS}
          value={findCommonValue(tasks.map(task => task.priority))}
          onChange={setPriority}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}

function findCommonValue<Value>(values: Value[]): Value | undefined {
  return new Set(values).size === 1 ? values[0] : undefined;
}

function BarAction({
  icon,
  color = 'text',
  ...props
}: TouchableProps & { icon: IconComponent; color?: ForegroundColor }) {
  const styles = useStyles();
  return (
    <Touchable
      {...props}
      style={[styles.action, props.disabled && styles.disabled]}
    >
      <Icon icon={icon} color={color} />
      <Text variant="chip" color={color}>
        {props.label}
      </Text>
    </Touchable>
  );
}
