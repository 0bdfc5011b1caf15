import { CALENDAR_PERMISSION_KEY } from '../../dev/platform/phoneCalendars';
import { holdAndMoveBlock } from '../support/calendar';
import { test } from '../support/fixtures';

test('accessibility: the week and the phone’s calendars', async ({
  app,
  page,
  server,
  inspectScreen,
}) => {
  await app.signIn(
    await server.createAccount({ hasSampleData: true }),
    '/settings',
  );
  await app.pressButton('Calendars');
  await inspectScreen('phone-calendars-request');

  await app.pressButton('Choose calendars');
  await app.chooseOption('Work', 'switch');
  await app.chooseOption('Bin collections', 'switch');
  await inspectScreen('phone-calendars');

  await page.goto('/plan');
  await app.chooseOption('Week', 'checkbox');
  await inspectScreen('calendar-week');

  await holdAndMoveBlock(app, 'Dentist', -100, -30);
  await inspectScreen('calendar-week-drag');

  await page.mouse.up();
  await app.pressButton('Work shift');
  await inspectScreen('phone-event');

  await page.evaluate(
    key => localStorage.setItem(key, 'denied'),
    CALENDAR_PERMISSION_KEY,
  );
  await page.goto('/plan');
  await app.waitForSync();
  await inspectScreen('calendar-revoked');

  await app.pressButton('Can’t read your phone’s calendars');
  await inspectScreen('phone-calendars-denied');
});
