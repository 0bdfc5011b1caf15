import { expect, test } from '../support/fixtures';
import { createInvitation } from '../support/invitations';
import { createFlat, loadSpace } from '../support/spaces';

test('accessibility: shared space', async ({ app, server, inspectScreen }) => {
  await app.signIn(
    await server.createAccount({ hasSampleData: true }),
    '/spaces',
  );
  await expect(app.getButton('Flat 4B')).toBeVisible();
  await inspectScreen('spaces');

  await app.pressButton('Flat 4B');
  await inspectScreen('space-expenses');

  await app.selectTab('Activity');
  await inspectScreen('space-activity');

  await app.selectTab('People');
  await inspectScreen('space-people');

  await app.pressButton('Settle up');
  await app.getField('Amount').fill('20');
  await inspectScreen('space-settle-up');
});

test('accessibility: shared space sheets', async ({
  app,
  server,
  inspectScreen,
}) => {
  const account = await server.createAccount();
  const flat = await createFlat(account);
  await flat.createExpense('Dinner', 9000);
  await createInvitation(account, flat.id);
  await app.signIn(account, `/spaces/${flat.id}`);
  await app.selectTab('People');

  for (const [label, name] of [
    ['Invite people', 'space-invite'],
    ['Remind Jonas', 'space-remind'],
    ['Priya', 'space-member'],
  ] as const) {
    await app.pressButton(label);
    await inspectScreen(name);
    await app.pressButton('Close');
  }

  await app.pressButton('More options');
  await app.pressButton('Leave space');
  await inspectScreen('space-leave');
});

test('accessibility: new space', async ({ app, server, inspectScreen }) => {
  await app.signIn(await server.createAccount(), '/spaces');
  await expect(app.getText('Nothing shared yet')).toBeVisible();
  await inspectScreen('spaces-empty');

  await app.pressButton('Create a space');
  await app
    .getField('Name')
    .fill('The long weekend in Lisbon and Porto with the climbing club');
  await inspectScreen('space-editor');

  await app.pressButton('Create space');
  await expect(app.getText('No expenses yet')).toBeVisible();
  await inspectScreen('space-empty');
});

test('accessibility: invitation', async ({
  app,
  page,
  server,
  inspectScreen,
}) => {
  const inviter = await server.createAccount();
  const url = await createInvitation(inviter, (await createFlat(inviter)).id);
  await page.goto(url.href);
  await inspectScreen('invitation-page');

  await app.signIn(
    await server.createAccount({
      name: 'Sam',
      email: 'sam@example.com',
      phone: null,
    }),
    '/invite/abcd2345wxyz',
  );
  await expect(app.getButton('Enter another code')).toBeVisible();
  await inspectScreen('invitation-invalid');

  await app.pressButton('Enter another code');
  await inspectScreen('invitation-code');

  await app.getField('Invite link or code').fill(url.href);
  await app.pressButton('Continue');
  await app.chooseOption('I’m Jonas');
  await inspectScreen('invitation');
});

test('accessibility: long names and large amounts', async ({
  app,
  server,
  inspectScreen,
}) => {
  const account = await server.createAccount();
  const { id } = await createFlat(account, 'Bali', 'IDR');
  const name = 'Bartholomew Featherstonehaugh-Cholmondeley';
  await account.createRecord('/space-members', { space_id: id, name });
  await (
    await loadSpace(account, 'Bali')
  ).createExpense('Show', 12345678900, 'Entertainment');
  const isClipped = (text: string) =>
    app
      .getText(text)
      .evaluate(
        element =>
          element.scrollHeight > element.clientHeight ||
          element.scrollWidth > element.clientWidth,
      );
  await app.signIn(account, `/spaces/${id}`);
  expect(await isClipped(`${name} owes you`)).toBe(false);

  await app.pressButton('Back');
  await app.selectTab('Money');
  await app.pressButton('Space');
  await app.chooseOption('Bali');
  expect(await isClipped('Entertainment')).toBe(false);
  await inspectScreen('money-large-amounts');
});
