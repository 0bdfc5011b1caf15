import { expect, test } from '../support/fixtures';
import { loadSpace } from '../support/spaces';

test('accessibility: a conflicting edit is left out of the total until it is reviewed', async ({
  app,
  server,
  inspectScreen,
}) => {
  const account = await server.createAccount();
  const space = await loadSpace(account);
  const expenseId = await space.createExpense('Shoes', 6000);
  await app.signIn(account, '/money');
  await app.goOffline();
  await app.pressButton('Shoes');
  await app.getField('Amount').fill('75');
  await app.pressButton('Save expense');
  await space.updateAmount(expenseId, 9000);

  await app.goOnline();
  await expect(app.getText('€90.00 in January')).toBeVisible();
  await app.pressButton('1 change wasn’t saved');
  await inspectScreen('unsaved-conflict');

  await app.getButton('Review').last().click();
  await expect(app.getText('Someone else changed this expense')).toBeVisible();
  await app.pressButton('Save expense');
  await app.waitForSync();
  await expect(app.getText('€75.00 in January')).toBeVisible();
});

test('accessibility: an offline deletion keeps an expense that was corrected meanwhile', async ({
  app,
  server,
  inspectScreen,
}) => {
  const account = await server.createAccount();
  const space = await loadSpace(account);
  const expenseId = await space.createExpense('Shoes', 6000);
  await app.signIn(account, '/money');
  await app.goOffline();
  await app.pressButton('Shoes');
  await app.pressButton('Delete');
  await space.updateAmount(expenseId, 9000);

  await app.goOnline();
  await expect(app.getButton('Shoes')).toContainText('€90.00');
  await app.pressButton('1 change wasn’t saved');
  await inspectScreen('unsaved-deletion');

  await app.pressButton('Got it');
  await expect(app.getText(/^Not deleted/)).toHaveCount(0);
});

test('accessibility: a failing change with a dependant', async ({
  app,
  page,
  server,
  inspectScreen,
}) => {
  await app.signIn(await server.createAccount(), '/reminders');
  await page.route('**/api/sync/mutations', route =>
    route.fulfill({ status: 500 }),
  );
  await app.pressButton('New reminder');
  await app.getField('Title').fill('Tablets');
  await app.pressButton('Save reminder');
  await app.pressButton('Tablets');
  await app.pressButton('Edit reminder');
  await app.getField('Title').fill('Blue tablets');
  await app.pressButton('Save reminder');
  await app.pressButton('Back');

  await app.pressButton('1 change isn’t saved yet');
  await inspectScreen('unsaved-failing');
  await app.pressButton('Discard');
  await inspectScreen('unsaved-discard');

  await app.pressButton('Discard all');
  await expect(app.getText('Nothing coming up')).toBeVisible();
});

test('accessibility: signed out from another device', async ({
  app,
  server,
  inspectScreen,
}) => {
  const account = await server.createAccount();
  await app.signIn(account);

  await account.api.call('delete', '/auth/session', {});

  await expect(app.getText('This phone was signed out')).toBeVisible();
  await inspectScreen('signed-out-remotely');
});
