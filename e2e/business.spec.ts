import { expect, test } from './support/fixtures';
import { listSavedRecords } from './support/records';
import type { Account } from './support/ServerDriver';

let account: Account;

test.beforeEach(async ({ app, server }) => {
  account = await server.createAccount();
  await app.signIn(account, '/business');
  await app.pressButton('Set up your business');
  await app.getField('Business name').fill('Fern Studio');
  await app.chooseOption('Photography', 'checkbox');
  await app.pressButton('Save business');
  await app.pressButton('Add a client');
  await app.getField('Name').fill('Elena');
  await app.getField('Phone number').fill('+44 (0)7400-200001');
  await app.pressButton('Save client');
});

test('a client confirms an appointment from the link on a phone-sized page', async ({
  app,
  server,
  context,
  page,
}) => {
  await app.pressButton('Book an appointment');
  await app.chooseOption('Elena');
  await app.getField('Title').fill('Portrait session');
  await app.pickDateOrTime('Start time', '15:00');
  await app.pressButton('Save appointment');
  const message = await server.waitForMessage({
    containing: 'Fern Studio: Booked: Portrait session (15:00)',
  });

  const linkPage = await context.newPage();
  await linkPage.setViewportSize({ width: 320, height: 568 });
  await linkPage.goto(message.reminder!.acknowledge_url);
  const confirmButton = linkPage.getByRole('button', { name: "I'll be there" });
  await expect(confirmButton).toBeInViewport({ ratio: 1 });
  await confirmButton.click();

  await expect(linkPage.getByRole('status')).toContainText('told Fern Studio');
  await page.goto('/plan');
  await expect(app.getButton('Portrait session')).toContainText('Coming');
});

test('a client reminder is sent in the name of the business', async ({
  app,
  server,
}) => {
  await app.selectTab('Clients');
  await app.getField('Search clients').fill('07400 200');
  await app.pressButton('Elena');
  await app.pressButton('Remind');
  await app.getField('Title').fill('Prints are ready');
  await expect(app.getText('Sent as Fern Studio')).toBeVisible();
  await app.pressButton('Save reminder');
  await expect(app.getButton('Prints are ready').first()).toBeVisible();
  await app.waitForSync();

  await server.setTime('2027-01-08T10:00:00Z');

  await server.replyToMessage(
    await server.waitForMessage({
      containing: 'Fern Studio: Prints are ready',
    }),
    'DONE',
  );
  await expect(app.getButton('Prints are ready').first()).toContainText(
    'Confirmed',
  );
});

test('ten weekly appointments take ten taps, and an unpaid one gets a payment reminder', async ({
  app,
  server,
}) => {
  const TAPS_PER_PICKER = 3;
  const steps: [tapCount: number, run: () => Promise<void>][] = [
    [1, () => app.pressButton('Book an appointment')],
    [1, () => app.chooseOption('Elena')],
    [0, () => expect(app.getField('Title')).toBeFocused()],
    [0, () => app.getField('Title').fill('Lesson')],
    [TAPS_PER_PICKER, () => app.pickDateOrTime('Start date', '2027-01-12')],
    [TAPS_PER_PICKER, () => app.pickDateOrTime('Start time', '16:00')],
    [1, () => app.chooseOption('10 weeks', 'checkbox')],
    [1, () => app.pressButton('Save appointment')],
  ];
  for (const [, run] of steps) {
    await run();
  }
  await server.waitForMessage({
    containing: 'Lesson (Tue 12 Jan, 16:00)\nThen every week until Tue 16 Mar',
  });
  expect(
    steps.reduce((sum, [tapCount]) => sum + tapCount, 0),
  ).toBeLessThanOrEqual(10);

  await app.getButton('Elena').first().click();
  await app.pressButton('Edit event');
  await app.getField('Fee in EUR').fill('45');
  await app.pressButton('Save appointment');
  await app.pressButton('All events');
  await app.chooseOption('Unpaid', 'checkbox');
  await app.pressButton('Delete event');
  await expect(app.getText(/The €45.00 they owe will leave/)).toBeVisible();
  await app.pressButton('Keep it');
  await app.pressButton('Back');
  await app.pressButton('1 client owes €45.00');
  await app.pressButton('Remind');
  await app.pressButton('Save reminder');
  await app.waitForSync();
  await server.setTime('2027-01-08T10:00:00Z');
  await server.waitForMessage({
    containing: 'Fern Studio: Payment reminder (€45.00 owed)',
  });

  await app.pressButton('Mark paid');
  await expect(app.getText('Nobody owes you anything')).toBeVisible();
});

test('closing an unedited note keeps what another device wrote', async ({
  app,
}) => {
  const note = 'Prefers the garden';
  await app.pressButton('Book an appointment');
  await app.chooseOption('Elena');
  await app.getField('Title').fill('Portrait session');
  await app.pressButton('Save appointment');
  const [event] = await listSavedRecords(app, account, 'events');
  await app.pressButton('Elena');
  await app.pressButton('Add a note');
  await account.api.call('post', '/events/{event_id}/attendance', {
    path: { event_id: event!.id },
    body: {
      original_date: '2027-01-08',
      contact_id: event!.contact_id!,
      changes: { note },
    },
  });
  await expect(app.getField('Note')).toHaveValue(note);

  await app.pressButton('Done');

  expect(await listSavedRecords(app, account, 'attendances')).toMatchObject([
    { note },
  ]);
});
