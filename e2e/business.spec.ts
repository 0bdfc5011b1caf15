import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app, server }) => {
  await app.signIn(await server.createAccount(), '/business');
  await app.pressButton('Set up your business');
  await app.getField('Business name').fill('Fern Studio');
  await app.chooseOption('Photography', 'checkbox');
  await app.pressButton('Save business');
  await app.pressButton('Add a client');
  await app.getField('Name').fill('Elena');
  await app.getField('Phone number').fill('+44 (0)7400-200001');
  await app.pressButton('Save client');
  await app.getField('Search clients').fill('07400 200');
  await app.pressButton('Elena');
});

test('a client confirms an appointment from the link on a phone-sized page', async ({
  app,
  server,
  context,
  page,
}) => {
  await app.pressButton('Book');
  await app.getField('Title').fill('Portrait session');
  await app.pickDateOrTime('Start time', '15:00');
  await app.pressButton('Save appointment');
  await expect(app.getText('Today, 13:00')).toBeVisible();
  await server.setTime('2027-01-08T13:00:00Z');
  const message = await server.waitForMessage({
    containing: 'Fern Studio: Portrait session (15:00)',
  });

  const linkPage = await context.newPage();
  await linkPage.setViewportSize({ width: 320, height: 568 });
  await linkPage.goto(message.reminder!.acknowledge_url);
  const confirmButton = linkPage.getByRole('button', { name: "I'll be there" });
  await expect(confirmButton).toBeInViewport({ ratio: 1 });
  await confirmButton.click();

  await expect(linkPage.getByRole('status')).toContainText('told Fern Studio');
  await page.goto('/plan');
  await expect(app.getButton('Portrait session')).toContainText('Confirmed');
});

test('a client reminder is sent in the name of the business', async ({
  app,
  server,
}) => {
  await app.pressButton('Remind');
  await app.getField('Title').fill('Prints are ready');
  await expect(app.getText('Sent as Fern Studio')).toBeVisible();
  await app.pressButton('Save reminder');
  await expect(app.getText('Upcoming reminders')).toBeVisible();
  await app.waitForSync();

  await server.setTime('2027-01-08T10:00:00Z');

  await server.replyToMessage(
    await server.waitForMessage({
      containing: 'Fern Studio: Prints are ready',
    }),
    'DONE',
  );
  await expect(app.getText('Past reminders')).toBeVisible();
});
