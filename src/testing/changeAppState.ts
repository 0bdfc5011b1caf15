import { AppState, type AppStateStatus } from 'react-native';

/** Calls the listeners added since the mocks were last cleared. It needs Jest's fake timers. */
export async function changeAppState(status: AppStateStatus): Promise<void> {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  calls.forEach(([, listener]) => listener(status));
  await jest.advanceTimersByTimeAsync(0);
}
