import { expect, test } from './support/fixtures';
import { createFlat, loadSpace } from './support/spaces';

test('unequal rent is recorded automatically, and stays unpaid once marked so', async ({
  app,
  server,
}) => {
  const account = await server.createAccount();
  await createFlat(account);
  await app.signIn(account, '/money');
  await app.pressButton('Add a bill');
  await app.getField('Name').fill('Rent');
  await app.getField('Amount').fill('1500');
  await app.chooseOption('Record automatically', 'switch');
  await app.pressButton('Space');
  await app.chooseOption('Flat 4B');
  await app.pressButton('Paid by');
  await app.chooseOption('Jonas');
  await app.pressButton('Split');
  await app.selectTab('Amounts');
  await app.getField('Amount for Maya').fill('600');
  await app.getField('Amount for Jonas').fill('900');
  await app.pressButton('Save split');
  await app.pressButton('Save bill');
  await expect(app.getButton('Rent')).toBeVisible();
  await app.waitForSync();

  await server.setTime('2027-01-15T08:00:00Z');

  await expect(app.getText('You owe €600.00')).toBeVisible();

  await app.pressButton(/^Rent, Due/);
  await app.pressButton('Mark unpaid');
  await app.waitForSync();

  await expect(app.getButton(/^Rent, Due today/)).toBeVisible();
});

test('moving a due date that was paid meanwhile shows a warning', async ({
  app,
  server,
}) => {
  const account = await server.createAccount();
  const billId = await (await createFlat(account)).createBill({});
  await app.signIn(account, `/bills?billId=${billId}`);
  await app.pressButton('Edit bill');
  await app.pickDateOrTime('Next due', '2027-01-12');

  await account.api.call('post', '/bills/{bill_id}/confirmations', {
    path: { bill_id: billId },
    body: { reminder_date: '2027-01-08', paid_on: '2027-01-08' },
  });

  await expect(
    app.getText('If you save, Tue 12 Jan is due as another payment.'),
  ).toBeVisible();
});

test.describe('on a German phone', () => {
  test.use({ locale: 'de-DE' });

  test('a bill’s rate of 1.052 shows its result and a warning', async ({
    app,
    server,
  }) => {
    const account = await server.createAccount();
    const billId = await (
      await loadSpace(account)
    ).createBill({ amount: 1000, currency: 'USD' });
    await app.signIn(account, `/bills?billId=${billId}`);

    await app.getField('1 USD in EUR').fill('1.052');

    await expect(app.getText(/far from the daily rate/)).toBeVisible();
    await expect(app.getText(/^Counts as 10\.520,00/)).toBeVisible();
  });
});
