import { signUp } from './support/authentication';
import { expect, test } from './support/fixtures';
import { createInvitation } from './support/invitations';
import { createFlat } from './support/spaces';

test('a space is created offline with people who have no account', async ({
  app,
  server,
}) => {
  await app.signIn(await server.createAccount(), '/spaces');
  await app.goOffline();
  await app.pressButton('New space');
  await app.getField('Name').fill('Lisbon');
  await app.getField('Who else is in it?').fill(' Jonas and Priya, ');
  await app.pressButton('Create space');
  await expect(app.getText('You, Jonas and Priya')).toBeVisible();

  await app.goOnline();
  await app.selectTab('Activity');

  await expect(app.getText('You added Priya')).toBeVisible();
});

test('a debt is settled in part and then in full', async ({ app, server }) => {
  const account = await server.createAccount();
  const flat = await createFlat(account);
  await flat.createExpense('Dinner', 9000);
  await app.signIn(account, `/spaces/${flat.id}`);

  await app.pressButton('Jonas owes you, €30.00');
  await app.getField('Amount').fill('12,50');
  await app.pressButton('Record repayment');
  await app.pressButton('Jonas owes you, €17.50');
  await app.pressButton('Record repayment');
  await app.waitForSync();

  await expect(app.getText('You are owed €30.00')).toBeVisible();
  await expect(app.getButton('Jonas owes you')).toBeHidden();
});

test('a scheduled debt reminder reaches a member who has no account', async ({
  app,
  server,
}) => {
  const account = await server.createAccount();
  const phone = '+447400123456';
  await account.createRecord('/contacts', {
    name: 'Jonas',
    phone,
    time_zone: 'Europe/London',
  });
  const flat = await createFlat(account);
  await flat.createExpense('Dinner', 9000);
  await app.signIn(account, `/spaces/${flat.id}`);

  await app.pressButton('Remind Jonas');
  await app.pressButton('Schedule a reminder');
  await app.pressButton('Save reminder');
  await expect(app.getButton('Settle up')).toBeVisible();
  await app.waitForSync();
  await server.advanceTime(61);

  const message = await server.waitForMessage({ address: phone });
  expect(message.text).toContain('Settle up in Flat 4B (€30.00 owed)');
});

test('an invitee signs up and takes over their name and debt', async ({
  app,
  page,
  server,
}) => {
  const account = await server.createAccount();
  const flat = await createFlat(account);
  await flat.createExpense('Dinner', 9000);

  await page.goto((await createInvitation(account, flat.id)).pathname);
  await signUp(app, server, 'Jonas');
  await app.pressButton('Allow notifications');
  await app.pressButton('Use Face ID');
  await app.pressButton('Matching face');
  await app.chooseOption('I’m Jonas');
  await app.pressButton('Accept invitation');

  await expect(app.getButton('You owe Maya, €30.00')).toBeVisible();
});

test('a pasted text message opens its invitation', async ({ app, server }) => {
  const account = await server.createAccount();
  const phone = '+447400123456';
  await app.signIn(account, `/spaces/${(await createFlat(account)).id}`);
  await app.pressButton('Invite people');
  await app.getField('E-mail or phone number').fill('07400 123456');
  await app.pressButton('Send invitation');
  const message = await server.waitForMessage({ address: phone });

  await app.signIn(
    await server.createAccount({ name: 'Sam', email: null, phone }),
    '/spaces',
  );
  await app.pressButton('Join with a code');
  await app.getField('Invite link or code').fill(message.text);
  await app.pressButton('Continue');
  await app.chooseOption('I’m new here');
  await app.pressButton('Accept invitation');

  await expect(app.getText('You, Jonas and 2 others')).toBeVisible();
});

test('a withdrawn link no longer opens', async ({ app, page, server }) => {
  const account = await server.createAccount();
  await app.signIn(account, `/spaces/${(await createFlat(account)).id}`);
  let sharedUrl = '';
  page.on('dialog', dialog => {
    sharedUrl = dialog.defaultValue().split(' ').at(-1)!;
    dialog.dismiss();
  });

  await app.pressButton('Invite people');
  await app.pressButton('Share an invite link');
  await app.pressButton('Withdraw Invite link');
  await app.waitForSync();
  await page.goto(sharedUrl);

  await expect(app.getText(/invitation doesn't work/)).toBeVisible();
});

test('the last account that leaves deletes the space', async ({
  app,
  server,
}) => {
  const account = await server.createAccount();
  await createFlat(account);
  await app.signIn(account, '/spaces');

  await app.pressButton('Flat 4B');
  await app.pressButton('More options');
  await app.pressButton('Leave space');
  await app.pressButton('Leave and delete');
  await app.waitForSync();

  await expect(app.getText('Nothing shared yet')).toBeVisible();
});
