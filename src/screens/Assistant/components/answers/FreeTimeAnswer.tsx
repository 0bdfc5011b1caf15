import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { IconTile, ListRow, Text } from '@/components';
import { PhoneCalendarBanner } from '@/components/calendar/PhoneCalendarBanner';
import {
  createDateRange,
  intersectsInterval,
  listDates,
} from '@/domain/calendar/dateRanges';
import {
  getHoursInterval,
  listFreeIntervals,
  type Hours,
} from '@/domain/calendar/hours';
import { createId } from '@/domain/ids';
import {
  addDays,
  getLocalDate,
  getLocalTime,
  HOUR_MS,
  MINUTE_MS,
  toIsoInstant,
} from '@/domain/time';
import { useCalendarItems } from '@/hooks/useCalendarItems';
import { formatInterval } from '@/text/planner/calendar';
import { formatDuration, formatRelativeDate } from '@/text/dates';
import { describeFilter } from '@/text/money/periods';
import { formatCount, formatNames, joinWords } from '@/text/phrases';
import { AnswerList, type AnswerProps } from './AnswerList';

const WAKING_HOURS = { start_time: '08:00', end_time: '22:00' };
const MIN_GAP_MINUTES = 15;
const MAX_DAY_COUNT = 31;

/** An open end becomes that of the waking hours, and a single time starts a slot of `durationMs`. */
function getSearchedHours(
  hours: Hours | null,
  date: string,
  durationMs: number,
): Hours {
  if (!hours) {
    return WAKING_HOURS;
  }
  const { start_time, end_time } = hours;
  if (start_time === end_time) {
    const slotEnd = getLocalTime(
      getHoursInterval(date, hours).startAt + durationMs,
    );
    return { start_time, end_time: slotEnd > start_time ? slotEnd : '23:59' };
  }
  const limitedHours = {
    start_time: start_time === '00:00' ? WAKING_HOURS.start_time : start_time,
    end_time: end_time === '23:59' ? WAKING_HOURS.end_time : end_time,
  };
  return limitedHours.start_time < limitedHours.end_time ? limitedHours : hours;
}

export function FreeTimeAnswer({ query, now }: AnswerProps<'free_time'>) {
  const navigation = useNavigation();
  const today = getLocalDate(now);
  const { first_day, last_day } = query.period;
  const period = {
    first_day,
    last_day: [last_day, addDays(first_day, MAX_DAY_COUNT - 1)].sort()[0]!,
  };
  const range = createDateRange(first_day, period.last_day);
  const durationMs =
    query.duration_minutes && query.duration_minutes * MINUTE_MS;
  const hours = getSearchedHours(query.hours, first_day, durationMs ?? HOUR_MS);
  const windows = listDates(range)
    .map(date => getHoursInterval(date, hours))
    .filter(({ endAt }) => endAt > now)
    .map(({ startAt, endAt }) => ({ startAt: Math.max(startAt, now), endAt }));
  const items = useCalendarItems(range).filter(item =>
    windows.some(window => intersectsInterval(item, window)),
  );
  const busyItems = items.filter(item => item.isBusy);
  const allDayEvents = items.filter(
    item => item.isAllDay && item.kind === 'event',
  );
  const gaps = windows
    .flatMap(window => listFreeIntervals(window, busyItems))
    .filter(
      ({ startAt, endAt }) =>
        endAt - startAt >= (durationMs ?? MIN_GAP_MINUTES * MINUTE_MS),
    );
  const titles = [
    ...new Set([...busyItems, ...allDayEvents].map(item => item.title)),
  ];

  function summarizeGaps(): string {
    const filterText = describeFilter({ period, hours }, today);
    if (windows.length === 0) {
      return `The time ${filterText} has passed.`;
    }
    const ending =
      getHoursInterval(first_day, hours).startAt < now ? ', from now on.' : '.';
    if (titles.length === 0 && (gaps.length > 0 || !durationMs)) {
      return `You’re free ${filterText}${ending}`;
    }
    return `${joinWords(
      'You have',
      gaps.length > 0 ? formatCount(gaps.length, 'free slot') : 'no free slot',
      query.duration_minutes !== null &&
        `of ${formatDuration(query.duration_minutes)} or more`,
      filterText,
    )}${ending}`;
  }

  return (
    <>
      <AnswerList
        summary={summarizeGaps()}
        items={gaps}
        renderItem={gap => (
          <ListRow
            key={gap.startAt}
            title={formatInterval(gap)}
            subtitle={
              first_day === last_day
                ? null
                : formatRelativeDate(getLocalDate(gap.startAt), today)
            }
            value={formatDuration((gap.endAt - gap.startAt) / MINUTE_MS)}
            leading={<IconTile icon={CalendarPlus} tone="green" />}
            onPress={() =>
              navigation.navigate('EventEditor', {
                eventId: createId(),
                draft: {
                  start_at: toIsoInstant(gap.startAt),
                  end_at: toIsoInstant(
                    Math.min(gap.endAt, gap.startAt + (durationMs ?? HOUR_MS)),
                  ),
                },
              })
            }
          />
        )}
      />
      <PhoneCalendarBanner />
      {titles.length > 0 && (
        <Text variant="caption" color="muted">
          Already planned: {formatNames(titles)}.
        </Text>
      )}
    </>
  );
}
