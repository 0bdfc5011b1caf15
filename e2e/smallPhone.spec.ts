import { MAX_TEXT_SCALE, TOUCH_TARGET } from '@/theme/metrics';
import { expect, test } from './support/fixtures';
import { setTextScale } from './support/inspection';
import { createNote } from './support/notes';

test.use({ viewport: { width: 320, height: 568 } });

for (const period of ['day', 'month']) {
  test(`a date of the ${period} view is a full touch target on the smallest phone`, async ({
    app,
    page,
    server,
  }) => {
    await app.signIn(
      await server.createAccount(),
      `/plan?view=calendar&period=${period}`,
    );

    const box = await page.getByRole('radio', { name: /today/ }).boundingBox();

    expect(Math.round(box!.width)).toBeGreaterThanOrEqual(TOUCH_TARGET);
  });
}

test('a habit’s day is a full touch target on the smallest phone', async ({
  app,
  server,
}) => {
  const account = await server.createAccount();
  await account.createRecord('/habits', {
    name: 'Run',
    start_date: '2027-01-04',
  });
  await app.signIn(account, '/plan?view=habits');

  const box = await app.getButton(/^Thursday/).boundingBox();

  expect(Math.round(box!.width)).toBeGreaterThanOrEqual(TOUCH_TARGET);
});

test('notes have one column at the largest text size on the smallest phone', async ({
  app,
  page,
  server,
}) => {
  const account = await server.createAccount();
  await createNote(account, { title: 'Ideas' });
  await app.signIn(account, '/notes');
  await app.waitForSync();

  await setTextScale(page, MAX_TEXT_SCALE);

  await expect
    .poll(async () => (await app.getButton('Ideas').boundingBox())?.width)
    .toBeGreaterThan(page.viewportSize()!.width / 2);
});
