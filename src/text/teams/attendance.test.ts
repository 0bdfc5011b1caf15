import { createId } from '@/domain/ids';
import { findSeriesDate } from '@/domain/teams/eventDates';
import { ATTENDANCE_DEFAULTS } from '@/redux/teams/attendanceRows';
import { buildEvent } from '@/testing/planRecords';
import {
  buildContact,
  buildReminder,
  buildSentOccurrence,
} from '@/testing/records';
import { TEST_NOW } from '@/testing/store';
import { describeAttendee } from './attendance';

const event = buildEvent({
  start_at: '2027-01-08T18:00:00Z',
  end_at: '2027-01-08T19:00:00Z',
  reminder_lead_minutes: [60],
  reminder_channels: ['sms'],
});
const eventDate = findSeriesDate([event], '2027-01-08')!;

test.each([
  ['Will be asked today, 17:00', {}],
  ['Opted out', { is_phone_opted_out: true }],
  ['No phone number', { phone: null, email: 'ana@example.com' }],
])('an attendee who has no message yet reads "%s"', (expected, fields) => {
  const contact = buildContact(fields);

  expect(
    describeAttendee(eventDate, contact, undefined, undefined, TEST_NOW),
  ).toBe(expected);
});

test('an attendee whose delivery is not on the device has no description', () => {
  const contact = buildContact();
  const row = {
    ...ATTENDANCE_DEFAULTS,
    id: createId(),
    series_id: event.id,
    original_date: eventDate.date,
    contact_id: contact.id,
    start_at: event.start_at,
    reminder_id: createId(),
  };

  expect(
    describeAttendee(eventDate, contact, row, undefined, eventDate.endAt),
  ).toBe('');
});

test('a call at night is not promised', () => {
  const nightEvent = {
    ...event,
    reminder_channels: ['voice' as const],
    start_at: '2027-01-09T07:30:00Z',
    end_at: '2027-01-09T08:30:00Z',
  };
  const contact = buildContact({ time_zone: 'Europe/London' });

  expect(
    describeAttendee(
      findSeriesDate([nightEvent], '2027-01-09')!,
      contact,
      undefined,
      undefined,
      TEST_NOW,
    ),
  ).toBe('Won’t be asked: no calls at night');
});

test('a question about the first date of a series is not one about the second', () => {
  const contact = buildContact();
  const reminder = buildReminder({
    includes_owner: false,
    recipient_ids: [contact.id],
    channels: ['sms'],
  });
  const message = {
    ...buildSentOccurrence(reminder),
    expires_at: event.start_at,
  };
  const secondDate = findSeriesDate(
    [{ ...event, repeat_rule: 'FREQ=DAILY' }],
    '2027-01-09',
  )!;

  expect(
    describeAttendee(secondDate, contact, undefined, message, TEST_NOW),
  ).toBe('Will be asked tomorrow, 17:00');
});
