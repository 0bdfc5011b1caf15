import type { AppStore } from '@/app/store';
import { createDateRange } from '@/domain/calendar/dateRanges';
import type { CalendarEvent } from '@/domain/calendar/events';
import { createId } from '@/domain/ids';
import { findSeriesDate } from '@/domain/teams/eventDates';
import { selectCalendarItems } from '@/redux/calendar/calendarItems';
import { deleteOccurrences } from '@/redux/events/eventOccurrences';
import { updateEvent } from '@/redux/events/events';
import { buildEvent } from '@/testing/planRecords';
import { buildContact } from '@/testing/records';
import { createTestStore, TEST_NOW } from '@/testing/store';
import {
  ATTENDANCE_DEFAULTS,
  selectAttendance,
  selectUnpaidFeesByClientId,
  updateAttendance,
  type AttendanceChanges,
} from './attendanceRows';
import {
  selectAnnouncedEvents,
  selectIsMoveAnnounced,
  selectIsScopeAnnounced,
} from './eventAnnouncements';
import { setTeamMembership } from './teams';

const ana = buildContact({ name: 'Ana' });
const ben = buildContact({ name: 'Ben' });
const cleo = buildContact({ name: 'Cleo' });
const team = {
  id: createId(),
  name: 'Squad',
  kind: 'project' as const,
  member_ids: [ana.id, ben.id],
};
const schedule = {
  start_at: '2027-01-15T18:00:00Z',
  end_at: '2027-01-15T19:00:00Z',
  repeat_rule: 'FREQ=WEEKLY',
  reminder_lead_minutes: [60],
};
const training = buildEvent({ ...schedule, team_id: team.id });
const appointment = buildEvent({ ...schedule, contact_id: ana.id });
let store: AppStore;

beforeEach(() => {
  store = createTestStore({
    contacts: [ana, ben, cleo],
    teams: [team],
    events: [training, appointment],
  });
});

function saveChanges(
  event: CalendarEvent,
  contactId: string,
  changes: AttendanceChanges,
): void {
  store.dispatch(
    updateAttendance(
      findSeriesDate([event], '2027-01-15')!,
      contactId,
      changes,
    ),
  );
}

function getCalendarItem(event: CalendarEvent, date = '2027-01-15') {
  const items = selectCalendarItems(store.getState(), {
    ...createDateRange(date),
    isOverview: false,
  });
  return items.find(item => item.recordId === event.id)!;
}

describe('a team event', () => {
  beforeEach(() => {
    saveChanges(training, ana.id, { answer: 'going' });
    saveChanges(training, ben.id, { answer: 'not_going' });
  });

  it('counts a member who was added after the others answered', () => {
    store.dispatch(setTeamMembership(team.id, cleo.id, true));

    expect(getCalendarItem(training).getChip!(TEST_NOW)?.label).toBe(
      '1 going · 1 not · 1 no answer',
    );
  });

  it('does not count a removed member', () => {
    store.dispatch(setTeamMembership(team.id, ben.id, false));

    expect(getCalendarItem(training).getChip!(TEST_NOW)?.label).toBe('1 going');
  });

  it('counts the members that a past date had', () => {
    const afterStart = Date.parse('2027-01-15T18:01:00Z');
    const attendances = [ana, ben].map(({ id }) => ({
      ...selectAttendance(
        store.getState(),
        { event: training, date: '2027-01-15' },
        id,
      )!,
      told_start_at: training.start_at,
    }));

    store = createTestStore({
      teams: [{ ...team, member_ids: [ana.id, cleo.id] }],
      events: [training],
      attendances,
    });

    expect(getCalendarItem(training).getChip!(afterStart)?.label).toBe(
      '1 going · 1 not',
    );
  });

  it('has no answers on its next date', () => {
    expect(
      getCalendarItem(training, '2027-01-22').getChip!(TEST_NOW),
    ).toBeUndefined();
  });

  it('makes the deletion of its team ask first', () => {
    expect(selectAnnouncedEvents(store.getState(), team.id, TEST_NOW)).toEqual([
      training,
    ]);
  });
});

describe('an appointment', () => {
  const getChipLabel = (instant: string) =>
    getCalendarItem(appointment).getChip!(Date.parse(instant))?.label;

  it('frees its slot when the client declines', () => {
    saveChanges(appointment, ana.id, { answer: 'not_going' });

    expect(getCalendarItem(appointment).isBusy).toBe(false);
  });

  it('loses its answer as soon as it is moved', () => {
    saveChanges(appointment, ana.id, { answer: 'going' });

    store.dispatch(
      updateEvent(appointment.id, { start_at: '2027-01-15T17:00:00Z' }),
    );

    expect(getChipLabel('2027-01-15T16:30:00Z')).toBe('No answer');
  });

  it('has no chip before the client is asked', () => {
    expect(getChipLabel('2027-01-15T16:59:00Z')).toBeUndefined();
  });

  it('shows the answer in the past tense after its start', () => {
    saveChanges(appointment, ana.id, { answer: 'going' });

    expect(getChipLabel('2027-01-15T18:01:00Z')).toBe('Said yes');
  });

  it('is owed until its date is deleted', () => {
    saveChanges(appointment, ana.id, {
      payment_status: 'unpaid',
      fee: { amount: 4500, currency: 'EUR' },
    });
    expect(
      selectUnpaidFeesByClientId(store.getState()).get(ana.id),
    ).toHaveLength(1);

    store.dispatch(
      deleteOccurrences({ event: appointment, date: '2027-01-15' }, 'one'),
    );

    expect(selectUnpaidFeesByClientId(store.getState()).size).toBe(0);
  });
});

it.each([
  ['2027-01-22', 'one', true],
  ['2027-06-04', 'one', false],
  ['2027-06-04', 'following', false],
  ['2027-06-04', 'all', true],
] as const)(
  'deleting %s with scope %s sends a cancellation: %s',
  (date, scope, expected) => {
    const occurrence = { event: appointment, date };

    expect(
      selectIsScopeAnnounced(store.getState(), occurrence, scope, TEST_NOW),
    ).toBe(expected);
  },
);

describe('a past single appointment', () => {
  const event = buildEvent({
    contact_id: ana.id,
    start_at: '2027-01-04T10:00:00Z',
    end_at: '2027-01-04T11:00:00Z',
  });
  const row = {
    ...ATTENDANCE_DEFAULTS,
    id: createId(),
    series_id: event.series_id,
    original_date: '2027-01-04',
    contact_id: ana.id,
    start_at: event.start_at,
    told_start_at: event.start_at,
    note: 'Left knee',
  };

  beforeEach(() => {
    store = createTestStore({
      contacts: [ana],
      events: [event],
      attendances: [row],
    });
  });

  it('sends a notice when it is moved to an upcoming time', () => {
    expect(
      selectIsMoveAnnounced(
        store.getState(),
        { event, date: '2027-01-04' },
        'one',
        TEST_NOW,
      ),
    ).toBe(true);
  });

  it('keeps its note before the server has seen a move to another day', () => {
    const moved = {
      event: { ...event, ...schedule, repeat_rule: null },
      date: '2027-01-15',
    };

    expect(selectAttendance(store.getState(), moved, ana.id)?.note).toBe(
      'Left knee',
    );
  });
});
