import { expect, test } from './support/fixtures';
import {
  chooseFile,
  SPLITWISE_EXPORT,
  STATEMENT,
  TODOIST_EXPORT,
} from './support/imports';
import { createFlat } from './support/spaces';

test('a statement is imported once and can be undone', async ({
  app,
  server,
}) => {
  await app.signIn(await server.createAccount(), '/money');
  await app.pressButton(/^Import, /);
  await chooseFile(app, 'january.csv', STATEMENT);
  await app.pressButton(/^4 new rows/);
  await app.page.getByRole('checkbox', { name: /UBER/ }).click();
  await app.pressButton('Done');
  await app.pressButton('Import into Personal');
  await app.pressButton('See the expenses');
  await expect(app.getText('€60.90 in January')).toBeVisible();

  await app.pressButton('Import');
  await chooseFile(app, 'january.csv', STATEMENT);
  await expect(app.getText('3 were imported before')).toBeVisible();
  await app.pressButton('Back');

  await app.pressButton('Undo');
  await app.pressButton('Undo import');
  await app.pressButton('Back');
  await expect(app.getText('€0.00 in January')).toBeVisible();
});

test('an earlier statement opens Money on its month', async ({
  app,
  server,
}) => {
  await app.signIn(await server.createAccount(), '/import');
  await chooseFile(app, 'november.csv', '2026-11-20,Tesco,-54.10');

  await app.pressButton('Import into Personal');
  await app.pressButton('See the expenses');

  await expect(app.getText(/^€54\.10 in November/)).toBeVisible();
});

test('a Splitwise group arrives in a space with its balances', async ({
  app,
  server,
}) => {
  const account = await server.createAccount();
  const flat = await createFlat(account);
  await app.signIn(account, `/spaces/${flat.id}`);
  await app.pressButton('More options');
  await app.pressButton(/^Import/);
  await chooseFile(app, 'export.csv', SPLITWISE_EXPORT);
  await expect(app.getButton('Import into Flat 4B')).toBeDisabled();

  await app.pressButton(/^JPY to EUR/);
  await app.getField('1 JPY in EUR').fill('0.01');
  await app.pressButton('Use this rate');
  await app.pressButton('Import into Flat 4B');
  await app.pressButton('See the expenses');

  await expect(app.getText(/€635\.00/).first()).toBeVisible();
});

test('an import whose response is lost still shows its result', async ({
  app,
  server,
}) => {
  await app.signIn(await server.createAccount(), '/import');
  await app.page.route('**/imports', async route => {
    await route.fetch();
    await route.abort();
  });
  await chooseFile(app, 'House.csv', TODOIST_EXPORT);

  await app.pressButton('Import into House');
  await app.pressButton('See the tasks');

  await expect(app.getText('Paint the hall')).toHaveCount(1);
});

test('an import that fails after the user has left says so', async ({
  app,
  page,
  server,
}) => {
  await app.signIn(await server.createAccount(), '/money');
  await app.pressButton(/^Import, /);
  await chooseFile(app, 'january.csv', STATEMENT);
  await page.route('**/api/imports', async route => {
    await app.pressButton('Back');
    await route.abort();
  });

  await app.pressButton('Import into Personal');

  await expect(
    app.getText(/^january\.csv may not have been imported/),
  ).toBeVisible();
});
