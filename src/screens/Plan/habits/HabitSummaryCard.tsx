import Check from 'lucide-react-native/icons/check';
import { Button, Card, Row } from '@/components';
import { useHabitCheckIn } from '@/components/habits/useHabitCheckIn';
import { Statistic } from '@/components/Statistic';
import {
  getCheckInStatus,
  type CheckInStatus,
  type Habit,
} from '@/domain/habits/habit';
import { computeStreaks } from '@/domain/habits/streaks';
import { useAppDispatch } from '@/hooks/useStore';
import { setCheckIn } from '@/redux/habits/habits';
import { formatCount } from '@/text/phrases';

export function HabitSummaryCard({
  habit,
  today,
}: {
  habit: Habit;
  today: string;
}) {
  const dispatch = useAppDispatch();
  const { current, best, unit } = computeStreaks(habit, today);
  const status = getCheckInStatus(habit, today);
  const { toggleCheckIn, daySheet } = useHabitCheckIn(habit, today);
  const setStatus = (newStatus: CheckInStatus) =>
    dispatch(setCheckIn(habit, today, newStatus));
  return (
    <Card>
      <Row wraps justify="space-around">
        <Statistic
          variant="section"
          label="Current streak"
          value={formatCount(current, unit)}
        />
        <Statistic
          variant="section"
          label="Best streak"
          value={formatCount(best, unit)}
        />
      </Row>
      {status ? (
        <Button
          isCompact
          variant="secondary"
          label={
            status === 'done' ? 'Undo today’s check-in' : 'Undo today’s skip'
          }
          onPress={() => setStatus(null)}
        />
      ) : (
        <Row wraps>
          <Button
            isCompact
            grows
            icon={Check}
            label="Done today"
            onPress={toggleCheckIn}
          />
          <Button
            isCompact
            grows
            variant="secondary"
            label="Skip today"
            onPress={() => setStatus('skipped')}
          />
        </Row>
      )}
      {daySheet}
    </Card>
  );
}
