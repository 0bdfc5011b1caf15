import { expect, test as base } from './support/fixtures';
import { startSmtpServer } from './support/smtpServer';
import { startStackOnNewDatabase } from './support/stack';

const test = base.extend<
  object,
  { smtpServer: Awaited<ReturnType<typeof startSmtpServer>> }
>({
  smtpServer: [
    async ({}, use) => {
      const smtpServer = await startSmtpServer();
      await use(smtpServer);
      await smtpServer.stop();
    },
    { scope: 'worker' },
  ],
  stack: [
    async ({ smtpServer }, use) => {
      const stack = await startStackOnNewDatabase(smtpServer.settings);
      await use(stack);
      await stack.stop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],
});

test('a reminder arrives by SMTP, escalates, and stops when the link in the e-mail is confirmed', async ({
  app,
  context,
  server,
  smtpServer,
}) => {
  await app.signIn(await server.createAccount(), '/reminders');
  await app.pressButton('New reminder');
  await app.getField('Title').fill('Renew the permit');
  for (const label of [
    'Add E-mail',
    'Add Text message',
    'Add Phone call',
    'Notification',
    'Remove',
    'Save reminder',
  ]) {
    await app.pressButton(label);
  }
  await expect(app.getButton('Renew the permit')).toBeVisible();
  await app.waitForSync();

  await server.setTime('2027-01-08T10:00:00Z');
  await expect
    .poll(smtpServer.listMessages)
    .toEqual([expect.stringContaining('Renew the permit')]);
  await server.advanceTime(10);
  await server.waitForMessage({
    channel: 'sms',
    containing: 'Renew the permit',
  });

  const linkPage = await context.newPage();
  await linkPage.goto(
    smtpServer
      .listMessages()
      .join()
      .match(/http:\S+?\/ack\/\w+/)![0],
  );
  await linkPage.getByRole('button', { name: 'Confirm' }).click();

  await app.selectTab('Done');
  await expect(app.getButton('Renew the permit')).toContainText('By link');
});
