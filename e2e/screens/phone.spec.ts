import { ADDRESS_BOOK_ACCESS_KEY } from '../../dev/platform/addressBook';
import { expect, test } from '../support/fixtures';

test('accessibility: will my reminders ring', async ({
  app,
  page,
  server,
  inspectScreen,
}) => {
  const account = await server.createAccount();
  await page.addInitScript(() => {
    localStorage.setItem('notificationPermission', 'denied');
    localStorage.setItem('deniesExactAlarms', 'true');
    localStorage.setItem('optimizesBattery', 'true');
  });
  await app.signIn(account, '/settings');
  await app.pressButton('Will my reminders ring?');
  await expect(app.getText('Not on this phone')).toBeVisible();
  await inspectScreen('ringing-problems');

  for (const title of [
    'Notifications',
    'Exact alarms',
    'Battery optimisation',
  ]) {
    await app.pressButton(title);
  }
  await page.locator('#background-job').dispatchEvent('click');
  await expect(app.getText(/^Last run: Today/)).toBeVisible();
  await expect(app.getText('Yes, this phone is ready')).toBeVisible();
  await inspectScreen('ringing-ready');

  await app.pressButton('Ring a test reminder');
  await app.waitForSync();
  await server.advanceTime(1);
  await expect(page.locator('#notifications')).toContainText('Test reminder');
});

test('accessibility: phone contacts', async ({
  app,
  page,
  server,
  inspectScreen,
}) => {
  await page.addInitScript(
    key => localStorage.setItem(key, 'denied'),
    ADDRESS_BOOK_ACCESS_KEY,
  );
  const account = await server.createAccount();
  await account.createRecord('/contacts', {
    name: 'Dad',
    phone: '+447400123456',
    time_zone: 'Europe/London',
  });
  await app.signIn(account, '/contacts');
  await app.pressButton('From phone contacts');
  await expect(app.getText('Belfry can’t see your contacts')).toBeVisible();
  await inspectScreen('phone-contacts-denied');

  await app.pressButton('Open Settings');
  await app.pressButton('From phone contacts');
  await app.chooseOption('Amara Okafor', 'checkbox');
  await app.chooseOption('Ben Whitlock', 'checkbox');
  await inspectScreen('phone-contacts');

  await app.pressButton('Add 2 people');
  await expect(app.getText('2 contacts added')).toBeVisible();
});
