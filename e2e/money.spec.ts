import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { createFlat, loadSpace } from './support/spaces';

async function startExpense(
  app: AppDriver,
  amount: string,
  choices: Record<string, string> = {},
): Promise<void> {
  await app.pressButton('New expense');
  await app.getField('Amount').fill(amount);
  await app.getField('What was it for?').fill('Dinner');
  for (const [row, option] of Object.entries(choices)) {
    await app.pressButton(row);
    if (row === 'Currency') {
      await app.getField('Search').fill(option);
    }
    await app.chooseOption(option);
  }
}

test('acceptance 03: a 50/30/10 split cannot be saved', async ({
  app,
  server,
}) => {
  const account = await server.createAccount();
  await createFlat(account);
  await app.signIn(account, '/money');
  await startExpense(app, '100', { Space: 'Flat 4B' });

  await app.pressButton('Split');
  await app.selectTab('Percent');
  await app.getField('Percentage for Maya').fill('50');
  await app.getField('Percentage for Jonas').fill('30');
  await app.getField('Percentage for Priya').fill('10');

  await expect(app.getText('Percentages must total 100%')).toBeVisible();
  await expect(app.getButton('Save split')).toBeDisabled();
  await app.getField('Percentage for Priya').fill('20');
  await app.pressButton('Save split');
  await expect(
    app.getText('You €50.00 · Jonas €30.00 · Priya €20.00'),
  ).toBeVisible();
});

test('acceptance 04: 100.00 split equally among 3', async ({ app, server }) => {
  const account = await server.createAccount();
  await createFlat(account);
  await app.signIn(account, '/money');

  await startExpense(app, '100.00', { Space: 'Flat 4B' });
  await expect(
    app.getText('You €33.34 · Jonas €33.33 · Priya €33.33'),
  ).toBeVisible();
  await app.pressButton('Save expense');
  await app.waitForSync();

  await expect(app.getText('You are owed €66.66')).toBeVisible();
});

test('acceptance 05: passing 80% of a budget gives one warning', async ({
  app,
  server,
}) => {
  const account = await server.createAccount();
  await (await loadSpace(account)).createExpense('Birthday meal', 15000);
  await app.signIn(account, '/money');
  await app.pressButton('Set a budget');
  await app.pressButton('Dining');
  await app.getField('Monthly budget').fill('200');
  await app.pressButton('Save category');
  await app.pressButton('Back');
  await expect(app.getText('€150 of €200')).toBeVisible();
  await expect(app.getText(/of its budget/)).toHaveCount(0);

  await startExpense(app, '15', { Category: 'Dining' });
  await app.pressButton('Save expense');

  await expect(app.getText(/of its budget/)).toHaveText([
    'Dining is at 82% of its budget',
  ]);
  await app.waitForSync();
  const { changes } = await account.api.call('get', '/sync', {});
  expect(changes.notifications?.records).toMatchObject([
    { kind: 'budget_warning' },
  ]);
});

test('several payers share the cost', async ({ app, server }) => {
  const account = await server.createAccount();
  await createFlat(account);
  await app.signIn(account, '/money');

  await startExpense(app, '90', {
    Space: 'Flat 4B',
    'Paid by': 'Several people',
  });
  await app.getField('Amount for Maya').fill('12,50');
  await app.getField('Amount for Jonas').fill('€ 77.5');
  await app.pressButton('Save payers');
  await app.pressButton('Save expense');
  await app.waitForSync();

  await expect(app.getText('You owe €17.50')).toBeVisible();
});

test('a foreign expense gets the daily rate offline, after a restart', async ({
  app,
  server,
  page,
}) => {
  const ratesResponse = page.waitForResponse(/exchange-rates/);
  await app.signIn(await server.createAccount(), '/money');
  await ratesResponse;
  await app.goOffline();
  await app.restartApp();

  await startExpense(app, '11', { Currency: 'USD' });
  await app.pressButton('Save expense');

  await expect(app.getText('€10.00 in January')).toBeVisible();
});

test('a currency without a daily rate asks for one, and the editor remembers both', async ({
  app,
  server,
}) => {
  await app.signIn(await server.createAccount(), '/money');
  await startExpense(app, '500', { Currency: 'AED' });

  await app.pressButton('Save expense');
  await expect(app.getText('Enter the exchange rate.')).toBeVisible();
  await app.getField('1 AED in EUR').fill('0,25');
  await app.pressButton('Save expense');

  await expect(app.getText('€125.00 in January')).toBeVisible();

  await startExpense(app, '100');

  await expect(app.getText('Counts as €25.00')).toBeVisible();
});

