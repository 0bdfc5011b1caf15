import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '@/app/App';
import { linkReceived } from '@/redux/account/pendingLink';
import { updatePreferences } from '@/redux/account/preferences';
import { getServices } from '@/app/services';
import { ApiError } from '@/services/api/ApiError';
import { pageReceived } from '@/redux/cache/cacheSlice';
import { CacheStorage } from '@/redux/cache/CacheStorage';
import { disableWebSockets } from './disableWebSockets';
import { createTestPlatform } from './platform';
import { TEST_USER } from './records';
import { SAMPLE_ACCOUNT } from './sampleAccount';
import { buildSyncPage, createTestStore, type RecordsByEntity } from './store';

const TRANSITION_DURATION_MS = 500;

/** Renders the pending updates, and then the transitions that they start. It needs Jest's fake timers. */
export async function finishTransitions(): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(TRANSITION_DURATION_MS));
}

export async function pressControl(
  name: string | RegExp,
  role = 'button',
): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await finishTransitions();
}

/** Renders the app on an offline phone that has synced `SAMPLE_ACCOUNT`. */
export async function launchApp(
  overrides?: Parameters<typeof createTestPlatform>[0],
) {
  const platform = createTestPlatform({
    biometrics: {
      checkSensor: async () => ({ status: 'available', kind: 'faceId' }),
    },
    links: { addUrlListener: () => () => {}, openUrl: async () => {} },
    ...overrides,
  });
  disableWebSockets();
  await new CacheStorage(platform.storage, TEST_USER.id).saveCache(
    createTestStore(SAMPLE_ACCOUNT).getState().cache,
  );
  const { api, store } = getServices(platform);
  jest.spyOn(api, 'sendRequest').mockRejectedValue(new ApiError(null));
  await store.dispatch(updatePreferences({ hasSeenIntro: true }));
  render(<App platform={platform} />);
  await finishTransitions();

  async function openLink(path: string): Promise<void> {
    await act(async () => store.dispatch(linkReceived(path)));
    await finishTransitions();
  }

  async function receiveRecords(records: RecordsByEntity): Promise<void> {
    await act(async () => store.dispatch(pageReceived(buildSyncPage(records))));
  }
  return { api, store, openLink, receiveRecords };
}
