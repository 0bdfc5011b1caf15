import { listSendableMutations } from '@/redux/sync/dependencies';
import { TEST_USER } from '@/testing/records';
import { createTestStore, rejectFirstMutation } from '@/testing/store';
import { updateAccount } from './account';

test('a change of the profile corrects its rejected save', () => {
  const store = createTestStore({ users: [TEST_USER] });
  const profile = { name: 'Ana', time_zone: 'GMT+01:00' };
  store.dispatch(updateAccount(TEST_USER, profile));
  rejectFirstMutation(store);

  store.dispatch(
    updateAccount({ ...TEST_USER, ...profile }, { time_zone: 'Europe/Paris' }),
  );

  expect(listSendableMutations(store.getState().cache.mutations)).toMatchObject(
    [
      {
        writes: [
          { request: { body: { name: 'Ana', time_zone: 'Europe/Paris' } } },
        ],
      },
    ],
  );
});
