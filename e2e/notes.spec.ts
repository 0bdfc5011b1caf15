import { createItem } from '@/domain/notes/checklist';
import { NOTE_LIMITS } from '@/domain/notes/content';
import { expect, test } from './support/fixtures';
import {
  createNote,
  editNoteBody,
  listStoredNotes,
  waitForSearchResult,
} from './support/notes';

test('acceptance 07: "groceries" finds a note that says "buy milk and eggs"', async ({
  app,
  server,
}) => {
  const account = await server.createAccount();
  await createNote(account, { body: 'Passport renewal takes ten weeks' });
  await app.signIn(account, '/notes');
  await app.pressButton('New note');
  await app.getField('Note text').fill('buy milk and eggs');
  await app.pressButton('Back');
  await waitForSearchResult(account, 'groceries');

  await app.getField('Search notes').fill('groceries');

  await expect(app.getButton('Passport renewal takes ten weeks')).toBeHidden();
  await expect(app.getButton('buy milk and eggs')).toBeVisible();
});

test('acceptance 08: the chip of "call plumber Friday" prefills a reminder', async ({
  app,
  server,
}) => {
  await app.signIn(await server.createAccount(), '/notes');
  await app.pressButton('New note');
  await app.getField('Note text').pressSequentially('call plumber Friday');

  await app.pressButton(/^Call plumber · Fri/);

  await expect(app.getField('Title')).toHaveValue('Call plumber');
  await expect(app.getButton('Date')).toContainText(/Fri,? 15 Jan/);
});

test('one tap invites a saved contact to a note', async ({ app, server }) => {
  const account = await server.createAccount();
  const email = `${crypto.randomUUID()}@example.com`;
  await account.createRecord('/contacts', {
    name: 'Sam',
    email,
    time_zone: 'Europe/London',
  });
  await app.signIn(
    account,
    `/notes/${await createNote(account, { title: 'Ideas' })}`,
  );
  await app.pressButton('Share');

  await app.pressButton('Invite Sam');

  expect((await server.waitForMessage({ address: email })).text).toContain(
    '/invite/',
  );
  await expect(app.getButton('Invite Sam')).toBeHidden();
});

test('an open search follows an edited and an added note', async ({
  app,
  server,
}) => {
  const account = await server.createAccount();
  await createNote(account, { title: 'Trip', body: 'Łódź in May' });
  await app.signIn(account, '/notes');
  await app.getField('Search notes').fill('lodz');

  await app.pressButton('Trip');
  await app.getField('Note text').fill('Łódź in June');
  await app.pressButton('Back');
  await app.pressButton('New note');
  await app.getField('Note title').fill('Hotels in Łódź');
  await app.pressButton('Back');

  await expect(app.getButton('Hotels in Łódź')).toBeVisible();
  await expect(app.getButton('Trip, Łódź in June')).toBeVisible();
});

test('ticked items sink, and are deleted and restored together', async ({
  app,
  server,
}) => {
  const account = await server.createAccount();
  const checklist = [
    createItem('Bread', true),
    createItem('Milk'),
    createItem('Eggs', true),
  ];
  await app.signIn(
    account,
    `/notes/${await createNote(account, { checklist })}`,
  );

  await app.pressButton('2 ticked');
  await app.pressButton('Move to the bottom');
  await expect(app.getField('Item 1')).toHaveValue('Milk');
  await app.pressButton('2 ticked');
  await app.disableToastTimeout();
  await app.pressButton('Delete ticked items');
  await expect(app.getField('Item 2')).toBeHidden();
  await app.pressButton('Undo');

  await app.waitForSync();
  expect(await listStoredNotes(account)).toMatchObject([
    { checklist, sorts_done_items_last: true },
  ]);
});

test('offline typing survives a kill and merges with another device', async ({
  app,
  server,
}) => {
  const account = await server.createAccount();
  const noteId = await createNote(account, { body: 'Bread' });
  await app.signIn(account, `/notes/${noteId}`);
  await app.goOffline();
  await app.getField('Note text').press('Control+End');
  await app.page.keyboard.type('\nmilk', { delay: 50 });
  await editNoteBody(account, noteId, 'Bread', 'Bread\neggs');

  await app.page.reload();
  await expect(app.getField('Note text')).toHaveValue('Bread\nmilk');
  await app.goOnline();

  await expect(app.getField('Note text')).toHaveValue('Bread\nmilk\neggs');
});

