// The sentences of answers, for the records of `SAMPLE_ACCOUNT`.
import { act, screen } from '@testing-library/react-native';
import { createId } from '@/domain/ids';
import type { AssistantQuery } from '@/redux/assistant/assistant';
import { payBill, type BillPayment } from '@/redux/bills/billPayments';
import { buildAgendaQuery, receiveReply } from '@/testing/assistant';
import { finishTransitions, launchApp } from '@/testing/launchApp';
import { buildSpace } from '@/testing/money';
import { buildEvent, buildHabit, buildTask } from '@/testing/planRecords';
import { SAMPLE_ACCOUNT } from '@/testing/sampleAccount';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-linear-gradient', () => ({ LinearGradient: 'LinearGradient' }));

const JANUARY = { first_day: '2027-01-01', last_day: '2027-01-31' };
const [sharedSpace, personalSpace] = SAMPLE_ACCOUNT.spaces;
const [contact] = SAMPLE_ACCOUNT.contacts;
const [team] = SAMPLE_ACCOUNT.teams;
let app: Awaited<ReturnType<typeof launchApp>>;

beforeEach(async () => {
  jest.useFakeTimers();
  app = await launchApp();
  await app.openLink('assistant');
});

afterEach(finishTransitions);

const showAnswer = (query: AssistantQuery) =>
  act(async () => receiveReply(app.store, { queries: [query] }));

/** A null `payment` skips the due date. */
async function payRent(payment: BillPayment | null) {
  const [bill] = SAMPLE_ACCOUNT.bills;
  await act(async () => {
    app.store.dispatch(
      payBill({ bill, dueDate: bill.first_due_date }, payment),
    );
  });
}

test('a missing budget is reported for the queried space only', async () => {
  await showAnswer({
    kind: 'budget',
    period: JANUARY,
    space_id: sharedSpace.id,
    category_names: [],
  });

  expect(screen.getByText(/haven’t set a budget in Flat 4B/)).toBeVisible();
});

test('an answer about one budget names its category', async () => {
  const [{ name }] = SAMPLE_ACCOUNT.categories;

  await showAnswer({
    kind: 'budget',
    period: JANUARY,
    space_id: personalSpace.id,
    category_names: [name],
  });

  expect(
    screen.getByText(`within budget on ${name}`, { exact: false }),
  ).toBeVisible();
});

test('a total of shared spaces says that it counts only the shares', async () => {
  const trip = buildSpace({ id: createId(), kind: 'shared', name: 'Lisbon' });
  const filter = { category_names: [], note_texts: [] };
  await app.receiveRecords({ spaces: [trip] });

  await showAnswer({
    kind: 'spending',
    period: JANUARY,
    space_ids: [sharedSpace.id, trip.id],
    included: filter,
    excluded: filter,
  });

  expect(
    screen.getByText(/only your share of Flat 4B and Lisbon/),
  ).toBeVisible();
});

test('the habits of today are counted as on Home', async () => {
  await app.receiveRecords({ habits: [buildHabit({ weekdays: [0] })] });

  await showAnswer(buildAgendaQuery({ item_kind: 'habit' }));

  expect(screen.getByText(/0 of 1 habit due today/)).toBeVisible();
});

test('attendance is given for an event that is in progress', async () => {
  await app.receiveRecords({
    events: [
      buildEvent({
        title: 'Concert',
        team_id: team.id,
        start_at: '2027-01-08T08:00:00Z',
        end_at: '2027-01-08T12:00:00Z',
      }),
    ],
  });

  await showAnswer({
    kind: 'attendance',
    period: null,
    hours: null,
    attendee_ids: [team.id],
    search_text: null,
  });

  expect(screen.getByText(/^Concert .* 0 going/)).toBeVisible();
});

test('an answer about a period before the stored history says so', async () => {
  const period = { first_day: '2026-08-01', last_day: '2026-08-31' };

  await showAnswer({
    kind: 'person',
    contact_id: contact.id,
    period,
    hours: null,
    search_text: null,
  });

  expect(screen.getByText(/more than 90 days ago/)).toBeVisible();
});

