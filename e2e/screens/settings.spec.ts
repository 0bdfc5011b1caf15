import {
  enableLock,
  enterLatestCode,
  failUnlock,
} from '../support/authentication';
import { expect, test } from '../support/fixtures';

test.beforeEach(async ({ app, server }) => {
  await app.signIn(await server.createAccount(), '/settings');
  await expect(app.getButton('Maya')).toBeVisible();
});

test('accessibility: settings', async ({ app, inspectScreen }) => {
  await inspectScreen('settings');
  await app.getButton('Sign out').scrollIntoViewIfNeeded();
  await inspectScreen('settings-end');

  await app.pressButton('Sign out');
  await inspectScreen('settings-sign-out');
  await app.pressButton('Stay signed in');

  await app.pressButton('Maya');
  await inspectScreen('settings-profile');
  await app.pressButton('Close');

  await app.pressButton('Verified phone');
  await inspectScreen('settings-change-phone');
  await app.pressButton('Back');

  await app.pressButton('Default channels');
  await app.pressButton('Add Text message');
  await app.pressButton('Add Phone call');
  await inspectScreen('settings-channels');
  await app.pressButton('Send me a test');
  await inspectScreen('settings-channel-test');
});

test('accessibility: appearance', async ({ app, inspectScreen }) => {
  await app.pressButton('Appearance');
  for (const accent of ['Green', 'Blue', 'Purple', 'Orange', 'Pink']) {
    await app.chooseOption(accent);
    await inspectScreen(`settings-appearance-${accent.toLowerCase()}`);
  }
});

test('accessibility: devices', async ({ app, page, server, inspectScreen }) => {
  await server.createAccount();
  await page.route('**/api/auth/sessions', route => route.abort(), {
    times: 1,
  });
  await app.pressButton('Signed-in devices');
  await expect(app.getButton('Try again')).toBeVisible();
  await inspectScreen('settings-devices-error');

  await app.pressButton('Try again');
  await expect(app.getText('Other devices')).toBeVisible();
  await inspectScreen('settings-devices');
});

test('accessibility: account deletion', async ({
  app,
  server,
  inspectScreen,
}) => {
  await app.pressButton('Delete account');
  await inspectScreen('settings-delete');

  await app.pressButton('Continue to delete');
  await app.pressButton('Text me a code');
  await enterLatestCode(app, server);
  await inspectScreen('settings-delete-code');
});

test('accessibility: lock', async ({ app, inspectScreen }) => {
  await enableLock(app);
  await app.restartApp();
  await failUnlock(app, 2);
  await inspectScreen('lock');

  await app.pressButton('Unlock with Face ID');
  await failUnlock(app, 1);
  await inspectScreen('lock-fallback');

  await app.pressButton('E-mail me a code');
  await expect(app.getField('6-digit code')).toBeVisible();
  await inspectScreen('lock-code');
});
