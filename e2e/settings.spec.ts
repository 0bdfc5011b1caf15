import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import {
  enterLatestCode,
  requestSignInCode,
  setSensorStatus,
} from './support/authentication';
import { expect, test } from './support/fixtures';
import { createInvitation } from './support/invitations';
import type { Account, ServerDriver } from './support/ServerDriver';
import { createFlat } from './support/spaces';

let account: Account;

async function fetchUser() {
  const { changes } = await account.api.call('get', '/sync', {});
  return changes.users?.records[0];
}

async function deleteAccountByApi(server: ServerDriver) {
  const address = account.user.email!;
  await account.api.call('post', '/auth/request', { body: { address } });
  const code = (await server.waitForMessage({ address })).one_time_code!;
  await account.api.call('post', '/account/deletion', {
    body: { address, code },
  });
}

function readStorage(page: Page) {
  return page.evaluate(async () =>
    JSON.stringify(await window.belfry.platform.storage.readEntries('')),
  );
}

test.beforeEach(async ({ app, server }) => {
  account = await server.createAccount();
  await app.signIn(account, '/settings');
  await app.waitForSync();
});

test('the drawer’s header leads to the profile editor', async ({ app }) => {
  await app.pressButton('Back');
  await app.pressButton(/menu/i);
  await app.pressButton('Your account');
  await app.pressButton('Maya');
  await app.getField('Your name').fill('Maya Lind');
  await app.pressButton('Save profile');

  await expect.poll(fetchUser).toMatchObject({ name: 'Maya Lind' });
});

test('the time zone is saved', async ({ app }) => {
  await app.pressButton('Time zone');
  await app.getField('Search').fill('tokyo');
  await app.chooseOption('Tokyo');
  await app.pressButton('Move them to Tokyo time');

  await expect.poll(fetchUser).toMatchObject({ time_zone: 'Asia/Tokyo' });
});

test('a time zone change warns of a reminder that it would drop today', async ({
  app,
  page,
}) => {
  await account.createRecord('/reminders', {
    title: 'Pills',
    due_at: '2027-01-08T12:00:00Z',
    time_zone: 'Europe/London',
    repeat_rule: 'FREQ=DAILY',
    channels: ['sms'],
  });

  await app.pressButton('Time zone');
  await app.getField('Search').fill('tokyo');
  await app.chooseOption('Tokyo');

  await expect(
    page.getByText('Pills: The 12:00 one won’t be sent today.'),
  ).toBeVisible();
});

test('a new phone number replaces a lost one after a code to the e-mail address', async ({
  app,
  server,
}) => {
  await app.pressButton('Verified phone');
  await app.getField('Phone number').fill('07400 123456');
  await app.pressButton('Send me a code');
  await enterLatestCode(app, server);
  await app.pressButton('E-mail me a code');
  await enterLatestCode(app, server);

  await expect(app.getText('+44 7400 123456')).toBeVisible();
});

test('a default channel is tested and saved', async ({ app, server }) => {
  await app.pressButton('Default channels');
  await app.pressButton('Add WhatsApp');
  await app.pressButton('Send me a test');
  await app.page.getByRole('dialog').getByLabel('WhatsApp').click();
  await server.waitForMessage({
    channel: 'whatsapp',
    containing: 'Test reminder',
  });
  await app.pressButton('Back');
  await app.pressButton('Save channels');

  await expect
    .poll(fetchUser)
    .toMatchObject({ default_channels: ['push', 'whatsapp'] });
});

test('budgets open from Settings', async ({ app, page }) => {
  await app.pressButton('Budgets');

  await expect(page).toHaveURL('/budgets');
  await expect(app.getText('Groceries')).toBeVisible();
});

test('the appearance survives a relaunch', async ({ app, page }) => {
  await app.pressButton('Appearance');
  await app.selectTab('Dark');
  await app.chooseOption('Pink');
  await app.pressButton('Increase text size');

  await app.restartApp();

  await expect(page.getByRole('tab', { name: 'Dark' })).toHaveCSS(
    'background-color',
    'rgb(249, 168, 212)',
  );
  await expect(app.getText('Theme')).toHaveCSS('font-size', '22px');
});

