import { expect, test } from './support/fixtures';
import { openUrl } from './support/links';

const DUE_AT = '2027-01-08T09:30:00Z';

test('with notifications off, the text goes at once and the log says why', async ({
  app,
  page,
  server,
}) => {
  const account = await server.createAccount();
  const reminderId = await account.createRecord('/reminders', {
    title: 'Tablets',
    due_at: DUE_AT,
    time_zone: 'Europe/London',
    channels: ['push', 'sms'],
  });
  await page.addInitScript(() =>
    localStorage.setItem('notificationPermission', 'denied'),
  );
  await app.signIn(account, `/reminders/${reminderId}`);
  await app.waitForSync();

  await server.setTime(DUE_AT);

  await server.waitForMessage({ channel: 'sms', containing: 'Tablets' });
  await expect(app.getText(/Not shown on any phone/).first()).toBeVisible();
});

test('a team takes several phone contacts, and reuses the saved one', async ({
  app,
  server,
}) => {
  const account = await server.createAccount();
  const dadId = await account.createRecord('/contacts', {
    name: 'Dad',
    phone: '+447400123456',
    time_zone: 'Europe/London',
  });
  await app.signIn(account, '/teams');
  await app.pressButton('Create a team');
  await app.getField('Team name').fill('Squad');
  await app.pressButton('Add members');

  await app.pressButton('From phone contacts');
  await app.chooseOption('Amara Okafor', 'checkbox');
  await app.chooseOption('David Lind', 'checkbox');
  await app.pressButton('Add 2 people');
  await app.pressButton('Save team');

  await app.waitForSync();
  const { changes } = await account.api.call('get', '/sync', {});
  const amara = changes.contacts?.records.find(
    ({ name }) => name === 'Amara Okafor',
  );
  expect(changes.teams?.records[0]?.member_ids.sort()).toEqual(
    [amara?.id, dadId].sort(),
  );
});

test('a phone contact from a country with several time zones gets the chosen one', async ({
  app,
  server,
  inspectScreen,
}) => {
  await app.signIn(await server.createAccount(), '/contacts');
  await app.pressButton('From phone contacts');
  await app.getField('Search phone contacts').fill('Nina');
  await app.chooseOption('Nina Alvarez', 'checkbox');
  await app.pressButton('Add 1 person');
  await expect(app.getText('Where is Nina Alvarez?')).toBeVisible();
  await inspectScreen('contact-time-zone-question');

  await app.pressButton('Denver time');

  await app.pressButton('Nina Alvarez');
  await expect(app.getText(/Denver · 02:00 there/)).toBeVisible();
});

test('each quick action opens an empty editor', async ({
  app,
  page,
  server,
}) => {
  await app.signIn(await server.createAccount());
  await expect(app.getButton('Menu')).toBeVisible();

  for (const kind of ['reminder', 'task', 'expense']) {
    await openUrl(page, `belfry://new/${kind}`);
    await expect(
      page.getByRole('heading', { name: `New ${kind}` }),
    ).toBeVisible();
  }
  await openUrl(page, 'belfry://new/note');
  await expect(app.getField('Note title')).toHaveValue('');
});
