import { EventEmitter, once } from 'node:events';
import { expect, test } from './support/fixtures';
import type { Account } from './support/ServerDriver';

const ANA_PHONE = '+447400200001';
const BEN_PHONE = '+447400200002';
const MESSAGE = 'Training moves to pitch 2.';

async function createTeam(account: Account): Promise<string> {
  const createMember = (name: string, phone: string) =>
    account.createRecord('/contacts', {
      name,
      phone,
      time_zone: 'Europe/London',
    });
  return account.createRecord('/teams', {
    name: 'Squad',
    kind: 'project',
    member_ids: [
      await createMember('Ana', ANA_PHONE),
      await createMember('Ben', BEN_PHONE),
    ],
  });
}

test('acceptance 10: a member with only a phone number gets an alert by WhatsApp', async ({
  app,
  server,
}) => {
  await app.signIn(await server.createAccount(), '/teams');
  await app.pressButton('Create a team');
  await app.getField('Team name').fill('Squad');
  await app.pressButton('Add members');
  await app.pressButton('New contact');
  await app.getField('Name').fill('Ana');
  await app.getField('Phone number').fill('07400 200001');
  await app.pressButton('Save contact');
  await app.pressButton('Save team');

  await app.pressButton('Send an alert');
  await app.getField('Message').fill(MESSAGE);
  await app.pressButton('Add WhatsApp');
  await app.pressButton('Text message');
  await app.pressButton('Remove');
  await app.pressButton('Send now');

  await server.waitForMessage({
    channel: 'whatsapp',
    address: ANA_PHONE,
    containing: MESSAGE,
  });
  await expect(app.getText('WhatsApp · Sent')).toBeVisible();
});

