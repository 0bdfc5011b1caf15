import {
  ChipButton,
  ChipRow,
  Column,
  FieldError,
  RowCard,
  Text,
} from '@/components';
import { RepeatRow } from '@/components/reminders/RepeatRow';
import { getStartDate } from '@/domain/calendar/eventTimes';
import { getOffsetMs } from '@/domain/time';
import type { ScheduleFields } from '@/forms/eventForm';
import { formatTime, formatZoneName } from '@/text/dates';

const COURSE_WEEK_COUNTS = [4, 6, 10];

interface EventRepeatCardProps {
  event: ScheduleFields;
  /** Offers a number of weekly dates with one tap. */
  offersCourses: boolean;
  error?: string;
  onChange(rule: string | null): void;
}

export function EventRepeatCard({
  event,
  offersCourses,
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
      {offersCourses && (
        <ChipRow>
          {COURSE_WEEK_COUNTS.map(count => {
            const rule = `FREQ=WEEKLY;COUNT=${count}`;
            const isSelected = rule === event.repeat_rule;
            return (
              <ChipButton
                key={count}
                label={`${count} weeks`}
                isSelected={isSelected}
                onPress={() => onChange(isSelected ? null : rule)}
              />
            );
          })}
        </ChipRow>
      )}
      {event.repeat_rule !== null && isInOtherZone && (
        <Text variant="caption" color="muted">
          It repeats at {formatTime(startAt, event.time_zone)},{' '}
          {formatZoneName(event.time_zone)}.
        </Text>
      )}
      <FieldError message={error} />
    </Column>
  );
}