test('an answer about a client says that it omits appointment messages', async () => {
  await showAnswer({
    kind: 'person',
    contact_id: contact.id,
    period: JANUARY,
    hours: null,
    search_text: null,
  });

  expect(screen.getByText(/^Not counted: team or appointment/)).toBeVisible();
});

test('a count without a period says that it omits later dates', async () => {
  await showAnswer(buildAgendaQuery({ item_kind: 'bill' }));

  expect(screen.getByText(/^Not counted: later dates/)).toBeVisible();
});

test('a count of future tasks says that it omits their repeats', async () => {
  await app.receiveRecords({
    tasks: [buildTask({ due_date: '2027-01-08', repeat_rule: 'FREQ=DAILY' })],
  });

  await showAnswer(buildAgendaQuery({ item_kind: 'task', period: JANUARY }));

  expect(screen.getByText(/other dates of repeating tasks\.$/)).toBeVisible();
});

test('a search for a bill reports that it is overdue', async () => {
  await showAnswer(buildAgendaQuery({ search_text: 'rent' }));

  expect(screen.getByText('1 bill is overdue')).toBeVisible();
});

test('a search for a bill says that it is unpaid', async () => {
  await showAnswer(buildAgendaQuery({ search_text: 'rent' }));

  expect(
    screen.getByText(/^Rent due [^.]+ is not marked paid\.$/),
  ).toBeVisible();
});

test('a search for a bill says when it was paid', async () => {
  const payment = {
    space: personalSpace,
    amount: 90_000,
    rate: '1',
    date: '2027-01-07',
  };
  await payRent(payment);

  await showAnswer(buildAgendaQuery({ search_text: 'rent' }));

  expect(screen.getByText(/is recorded as paid yesterday\./)).toBeVisible();
});

test('a skipped bill is not reported as a payment', async () => {
  await payRent(null);

  await showAnswer(buildAgendaQuery({ search_text: 'rent' }));

  expect(screen.getByText(/paid or skipped, with no expense\./)).toBeVisible();
});

test('an attendance answer says that it omits answers to alerts', async () => {
  const [alert] = SAMPLE_ACCOUNT.team_alerts;
  await app.receiveRecords({ team_alerts: [{ ...alert, is_draft: false }] });

  await showAnswer({
    kind: 'attendance',
    period: null,
    hours: null,
    attendee_ids: [team.id],
    search_text: null,
  });

  expect(
    screen.getByText(/^Not counted: answers to team alerts/),
  ).toBeVisible();
});

test('a habit is reported with its number of days in a period', async () => {
  await showAnswer(buildAgendaQuery({ item_kind: 'habit', period: JANUARY }));

  expect(
    screen.getByText(/on 1 day in January\. The last was yesterday/),
  ).toBeVisible();
});

test('an attendance answer denies only appointments and team events', async () => {
  await showAnswer({
    kind: 'attendance',
    period: JANUARY,
    hours: null,
    attendee_ids: [team.id],
    search_text: null,
  });

  expect(screen.getByText(/no appointment or team event/)).toBeVisible();
});

test('an answer does not name omissions that the account lacks', async () => {
  await showAnswer(buildAgendaQuery({ item_kind: 'task', period: JANUARY }));

  expect(screen.queryByText(/^Not counted/)).toBeNull();
});

test('a search finds a done task that has no date', async () => {
  await app.receiveRecords({
    tasks: [
      buildTask({ title: 'Renew passport', done_at: '2027-01-07T10:00:00Z' }),
    ],
  });

  await showAnswer(
    buildAgendaQuery({
      search_text: 'passport',
      position: 'previous',
      period: JANUARY,
    }),
  );

  expect(
    screen.getByText('You marked Renew passport done yesterday.'),
  ).toBeVisible();
});
