// Each test starts without an account and creates every record through the screens.
import { AppDriver } from './support/AppDriver';
import { enterLatestCode, signUp } from './support/authentication';
import { test as base, expect } from './support/fixtures';
import type { OutboxMessage, ServerDriver } from './support/ServerDriver';

const DAD_PHONE = '+447400123456';

const test = base.extend<{ otherApp: AppDriver }>({
  otherApp: async ({ browser }, use) => {
    const context = await browser.newContext();
    await use(new AppDriver(await context.newPage()));
    await context.close();
  },
});

async function completeOnboarding(
  app: AppDriver,
  server: ServerDriver,
  name: string,
): Promise<void> {
  await signUp(app, server, name);
  await app.pressButton('Allow notifications');
  await expect(app.getButton('Use Face ID')).toBeVisible();
  await app.pressButton('Not now');
}

/** Starts in an editor that has a channel which needs the phone number. */
async function verifyPhoneNumber(
  app: AppDriver,
  server: ServerDriver,
): Promise<void> {
  await app.pressButton('Verify your phone number');
  await app.getField('Phone number').fill('07400 999888');
  await app.pressButton('Send me a code');
  await enterLatestCode(app, server);
}

async function openMenuItem(app: AppDriver, title: string): Promise<void> {
  await app.pressButton('Menu');
  await app.pressButton(title);
}

async function startExpense(
  app: AppDriver,
  amount: string,
  note: string,
): Promise<void> {
  await app.pressButton('New expense');
  await app.getField('Amount').fill(amount);
  await app.getField('What was it for?').fill(note);
}

async function sendInvitation(app: AppDriver, address: string): Promise<void> {
  await app.getField('E-mail or phone number').fill(address);
  await app.pressButton('Send invitation');
  await expect(app.getText(`Invitation sent to ${address}`)).toBeVisible();
  await app.pressButton('Close');
}

function getInvitationPath({ text }: OutboxMessage): string {
  return text.match(/\/invite\/[\w-]+/)![0];
}

test.beforeEach(async ({ app, page, server }) => {
  test.slow();
  await page.goto('/');
  await completeOnboarding(app, server, 'Maya');
});

