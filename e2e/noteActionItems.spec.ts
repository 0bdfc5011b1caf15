import { expect, test } from './support/fixtures';
import { createNote } from './support/notes';

test('a chip counts its date from the day of writing', async ({
  app,
  server,
}) => {
  await app.signIn(await server.createAccount(), '/notes');
  await app.goOffline();
  await app.pressButton('New note');
  await app.getField('Note text').pressSequentially('call plumber in 4 days');
  await app.pressButton('Back');
  await server.advanceTime(3 * 24 * 60);
  await app.goOnline();
  await app.waitForSync();

  await app.pressButton('call plumber in 4 days');

  await expect(app.getButton('Call plumber · Tomorrow')).toBeVisible();
});

test('action items stay converted and dismissed', async ({ app, server }) => {
  const account = await server.createAccount();
  const noteId = await createNote(account, {
    body: 'call plumber Friday\nbook the train',
  });
  await app.signIn(account, `/notes/${noteId}`);
  await app.pressButton(/^Call plumber/);
  await app.pressButton('Save reminder');
  await app.pressButton('Dismiss Book the train');

  await app.restartApp();

  await expect(app.getButton(/^Call plumber · Set for Fri/)).toBeVisible();
  await expect(app.getButton('Book the train')).toBeHidden();
});

test('a changed date offers to move the reminder', async ({ app, server }) => {
  const account = await server.createAccount();
  await createNote(account, { title: 'Flat', body: 'call plumber Friday' });
  await app.signIn(account, '/notes');
  await app.pressButton('Flat');
  await app.pressButton(/^Call plumber/);
  await app.pressButton('Save reminder');
  await app.getField('Note text').fill('call plumber Monday');

  await app.pressButton(/^Move to Mon/);
  await app.pressButton('Save reminder');

  await expect(app.getButton(/^Call plumber · Set for Mon/)).toBeVisible();
  await app.waitForSync();
  await app.pressButton('Back');
  await expect(app.getButton(/^Flat.*reminder Mon,? 11 Jan/)).toBeVisible();
});

test('a moved reminder stays with its sentence', async ({ app, server }) => {
  const account = await server.createAccount();
  const noteId = await createNote(account, { body: 'call plumber Friday' });
  await app.signIn(account, `/notes/${noteId}`);
  await app.pressButton(/^Call plumber/);
  await app.pressButton('Save reminder');
  await app.getField('Note text').fill('call plumber Monday');
  await app.pressButton(/^Move to Mon/);
  await app.pressButton('Save reminder');

  await app
    .getField('Note text')
    .fill('call plumber Friday\ncall plumber Monday');

  await expect(app.getButton(/^Call plumber · Fri/)).toBeVisible();
  await expect(app.getButton(/^Call plumber · Set for Mon/)).toBeVisible();
});

test('a task opens its linked note', async ({ app, server }) => {
  const account = await server.createAccount();
  await createNote(account, { title: 'Photo rules' });
  await account.createRecord('/tasks', { title: 'Renew passport' });
  await app.signIn(account, '/plan');
  await app.selectTab('Tasks');
  await app.pressButton('Renew passport');
  await app.pressButton('Linked note');
  await app.chooseOption('Photo rules');
  await app.pressButton('Save task');

  await app.pressButton(/^Renew passport.*Has a note/);
  await app.pressButton('Open');

  await expect(app.getField('Note title')).toHaveValue('Photo rules');
});
