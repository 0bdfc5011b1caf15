import type { Page } from '@playwright/test';
import type { MemoryNotificationCenter } from '@/testing/MemoryNotificationCenter';
import { expect, test } from './support/fixtures';
import { openUrl } from './support/links';
import type { Account } from './support/ServerDriver';

const DUE_AT = '2027-01-08T09:30:00Z';
const TITLE = 'Take <b>tablets</b>';

// The preview lists the system's notifications beside the app in a wide window.
test.use({ viewport: { width: 1000, height: 900 } });

let account: Account;
let reminderId: string;

const getSystemButton = (page: Page, name: string) =>
  page.getByLabel('System notifications').getByRole('button', { name });

const readCounts = (page: Page) =>
  page.evaluate(() => {
    const center = window.belfry.platform
      .notificationCenter as MemoryNotificationCenter;
    return {
      alertCount: center.alerts.length,
      triggerCount: [...center.triggers.values()].filter(
        trigger => trigger.notification.occurrence,
      ).length,
    };
  });

test.beforeEach(async ({ app, server }) => {
  account = await server.createAccount();
  reminderId = await account.createRecord('/reminders', {
    title: TITLE,
    due_at: DUE_AT,
    time_zone: 'Europe/London',
    channels: ['push', 'sms'],
    escalation_minutes: 30,
  });
  await app.signIn(account);
  await app.waitForSync();
});

test('a due reminder alerts once and is unread until it is opened', async ({
  app,
  page,
  server,
}) => {
  await server.setTime(DUE_AT);

  await app.pressButton('Notifications, 1 unread');
  await app.pressButton(TITLE);
  await expect(app.getButton('Mark done')).toBeVisible();
  await app.pressButton('Back');

  await expect(app.getText('Nothing unread')).toBeVisible();
  await expect
    .poll(() => readCounts(page))
    .toEqual({ alertCount: 1, triggerCount: 0 });
});

test('a tap opens the reminder', async ({ page, server }) => {
  await server.setTime(DUE_AT);

  await getSystemButton(page, TITLE).click();

  await expect(page.getByRole('heading', { name: TITLE })).toBeVisible();
});

test('Done is queued offline and reaches the server after a restart', async ({
  app,
  page,
  server,
}) => {
  await server.setTime(DUE_AT);
  await expect(getSystemButton(page, 'Done')).toBeVisible();
  await app.goOffline();

  await getSystemButton(page, 'Done').click();
  await app.restartApp();
  await app.goOnline();

  await expect
    .poll(() => account.listRecords('occurrences'))
    .toMatchObject([{ status: 'acknowledged' }]);
});

test('Snooze alerts a second time after ten minutes', async ({
  app,
  page,
  server,
}) => {
  await server.setTime(DUE_AT);
  await expect(app.getButton('Notifications, 1 unread').last()).toBeVisible();

  await getSystemButton(page, 'Snooze').click();
  await expect
    .poll(() => account.listRecords('occurrences'))
    .toMatchObject([{ status: 'scheduled' }]);
  await app.waitForSync();
  await server.advanceTime(10);

  await expect(app.getButton('Notifications, 1 unread').last()).toBeVisible();
  await expect
    .poll(() => readCounts(page))
    .toEqual({ alertCount: 2, triggerCount: 0 });
});

test('an acknowledgement on another device removes the notification', async ({
  page,
  server,
}) => {
  await server.setTime(DUE_AT);
  await expect(getSystemButton(page, TITLE)).toBeVisible();

  await account.api.call('post', '/reminders/{reminder_id}/acknowledge', {
    path: { reminder_id: reminderId },
    body: { local_date: '2027-01-08' },
  });

  await expect(getSystemButton(page, TITLE)).toBeHidden();
});

test('the server sends all of 100 reminders while the phone schedules 50', async ({
  app,
  page,
  server,
}) => {
  for (let index = 1; index < 100; index++) {
    await account.createRecord('/reminders', {
      title: `Reminder ${index}`,
      due_at: DUE_AT,
      time_zone: 'Europe/London',
      channels: ['push'],
    });
  }
  await expect.poll(() => readCounts(page)).toMatchObject({ triggerCount: 50 });

  await server.setTime(DUE_AT);

  await expect(app.getButton('Notifications, 100 unread').last()).toBeVisible();
  await expect
    .poll(() => readCounts(page))
    .toEqual({ alertCount: 100, triggerCount: 0 });
});

for (const { key, title } of [
  { key: 'notificationPermission', title: 'Notifications are off' },
  { key: 'deniesExactAlarms', title: 'Notifications may be late' },
]) {
  test(`"${title}" leads to the settings while the SMS is still sent`, async ({
    app,
    page,
    server,
  }) => {
    await page.evaluate(name => localStorage.setItem(name, 'denied'), key);
    await app.restartApp();
    await server.setTime(DUE_AT);
    await expect(app.getButton('Notifications, 1 unread').last()).toBeVisible();
    await server.advanceTime(30);
    await server.waitForMessage({ channel: 'sms', containing: TITLE });

    await app.pressButton(title);

    await expect(app.getButton(title)).toBeHidden();
  });
}

test('a link that arrives while signed out opens after sign-in', async ({
  app,
  page,
  server,
}) => {
  await account.api.call('delete', '/auth/session', {});
  await app.restartApp();
  await app.getField('E-mail or phone number').fill(account.user.email!);

  await openUrl(page, `belfry://reminders/${reminderId}`);
  await app.pressButton('Send me a code');
  const message = await server.waitForMessage({ channel: 'email' });
  await app.getField('6-digit code').fill(message.one_time_code!);
  await app.pressButton('Not now');

  await expect(page.getByRole('heading', { name: TITLE })).toBeVisible();
});

test('a link to a tab closes the screens above it', async ({ app, page }) => {
  await app.pressButton('Notifications');

  await openUrl(page, 'belfry://reminders');

  await expect(app.getButton('New reminder')).toBeVisible();
});

test('an unknown link is explained', async ({ app, page }) => {
  await expect(app.getButton('Menu')).toBeVisible();

  await openUrl(page, 'belfry://unknown/%E0%A4%A');

  await expect(app.getText('Belfry can’t open that link')).toBeVisible();
});
