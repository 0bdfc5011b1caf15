import { execSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { expect, test } from '@playwright/test';
import { Services } from '@/app/services';
import { expenseSelectors } from '@/redux/money/expenses';
import { noteSelectors } from '@/redux/notes/notes';
import { connectionChanged } from '@/redux/sync/connectionSlice';
import { selectUnsentMutations } from '@/redux/sync/writeQueue';
import { getMutationLabel } from '@/redux/sync/writes';
import { disableWebSockets } from '@/testing/disableWebSockets';
import { MemoryStorage } from '@/testing/MemoryStorage';
import { createTestPlatform } from '@/testing/platform';
import { createReleasedStorage } from '@/testing/released';
import { TEST_NOW } from '@/testing/store';
import { createApiCommand } from '../../dev/serverCommands';
import { ServerDriver, type Account } from '../support/ServerDriver';
import { runManageCommand, startServer, type Server } from '../support/stack';

const instanceName = `belfry_e2e_${randomBytes(4).toString('hex')}`;
let server: Server;

test.beforeAll(async () => {
  disableWebSockets();
  runReleasedCommand('restore');
  server = await startServer(instanceName, port => [createApiCommand(port)]);
});

test.afterAll(async () => {
  await server.stop();
  await runManageCommand(instanceName, 'drop');
});

test('the queue of version 0.1.0 has the same effect after the upgrade', async () => {
  const driver = new ServerDriver(server.apiUrl);
  // What the queue starts is then due after `check-messages` polls at `TEST_NOW`.
  await driver.setTime(new Date(TEST_NOW + 1000).toISOString());
  const account = await driver.createAccount({ email: 'maya@example.com' });

  const upgradedState = await syncDevice(account, createReleasedStorage());
  const serverState = await syncDevice(account, new MemoryStorage());

  expect(
    selectUnsentMutations(upgradedState).map(mutation => [
      getMutationLabel(mutation),
      mutation.errorCode,
    ]),
  ).toEqual([
    ['Internet', 'expense_conflict'],
    ['Fix the shelf', 'not_found'],
    ['Neighbour', 'invalid_phone'],
    ['Spare key', undefined],
  ]);
  expect(
    expenseSelectors
      .selectAll(serverState)
      .map(({ note, amount }) => `${note} ${amount}`)
      .sort(),
  ).toEqual([
    'Electricity 6420',
    'Groceries 6600',
    'Internet 3200',
    'Lamp 2400',
    'Seeds 1500',
    'Soap 900',
    'Taxi 1800',
  ]);
  expect(noteSelectors.selectAll(serverState)).toMatchObject([
    { body: 'Book the plumber\nReturn the drill\nCafé at 11 ☕\nBuy stamps' },
  ]);
  runReleasedCommand('check-messages');
});

function runReleasedCommand(command: 'restore' | 'check-messages'): void {
  execSync(`poetry -C server run python -m tests.released ${command}`, {
    env: { ...process.env, INSTANCE_NAME: instanceName },
    stdio: 'inherit',
  });
}

async function syncDevice(
  { api, token, user }: Account,
  storage: MemoryStorage,
) {
  const { accountSync, ready, store } = new Services(
    createTestPlatform({
      apiUrl: api.baseUrl,
      credentialStore: {
        readCredentials: async () => ({ userId: user.id, token }),
      },
      storage,
    }),
  );
  await ready;
  store.dispatch(connectionChanged({ isOnline: true }));
  await accountSync.syncNow();
  const state = store.getState();
  await accountSync.stop({ deletesCache: true });
  return state;
}
