import type { RecipientProgress } from '@/domain/teams/recipientProgress';
import { describeProgress } from './teams';

test.each([
  ['2027-01-08T18:05:00Z', /^Replied at 18:05$/],
  ['2027-01-09T17:05:00Z', /^Replied at 17:05 on Sat,? 9 Jan$/],
])(
  'a reply at %s to an alert of 8 January matches %s',
  (ended_at, expectedText) => {
    const recipient = {
      status: 'confirmed',
      delivery: {
        acknowledgement_method: 'reply',
        attempts: [{ attempted_at: '2027-01-08T18:00:00Z' }],
        ended_at,
      },
    } as RecipientProgress;

    expect(describeProgress(recipient)).toMatch(expectedText);
  },
);