test('journey: reminding a parent of daily medication', async ({
  app,
  server,
}) => {
  await test.step('set the reminder', async () => {
    await app.pressButton('Remind me');
    await app.getField('Title').fill('Morning tablets');
    await app.pickDateOrTime('Time', '09:30');
    await app.pressButton('Repeat');
    await app.chooseOption('Every day');
    await app.pressButton('Done');
    await app.pressButton('Remind');
    await app.pressButton('New contact');
    await app.getField('Name').fill('Dad');
    await app.getField('Phone number').fill('07400 123456');
    await app.pressButton('Save contact');
    await app.pressButton('Add Phone call');
    await verifyPhoneNumber(app, server);
    await app.pressButton('Save reminder');
    await expect(app.getButton('Morning tablets')).toBeVisible();
    await app.waitForSync();
  });

  await test.step('Dad answers the first text', async () => {
    await server.setTime('2027-01-08T09:30:00Z');
    const message = await server.waitForMessage({ address: DAD_PHONE });
    expect(message.text).toContain('Maya: Morning tablets (09:30)');
    await server.replyToMessage(message, 'Done, thanks');
    await app.pressButton(/^Notifications/);
    await expect(app.getButton(/Dad confirmed/).first()).toBeVisible();
  });

  await test.step('the next day he answers nothing, and Maya is told', async () => {
    await app.pressButton('Back');
    await server.setTime('2027-01-09T09:30:00Z');
    await expect(app.getText('Calls in 10 min')).toBeVisible();
    await server.setTime('2027-01-09T09:41:00Z');
    await server.waitForMessage({ channel: 'voice', address: DAD_PHONE });
    await app.pressButton(/^Notifications/);
    await server.setTime('2027-01-09T09:53:00Z');
    await expect(app.getButton(/Dad didn't confirm/).first()).toBeVisible();
    await server.advanceTime(2);
    await server.waitForMessage({
      address: 'maya@example.com',
      containing: "Dad didn't confirm",
    });
  });

  await test.step('she marks it done from Home', async () => {
    await app.pressButton('Back');
    await expect(app.getButton('Try again')).toBeVisible();
    await app.pressButton('Mark done');
    await expect(app.getButton('Morning tablets')).toBeHidden();
  });
});

test('journey: flatmates sharing costs in two currencies and a shopping list', async ({
  app,
  otherApp,
  server,
}) => {
  await test.step('Maya creates the flat and invites Jonas', async () => {
    await app.selectTab('Money');
    await expect(app.getButton('Add an expense')).toBeInViewport({ ratio: 1 });
    await app.pressButton('Split costs with others');
    await app.getField('Name').fill('Flat 4B');
    await app.getField('Who else is in it?').fill('Jonas');
    await app.pressButton('Create space');
    await startExpense(app, '60', 'Supermarket');
    await app.pressButton('Save expense');
    await app.pressButton('Invite people');
    await sendInvitation(app, 'jonas@example.com');
  });

  await test.step('Jonas signs up from the invitation', async () => {
    const message = await server.waitForMessage({ containing: 'Flat 4B' });
    await otherApp.page.goto(getInvitationPath(message));
    await completeOnboarding(otherApp, server, 'Jonas');
    await otherApp.chooseOption('I’m Jonas');
    await otherApp.pressButton('Accept invitation');
    await expect(otherApp.getButton('You owe Maya, £30.00')).toBeVisible();
  });

  await test.step('he pays for something in euros and settles the rest', async () => {
    await startExpense(otherApp, '25,00', 'Train tickets');
    await otherApp.pressButton('Currency');
    await otherApp.getField('Search').fill('EUR');
    await otherApp.chooseOption('EUR');
    await otherApp.getField('1 EUR in GBP').fill('0,8');
    await otherApp.pressButton('Save expense');
    await expect(app.getButton('Jonas owes you, £20.00')).toBeVisible();
    await otherApp.pressButton('Settle up');
    await otherApp.pressButton('Record repayment');
    await expect(app.getButton('Jonas owes you')).toBeHidden();
  });

  await test.step('they share a shopping list', async () => {
    await app.pressButton('Back');
    await app.selectTab('Notes');
    await app.pressButton('New note');
    await app.getField('Note title').fill('Shopping');
    await app.pressButton('Add checklist item');
    await app.getField('Item 1').fill('Milk');
    await app.pressButton('Share');
    await sendInvitation(app, 'jonas@example.com');

    await otherApp.pressButton('Back');
    await otherApp.pressButton(/^Notifications/);
    await otherApp.pressButton(/Shopping/);
    await otherApp.pressButton('Accept invitation');
    await otherApp.chooseOption('Milk', 'checkbox');
    await expect(
      app.page.getByRole('checkbox', { name: 'Milk' }),
    ).toBeChecked();
  });
});

test('journey: a freelancer confirming client appointments', async ({
  app,
  server,
}) => {
  await test.step('set up the business and book a client', async () => {
    await openMenuItem(app, 'Business');
    await app.pressButton('Set up your business');
    await app.getField('Business name').fill('Fern Studio');
    await app.chooseOption('Photography', 'checkbox');
    await app.pressButton('Save business');
    await app.pressButton('Add a client');
    await app.getField('Name').fill('Elena');
    await app.getField('Phone number').fill('07400 200001');
    await app.pressButton('Save client');
    await app.pressButton('Book an appointment');
    await app.chooseOption('Elena');
    await app.getField('Title').fill('Portraits');
    await app.pickDateOrTime('Start time', '15:00');
    await verifyPhoneNumber(app, server);
    await app.pressButton('Save appointment');
  });

  await test.step('the client confirms', async () => {
    const message = await server.waitForMessage({
      containing: 'Fern Studio: Booked: Portraits (15:00)',
    });
    await server.replyToMessage(message, 'done');
    await expect(app.getButton('Elena')).toContainText('Coming');
  });

  await test.step('a move is sent to her and confirmed again', async () => {
    await app.pressButton('Elena');
    await app.pressButton('Edit event');
    await app.pickDateOrTime('Start time', '17:00');
    await expect(app.getText('They’ll be told the new time')).toBeVisible();
    await app.pressButton('Save appointment');
    await expect(app.getText('Today, 17:00')).toBeVisible();
    await app.waitForSync();
    await server.advanceTime(1);
    const message = await server.waitForMessage({
      containing: 'Fern Studio: New time: Portraits (17:00)',
    });
    await server.replyToMessage(message, 'done');
    await expect(app.getButton('Elena')).toContainText('Coming');
  });

  await test.step('a cancellation is sent to her', async () => {
    await app.pressButton('Delete event');
    await app.pressButton('Cancel and tell them');
    await app.waitForSync();
    await server.advanceTime(1);
    await server.waitForMessage({
      containing: 'Fern Studio: Cancelled: Portraits (17:00)',
    });
    await expect(app.getText('Nothing booked')).toBeVisible();
  });
});
