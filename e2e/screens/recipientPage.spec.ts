import { expect, test } from '../support/fixtures';

test('accessibility: a reminder on the recipient’s page', async ({
  page,
  server,
  inspectScreen,
}) => {
  await server.createAccount({ hasSampleData: true });
  const message = await server.waitForMessage({
    containing: 'Blood pressure tablets',
  });
  await page.goto(message.reminder!.acknowledge_url);
  await inspectScreen('recipient-reminder');

  await page.getByText('Send a message').click();
  await page.getByLabel('Your message to Maya').fill('Which ones are they?');
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await expect(page.getByRole('status')).toContainText('on to Maya');
  await inspectScreen('recipient-message-sent');

  await server.replyToMessage(message, 'STOP');
  await page.reload();
  await expect(page.getByRole('heading')).toHaveText("You've opted out");
  await inspectScreen('recipient-opted-out');
});

test('accessibility: an appointment on the recipient’s page', async ({
  page,
  server,
  inspectScreen,
}) => {
  const account = await server.createAccount({ name: 'Harbour Physio' });
  const [phone, time_zone] = ['+447400200001', 'Europe/London'];
  await account.createRecord('/events', {
    title: 'Physio session',
    location: '12 Harbour Street',
    start_at: '2027-01-12T15:00:00Z',
    end_at: '2027-01-12T15:45:00Z',
    time_zone,
    contact_id: await account.createRecord('/contacts', {
      name: 'Elena',
      phone,
      time_zone,
    }),
    reminder_lead_minutes: [7 * 24 * 60],
    reminder_channels: ['sms'],
  });
  const message = await server.waitForMessage({ address: phone });
  await page.goto(message.reminder!.acknowledge_url);
  await inspectScreen('recipient-appointment');

  await page.getByRole('link', { name: 'Ask for another time' }).click();
  await expect(page.getByRole('textbox')).toHaveValue(/another time/);
  await inspectScreen('recipient-another-time');

  await page.getByRole('link', { name: 'Back' }).click();
  await page.getByRole('button', { name: "I can't make it" }).click();
  await expect(page.getByRole('status')).toContainText("you can't make it");
  await inspectScreen('recipient-declined');
});
