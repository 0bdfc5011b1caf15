import type { Route } from '@playwright/test';
import { expect, test } from '../support/fixtures';
import {
  chooseFile,
  SPLITWISE_EXPORT,
  STATEMENT,
  TODOIST_EXPORT,
} from '../support/imports';
import { createFlat } from '../support/spaces';

test('accessibility: imports', async ({ app, server, inspectScreen }) => {
  const account = await server.createAccount();
  await createFlat(account);
  await app.signIn(account, '/import');

  await chooseFile(app, 'letter.txt', 'Dear Maya');
  await expect(app.getButton('Choose another file')).toBeVisible();
  await inspectScreen('import-unreadable');
  await app.pressButton('Choose another file');

  await chooseFile(app, 'flat-4b_export.csv', SPLITWISE_EXPORT);
  await expect(app.getText('Balances match the file’s totals')).toBeVisible();
  await inspectScreen('import-splitwise');
  await app.pressButton('Back');

  await chooseFile(
    app,
    'card.csv',
    '2027-01-02,Halfords,45.00\n2027-01-03,Ada Okafor,-220.00',
  );
  await expect(app.getText('Which amounts are spending?')).toBeVisible();
  await inspectScreen('import-question');
  await app.pressButton('Back');

  await chooseFile(app, 'january.csv', STATEMENT);
  await expect(app.getButton('Import into Personal')).toBeVisible();
  await inspectScreen('import-statement');
  await app.pressButton(/^4 new rows/);
  await inspectScreen('import-rows');
  await app.pressButton('Done');
  await app.pressButton(/^Columns/);
  await inspectScreen('import-columns');
  await app.pressButton('Close');
  await app.pressButton('Back');

  await chooseFile(app, 'House.csv', TODOIST_EXPORT);
  await expect(app.getButton('Import into House')).toBeVisible();
  await inspectScreen('import-todoist');
  const heldRoute = new Promise<Route>(resolve =>
    app.page.route('**/imports', resolve),
  );
  await app.pressButton('Import into House');
  await inspectScreen('import-progress');
  await (await heldRoute).continue();
  await expect(app.getText('Imported into House')).toBeVisible();
  await inspectScreen('import-result');
  await app.pressButton('Undo, or import more');
  await inspectScreen('import');
});
