import { expect, test } from '../support/fixtures';
import {
  createCollaborator,
  createNote,
  editNoteBody,
  waitForSearchResult,
} from '../support/notes';

test('accessibility: the note editor', async ({
  app,
  server,
  inspectScreen,
}) => {
  await app.signIn(
    await server.createAccount({ hasSampleData: true }),
    '/notes',
  );
  await app.pressButton('Kitchen repairs');
  await expect(app.getButton(/^Call plumber/)).toBeVisible();
  await inspectScreen('note-editor');

  await app.pressButton('Share');
  await expect(app.getButton('Invite Dad')).toBeVisible();
  await inspectScreen('note-sharing');

  await app.pressButton('Close');
  await app.pressButton('More');
  await inspectScreen('note-menu');

  await app.pressButton('Version history');
  await expect(app.getButton('Yesterday')).toBeVisible();
  await inspectScreen('note-history');

  await app.pressButton('Yesterday');
  await inspectScreen('note-version');
});

test('accessibility: the notes list, colours, links and ticked items', async ({
  app,
  server,
  inspectScreen,
}) => {
  await app.signIn(
    await server.createAccount({ hasSampleData: true }),
    '/notes',
  );
  await app.pressButton('Kitchen repairs');
  await app.pressButton(/^Call plumber/);
  await app.pressButton('Save reminder');
  await app.getField('Note text').fill('The tap drips. Call plumber Monday.');
  await expect(app.getButton(/^Move to Mon/)).toBeVisible();
  await inspectScreen('note-move-reminder');

  await app.pressButton('Back');
  await inspectScreen('notes');

  await app.pressButton('Venue');
  await expect(app.getButton('Call 020 7946 0018')).toBeVisible();
  await inspectScreen('note-links');

  await app.pressButton('More');
  await app.pressButton('Colour');
  await inspectScreen('note-colors');

  await app.chooseOption('Pink');
  await app.pressButton('Back');
  await app.pressButton('Show one column');
  await inspectScreen('notes-one-column');

  await app.pressButton('Lisbon packing');
  await app.pressButton('3 ticked');
  await inspectScreen('note-ticked-items');
});

test('accessibility: note search and trash', async ({
  app,
  server,
  inspectScreen,
}) => {
  await app.signIn(
    await server.createAccount({ hasSampleData: true }),
    '/notes',
  );
  await app.goOffline();
  await app.getField('Search notes').fill('dad');
  await expect(app.getText(/^Matching exact words/)).toBeVisible();
  await inspectScreen('notes-search-offline');

  await app.goOnline();
  await app.pressButton('Trash');
  await inspectScreen('notes-trash');
});

test('accessibility: note search by meaning', async ({
  app,
  server,
  inspectScreen,
}) => {
  const account = await server.createAccount({ hasSampleData: true });
  await app.signIn(account, '/notes');
  await waitForSearchResult(account, 'groceries');
  await waitForSearchResult(account, 'penguins');

  await app.getField('Search notes').fill('groceries');
  await expect(app.getText('Possibly related')).toBeVisible();
  await inspectScreen('notes-search');

  await app.getField('Search notes').fill('penguins');
  await expect(app.getText(/^No close matches/)).toBeVisible();
  await inspectScreen('notes-search-weak');
});

test('accessibility: note states', async ({ app, server, inspectScreen }) => {
  const account = await server.createAccount();
  await app.signIn(account, '/notes');
  await expect(app.getText('No notes yet')).toBeVisible();
  await inspectScreen('notes-empty');

  await app.pressButton('New note');
  await inspectScreen('note-new');

  const buildBody = (day: string) =>
    `Cabin by the lake.\nWe are leaving on ${day}.\nJonas drives.`;
  const noteId = await createNote(account, {
    title:
      'Everything that we agreed about the long weekend at the lake, including who drives, who cooks and who brings the boat',
    body: buildBody('Monday'),
  });
  const collaborator = await createCollaborator(server, account, noteId);
  await editNoteBody(account, noteId, buildBody('Monday'), buildBody('Friday'));
  await app.page.goto(`/notes/${noteId}`);
  await expect(app.getField('Note text')).toBeVisible();
  await editNoteBody(
    collaborator,
    noteId,
    buildBody('Monday'),
    buildBody('Thursday'),
  );
  await expect(app.getButton('There are two versions')).toBeVisible();
  await inspectScreen('note-conflict-banner');

  await app.pressButton('There are two versions');
  await inspectScreen('note-conflict');

  await app.page.goto(`/notes/${crypto.randomUUID()}`);
  await expect(app.getText('This note isn’t available')).toBeVisible();
  await inspectScreen('note-unavailable');
});
