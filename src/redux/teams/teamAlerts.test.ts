import { createId } from '@/domain/ids';
import { toIsoInstant } from '@/domain/time';
import { createTestStore, TEST_NOW, listQueuedWrites } from '@/testing/store';
import { createTeamAlert } from './teamAlerts';

test.each([
  ['an alert is queued with the current time', false, toIsoInstant(TEST_NOW)],
  ['a draft is queued without a time', true, null],
])('%s', (_description, isDraft, expectedSendAt) => {
  const store = createTestStore();

  store.dispatch(
    createTeamAlert({
      id: createId(),
      team_id: createId(),
      message: 'Pitch 2',
      channels: ['sms'],
      is_draft: isDraft,
    }),
  );

  expect(listQueuedWrites(store)[0]?.request.body).toMatchObject({
    send_at: expectedSendAt,
  });
});
