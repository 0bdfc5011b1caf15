import { createId } from '@/domain/ids';
import { toIsoInstant } from '@/domain/time';
import { SAMPLE_ACCOUNT } from '@/testing/sampleAccount';
import { createTestStore, TEST_NOW, listQueuedWrites } from '@/testing/store';
import { createTeamAlert, updateTeamAlert } from './teamAlerts';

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

describe('a scheduled alert', () => {
  const alert = {
    ...SAMPLE_ACCOUNT.team_alerts[0],
    is_draft: false,
    send_at: '2027-01-08T12:00:00Z',
  };

  test('gets a new message without reverting another device’s new time or cancellation', () => {
    const store = createTestStore({ team_alerts: [alert] });

    store.dispatch(
      updateTeamAlert(alert, { message: 'Pitch 3', is_draft: false }),
    );

    expect(listQueuedWrites(store)[0]?.request.body).toEqual({
      message: 'Pitch 3',
    });
  });

  test('is scheduled again when its queued cancellation is undone', () => {
    const store = createTestStore({ team_alerts: [alert] });
    store.dispatch(updateTeamAlert(alert, { is_draft: true }));

    store.dispatch(updateTeamAlert(alert, { is_draft: false }));

    expect(listQueuedWrites(store).at(-1)?.request.body).toMatchObject({
      is_draft: false,
    });
  });
});
