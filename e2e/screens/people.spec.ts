import { expect, test } from '../support/fixtures';

test('accessibility: person page', async ({
  app,
  page,
  server,
  inspectScreen,
}) => {
  await app.signIn(
    await server.createAccount({ hasSampleData: true }),
    '/reminders',
  );
  await app.chooseOption('For Gran', 'checkbox');
  await inspectScreen('reminders-for-person');

  await app.pressButton('Gran');
  await expect(app.getButton('Share report')).toBeVisible();
  await inspectScreen('person');

  await app.pressButton('Share report');
  await inspectScreen('person-report');

  const download = page.waitForEvent('download');
  await app.pressButton('Share PDF');
  expect((await download).suggestedFilename()).toBe(
    'Gran-reminders-2026-12-10-to-2027-01-08.pdf',
  );
  await app.pressButton('Close');
  await app.pressButton('Pause');
  await inspectScreen('person-pause');

  await app.pressButton('Pause until I resume');
  await app.getButton('Antibiotic').first().click();
  await expect(app.getButton('Edit reminder')).toBeVisible();
  await inspectScreen('reminder-paused');
});

test('accessibility: own history', async ({ app, server, inspectScreen }) => {
  await app.signIn(
    await server.createAccount({ hasSampleData: true }),
    '/reminders',
  );
  await app.chooseOption('For me', 'checkbox');
  await app.pressButton('Your history');
  await expect(app.getText('93%')).toBeVisible();
  await inspectScreen('own-history');
});
