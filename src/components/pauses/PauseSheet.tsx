import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Pause from 'lucide-react-native/icons/pause';
import { useState } from 'react';
import {
  Button,
  ChipButton,
  ChipRow,
  Column,
  DateTimeDialog,
  FieldError,
  Sheet,
  showToast,
  Text,
} from '..';
import { getDayStart } from '@/domain/calendar/dateRanges';
import { addDays, getLocalDate } from '@/domain/time';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useNow } from '@/hooks/useNow';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import {
  isContact,
  pauseTarget,
  type PauseTarget,
} from '@/redux/reminders/pauses';
import { selectIsServerReachable } from '@/redux/sync/connectionSlice';
import { formatRelativeDate } from '@/text/dates';
import {
  CONTACT_PAUSE_EXCEPTIONS,
  describePauseEnd,
} from '@/text/reminders/history';

const SUGGESTED_DAY_OFFSETS = [1, 2, 3, 4, 5, 6, 7, 14];

export function PauseSheet({
  target,
  onClose,
}: {
  target: PauseTarget;
  onClose(): void;
}) {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsServerReachable);
  const now = useNow();
  const today = getLocalDate(now, target.time_zone);
  const datePicker = useDisclosure();
  const [error, setError] = useState<string>();

  function pauseUntil(endAt: number): void {
    onClose();
    dispatch(pauseTarget(target, endAt));
    showToast(
      isOnline
        ? `Paused ${describePauseEnd(endAt, now, target.time_zone)}`
        : 'Pauses when you’re online',
    );
  }

  function pauseUntilDate(date: string): void {
    if (date > today) {
      pauseUntil(getDayStart(date, target.time_zone));
    } else {
      setError('Choose tomorrow or a later day.');
    }
  }

  return (
    <Sheet
      title={
        isContact(target)
          ? `Pause ${target.name}’s reminders`
          : 'Pause this reminder'
      }
      message="Nothing is sent or counted as missed, and nothing is made up for afterwards."
      onClose={onClose}
    >
      <Column gap={2}>
        <Text variant="label" color="muted">
          Start again on
        </Text>
        <ChipRow>
          {SUGGESTED_DAY_OFFSETS.map(offset => addDays(today, offset)).map(
            date => (
              <ChipButton
                key={date}
                isLarge
                label={formatRelativeDate(date, today)}
                onPress={() => pauseUntilDate(date)}
              />
            ),
          )}
          <ChipButton
            isLarge
            icon={CalendarDays}
            label="Another day"
            onPress={datePicker.open}
          />
        </ChipRow>
        <FieldError message={error} />
      </Column>
      <Button
        icon={Pause}
        label="Pause until I resume"
        onPress={() => pauseUntil(Infinity)}
      />
      {isContact(target) && (
        <Text variant="caption" color="muted" align="center">
          {CONTACT_PAUSE_EXCEPTIONS}
        </Text>
      )}
      {datePicker.isOpen && (
        <DateTimeDialog
          mode="date"
          label="Start again on"
          value={addDays(today, 1)}
          onChange={pauseUntilDate}
          onClose={datePicker.close}
        />
      )}
    </Sheet>
  );
}
