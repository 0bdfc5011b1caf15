import { weakMapMemoize } from '@reduxjs/toolkit';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { intersectsInterval } from '@/domain/calendar/dateRanges';
import {
  getPhoneEventKey,
  isPhoneEventBusy,
  type PhoneEvent,
} from '@/domain/calendar/phoneEvents';
import { createMultiEntrySelector } from '@/redux/cache/createMultiEntrySelector';
import { getPhoneEventTitle } from '@/text/planner/calendar';
import { joinDetails } from '@/text/phrases';
import {
  selectQuery,
  type CalendarItem,
  type CalendarSource,
} from '../calendarItem';
import { selectPhoneEventsByKey } from '../phoneCalendars';

const createPhoneItem = weakMapMemoize((event: PhoneEvent): CalendarItem => ({
  kind: 'event',
  recordId: event.id,
  title: getPhoneEventTitle(event),
  caption: joinDetails(
    event.isAllDay && 'All day',
    event.availability === 'declined' && 'Declined',
    event.calendarName,
    event.location,
  ),
  icon: Smartphone,
  tone: 'neutral',
  startAt: event.startAt,
  endAt: event.endAt,
  isAllDay: event.isAllDay,
  isBusy: isPhoneEventBusy(event),
  // A declined meeting is not among what is left of the day.
  isDone: (event.availability === 'declined' && !event.isAllDay) || undefined,
  open: navigation =>
    navigation.navigate('PhoneEvent', { eventKey: getPhoneEventKey(event) }),
}));

export const selectPhoneItems: CalendarSource = createMultiEntrySelector(
  [selectPhoneEventsByKey, selectQuery],
  (eventsByKey, query) =>
    [...eventsByKey.values()]
      .filter(event => intersectsInterval(event, query))
      .map(event => createPhoneItem(event)),
);
