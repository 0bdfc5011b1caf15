import { createItem } from '@/domain/notes/checklist';
import { expect, test } from './support/fixtures';
import { createNote } from './support/notes';

const VENUE_NOTE = {
  title: 'Venue',
  body: 'example.com/quote\n12 Harbour Street\n020 7946 0018',
  checklist: [createItem('Deposit', true), createItem('Menu')],
};

test('a link, a phone number and an address open on a tap', async ({
  app,
  server,
}) => {
  const openedUrls: string[] = [];
  const account = await server.createAccount();
  await createNote(account, VENUE_NOTE);
  await app.signIn(account, '/notes');
  await app.page.exposeFunction('open', (url: string) => openedUrls.push(url));

  await app.getText('example.com/quote').click();
  await app.getText('Venue').click();
  await app.pressButton('Call 020 7946 0018');
  await app.pressButton('Show a map of 12 Harbour Street');

  await expect
    .poll(() => openedUrls)
    .toEqual([
      'https://example.com/quote',
      'tel:+442079460018',
      'geo:0,0?q=12%20Harbour%20Street',
    ]);
});

test('a note is sent as text', async ({ app, server }) => {
  const sharedTexts: string[] = [];
  const account = await server.createAccount();
  await app.signIn(account, `/notes/${await createNote(account, VENUE_NOTE)}`);
  app.page.on('dialog', dialog => {
    sharedTexts.push(dialog.defaultValue());
    return dialog.dismiss();
  });

  await app.pressButton('More');
  await app.pressButton('Send as text');

  await expect
    .poll(() => sharedTexts)
    .toEqual([`Venue\n\n${VENUE_NOTE.body}\n\n☑ Deposit\n☐ Menu`]);
});
