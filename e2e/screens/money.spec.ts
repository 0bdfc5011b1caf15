import type { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';
import { createFlat } from '../support/spaces';

function scrollToText(app: AppDriver, text: string): Promise<void> {
  return app.getText(text).evaluate(element => element.scrollIntoView());
}

test('accessibility: money dashboard', async ({
  app,
  server,
  inspectScreen,
}) => {
  await app.signIn(
    await server.createAccount({ hasSampleData: true }),
    '/money',
  );
  await expect(app.getText('€165 of €200')).toBeVisible();
  await inspectScreen('money');

  await app.pressButton(/your usual for Transport/);
  await inspectScreen('money-unusual-charge');
  await app.pressButton('Close');

  await scrollToText(app, 'Shared');
  await inspectScreen('money-trend');

  await app.pressButton(/^Dining, €165 spent/);
  await inspectScreen('money-category');
  await app.pressButton('Back');

  await app.pressButton('Space');
  await app.chooseOption('Flat 4B');
  await inspectScreen('money-shared');

  await app.pressButton('Search expenses');
  await inspectScreen('money-search');
});

test('accessibility: budgets', async ({ app, server, inspectScreen }) => {
  await app.signIn(
    await server.createAccount({ hasSampleData: true }),
    '/budgets',
  );
  await expect(app.getButton('Dining')).toBeVisible();
  await inspectScreen('budgets');

  await app.pressButton('Dining');
  await inspectScreen('category-editor');
});

test('accessibility: expense editor', async ({
  app,
  server,
  inspectScreen,
}) => {
  await app.signIn(await server.createAccount(), '/money');
  await expect(app.getText('No expenses in January')).toBeVisible();
  await inspectScreen('money-empty');

  await app.pressButton('New expense');
  await app.pressButton('Category');
  await inspectScreen('expense-category');
  await app.chooseOption('Travel');

  await app.pressButton('Currency');
  await app.chooseOption('AED');
  await app.pressButton('Save expense');
  await inspectScreen('expense-editor-errors');
});

test('accessibility: split editor', async ({ app, server, inspectScreen }) => {
  const account = await server.createAccount();
  const expenseId = await (
    await createFlat(account)
  ).createExpense('Dinner at Nonna’s', 10000);
  await app.signIn(account, `/expenses/${expenseId}`);
  await expect(app.getButton('Split')).toBeVisible();
  await inspectScreen('expense-editor');

  await app.pressButton('Split');
  await inspectScreen('split-equal');

  await app.selectTab('Percent');
  await app.getField('Percentage for Maya').fill('50');
  await app.getField('Percentage for Jonas').fill('33.33');
  await inspectScreen('split-percent');

  await app.selectTab('Shares');
  await app.pressButton('Increase shares for Jonas');
  await inspectScreen('split-shares');
  await app.pressButton('Save split');

  await app.pressButton('Paid by');
  await app.chooseOption('Several people');
  await app.getField('Amount for Jonas').fill('60');
  await inspectScreen('split-payers');
});
