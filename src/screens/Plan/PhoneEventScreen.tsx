import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import {
  EmptyState,
  Icon,
  ListRow,
  PlainHeader,
  RowCard,
  Screen,
  ScrollArea,
  Text,
  TintedHeader,
} from '@/components';
import { createDateRange } from '@/domain/calendar/dateRanges';
import type { PhoneEvent } from '@/domain/calendar/phoneEvents';
import { getLocalDate } from '@/domain/time';
import { useAppSelector } from '@/hooks/useStore';
import type { ScreenProps } from '@/navigation/routes';
import { selectPhoneEventsByKey } from '@/redux/calendar/phoneCalendars';
import {
  formatDatedInterval,
  formatDateRange,
  formatLongDate,
  getPhoneEventTitle,
} from '@/text/planner/calendar';

const AVAILABILITY_TEXTS = {
  busy: 'Counts as busy time',
  free: 'Marked as free, so it doesn’t count as busy time',
  declined: 'You declined, so it doesn’t count as busy time',
  allDay: 'All day, so it doesn’t count as busy time',
};

function formatEventTime(event: PhoneEvent): string {
  if (!event.isAllDay) {
    return formatDatedInterval(event);
  }
  const range = createDateRange(
    getLocalDate(event.startAt),
    getLocalDate(event.endAt - 1),
  );
  return range.firstDate === range.lastDate
    ? formatLongDate(range.firstDate)
    : formatDateRange(range);
}

export function PhoneEventScreen({
  route,
  navigation,
}: ScreenProps<'PhoneEvent'>) {
  const event = useAppSelector(selectPhoneEventsByKey).get(
    route.params.eventKey,
  );
  if (!event) {
    return (
      <Screen>
        <PlainHeader title="Event" />
        <EmptyState
          icon={CalendarOff}
          title="This event isn’t here any more"
          message="It was moved or deleted, or Belfry can no longer read its calendar."
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      </Screen>
    );
  }
  const header = (
    <TintedHeader
      hasBackButton
      title={getPhoneEventTitle(event)}
      subtitle="From your phone’s calendar"
    >
      <RowCard>
        <ListRow
          title={formatEventTime(event)}
          subtitle={
            AVAILABILITY_TEXTS[event.isAllDay ? 'allDay' : event.availability]
          }
          leading={<Icon icon={Clock} />}
        />
        {event.location !== null && (
          <ListRow
            showsFullTitle
            title={event.location}
            leading={<Icon icon={MapPin} />}
          />
        )}
        <ListRow
          title={event.calendarName}
          subtitle="Choose which calendars show"
          leading={<Icon icon={CalendarDays} />}
          hasChevron
          onPress={() => navigation.navigate('PhoneCalendars')}
        />
      </RowCard>
    </TintedHeader>
  );
  return (
    <Screen>
      <ScrollArea isForm header={header}>
        <Text variant="caption" color="muted">
          To change this event, open your phone’s calendar app. Belfry only
          reads it, and never uploads it.
        </Text>
      </ScrollArea>
    </Screen>
  );
}
