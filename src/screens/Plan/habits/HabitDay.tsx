import Check from 'lucide-react-native/icons/check';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '@/components';
import {
  getCheckInStatus,
  isScheduledOn,
  type Habit,
} from '@/domain/habits/habit';
import { formatDayOfMonth, formatLongDate } from '@/text/planner/calendar';
import { useStyles } from './HabitDay.styles';

interface HabitDayProps {
  habit: Habit;
  date: string;
  today: string;
  showsNumber?: boolean;
  onPress(date: string): void;
}

export function HabitDay({
  habit,
  date,
  today,
  showsNumber,
  onPress,
}: HabitDayProps) {
  const styles = useStyles();
  const status = getCheckInStatus(habit, date);
  const isDue =
    date >= habit.start_date && date <= today && isScheduledOn(habit, date);
  const isFilled = showsNumber && status === 'done';

  function renderContent() {
    if (status === 'skipped') {
      return <Icon icon={SkipForward} size={14} color="warning" />;
    }
    if (showsNumber) {
      return (
        <Text variant="chip" color={isFilled ? 'onStrong' : 'muted'}>
          {formatDayOfMonth(date)}
        </Text>
      );
    }
    return status && <Icon icon={Check} size={16} color="accent" />;
  }

  return (
    <Touchable
      label={`${formatLongDate(date)}, ${status ?? 'not done'}`}
      disabled={date > today && !status}
      onPress={() => onPress(date)}
      style={styles.cell}
    >
      <View
        style={[
          styles.mark,
          isDue ? styles.due : styles.notDue,
          status && styles[status],
          isFilled && styles.filled,
          date === today && !status && styles.today,
        ]}
      >
        {renderContent()}
      </View>
    </Touchable>
  );
}
