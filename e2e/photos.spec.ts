import { expect, test } from './support/fixtures';
import { attachReceipt } from './support/photos';
import { loadSpace } from './support/spaces';

test('a receipt that was attached offline is uploaded after a restart', async ({
  app,
  page,
  server,
}) => {
  const account = await server.createAccount();
  const expenseId = await (
    await loadSpace(account)
  ).createExpense('Lunch', 1200);
  await app.signIn(account, `/expenses/${expenseId}`);
  await app.goOffline();
  await attachReceipt(app);
  await app.pressButton('Save expense');
  await expect(app.getButton('Save expense')).toBeHidden();

  await app.restartApp();
  await app.goOnline();
  await app.waitForSync();
  await app.restartApp();
  await app.waitForSync();

  const download = page.waitForResponse(/\/api\/images\//);
  await page.goto(`/expenses/${expenseId}`);
  expect((await download).headers()['content-type']).toBe('image/jpeg');
});
