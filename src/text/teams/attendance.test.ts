import { createId } from '@/domain/ids';
import { findSeriesDate } from '@/domain/teams/eventDates';
import { ATTENDANCE_DEFAULTS } from '@/redux/teams/attendanceRows';
import { buildEvent } from '@/testing/planRecords';
import { buildContact } from '@/testing/records';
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
