import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo } from 'react';
import { Card, Column, IconButton, Row, Text } from '@/components';
import { isInSeries, type CalendarEvent } from '@/domain/calendar/events';
import {
  countAnswers,
  listDateMemberIds,
  type Answer,
} from '@/domain/teams/attendance';
import {
  findNextDate,
  listEarlierDates,
  type EventDate,
} from '@/domain/teams/eventDates';
import { MINUTE_MS } from '@/domain/time';
import { useAppSelector } from '@/hooks/useStore';
import { selectDateRows } from '@/redux/teams/attendanceRows';
import { teamSelectors } from '@/redux/teams/teams';
import { formatDuration } from '@/text/dates';
import { joinDetails } from '@/text/phrases';
import { ANSWER_LABELS, describeDateStart } from '@/text/teams/attendance';
import { useTheme } from '@/theme';
import { ANSWER_TONES } from '@/theme/appearance/attendanceAppearance';
import { styles } from './DateCard.styles';

const ANSWERS: Answer[] = ['going', 'not_going', 'none'];

interface DateCardProps {
  series: CalendarEvent[];
  eventDate: EventDate;
  now: number;
  onChange(eventDate: EventDate): void;
}

export function DateCard({ series, eventDate, now, onChange }: DateCardProps) {
  const { event, startAt, endAt } = eventDate;
  const { tones } = useTheme();
  const team = useAppSelector(state =>
    teamSelectors.selectById(state, event.team_id),
  );
  const rows = useAppSelector(state => selectDateRows(state, eventDate));
  const [previous, next] = useMemo(
    () => [listEarlierDates(series, startAt)[0], findNextDate(series, startAt)],
    [series, startAt],
  );
  const counts =
    team &&
    countAnswers(
      eventDate,
      listDateMemberIds(eventDate, team.member_ids, rows, now),
      rows,
    );
  const hasOtherDates = isInSeries(event);
  const details = joinDetails(
    !event.is_all_day &&
      formatDuration(Math.round((endAt - startAt) / MINUTE_MS)),
    event.location,
  );

  return (
    <Card>
      <Row gap={0} style={hasOtherDates && styles.navigation}>
        {hasOtherDates && (
          <IconButton
            variant="plain"
            icon={ChevronLeft}
            label="Previous date"
            disabled={!previous}
            onPress={() => previous && onChange(previous)}
          />
        )}
        <Column flex={1} gap={0}>
          <Text variant="row" align="center">
            {describeDateStart(eventDate, now)}
          </Text>
          {details ? (
            <Text variant="caption" color="muted" align="center">
              {details}
            </Text>
          ) : null}
        </Column>
        {hasOtherDates && (
          <IconButton
            variant="plain"
            icon={ChevronRight}
            label="Next date"
            disabled={!next}
            onPress={() => next && onChange(next)}
          />
        )}
      </Row>
      {counts && (
        <Row gap={6} align="stretch">
          {ANSWERS.map(answer => (
            <Column
              key={answer}
              accessible
              role="group"
              aria-label={`${counts[answer]} ${ANSWER_LABELS[answer]}`}
              gap={0}
              style={[
                styles.tile,
                { backgroundColor: tones[ANSWER_TONES[answer]].tint },
              ]}
            >
              <Text
                isTabular
                variant="section"
                align="center"
                color={ANSWER_TONES[answer]}
              >
                {counts[answer]}
              </Text>
              <Text
                variant="caption"
                align="center"
                color={ANSWER_TONES[answer]}
              >
                {ANSWER_LABELS[answer]}
              </Text>
            </Column>
          ))}
        </Row>
      )}
    </Card>
  );
}
