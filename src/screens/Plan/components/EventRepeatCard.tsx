import { Column, FieldError, RowCard, Text } from '@/components';
import { RepeatRow } from '@/components/reminders/RepeatRow';
import { getStartDate } from '@/domain/calendar/eventTimes';
import { getOffsetMs } from '@/domain/time';
import type { ScheduleFields } from '@/forms/eventForm';
import { formatTime, formatTimeZone } from '@/text/dates';

interface EventRepeatCardProps {
  event: ScheduleFields;
  error?: string;
  onChange(rule: string | null): void;
}

export function EventRepeatCard({
  event,
  error,
  onChange,
}: EventRepeatCardProps) {
  const startAt = Date.parse(event.start_at);
  const isInOtherZone =
    getOffsetMs(startAt, event.time_zone) !== getOffsetMs(startAt);
  return (
    <Column gap={6}>
      <RowCard>
        <RepeatRow
          value={event.repeat_rule}
          startDate={getStartDate(event)}
          onChange={onChange}
        />
      </RowCard>
      {event.repeat_rule !== null && isInOtherZone && (
        <Text variant="caption" color="muted">
          It repeats at {formatTime(startAt, event.time_zone)},{' '}
          {formatTimeZone(event.time_zone)} time.
        </Text>
      )}
      <FieldError message={error} />
    </Column>
  );
}
