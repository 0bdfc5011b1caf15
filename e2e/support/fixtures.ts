import { test as base, expect, type Browser } from '@playwright/test';
import type { DevClock } from '../../dev/platform/clock';
import { AppDriver } from './AppDriver';
import { expectNoAccessibilityViolations, saveScreenshots } from './inspection';
import { ServerDriver } from './ServerDriver';
import type { Stack } from './stack';

/** A Friday morning in London. */
const START_TIME = '2027-01-08T09:00:00Z';

interface Fixtures {
  /** Each test starts with no accounts, at `START_TIME`. */
  server: ServerDriver;
  app: AppDriver;
  /** Runs axe in `npm run test:e2e`, and saves images in `npm run screenshots`. */
  inspectScreen(name: string): Promise<void>;
}

interface WorkerFixtures {
  stack: Omit<Stack, 'stop'>;
}

/** Without this, an app would act on the previous time until its next poll of the server's clock. */
async function updateAppClocks(browser: Browser): Promise<void> {
  const pages = browser.contexts().flatMap(context => context.pages());
  await Promise.allSettled(
    pages.map(page =>
      page.evaluate(() =>
        (window.belfry?.platform.clock as DevClock | undefined)?.updateOffset(),
      ),
    ),
  );
}

export const test = base.extend<Fixtures, WorkerFixtures>({
  stack: [
    ({}, use, { parallelIndex }) =>
      use(JSON.parse(process.env.WORKER_STACKS!)[parallelIndex]),
    { scope: 'worker' },
  ],
  baseURL: ({ stack }, use) => use(stack.previewUrl),
  server: [
    async ({ browser, stack }, use) => {
      const server = new ServerDriver(stack.apiUrl, () =>
        updateAppClocks(browser),
      );
      await server.deleteAllAccounts();
      await server.setTime(START_TIME);
      await use(server);
    },
    { auto: true },
  ],
  app: async ({ page }, use) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', error => uncaughtErrors.push(error));
    await use(new AppDriver(page));
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    expect(uncaughtErrors).toEqual([]);
  },
  inspectScreen: ({ page }, use, { project }) =>
    use(name =>
      project.name === 'screenshots'
        ? saveScreenshots(page, name)
        : expectNoAccessibilityViolations(page, name),
    ),
});

export { expect };
