import { expect, test } from '../support/fixtures';
import { waitForSearchResult } from '../support/notes';

test('accessibility: search', async ({ app, server, inspectScreen }) => {
  const account = await server.createAccount({ hasSampleData: true });
  await app.signIn(account);
  await app.pressButton('Search');
  await inspectScreen('search-empty');

  const field = app.getField('Search everything');
  await field.fill('dad');
  await expect(app.getButton('Dad')).toBeVisible();
  await inspectScreen('search-results');

  await app.pressButton('Dad');
  await app.pressButton('Back');
  await field.clear();
  await expect(app.getButton('dad')).toBeVisible();
  await inspectScreen('search-recent');

  await field.fill('groceries');
  await app.pressButton(/^Show all \d+ expenses/);
  await inspectScreen('search-one-kind');

  await field.fill('zeppelin');
  await expect(app.getText(/^Try fewer words/)).toBeVisible();
  await inspectScreen('search-nothing-found');

  await app.goOffline();
  await expect(app.getText(/by meaning needs a connection/)).toBeVisible();
  await inspectScreen('search-offline');
});

test('search opens a note that matches by meaning', async ({
  app,
  server,
  inspectScreen,
}) => {
  const account = await server.createAccount();
  await account.createRecord('/notes', {
    title: 'Saturday',
    body: 'buy milk and eggs',
    checklist: [],
    image_ids: [],
  });
  await waitForSearchResult(account, 'groceries');
  await app.signIn(account, '/search');

  await app.getField('Search everything').fill('groceries');
  await expect(app.getButton('Saturday')).toBeVisible();
  await inspectScreen('search-by-meaning');
  await app.pressButton('Saturday');

  await expect(app.getField('Note title')).toHaveValue('Saturday');
});
