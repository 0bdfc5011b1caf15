import type { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';
import { attachReceipt } from '../support/photos';
import { createFlat, loadSpace } from '../support/spaces';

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

  await app.pressButton(/the usual for Transport/);
  await inspectScreen('money-unusual-charge');
  await app.pressButton('Close');

  await scrollToText(app, 'Shared');
  await inspectScreen('money-trend');

  await app.pressButton(/^Dining, €\d+ spent/);
  await inspectScreen('money-category');
  await app.pressButton('Back');

  await app.pressButton('Space');
  await app.chooseOption('Flat 4B');
  await app.pressButton('Currency');
  await app.chooseOption('JPY');
  await inspectScreen('money-shared');

  await app.pressButton('Search expenses');
  await inspectScreen('money-search');
  await app.pressButton('Back');

  await app.selectTab('Home');
  await scrollToText(app, 'Dining is at 82% of its budget');
  await inspectScreen('home-budget-warnings');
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

test('accessibility: base currency without a daily rate', async ({
  app,
  server,
  inspectScreen,
}) => {
  const account = await server.createAccount();
  await (await loadSpace(account)).createExpense('Shoes', 8000);
  await app.signIn(account, '/settings');
  await app.pressButton('Base currency');
  await app.chooseOption('AED');
  await app.pressButton('Convert to AED');
  await app.getField('1 EUR in AED').fill('4');
  await inspectScreen('base-currency');

  await app.pressButton('Convert to AED');
  await expect(app.getButton('Base currency, AED')).toBeVisible();
  await app.pressButton('Back');
  await app.selectTab('Money');
  await expect(app.getText('AED 320.00 in January')).toBeVisible();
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

  await app.getField('Amount').fill('1.659,84');
  await app.getField('1 AED in EUR').fill('0.25');
  await attachReceipt(app);
  await app.pressButton('Save expense');
  await app.pressButton(/^Travel, AED/);
  await expect(app.getButton('Open photo 1')).toBeVisible();
  await inspectScreen('expense-editor-receipt');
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

test('accessibility: everything and shared bills', async ({
  app,
  server,
  inspectScreen,
}) => {
  const account = await server.createAccount();
  const flat = await createFlat(account);
  await flat.createExpense('Big shop', 9000, 'Groceries');
  await flat.createBill({
    name: 'Cleaner',
    amount: 1500,
    first_due_date: '2026-12-03',
    repeat_rule: 'FREQ=WEEKLY',
  });
  await (await createFlat(account, 'Dubai', 'AED')).createExpense('Taxi', 9000);
  await (await loadSpace(account)).createExpense('Lunch', 3700);
  await app.signIn(account, '/money');
  await expect(app.getText('€67.00 in January')).toBeVisible();
  await expect(app.getText('AED 30.00 isn’t in this total')).toBeVisible();
  await inspectScreen('money-everything');

  await app.pressButton('Export');
  await app.pressButton('Period');
  await app.chooseOption('Custom dates');
  await inspectScreen('export-dates');
  await app.pressButton('Back');

  await app.pressButton('Cleaner');
  await app.pressButton('Mark paid');
  await app.pressButton(/^Cleaner.*€75.00$/);
  await inspectScreen('bill-shared-payment');

  await app.pressButton('Edit bill');
  await scrollToText(app, 'Category');
  await inspectScreen('bill-shared-editor');

  await account.createRecord('/space-members', {
    space_id: flat.id,
    name: 'Maya',
  });
  await app.page.goto(`/spaces/${flat.id}`);
  await app.selectTab('People');
  await app.pressButton(/^Is Maya here twice/);
  await inspectScreen('space-merge');
  await app.pressButton('Merge them');
  await expect(app.getText('You, Jonas and Priya')).toBeVisible();

  await app.pressButton('More options');
  await app.pressButton('Default split');
  await inspectScreen('space-default-split');
});
