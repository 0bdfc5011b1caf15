import Bell from 'lucide-react-native/icons/bell';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Flag from 'lucide-react-native/icons/flag';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Icon,
  Row,
  Text,
  Touchable,
  usePendingChip,
  type TouchableProps,
} from '..';
import {
  createDueBeforePredicate,
  getDueDate,
  type Task,
} from '@/domain/tasks/task';
import { getLocalDate } from '@/domain/time';
import { useAppSelector } from '@/hooks/useStore';
import { selectHasActiveReminder } from '@/redux/reminders/sourceReminders';
import { taskListSelectors } from '@/redux/tasks/taskLists';
import { selectTaskSteps } from '@/redux/tasks/taskSteps';
import { formatDuration, formatTime } from '@/text/dates';
import { joinDetails, joinWithCommas } from '@/text/phrases';
import {
  describeDue,
  describeSteps,
  describeTaskRepeat,
  PRIORITY_NAMES,
} from '@/text/planner/tasks';
import { GAP } from '@/theme';
import { useLinkedNote } from '../notes/NoteLink';
import { PRIORITY_TONES } from './taskAppearance';

const PRIORITY_ICONS = { high: Flag, medium: null, low: ChevronDown };

export interface TaskSummaryProps {
  task: Task;
  now: number;
  /** Each of these leaves out what the section's title or the selected filter states. */
  hidesPriority?: boolean;
  hidesDate?: boolean;
  hidesList?: boolean;
}

/** The pressable part of a task's row: its title, details and deadline. */
export function TaskSummary({
  task,
  now,
  hidesPriority,
  hidesDate,
  hidesList,
  leading,
  ...touchableProps
}: TaskSummaryProps & Omit<TouchableProps, 'label'> & { leading?: ReactNode }) {
  const steps = useAppSelector(state => selectTaskSteps(state, task.id));
  const list = useAppSelector(state =>
    taskListSelectors.selectById(state, task.list_id),
  );
  const hasReminder = useAppSelector(
    state => !task.done_at && selectHasActiveReminder(state, task.id),
  );
  const hasNote = useLinkedNote(task.note_id) !== null;
  const pendingLabel = usePendingChip(task.id)?.label;

  const today = getLocalDate(now);
  const isDone = task.done_at !== null;
  const isOverdue = !isDone && createDueBeforePredicate(now)(task);
  const priorityIcon = !hidesPriority && PRIORITY_ICONS[task.priority];
  const dueText = hidesDate
    ? task.due_at && formatTime(task.due_at)
    : getDueDate(task) && describeDue(task, today);
  const details = joinDetails(
    steps.length > 0 && describeSteps(steps),
    !hidesList && list?.name,
    task.estimate_minutes !== null && formatDuration(task.estimate_minutes),
    describeTaskRepeat(task, today),
  );
  const labelParts = [
    task.title,
    dueText,
    !hidesPriority && `${PRIORITY_NAMES[task.priority]} priority`,
    details,
    hasNote && 'Has a note',
    hasReminder && 'Has a reminder',
  ];
  const status = pendingLabel ?? (isOverdue ? 'Overdue' : undefined);

  return (
    <Touchable
      label={joinWithCommas(...labelParts)}
      accessibilityValue={status ? { text: status } : undefined}
      style={styles.row}
      {...touchableProps}
    >
      {leading}
      <View style={styles.content}>
        <Text
          variant="row"
          color={isDone ? 'muted' : 'text'}
          numberOfLines={2}
          style={[styles.title, isDone && styles.doneTitle]}
        >
          {task.title}
        </Text>
        <Row gap={6} style={styles.status}>
          {pendingLabel && <Icon icon={CloudOff} size={14} color="muted" />}
          {hasNote && <Icon icon={NotebookPen} size={14} color="muted" />}
          {hasReminder && <Icon icon={Bell} size={14} color="muted" />}
          {priorityIcon && (
            <Icon
              icon={priorityIcon}
              size={14}
              color={PRIORITY_TONES[task.priority]}
            />
          )}
          {dueText && (
            <Text
              isTabular
              variant="caption"
              color={isOverdue ? 'danger' : 'muted'}
              style={styles.status}
            >
              {dueText}
            </Text>
          )}
        </Row>
        {details || task.description ? (
          <Text
            variant="caption"
            color="muted"
            numberOfLines={details ? undefined : 1}
            style={styles.details}
          >
            {details || task.description}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    minHeight: 52,
    paddingVertical: 6,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
  },
  // The minimum widths keep the details below the title. The status joins them there if the title needs its line.
  title: { flexGrow: 1, flexShrink: 1, minWidth: '50%' },
  details: { flexShrink: 1, minWidth: '50%' },
  doneTitle: { textDecorationLine: 'line-through' },
  status: { flexShrink: 1 },
});
