import { Card, ProgressBar, Row, Text } from '@/components';
import type { Progress } from '@/domain/tasks/progress';
import { getLocalDate } from '@/domain/time';
import { useAppSelector } from '@/hooks/useStore';
import { selectTaskProgress } from '@/redux/tasks/taskProgress';
import { describeProgress } from '@/text/tasks';
import { styles } from './ProgressCards.styles';

export function ProgressCards({ now }: { now: number }) {
  const today = getLocalDate(now);
  const progress = useAppSelector(state => selectTaskProgress(state, today));
  return (
    <Row align="stretch">
      <ProgressCard period="Today" progress={progress.day} />
      <ProgressCard period="Week" progress={progress.week} />
    </Row>
  );
}

function ProgressCard({
  period,
  progress,
}: {
  period: string;
  progress: Progress;
}) {
  const { doneCount, dueCount } = progress;
  const progressText = describeProgress(progress);
  return (
    <Card style={styles.card}>
      <Row wraps gap={2} justify="space-between">
        <Text variant="caption" color="muted">
          {period}
        </Text>
        <Text isTabular variant={dueCount > 0 ? 'button' : 'caption'}>
          {progressText}
        </Text>
      </Row>
      <ProgressBar
        label={`${period}: ${progressText}`}
        fraction={dueCount > 0 ? doneCount / dueCount : 0}
      />
    </Card>
  );
}
