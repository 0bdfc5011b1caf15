import { randomUUID } from 'node:crypto';
import { expect, test } from './support/fixtures';
import { openUrl } from './support/links';

test('an editor that opens before the first sync waits for its record', async ({
  app,
  server,
}) => {
  const account = await server.createAccount();
  const taskId = await account.createRecord('/tasks', { title: 'Recycling' });

  await app.signIn(account, `/tasks/${taskId}`);

  await expect(app.getField('Title')).toHaveValue('Recycling');
});

test('a link to a record from another device pulls it first', async ({
  app,
  page,
  server,
}) => {
  const account = await server.createAccount();
  await page.routeWebSocket(/./, () => {});
  await app.signIn(account);
  await app.waitForSync();
  const taskId = await account.createRecord('/tasks', { title: 'Recycling' });

  await openUrl(page, `belfry://tasks/${taskId}`);

  await expect(app.getField('Title')).toHaveValue('Recycling');
});

test('a link to a deleted record says so', async ({ app, page, server }) => {
  await app.signIn(await server.createAccount());
  await app.waitForSync();

  await openUrl(page, `belfry://tasks/${randomUUID()}`);

  await expect(app.getText(/^That was deleted/)).toBeVisible();
});