test('offline search matches keywords and says so', async ({ app, server }) => {
  const account = await server.createAccount();
  await createNote(account, { title: 'Saturday', body: 'Walk\nCafé at ten' });
  await app.signIn(account, '/notes');
  await app.goOffline();

  await app.getField('Search notes').fill(' CAFE ');

  await expect(app.getText(/^Matching exact words only/)).toBeVisible();
  await expect(app.getButton('Saturday, Café at ten')).toBeVisible();
});

test('the version that loses a conflict can be restored from the history', async ({
  app,
  server,
}) => {
  const account = await server.createAccount();
  const noteId = await createNote(account, { body: 'Meet Monday' });
  await editNoteBody(account, noteId, 'Meet Monday', 'Meet Tuesday');
  await editNoteBody(account, noteId, 'Meet Monday', 'Meet Friday');
  await app.signIn(account, `/notes/${noteId}`);

  await app.pressButton('There are two versions');
  await app.pressButton('Keep other');
  await expect(app.getField('Note text')).toHaveValue('Meet Tuesday');
  await app.waitForSync();
  await app.pressButton('More');
  await app.pressButton('Version history');
  await app.getButton('Today').first().click();
  await app.pressButton('Restore this version');

  await app.waitForSync();
  expect(await listStoredNotes(account)).toMatchObject([
    { body: 'Meet Friday', conflicts: [] },
  ]);
});

test('a checklist is typed, checked and reordered', async ({ app, server }) => {
  const account = await server.createAccount();
  await app.signIn(account, '/notes');
  await app.pressButton('New note');
  await app.pressButton('Add checklist item');
  await app.page.keyboard.type('Bread\nMilk\nEggs\n', { delay: 30 });
  await app.page.keyboard.press('Backspace');
  await expect(app.getField('Item 3')).toBeFocused();

  await app.pressButton('Move or delete item');
  await app.pressButton('Move up');
  await app.chooseOption('Milk', 'checkbox');
  await app.dragElement(app.page.getByTestId('drag-handle').first(), 0, 100);

  await app.waitForSync();
  expect((await listStoredNotes(account))[0]?.checklist).toMatchObject([
    { text: 'Eggs', is_done: false },
    { text: 'Milk', is_done: true },
    { text: 'Bread', is_done: false },
  ]);
});

test('a photo is attached and opens in the viewer', async ({ app, server }) => {
  const account = await server.createAccount();
  await app.signIn(account, '/notes');
  await app.pressButton('New note');
  const buffer = await app.page.screenshot();
  app.page.once('filechooser', chooser =>
    chooser.setFiles({ name: 'receipt.png', mimeType: 'image/png', buffer }),
  );

  await app.pressButton('Choose from photos');
  await app.pressButton('Open photo 1');

  await expect(app.getButton('Close photo')).toBeVisible();
  await app.waitForSync();
  expect((await listStoredNotes(account))[0]?.image_ids).toHaveLength(1);
});

test('an oversized paste is refused and leaves the text', async ({
  app,
  server,
}) => {
  const account = await server.createAccount();
  await app.signIn(
    account,
    `/notes/${await createNote(account, { body: 'Bread' })}`,
  );

  await app.getField('Note text').fill('x'.repeat(NOTE_LIMITS.bodyLength + 1));

  await expect(app.getText(/holds up to 50,000 characters/)).toBeVisible();
  await expect(app.getField('Note text')).toHaveValue('Bread');
});

test('a swiped note goes to the trash, from where it is restored', async ({
  app,
  server,
}) => {
  const account = await server.createAccount();
  await createNote(account, { title: 'Ideas' });
  await app.signIn(account, '/notes');

  await app.swipeRow('Ideas', 'left');
  await app.pressButton('Trash');
  await expect(app.getButton('Ideas, 30 days left')).toBeVisible();
  await app.pressButton('Restore Ideas');
  await app.pressButton('Back');

  await expect(app.getButton('Ideas')).toBeVisible();
});
