import { expect, test } from '../support/fixtures';

const TITLE = 'A recent change may be lost';

test('accessibility: a corrupt write queue', async ({
  app,
  page,
  server,
  inspectScreen,
}) => {
  await app.signIn(await server.createAccount(), '/reminders');
  await app.goOffline();
  for (const title of ['Tablets', 'Bins']) {
    await app.pressButton('New reminder');
    await app.getField('Title').fill(title);
    await app.pressButton('Save reminder');
    await expect(app.getButton(title)).toBeVisible();
  }
  await page.evaluate(async () => {
    const { accountSync, platform } = window.belfry;
    await accountSync.syncNow();
    const entries = await platform.storage.readEntries('queue:');
    await platform.storage.writeEntries(
      entries.map(([key, json]) => [key, json.replace('Bins', '"')]),
    );
  });

  await page.reload();
  await expect(app.getButton('Tablets')).toBeVisible();
  await inspectScreen('lost-writes-banner');

  await app.pressButton(TITLE);
  await inspectScreen('lost-writes');

  await app.pressButton('Got it');
  await expect(app.getButton(TITLE)).toBeHidden();
});