test.describe('a team of two', () => {
  let account: Account;
  let teamId: string;
  const createAlert = (message: string, send_at?: string) =>
    account.createRecord('/team-alerts', {
      team_id: teamId,
      message,
      channels: ['sms'],
      send_at,
    });

  test.beforeEach(async ({ app, server }) => {
    account = await server.createAccount();
    teamId = await createTeam(account);
    await app.signIn(account, `/teams/${teamId}`);
  });

  test('an opted-out member is skipped and logged, and the alert is partial', async ({
    app,
    server,
  }) => {
    await createAlert('Welcome');
    await server.replyToMessage(
      await server.waitForMessage({ address: BEN_PHONE }),
      ' stop ',
    );

    await app.pressButton('Send an alert');
    await app.getField('Message').fill(MESSAGE);
    await expect(app.getText('Opted out: Ben')).toBeVisible();
    await app.pressButton('Send now');

    await expect(app.getText('Partly sent')).toBeVisible();
    await expect(app.getButton('Ben')).toContainText('Skipped: opted out');
    await server.waitForMessage({ address: ANA_PHONE, containing: MESSAGE });
    expect(
      await server.listMessages({ address: BEN_PHONE, containing: MESSAGE }),
    ).toEqual([]);
  });

  test('confirmations arrive live, and a resend goes to the others', async ({
    app,
    server,
  }) => {
    const listAlertMessages = (address: string) =>
      server.listMessages({ address, containing: 'Message for Squad' });
    await createAlert(MESSAGE);
    await app.pressButton(MESSAGE);
    await server.replyToMessage(
      await server.waitForMessage({ address: ANA_PHONE }),
      'Done',
    );
    await expect(app.getText('1 of 2 confirmed')).toBeVisible();

    await server.advanceTime(2);
    await app.pressButton('Remind those who haven’t confirmed');

    await expect.poll(() => listAlertMessages(BEN_PHONE)).toHaveLength(2);
    expect(await listAlertMessages(ANA_PHONE)).toHaveLength(1);
  });

  test('a draft is scheduled, edited and sent at its time', async ({
    app,
    server,
    page,
  }) => {
    await app.pressButton('Send an alert');
    await app.getField('Message').fill('Bring boots');
    await app.pressButton('Save draft');
    await app.pressButton('Bring boots');
    await page.getByRole('switch', { name: 'Send later' }).click();
    await app.pressButton('Schedule');
    await expect(app.getText('Today, 10:00')).toBeVisible();
    await app.pressButton('Edit alert');
    await app.getField('Message').fill(MESSAGE);
    await app.pressButton('Schedule');
    await expect(app.getText('Scheduled')).toBeVisible();
    await app.waitForSync();

    await server.setTime('2027-01-08T10:00:00Z');

    await server.waitForMessage({ containing: MESSAGE });
    expect(await server.listMessages({ containing: 'Bring boots' })).toEqual(
      [],
    );
  });

  test('a scheduled alert opens from the Reminders list and is cancelled', async ({
    app,
    page,
  }) => {
    await createAlert(MESSAGE, '2027-01-08T12:00:00Z');
    await page.goto('/reminders');

    await app.pressButton(MESSAGE);
    await app.pressButton('Cancel alert');
    await app.pressButton('Back');

    await expect(app.getText('Nothing coming up')).toBeVisible();
  });

  test('the link to the reminder of an alert opens the alert', async ({
    app,
    page,
  }) => {
    await page.goto(
      `/reminders/${await createAlert(MESSAGE, '2027-01-08T12:00:00Z')}`,
    );

    await expect(app.getButton('Edit alert')).toBeVisible();
  });

  test('Draft with AI fills the message in the chosen tone', async ({
    app,
  }) => {
    await app.pressButton('Send an alert');
    await app.pressButton('Draft with AI');
    await app.getField('What to say').fill('training moved to tuesday 7pm');
    await app.pressButton('Write it');
    await app.pressButton('Formal');

    await expect(app.getField('Message')).toHaveValue(
      'To all members of Squad: Training moved to tuesday 7pm. Thank you.',
    );
  });

  test('offline, drafting is unavailable and a typed alert is sent on reconnection', async ({
    app,
    server,
  }) => {
    await app.goOffline();
    await app.pressButton('Send an alert');
    await app.getField('Message').fill(MESSAGE);
    await app.pressButton('Draft with AI');
    await expect(app.getText('Drafting needs a connection')).toBeVisible();
    await app.pressButton('Close');
    await app.pressButton('Send now');
    await expect(app.getText('Waiting to sync')).toBeVisible();

    await app.goOnline();

    await server.waitForMessage({ containing: MESSAGE });
  });

  test('on a slow network, a member who was just removed is not reminded', async ({
    app,
    page,
    server,
  }) => {
    await createAlert(MESSAGE);
    await server.waitForMessage({ address: ANA_PHONE });
    await server.waitForMessage({ address: BEN_PHONE });
    await server.advanceTime(2);
    const network = new EventEmitter();
    const recovery = once(network, 'recover');
    await page.route('**/sync/mutations', route =>
      recovery.then(() => route.continue()),
    );
    await app.selectTab('Members');
    await app.pressButton('Remove Ben from the team');
    await app.selectTab('Alerts');
    await app.pressButton(MESSAGE);

    await app.pressButton('Remind those who haven’t confirmed');
    await server.advanceTime(1);
    network.emit('recover');

    await expect
      .poll(() => server.listMessages({ address: ANA_PHONE }))
      .toHaveLength(2);
    expect(await server.listMessages({ address: BEN_PHONE })).toHaveLength(1);
  });

  test('a team event alerts the team beforehand', async ({ app, server }) => {
    await app.selectTab('Events');
    await app.pressButton('New team event');
    await app.getField('Title').fill('Training');
    await app.pickDateOrTime('Start time', '18:00');
    await app.pressButton('Save event');
    await expect(app.getButton('Training')).toBeVisible();
    await app.waitForSync();

    await server.setTime('2027-01-08T17:00:00Z');

    await server.replyToMessage(
      await server.waitForMessage({
        address: ANA_PHONE,
        containing: 'Training (18:00)',
      }),
      'DONE',
    );
    await expect(app.getButton('Training')).toContainText(
      '1 going · 1 no answer',
    );
  });
});
