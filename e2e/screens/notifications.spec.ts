import { expect, test } from '../support/fixtures';

test('accessibility: notifications', async ({ app, server, inspectScreen }) => {
  await app.signIn(await server.createAccount({ hasSampleData: true }));
  await expect(
    app.getButton(/^Notifications, \d+ unread/).last(),
  ).toBeVisible();
  await inspectScreen('notifications-bell');

  await app.pressButton('Menu');
  await inspectScreen('notifications-drawer');

  await app.getButton('Notifications').first().click();
  await inspectScreen('notifications');

  await app.pressButton('Mark all as read');
  await expect(app.getText('Nothing unread')).toBeVisible();
});

test('accessibility: notification permissions', async ({
  app,
  page,
  server,
  inspectScreen,
}) => {
  await app.signIn(await server.createAccount(), '/notifications');
  await app.waitForSync();
  await page.evaluate(() => {
    localStorage.setItem('notificationPermission', 'denied');
    localStorage.setItem('deniesExactAlarms', 'true');
  });
  await app.restartApp();
  await expect(app.getText('No notifications yet')).toBeVisible();
  await inspectScreen('notifications-denied');

  await app.pressButton('Notifications are off');
  await app.pressButton('Back');
  await expect(app.getButton('Notifications may be late')).toBeVisible();
  await inspectScreen('notifications-inexact');
});
