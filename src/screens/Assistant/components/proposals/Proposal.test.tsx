// Cards that stay open while time passes or the records of `SAMPLE_ACCOUNT` change.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createId } from '@/domain/ids';
import { buildEqualSplit } from '@/domain/money/splits';
import { DAY_MS } from '@/domain/time';
import type { AssistantReply } from '@/redux/assistant/assistant';
import { buildExpense, expenseSelectors } from '@/redux/money/expenses';
import type { Schemas } from '@/services/api/types';
import { buildChangeCard, receiveReply } from '@/testing/assistant';
import { finishTransitions, launchApp } from '@/testing/launchApp';
import { buildExpenseCreate } from '@/testing/money';
import { buildOccurrence, buildReminder } from '@/testing/records';
import { SAMPLE_ACCOUNT } from '@/testing/sampleAccount';
import { TEST_NOW } from '@/testing/store';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-linear-gradient', () => ({ LinearGradient: 'LinearGradient' }));

const YESTERDAY = TEST_NOW - DAY_MS;
const [sharedSpace] = SAMPLE_ACCOUNT.spaces;
const [, ownMember, otherMember] = SAMPLE_ACCOUNT.space_members;
let app: Awaited<ReturnType<typeof launchApp>>;

beforeEach(async () => {
  jest.useFakeTimers();
  app = await launchApp();
  await app.openLink('assistant');
});

afterEach(finishTransitions);

const showReply = (fields: Partial<AssistantReply>, requestedAt?: number) =>
  act(async () => receiveReply(app.store, fields, requestedAt));

describe('an open expense card', () => {
  const card: Schemas['ExpenseCard'] = {
    kind: 'expense',
    id: createId(),
    space_id: sharedSpace.id,
    amount: 6000,
    currency: 'EUR',
    date: '2027-01-08',
    note: 'Pizza',
    category_id: null,
    ai_category_confidence: null,
    ...buildEqualSplit(6000, ownMember.id, [ownMember.id, otherMember.id]),
  };

  test('cannot be confirmed after a participant has left', async () => {
    await showReply({ cards: [card] });

    await app.receiveRecords({
      space_members: [{ ...otherMember, is_active: false }],
    });

    expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
  });

  test('cannot be confirmed after a participant was merged', async () => {
    const split = buildEqualSplit(6000, ownMember.id, [
      ownMember.id,
      createId(),
    ]);

    await showReply({ cards: [{ ...card, ...split }] });

    expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
  });

  test('is saved without a category that has been deleted', async () => {
    await showReply({ cards: [{ ...card, category_id: createId() }] });

    await fireEvent.press(screen.getByRole('button', { name: 'Confirm' }));

    expect(
      expenseSelectors.selectById(app.store.getState(), card.id),
    ).toMatchObject({ category_id: null });
  });
});

describe('an open alert card', () => {
  const card: Schemas['TeamAlertCard'] = {
    kind: 'team_alert',
    id: createId(),
    team_id: SAMPLE_ACCOUNT.teams[0].id,
    message: 'We start tomorrow.',
    channels: ['sms'],
    send_at: null,
    is_urgent: false,
    is_ai_drafted: true,
    prompt: 'we start tomorrow',
    tone: 'friendly',
  };

  test('can be confirmed on the day of its request', async () => {
    await showReply({ cards: [card] });

    expect(screen.getByRole('button', { name: 'Confirm' })).toBeEnabled();
  });

  test('cannot be confirmed after its time has passed', async () => {
    await showReply({ cards: [{ ...card, send_at: '2027-01-07T10:00:00Z' }] });

    expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
  });

  test('cannot be confirmed on a later day, even after an amendment', async () => {
    await showReply({ cards: [card] }, YESTERDAY);

    await showReply({ cards: [{ ...card, is_urgent: true }] });

    expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
  });
});

describe('a repayment of the whole debt', () => {
  const card: Schemas['RepaymentCard'] = {
    kind: 'repayment',
    id: createId(),
    space_id: sharedSpace.id,
    from_member_id: otherMember.id,
    to_member_id: ownMember.id,
    is_payer_stated: true,
    amount: null,
    date: '2027-01-07',
  };

  test('keeps its amount after a later expense', async () => {
    const body = buildExpenseCreate(6000, {
      space_id: sharedSpace.id,
      ...buildEqualSplit(6000, ownMember.id, [ownMember.id, otherMember.id]),
    });
    await showReply({ cards: [card] });

    await app.receiveRecords({ expenses: [buildExpense(body, TEST_NOW)] });

    expect(screen.getByText(/paid you €20\.00$/)).toBeVisible();
  });

  test('does not take its amount from the debt of a later day', async () => {
    await showReply({ cards: [card] }, YESTERDAY);

    expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
  });
});

describe('a completion that was already done yesterday', () => {
  const card = buildChangeCard({
    action: 'complete',
    target_kind: 'habit',
    target_id: SAMPLE_ACCOUNT.habits[0].id,
  });

  test('does not offer the habit’s check-in of today', async () => {
    await showReply({ cards: [card] }, YESTERDAY);

    expect(screen.getByText(/already done for Thu 7 Jan/)).toBeVisible();
  });

  test('does not offer the reminder’s occurrence of today', async () => {
    const reminder = buildReminder({
      due_at: '2027-01-07T09:00:00Z',
      next_due_at: '2027-01-08T09:00:00Z',
      repeat_rule: 'FREQ=DAILY',
    });
    await app.receiveRecords({
      reminders: [reminder],
      occurrences: [
        { ...buildOccurrence(reminder, YESTERDAY), status: 'acknowledged' },
      ],
    });

    await showReply(
      { cards: [{ ...card, target_kind: 'reminder', target_id: reminder.id }] },
      YESTERDAY,
    );

    expect(screen.getByText(/already done for Thu 7 Jan/)).toBeVisible();
  });
});
