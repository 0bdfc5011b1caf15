import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { listSavedRecords } from './support/records';

/** Returns a function that reports the number of taps since its previous call. */
async function createTapCounter(page: Page): Promise<() => Promise<number>> {
  const taps = await page.evaluateHandle(() => {
    const events: Event[] = [];
    document.addEventListener('pointerdown', event => events.push(event), true);
    return events;
  });
  return () => taps.evaluate(events => events.splice(0).length);
}

test('from Home, a ten-day course of three daily doses takes at most 14 taps, and pausing everything at most 4', async ({
  app,
  page,
  server,
}) => {
  const account = await server.createAccount();
  const dadId = await account.createRecord('/contacts', {
    name: 'Dad',
    phone: '+447400123456',
    time_zone: 'Europe/London',
  });
  await app.signIn(account);
  await app.waitForSync();
  const countTaps = await createTapCounter(page);

  await app.selectTab('Reminders');
  await app.chooseOption('For Dad', 'checkbox');
  await app.pressButton('New reminder');
  await expect(app.getField('Title')).toBeFocused();
  await page.keyboard.type('Antibiotic');
  await app.pickDateOrTime('Time', '08:00');
  await app.pickDateOrTime('Add a time', '14:00');
  await app.pickDateOrTime('Add a time', '20:00');
  await app.pressButton('Repeat');
  await app.chooseOption('Every day');
  await app.chooseOption('After days', 'checkbox');
  await app.pressButton('Done');
  await app.pressButton('Save reminder');

  await expect(app.getButton('Antibiotic')).toContainText('Day 1 of 10');
  expect(await countTaps()).toBeLessThanOrEqual(14);

  await app.chooseOption('Everyone', 'checkbox');
  await app.selectTab('Home');
  await countTaps();
  await app.selectTab('Reminders');
  await app.chooseOption('For Dad', 'checkbox');
  await app.pressButton('Pause');
  await app.pressButton(/^Wed,? 13 Jan/);

  await expect(app.getButton('Antibiotic')).toContainText(/Until Wed,? 13 Jan/);
  expect(await countTaps()).toBeLessThanOrEqual(4);
  expect(await listSavedRecords(app, account, 'reminders')).toMatchObject([
    {
      recipient_ids: [dadId],
      includes_owner: false,
      due_at: '2027-01-09T08:00:00Z',
      repeat_rule: 'FREQ=DAILY;UNTIL=20270118',
      times_of_day: [{ time: '08:00' }, { time: '14:00' }, { time: '20:00' }],
    },
  ]);
  expect(await listSavedRecords(app, account, 'contacts')).toMatchObject([
    { paused_until: '2027-01-13T00:00:00Z' },
  ]);
});

test('a new account sets its first reminder for someone else', async ({
  app,
  server,
}) => {
  await app.signIn(await server.createAccount());

  await app.pressButton('Remind someone else');
  await app.pressButton('New contact');
  await app.getField('Name').fill('Dad');
  await app.getField('Phone number').fill('07400 123456');
  await app.pressButton('Save contact');
  await app.getField('Title').fill('Tablets');
  await app.pressButton('Save reminder');
  await app.selectTab('Reminders');

  await expect(app.getButton('Tablets')).toContainText('For Dad');
});
