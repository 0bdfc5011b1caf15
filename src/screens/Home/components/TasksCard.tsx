import {
  Button,
  CheckMark,
  Column,
  ProgressBar,
  Row,
  Text,
} from '@/components';
import type { Progress } from '@/domain/tasks/progress';
import type { Task } from '@/domain/tasks/task';
import { joinDetails } from '@/text/phrases';
import { describeProgress } from '@/text/planner/tasks';
import { useAddTask } from '../useAddTask';
import { NextTask } from './NextTask';
import { useStyles } from './TasksCard.styles';

interface TasksCardProps {
  /** Also undefined while the card of its reminder shows the task. */
  nextTask: Task | undefined;
  hasOpenTasks: boolean;
  progress: { day: Progress; week: Progress };
  now: number;
  onToggle(): void;
}

/** The suggested task, with the progress of the day and the week. */
export function TasksCard({
  nextTask,
  hasOpenTasks,
  progress,
  now,
  onToggle,
}: TasksCardProps) {
  const styles = useStyles();
  const addTask = useAddTask();
  return (
    <Column style={styles.card}>
      {nextTask && <NextTask task={nextTask} now={now} onToggle={onToggle} />}
      {!hasOpenTasks && (
        <Row>
          <CheckMark isChecked />
          <Text variant="row" style={styles.titles}>
            No open tasks
          </Text>
          <Button variant="text" label="Add task" onPress={addTask} />
        </Row>
      )}
      <Row align="stretch">
        <PeriodProgress period="Today" progress={progress.day} />
        <PeriodProgress period="Week" progress={progress.week} />
      </Row>
    </Column>
  );
}

function PeriodProgress({
  period,
  progress,
}: {
  period: string;
  progress: Progress;
}) {
  const { doneCount, dueCount } = progress;
  const progressText = describeProgress(progress);
  return (
    <Column flex={1} gap={6} justify="space-between">
      <Text isTabular variant="caption" color="accent">
        {joinDetails(period, progressText)}
      </Text>
      <ProgressBar
        label={`${period}: ${progressText}`}
        fraction={dueCount > 0 ? doneCount / dueCount : 0}
      />
    </Column>
  );
}
