import { askAssistant, failNextAssistantRequest } from './support/assistant';
import { expect, test } from './support/fixtures';
import { listSavedRecords } from './support/records';
import { createFlat, loadSpace } from './support/spaces';

test('Confirm with an unverified channel opens verification', async ({
  app,
  server,
}) => {
  const account = await server.createAccount({ phone: null });
  await app.signIn(account, '/assistant');
  await askAssistant(app, 'remind me at 5pm to pay rent by text');

  await app.pressButton('Confirm');

  await expect(app.getField('Phone number')).toBeVisible();
  expect(await listSavedRecords(app, account, 'reminders')).toEqual([]);
});

test('a spending answer leads from the total to an expense', async ({
  app,
  server,
}) => {
  const account = await server.createAccount();
  const personalSpace = await loadSpace(account);
  await personalSpace.createExpense('Ramen', 1450);
  await personalSpace.createExpense('Bus', 300, 'Transport');
  await (await createFlat(account)).createExpense('Pizza', 6000);
  await app.signIn(account, '/assistant');

  await askAssistant(app, 'Spending this month');
  await expect(app.getText('You spent €17.50 in January.')).toBeVisible();
  await expect(
    app.getText('Your share of Flat 4B is €20.00 on top.'),
  ).toBeVisible();
  await app.pressButton('Dining');
  await app.pressButton('Ramen');

  await expect(app.getField('Amount')).toHaveValue('14.50');
});

test('the conversation and the typed text survive leaving the screen', async ({
  app,
  server,
}) => {
  await app.signIn(await server.createAccount());
  await app.pressButton('Assistant');
  await askAssistant(app, 'Spent 12.50 on lunch');
  await app.getField('Message').fill('make it');

  await app.pressButton('Back');
  await app.selectTab('Notes');
  await app.pressButton('Assistant');

  await expect(app.getText('Lunch · €12.50')).toBeVisible();
  await expect(app.getField('Message')).toHaveValue('make it');
});

test('a card can be confirmed after a restart', async ({ app, server }) => {
  const account = await server.createAccount();
  await app.signIn(account, '/assistant');
  await askAssistant(app, 'Spent 12.50 on lunch');

  await app.restartApp();
  await app.pressButton('Confirm');

  expect(await listSavedRecords(app, account, 'expenses')).toMatchObject([
    { amount: 1250 },
  ]);
});

test('a message can be sent again after a failure', async ({ app, server }) => {
  await app.signIn(await server.createAccount(), '/assistant');
  await failNextAssistantRequest(app);
  await askAssistant(app, 'Spent 12.50 on lunch');
  await expect(app.getText('The assistant couldn’t answer')).toBeVisible();

  await app.pressButton('Send');

  await expect(app.getText('Lunch · €12.50')).toBeVisible();
});

test('offline, the typed text goes into an editor', async ({ app, server }) => {
  await app.signIn(await server.createAccount(), '/assistant');
  await app.goOffline();
  await app.getField('Message').fill('Buy stamps');

  await app.pressButton('You’re offline');
  await app.pressButton('New task');

  await expect(app.getField('Title')).toHaveValue('Buy stamps');
});

for (const kind of ['reminder', 'task'] as const) {
  test(`the time in a ${kind}’s title is offered as a chip`, async ({
    app,
    server,
  }) => {
    const account = await server.createAccount();
    await app.signIn(
      account,
      kind === 'task' ? '/plan?view=tasks' : '/reminders',
    );
    await app.pressButton(`New ${kind}`);
    if (kind === 'task') {
      await app.pressButton('Details');
    }
    await app.getField('Title').fill('dentist tomorrow 3pm');

    await app.pressButton('Set to Tomorrow, 15:00');
    await app.pressButton(`Save ${kind}`);

    await expect(app.getButton('Dentist')).toBeVisible();
    expect(await listSavedRecords(app, account, `${kind}s`)).toMatchObject([
      { title: 'Dentist', due_at: '2027-01-09T15:00:00Z' },
    ]);
  });
}

test('a proposed category is saved with its confidence', async ({
  app,
  server,
}) => {
  const account = await server.createAccount();
  await app.signIn(account, `/expenses/${crypto.randomUUID()}`);
  await app.getField('Amount').fill('18');

  await app.getField('What was it for?').fill('Uber home');
  await expect(app.getButton('Category')).toContainText('Transport');
  await app.pressButton('Save expense');

  await expect(app.getText('Expense saved')).toBeVisible();
  expect(await listSavedRecords(app, account, 'expenses')).toMatchObject([
    { ai_category_confidence: expect.any(Number) },
  ]);
});

test('a proposal does not overwrite a category chosen meanwhile', async ({
  app,
  page,
  server,
}) => {
  await app.signIn(
    await server.createAccount(),
    `/expenses/${crypto.randomUUID()}`,
  );
  await page.route('**/ai/expense-category', async route => {
    await app.pressButton('Category');
    await app.chooseOption('Health');
    await route.continue();
  });
  const proposalResponse = page.waitForResponse('**/ai/expense-category');

  await app.getField('What was it for?').fill('Uber home');
  await proposalResponse;
  await app.getField('Amount').fill('18');

  await expect(app.getButton('Category')).toContainText('Health');
});
