import CalendarArrowUp from 'lucide-react-native/icons/calendar-arrow-up';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { View } from 'react-native';
import {
  DateTimeDialog,
  IconTile,
  ListRow,
  Sheet,
  showToast,
} from '@/components';
import { moveDueToDate, type Task } from '@/domain/tasks/task';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useAppDispatch } from '@/hooks/useStore';
import { updateTasks } from '@/redux/tasks/bulkChanges';
import { formatDate, formatDateInSentence } from '@/text/dates';
import { formatCount } from '@/text/phrases';
import { formatTaskNames, listDuePresets } from '@/text/planner/tasks';

const PRESET_ICONS = {
  Today: Sun,
  Tomorrow: Sunrise,
  'Next week': CalendarArrowUp,
};

interface RescheduleSheetProps {
  tasks: Task[];
  today: string;
  onRescheduled?(): void;
  onClose(): void;
}

export function RescheduleSheet({
  tasks,
  today,
  onRescheduled,
  onClose,
}: RescheduleSheetProps) {
  const dispatch = useAppDispatch();
  const datePicker = useDisclosure();

  function moveToDate(date: string): void {
    onClose();
    showToast(
      `${formatTaskNames(tasks)} moved to ${formatDateInSentence(date, today)}`,
      dispatch(
        updateTasks(
          tasks.map(task => task.id),
          task => moveDueToDate(task, date),
        ),
      ),
    );
    onRescheduled?.();
  }

  return (
    <>
      <Sheet
        title={`Reschedule ${formatCount(tasks.length, 'task')}`}
        message="Times of day and later repeats stay as they are."
        onClose={onClose}
      >
        <View>
          {listDuePresets(today).map(({ label, date }) => (
            <ListRow
              key={label}
              title={label}
              value={formatDate(date)}
              valueColor="muted"
              leading={<IconTile icon={PRESET_ICONS[label]} size={40} />}
              onPress={() => moveToDate(date)}
            />
          ))}
          <ListRow
            title="Pick a date"
            leading={<IconTile icon={CalendarDays} tone="neutral" size={40} />}
            onPress={datePicker.open}
          />
        </View>
      </Sheet>
      {datePicker.isOpen && (
        <DateTimeDialog
          mode="date"
          label="Pick a date"
          value={today}
          onChange={moveToDate}
          onClose={datePicker.close}
        />
      )}
    </>
  );
}
