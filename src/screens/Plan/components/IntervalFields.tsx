import { Column, DateTimeField, Row, Text } from '@/components';
import type { Interval } from '@/domain/calendar/dateRanges';
import {
  addDays,
  combineDateAndTime,
  DAY_MS,
  getLocalDate,
  getLocalTime,
} from '@/domain/time';
import { describeClockChange } from '@/text/planner/calendar';

interface IntervalFieldsProps {
  value: Interval;
  hasTimes: boolean;
  onChange(interval: Interval): void;
}

export function IntervalFields({
  value: { startAt, endAt },
  hasTimes,
  onChange,
}: IntervalFieldsProps) {
  const [startDate, startTime] = [getLocalDate(startAt), getLocalTime(startAt)];
  const [endDate, endTime] = [getLocalDate(endAt), getLocalTime(endAt)];
  const durationMs = endAt - startAt;
  const clockChange = hasTimes && describeClockChange({ startAt, endAt });

  function changeStart(date: string, time: string): void {
    const instant = combineDateAndTime(date, time);
    onChange({ startAt: instant, endAt: instant + durationMs });
  }

  function changeEnd(date: string, time: string): void {
    onChange({ startAt, endAt: combineDateAndTime(date, time) });
  }

  /** An event that is shorter than a day ends at the first such time after its start, which can be overnight. */
  function changeEndTime(time: string): void {
    const nextDate = time > startTime ? startDate : addDays(startDate, 1);
    changeEnd(durationMs < DAY_MS ? nextDate : endDate, time);
  }

  return (
    <Column>
      <Column gap={6}>
        <Text variant="label" color="muted">
          Starts
        </Text>
        <Row wraps>
          <DateTimeField
            mode="date"
            label="Start date"
            value={startDate}
            onChange={date => changeStart(date, startTime)}
          />
          {hasTimes && (
            <DateTimeField
              mode="time"
              label="Start time"
              value={startTime}
              onChange={time => changeStart(startDate, time)}
            />
          )}
        </Row>
      </Column>
      <Column gap={6}>
        <Text variant="label" color="muted">
          Ends
        </Text>
        <Row wraps>
          <DateTimeField
            mode="date"
            label="End date"
            value={endDate}
            onChange={date => changeEnd(date, endTime)}
          />
          {hasTimes && (
            <DateTimeField
              mode="time"
              label="End time"
              value={endTime}
              onChange={changeEndTime}
            />
          )}
        </Row>
        {clockChange && (
          <Text variant="caption" color="muted">
            Lasts {clockChange}
          </Text>
        )}
      </Column>
    </Column>
  );
}
