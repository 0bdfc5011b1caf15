import { enterLatestCode } from '../support/authentication';
import { expect, test } from '../support/fixtures';

const PREMIUM_RATE_PHONE = '+449012345678';
/** More than the 40 calls a day that an account's alerts can make. */
const MEMBER_COUNT = 42;

test('accessibility: an alert over the sending limits', async ({
  app,
  server,
  inspectScreen,
}) => {
  const account = await server.createAccount();
  const createMember = (name: string, phone: string) =>
    account.createRecord('/contacts', {
      name,
      phone,
      time_zone: 'Europe/London',
    });
  const teamId = await account.createRecord('/teams', {
    name: 'Squad',
    kind: 'project',
    member_ids: await Promise.all([
      createMember('Ana', PREMIUM_RATE_PHONE),
      ...Array.from({ length: MEMBER_COUNT }, (_, index) =>
        createMember(`Member ${index}`, `+447400200${100 + index}`),
      ),
    ]),
  });
  await app.signIn(account, `/teams/${teamId}`);

  await app.pressButton('Send an alert');
  await app.pressButton('Add Phone call');

  await expect(app.getText('Belfry can’t reach Ana by phone')).toBeVisible();
  await app
    .getText('Only 40 of 42 calls fit the daily limit')
    .scrollIntoViewIfNeeded();
  await inspectScreen('limits-alert');
});

test('accessibility: storage limits and a changed phone number', async ({
  app,
  page,
  server,
  inspectScreen,
}) => {
  const account = await server.createAccount();
  const amounts: Record<string, number> = { photos: 1.24e9, reminders: 93_400 };
  await page.route('**/account/usage', async route => {
    const usages = await account.api.call('get', '/account/usage', {});
    await route.fulfill({
      json: usages.map(usage =>
        usage.name in amounts
          ? { ...usage, amounts: { [account.user.id]: amounts[usage.name] } }
          : usage,
      ),
    });
  });
  await app.signIn(account, '/settings');

  await app.pressButton('Storage and limits');
  await expect(app.getText('1.24 GB of 5 GB')).toBeVisible();
  await inspectScreen('limits-usage');
  await app.pressButton('Back');

  await app.pressButton('Verified phone');
  await app.getField('Phone number').fill('07400 123456');
  await app.pressButton('Send me a code');
  await enterLatestCode(app, server);
  await expect(app.getText('Last step: confirm it’s you')).toBeVisible();
  await inspectScreen('limits-confirm-phone');

  await app.pressButton('Back');
  await app.pressButton('Back');
  await app.selectTab('Reminders');
  await app.pressButton('New reminder');
  await expect(app.getText('Running out of room for reminders')).toBeVisible();
  await inspectScreen('limits-editor');
});
