import type { Occurrence, Schemas } from '@/services/api/types';
import {
  buildContact,
  buildOccurrence,
  buildReminder,
} from '@/testing/records';
import { TEST_NOW } from '@/testing/store';
import { type Delivery } from '../reminders/occurrences';
import { HOUR_MS, toIsoInstant } from '../time';
import { chooseDefaultChannels } from './reachability';
import { listRecipientProgress } from './recipientProgress';
import {
  canResendAlert,
  getAlertStatus,
  summarizeRecipients,
  type TeamAlert,
} from './teams';

const ALERT: TeamAlert = {
  id: 'alert',
  team_id: 'team',
  message: 'Pitch 2',
  channels: ['sms'],
  escalation_minutes: 10,
  is_urgent: false,
  send_at: toIsoInstant(TEST_NOW),
  is_draft: false,
  is_ai_drafted: false,
};
const SENT_ATTEMPT: Schemas['AttemptRecord'] = {
  id: 'attempt',
  channel: 'sms',
  attempted_at: toIsoInstant(TEST_NOW),
  result: 'queued',
  skip_reason: null,
  failure_reason: null,
};
const CONFIRMED: Partial<Delivery> = { status: 'acknowledged' };
const UNANSWERED: Partial<Delivery> = {
  status: 'exhausted',
  attempts: [SENT_ATTEMPT],
};
const SKIPPED: Partial<Delivery> = {
  status: 'exhausted',
  attempts: [{ ...SENT_ATTEMPT, result: 'skipped', skip_reason: 'opted_out' }],
};

/** Each delivery's contact id is its index. */
function buildContactOccurrence(
  ...deliveries: Partial<Delivery>[]
): Occurrence {
  const reminder = buildReminder({
    includes_owner: false,
    recipient_ids: Object.keys(deliveries),
    channels: ['sms'],
  });
  const occurrence = buildOccurrence(reminder, TEST_NOW);
  return {
    ...occurrence,
    deliveries: occurrence.deliveries.map((delivery, index) => ({
      ...delivery,
      ...deliveries[index],
    })),
  };
}

function buildRecipients(...deliveries: Partial<Delivery>[]) {
  return listRecipientProgress(buildContactOccurrence(...deliveries));
}

describe('getAlertStatus', () => {
  test('is scheduled before the send time', () => {
    expect(getAlertStatus(ALERT, undefined, TEST_NOW - HOUR_MS)).toBe(
      'scheduled',
    );
  });

  test('is draft for a cancelled alert that keeps its time', () => {
    expect(
      getAlertStatus({ ...ALERT, is_draft: true }, undefined, TEST_NOW),
    ).toBe('draft');
  });

  test.each([
    ['sent', 'everyone got it', [CONFIRMED, UNANSWERED]],
    [
      'sending',
      'a skipped member has another channel',
      [CONFIRMED, { ...SKIPPED, status: 'active' as const }],
    ],
    ['partial', 'one member was skipped', [CONFIRMED, SKIPPED]],
    ['failed', 'every member was skipped', [SKIPPED, SKIPPED]],
  ])('is %s if %s', (expectedStatus, _description, deliveries) => {
    expect(
      getAlertStatus(
        ALERT,
        summarizeRecipients(buildRecipients(...deliveries)),
        TEST_NOW,
      ),
    ).toBe(expectedStatus);
  });
});

describe('listRecipientProgress', () => {
  test('lists the worst outcome first', () => {
    expect(
      buildRecipients(CONFIRMED, SKIPPED, UNANSWERED).map(
        ({ status }) => status,
      ),
    ).toEqual(['unreached', 'unanswered', 'confirmed']);
  });

  test('omits a removed member', () => {
    expect(buildRecipients({ status: 'cancelled' })).toEqual([]);
  });
});

describe('canResendAlert', () => {
  const member = buildContact({ id: '0' });

  test.each([
    [true, 'an unconfirmed member', UNANSWERED, [member]],
    [false, 'a confirmed member', CONFIRMED, [member]],
    [false, 'a former member', UNANSWERED, []],
    [
      false,
      'an opted-out member',
      SKIPPED,
      [{ ...member, is_phone_opted_out: true }],
    ],
  ])('is %s for %s', (expected, _description, delivery, members) => {
    expect(canResendAlert(ALERT, buildRecipients(delivery), members)).toBe(
      expected,
    );
  });
});

describe('chooseDefaultChannels', () => {
  const emailContact = buildContact({ phone: null, email: 'ana@example.com' });

  test('adds e-mail for a member without a phone number', () => {
    expect(
      chooseDefaultChannels(
        [buildContact(), emailContact],
        ['sms', 'whatsapp', 'email'],
      ),
    ).toEqual(['sms', 'email']);
  });

  test('uses WhatsApp if the server has no SMS gateway', () => {
    expect(
      chooseDefaultChannels([buildContact()], ['whatsapp', 'email']),
    ).toEqual(['whatsapp']);
  });
});