test('a shared expense with the default split takes at most 4 taps', async ({
  app,
  page,
  server,
}) => {
  const account = await server.createAccount();
  await app.signIn(account, `/spaces/${(await createFlat(account)).id}`);
  await app.pressButton('More options');
  await app.pressButton('Default split');
  await app.selectTab('Shares');
  await app.pressButton('Increase shares for Jonas');
  await app.pressButton('Save default split');
  await app.pressButton('Back');
  await app.selectTab('Money');
  let tapCount = 0;
  await page.exposeFunction('countTap', () => tapCount++);
  await page.evaluate(
    'addEventListener("pointerdown", () => countTap(), true)',
  );

  await app.pressButton('New expense');
  await expect(app.getField('Amount')).toBeFocused();
  await page.keyboard.type('100');
  await app.getField('What was it for?').click();
  await page.keyboard.type('Groceries');
  await app.chooseOption('Share with Flat 4B', 'checkbox');
  await app.pressButton('Save expense');

  await expect(app.getText('€25.00 in January')).toBeVisible();
  expect(tapCount).toBe(4);
});

test('an expense that is added while viewing December is shown', async ({
  app,
  server,
}) => {
  const account = await server.createAccount();
  await (await loadSpace(account)).createExpense('Shoes', 8000);
  await app.signIn(account, '/money');
  await app.pressButton('€0 in December 2026');

  await startExpense(app, '20');
  await app.pressButton('Save expense');

  await expect(app.getText('€100.00 in January')).toBeVisible();
});

test('a refund lowers the total', async ({ app, server }) => {
  const account = await server.createAccount();
  await (await loadSpace(account)).createExpense('Shoes', 8000);
  await app.signIn(account, '/money');

  await startExpense(app, '30');
  await app.page.getByRole('switch', { name: 'This is a refund' }).click();
  await app.pressButton('Save refund');

  await expect(app.getText('€50.00 in January')).toBeVisible();
});

test('deleting an expense can be undone', async ({ app, server }) => {
  const account = await server.createAccount();
  await (await loadSpace(account)).createExpense('Shoes', 8000);
  await app.signIn(account, '/money');
  await app.disableToastTimeout();

  await app.pressButton('Shoes');
  await app.pressButton('Delete');
  await expect(app.getButton('Shoes')).toBeHidden();
  await app.waitForSync();
  await app.pressButton('Undo');
  await app.waitForSync();

  await expect(app.getButton('Shoes')).toBeVisible();
});

test('a duplicate is flagged until it is marked as fine', async ({
  app,
  server,
}) => {
  const account = await server.createAccount();
  await (await loadSpace(account)).createExpense('Dinner', 2400);
  await app.signIn(account, '/money');
  await startExpense(app, '24');
  await app.pressButton('Save expense');

  await app.pressButton(/twice in 24 hours/);
  await app.pressButton('This is fine');

  await expect(app.getButton(/twice in 24 hours/)).toBeHidden();
});

test('a conflicting edit is shown and can be saved over the other', async ({
  app,
  server,
}) => {
  const account = await server.createAccount();
  const space = await loadSpace(account);
  const expenseId = await space.createExpense('Shoes', 8000);
  await app.signIn(account, '/money');
  await app.pressButton('Shoes');
  await app.getField('Amount').fill('85');
  await space.updateAmount(expenseId, 9000);
  await app.pressButton('Save expense');

  await expect(app.getText(/Someone changed the amount/)).toBeVisible();
  await app.pressButton('Shoes');
  await expect(app.getText(/Theirs is €90.00/)).toBeVisible();
  await app.pressButton('Save expense');
  await expect(app.getText(/Someone changed the amount/)).toBeHidden();
  await app.waitForSync();

  expect(await account.listRecords('expenses')).toMatchObject([
    { amount: 8500 },
  ]);
});

test.describe('in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('an expense at 20:00 has the local date', async ({ app, server }) => {
    await server.setTime('2027-09-05T20:00:00-07:00');
    const account = await server.createAccount({
      time_zone: 'America/Los_Angeles',
    });
    await app.signIn(account, '/money');

    await startExpense(app, '12');
    await app.pressButton('Save expense');
    await expect(app.getButton('Dinner')).toBeVisible();
    await app.waitForSync();

    expect(await account.listRecords('expenses')).toMatchObject([
      { date: '2027-09-05' },
    ]);
  });
});
