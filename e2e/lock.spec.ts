import type { Page } from '@playwright/test';
import {
  enableLock,
  enterLatestCode,
  failUnlock,
  setSensorStatus,
} from './support/authentication';
import { expect, test } from './support/fixtures';
import type { ServerDriver } from './support/ServerDriver';

function setVisibility(page: Page, visibility: DocumentVisibilityState) {
  return page.evaluate(value => {
    Object.defineProperty(document, 'visibilityState', {
      value,
      configurable: true,
    });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibility);
}

async function resumeAfterTimeout(page: Page, server: ServerDriver) {
  await setVisibility(page, 'hidden');
  const leftAt = await page.evaluate(() => window.belfry.platform.clock.now());
  await server.advanceTime(5);
  await page.waitForFunction(
    deadline => window.belfry.platform.clock.now() >= deadline,
    leftAt + 301_000,
  );
  await setVisibility(page, 'visible');
}

async function expectOnlyLockScreen(page: Page) {
  await expect
    .poll(async () => (await page.locator('body').ariaSnapshot()).split('\n'))
    .toEqual([
      '- heading "Belfry is locked" [level=1]',
      '- text: Your reminders still go out.',
      '- button "Unlock with Face ID"',
      '- button "Use a code instead"',
    ]);
}

test.beforeEach(async ({ app, server }) => {
  await app.signIn(await server.createAccount(), '/settings');
  await enableLock(app);
});

test('acceptance 11: three failures after a relaunch lead to the one-time code', async ({
  app,
  server,
}) => {
  await app.restartApp();

  await failUnlock(app, 3);

  await expect(app.getText('Unlock with a code')).toBeVisible();
  await expect(app.getButton(/Face ID/)).toBeHidden();
  await app.pressButton('Text me a code');
  await enterLatestCode(app, server);
  await expect(app.getButton('Appearance')).toBeVisible();
});

test('failures count across relaunches', async ({ app }) => {
  await app.restartApp();
  await failUnlock(app, 2);
  await expect(app.getText('Not recognised. 1 try left.')).toBeVisible();
  await app.restartApp();
  await failUnlock(app, 1);
  await expect(app.getText('Unlock with a code')).toBeVisible();

  await app.restartApp();

  await expect(app.getText('Unlock with a code')).toBeVisible();
});

test('a removed enrolment leads to the one-time code', async ({ app }) => {
  await setSensorStatus(app, 'notEnrolled');

  await app.restartApp();

  await expect(app.getButton('E-mail me a code')).toBeVisible();
});

test('a link that launches the app renders nothing before the unlock', async ({
  app,
  page,
}) => {
  await page.goto('/settings/profile');
  await expect(app.getText('Belfry is locked')).toBeVisible();
  await expect(page.locator('#root')).not.toContainText('profile');

  await app.pressButton('Matching face');

  await expect(app.getField('Your name')).toHaveValue('Maya');
});

test('a link that resumes the app opens after the unlock', async ({
  app,
  page,
  server,
}) => {
  await resumeAfterTimeout(page, server);
  await page.evaluate(() =>
    window.belfry.store.dispatch({
      type: 'pendingLink/linkReceived',
      payload: 'settings/appearance',
    }),
  );
  await expect(app.getText('Belfry is locked')).toBeVisible();
  await expect(page).toHaveURL('/settings');

  await app.pressButton('Matching face');

  await expect(page).toHaveURL('/settings/appearance');
});

test('the timeout hides an editor and its dialog, and keeps the draft', async ({
  app,
  page,
  server,
}) => {
  await app.pressButton('Maya');
  await app.getField('Your name').fill('Maya Lind');
  await app.pressButton('Close');
  await expect(app.getButton('Keep editing')).toBeVisible();

  await resumeAfterTimeout(page, server);

  await app.pressButton('Cancel');
  await expectOnlyLockScreen(page);
  await app.pressButton('Unlock with Face ID');
  await app.pressButton('Matching face');
  await app.pressButton('Keep editing');
  await expect(app.getField('Your name')).toHaveValue('Maya Lind');
});

test('the timeout hides a sheet and a toast', async ({ app, page, server }) => {
  await page.route('**/api/account/data', route => route.abort());
  await app.pressButton('Download my data');
  await expect(app.getText(/The download failed/)).toBeVisible();
  await app.pressButton('Base currency');

  await resumeAfterTimeout(page, server);

  await app.pressButton('Cancel');
  expect(await page.getByText('The download failed').count()).toBe(0);
  await expectOnlyLockScreen(page);
});
