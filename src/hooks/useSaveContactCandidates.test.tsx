import { renderHook } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { Provider } from 'react-redux';
import type { ChosenCandidate } from '@/forms/contactCandidates';
import { listSendableMutations } from '@/redux/sync/dependencies';
import { getMutationLabel } from '@/redux/sync/writes';
import { createTestStore, rejectFirstMutation } from '@/testing/store';
import { useSaveContactCandidates } from './useSaveContactCandidates';

function buildCandidate(name: string, email: string): ChosenCandidate {
  return {
    name,
    email,
    address: email,
    phone: null,
    timeZone: 'Europe/London',
  };
}

test('a rejected contact does not block those that were chosen with it', () => {
  const store = createTestStore();
  const { result } = renderHook(() => useSaveContactCandidates(), {
    wrapper: ({ children }: PropsWithChildren) => (
      <Provider store={store}>{children}</Provider>
    ),
  });
  result.current([
    buildCandidate('Ben', 'ben@office.local'),
    buildCandidate('Chloé', 'chloe@example.com'),
  ]);

  rejectFirstMutation(store);

  const mutations = listSendableMutations(store.getState().cache.mutations);
  expect(mutations.map(getMutationLabel)).toEqual(['Chloé']);
});
