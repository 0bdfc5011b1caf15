import { randomBytes } from 'node:crypto';
import { test as base } from '@playwright/test';
import { TEST_NOW } from '@/testing/store';
import { createApiCommand } from '../../dev/serverCommands';
import { ServerDriver } from '../support/ServerDriver';
import { runManageCommand, startServer } from '../support/stack';

export { expect } from '@playwright/test';

/** Provides an API process without accounts, on a database of its own. */
export const test = base.extend<{ server: ServerDriver }, { apiUrl: string }>({
  apiUrl: [
    async ({}, use) => {
      const instanceName = `belfry_e2e_${randomBytes(4).toString('hex')}`;
      await runManageCommand(instanceName, 'prepare');
      const server = await startServer(instanceName, port => [
        createApiCommand(port),
      ]);
      await use(server.apiUrl);
      await server.stop();
      await runManageCommand(instanceName, 'drop');
    },
    { scope: 'worker' },
  ],
  server: async ({ apiUrl }, use) => {
    const server = new ServerDriver(apiUrl);
    await server.deleteAllAccounts();
    await server.setTime(new Date(TEST_NOW).toISOString());
    await use(server);
  },
});
