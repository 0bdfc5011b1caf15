import axios, {
  AxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import { Services } from '@/app/services';
import type { PlatformServices } from '@/platform';
import { createContact } from '@/redux/contacts/contacts';
import { disableWebSockets } from '@/testing/disableWebSockets';
import { createTestPlatform } from '@/testing/platform';
import { buildContact, TEST_USER } from '@/testing/records';
import { buildSyncPage, listQueuedWrites } from '@/testing/store';
import { signOut, startSession } from './session';

let platform: PlatformServices;
let services: Services;
let notifyConnectivity: (isOnline: boolean) => void;
let serverState: 'reachable' | 'unreachable' | 'unauthorized';
let revokedTokens: unknown[];

async function handleRequest(config: InternalAxiosRequestConfig) {
  if (serverState !== 'reachable') {
    const response = {
      status: 401,
      data: { code: 'unauthorized' },
    } as AxiosResponse;
    throw new AxiosError(
      serverState,
      undefined,
      config,
      undefined,
      serverState === 'unauthorized' ? response : undefined,
    );
  }
  if (config.url === '/auth/session') {
    revokedTokens.push(config.headers.Authorization);
  }
  return {
    data: buildSyncPage({ contacts: [buildContact({ name: 'Synced' })] }),
  } as AxiosResponse;
}

async function startProcess() {
  services = new Services(platform);
  await setServerState('reachable');
}

async function setServerState(state: typeof serverState) {
  serverState = state;
  notifyConnectivity(state !== 'unreachable');
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(async () => {
  jest.useFakeTimers();
  disableWebSockets();
  axios.defaults.adapter = handleRequest;
  revokedTokens = [];
  platform = createTestPlatform({
    network: {
      addConnectivityListener(listener) {
        notifyConnectivity = listener;
      },
    },
  });
  await startProcess();
});

describe('after a remote sign-out', () => {
  beforeEach(async () => {
    await setServerState('unreachable');
    services.store.dispatch(createContact(buildContact({ name: 'Queued' })));
    await setServerState('unauthorized');
  });

  test('the records are deleted from the storage', async () => {
    expect(
      JSON.stringify(await platform.storage.readEntries('')),
    ).not.toContain('Synced');
  });

  test('the next start knows the reason', async () => {
    platform.credentialStore.readCredentials = async () => null;

    await startProcess();

    expect(services.store.getState().preferences.signOutReason).toBe(
      'sessionEnded',
    );
  });

  test('the next sign-in has the queue', async () => {
    await setServerState('unreachable');

    await services.store.dispatch(
      startSession({ userId: TEST_USER.id, token: 'new' }),
    );

    expect(listQueuedWrites(services.store)).toMatchObject([
      { label: 'Queued' },
    ]);
  });
});

describe('after an offline sign-out', () => {
  beforeEach(async () => {
    await setServerState('unreachable');
    await services.store.dispatch(signOut());
  });

  test('the session is revoked once on reconnection', async () => {
    await setServerState('reachable');
    await setServerState('reachable');

    expect(revokedTokens).toEqual(['Bearer token']);
  });

  test('the session is revoked at the next start', async () => {
    await startProcess();

    expect(revokedTokens).toEqual(['Bearer token']);
  });
});
