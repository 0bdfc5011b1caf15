import { askAssistant } from './support/assistant';
import { holdAndMoveBlock } from './support/calendar';
import { expect, test } from './support/fixtures';

const DENTIST = {
  title: 'Dentist',
  start_at: '2027-01-09T10:30:00Z',
  end_at: '2027-01-09T11:30:00Z',
  time_zone: 'Europe/London',
};

test('a drag in the week moves an event to another day and time, with undo', async ({
  app,
  page,
  server,
}) => {
  const account = await server.createAccount();
  await account.createRecord('/events', DENTIST);
  const fetchStart = async () =>
    (await account.api.call('get', '/sync', {})).changes.events?.records[0]
      ?.start_at;
  await app.signIn(account, '/plan?period=week');
  await app.disableToastTimeout();

  await holdAndMoveBlock(app, 'Dentist', 50, 62);
  await expect(app.getText(/^Sun,? 10 Jan, 11:45 – 12:45$/)).toBeVisible();
  await page.mouse.up();
  await expect.poll(fetchStart).toBe('2027-01-10T11:45:00Z');

  await app.pressButton('Undo');
  await expect.poll(fetchStart).toBe(DENTIST.start_at);
});

test('a slot of the next week creates an event on that day', async ({
  app,
  server,
}) => {
  await app.signIn(await server.createAccount(), '/plan?period=week');

  await app.dragElement(
    app.getButton(/^Add an event at 11:00 on Friday/),
    -150,
    0,
  );
  await app.pressButton(/^Add an event at 11:00 on Tuesday,? 12 January/);
  await app.getField('Title').fill('Haircut');
  await app.pressButton('Save event');
  await app.pressButton(/^Tuesday,? 12 January, 1 item/);

  await expect(app.getButton('Haircut')).toContainText('11:00 – 12:00');
});

test('the assistant’s free time leaves out the events of a chosen calendar', async ({
  app,
  page,
  server,
}) => {
  await app.signIn(await server.createAccount(), '/settings/calendars');
  await app.pressButton('Choose calendars');
  await app.chooseOption('Family', 'switch');
  await page.goto('/assistant');

  await askAssistant(app, 'when am I free tomorrow');

  await expect(app.getButton(/^\d\d:\d\d – /)).toHaveText([
    /^08:00 – 10:00/,
    /^11:00 – 22:00/,
  ]);
});
