import Check from 'lucide-react-native/icons/check';
import Eraser from 'lucide-react-native/icons/eraser';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useState } from 'react';
import { ActionSheet, Text } from '@/components';
import {
  getCheckInStatus,
  type CheckInStatus,
  type Habit,
} from '@/domain/habits/habit';
import { useAppDispatch } from '@/hooks/useStore';
import { setCheckIn } from '@/redux/habits/habits';
import { formatLongDate } from '@/text/planner/calendar';
import { HabitDay } from './HabitDay';
import { MonthGrid } from '../components/MonthGrid';

/** A month of check-ins, in which a past day can be corrected. */
export function HabitMonth({ habit, today }: { habit: Habit; today: string }) {
  const [visibleDate, setVisibleDate] = useState(today);
  const [editedDate, setEditedDate] = useState<string | null>(null);
  return (
    <>
      <MonthGrid
        date={visibleDate}
        onChangeMonth={setVisibleDate}
        renderDay={date => (
          <HabitDay
            key={date}
            showsNumber
            habit={habit}
            date={date}
            today={today}
            onPress={setEditedDate}
          />
        )}
      />
      <Text variant="caption" color="muted" align="center">
        Tap a past day to correct or skip it.
      </Text>
      {editedDate && (
        <CheckInSheet
          habit={habit}
          date={editedDate}
          onClose={() => setEditedDate(null)}
        />
      )}
    </>
  );
}

function CheckInSheet({
  habit,
  date,
  onClose,
}: {
  habit: Habit;
  date: string;
  onClose(): void;
}) {
  const dispatch = useAppDispatch();
  const status = getCheckInStatus(habit, date);
  const setStatus = (newStatus: CheckInStatus) =>
    dispatch(setCheckIn(habit, date, newStatus));
  return (
    <ActionSheet
      title={formatLongDate(date)}
      onClose={onClose}
      actions={[
        status !== 'done' && {
          title: 'Mark done',
          icon: Check,
          tone: 'accent',
          run: () => setStatus('done'),
        },
        status !== 'skipped' && {
          title: 'Skip this day',
          subtitle: 'Keeps your streak',
          icon: SkipForward,
          tone: 'warning',
          run: () => setStatus('skipped'),
        },
        status !== null && {
          title: 'Mark not done',
          icon: Eraser,
          run: () => setStatus(null),
        },
      ]}
    />
  );
}
