import { expect, test } from '../support/fixtures';

test('accessibility: a new business', async ({
  app,
  server,
  inspectScreen,
}) => {
  await app.signIn(await server.createAccount(), '/business');
  await expect(app.getButton('Set up your business')).toBeVisible();
  await inspectScreen('business-setup');

  await app.pressButton('Set up your business');
  await app
    .getField('Business name')
    .fill('Harbour Street Physiotherapy and Sports Injury Clinic');
  await app.chooseOption('Health', 'checkbox');
  await inspectScreen('business-editor');

  await app.pressButton('Save business');
  await inspectScreen('business-empty');
});

test('accessibility: clients and appointments', async ({
  app,
  server,
  inspectScreen,
}) => {
  await app.signIn(
    await server.createAccount({ hasSampleData: true }),
    '/business',
  );
  await app.waitForSync();
  await inspectScreen('business-agenda');

  await app.selectTab('Unpaid');
  await inspectScreen('business-unpaid');

  await app.pressButton('Catalogue shoot');
  await app.pressButton('Add a note');
  await app.getField('Note').fill('Send the white background set first.');
  await app.pressButton('Done');
  await inspectScreen('appointment-past');

  await app.pressButton('Back');
  await app.selectTab('Clients');
  await inspectScreen('business-clients');

  await app.pressButton('Elena Rossi');
  await inspectScreen('client-detail');
});

test('accessibility: changing an appointment', async ({
  app,
  server,
  page,
  inspectScreen,
}) => {
  await app.signIn(
    await server.createAccount({ hasSampleData: true }),
    '/business',
  );
  await app.pressButton('Elena Rossi');
  await inspectScreen('appointment-detail');

  await app.pressButton('Delete event');
  await inspectScreen('appointment-cancellation');
  await app.pressButton('Keep it');

  await app.pressButton('Edit event');
  await app.pressButton('Delete');
  await app.pressButton('Keep it');
  await app.getField('Location').fill('Riverside garden');
  await app
    .getText('They’ll be told the location changed')
    .scrollIntoViewIfNeeded();
  await inspectScreen('appointment-new-location');

  await app.pickDateOrTime('Start time', '11:00');
  await expect(app.getText('They’ll be told the new time')).toBeVisible();
  await app.getText('Sent as Fern Studio').scrollIntoViewIfNeeded();
  await inspectScreen('appointment-editor');

  await page.goto('/plan?date=2027-01-09');
  await expect(app.getButton('Portrait session')).toBeVisible();
  await inspectScreen('appointment-calendar');
});

test('accessibility: attendance of a team event', async ({
  app,
  server,
  inspectScreen,
}) => {
  await app.signIn(
    await server.createAccount({ hasSampleData: true }),
    '/plan?date=2027-01-11',
  );
  await expect(app.getButton('League match')).toContainText('3 going');
  await app.pressButton('League match');
  await app.pressButton('Felix');
  await inspectScreen('attendance-member');

  await app.chooseOption('Not going', 'checkbox');
  await app.waitForSync();
  await expect(app.getButton('Felix')).toContainText('Set by you');
  await inspectScreen('attendance');

  await app.pressButton('Next date');
  await app.pressButton('Edit event');
  await app.pressButton('Delete');
  await app.pressButton('This and following events');
  await inspectScreen('attendance-cancellation');
  await app.pressButton('Cancel and tell them');
  await server.waitForMessage({
    containing: 'All later dates are cancelled too.',
  });
});
