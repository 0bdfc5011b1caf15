import { buildEvent } from '@/testing/planRecords';
import { TEST_NOW } from '@/testing/store';
import vectors from '../../../test-vectors/event-announcements.json';
import { createId } from '../ids';
import { toIsoInstant } from '../time';
import { listAnnouncedDates, listReminderTimes } from './announcements';
import { findNextDate } from './eventDates';

test.each(vectors.confirmations)('$name', ({ attendee, event, checks }) => {
  const attendeeField = attendee === 'team' ? 'team_id' : 'contact_id';
  const series = [buildEvent({ ...event, [attendeeField]: createId() })];
  let dates: string[] = [];

  for (const { at, expected } of checks) {
    const toldDates = dates.filter(date => date >= at.slice(0, 10));
    dates = listAnnouncedDates(series, toldDates, Date.parse(at));

    expect({ count: dates.length, last_date: dates.at(-1) ?? null }).toEqual(
      expected,
    );
  }
});

test.each(vectors.reminder_times)('$name', ({ event, expected }) => {
  const eventDate = findNextDate([buildEvent(event)], TEST_NOW)!;

  expect(listReminderTimes(eventDate).map(toIsoInstant)).toEqual(expected);
});