test('the lock cannot be enabled without an enrolment', async ({
  app,
  page,
}) => {
  await setSensorStatus(app, 'notEnrolled');

  await app.restartApp();

  await expect(
    page.getByRole('switch', { name: 'First add a fingerprint or face' }),
  ).toBeDisabled();
});

test('a revoked device is refused', async ({ app, server }) => {
  const otherDevice = await server.createAccount();
  await app.pressButton('Signed-in devices');
  await app.pressButton('Sign out Browser preview');
  await app.pressButton('Sign it out');

  await expect(
    app.getText('You aren’t signed in anywhere else.'),
  ).toBeVisible();
  await expect(
    otherDevice.api.call('get', '/auth/sessions', {}),
  ).rejects.toMatchObject({ status: 401 });
});

test('a device that has signed itself out meanwhile leaves the list', async ({
  app,
  server,
}) => {
  const otherDevice = await server.createAccount();
  await app.pressButton('Signed-in devices');
  await app.pressButton('Sign out Browser preview');
  await otherDevice.api.call('delete', '/auth/session', {});

  await app.pressButton('Sign it out');

  await expect(
    app.getText('You aren’t signed in anywhere else.'),
  ).toBeVisible();
});

test('the data downloads as an archive', async ({ app, page }) => {
  const downloadEvent = page.waitForEvent('download');
  await app.pressButton('Download my data');
  const download = await downloadEvent;

  expect(download.suggestedFilename()).toBe('belfry-data-2027-01-08.zip');
  expect(await readFile(await download.path(), 'latin1')).toContain(
    'users.json',
  );
});

test('signing out warns about an unsynced change, then clears the phone', async ({
  app,
  page,
}) => {
  await app.goOffline();
  await app.pressButton('Maya');
  await app.getField('Your name').fill('Maya Lind');
  await app.pressButton('Save profile');

  await app.pressButton('Sign out');
  await expect(app.getText('1 change hasn’t synced')).toBeVisible();
  await app.pressButton('Sign out anyway');

  await expect(app.getField('E-mail or phone number')).toBeVisible();
  await expect.poll(() => readStorage(page)).not.toContain('Maya');
});

test('the address of a deleted account signs up again', async ({
  app,
  server,
}) => {
  await app.pressButton('Delete account');
  await app.pressButton('Continue to delete');
  await app.pressButton('E-mail me a code');
  await enterLatestCode(app, server);
  await app.pressButton('Delete my account for good');
  await expect(app.getText('Your account has been deleted.')).toBeVisible();

  await requestSignInCode(app, 'maya@example.com');
  await enterLatestCode(app, server);

  await expect(app.getField('Your name')).toBeEmpty();
});

test('a deletion on another device clears this phone', async ({
  app,
  page,
  server,
}) => {
  await expect.poll(() => readStorage(page)).toContain('Maya');

  await deleteAccountByApi(server);

  await expect(app.getField('E-mail or phone number')).toBeVisible();
  await expect.poll(() => readStorage(page)).not.toContain('Maya');
});

test('a debt to a deleted account stays, under “Former member”', async ({
  app,
  server,
}) => {
  const flat = await createFlat(account);
  await flat.createExpense('Dinner', 9000);
  const debtor = await server.createAccount({
    name: 'Jonas',
    email: 'jonas@example.com',
    phone: null,
  });
  await app.signIn(debtor, (await createInvitation(account, flat.id)).pathname);
  await app.chooseOption('I’m Jonas');
  await app.pressButton('Accept invitation');
  await expect(app.getButton('You owe Maya, €30.00')).toBeVisible();

  await deleteAccountByApi(server);

  await expect(app.getButton('You owe Former member, €30.00')).toBeVisible();
});
