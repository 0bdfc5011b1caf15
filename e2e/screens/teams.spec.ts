import { expect, test } from '../support/fixtures';

test('accessibility: a new team', async ({ app, server, inspectScreen }) => {
  await app.signIn(await server.createAccount(), '/teams');
  await expect(app.getText('No teams yet')).toBeVisible();
  await inspectScreen('teams-empty');

  await app.pressButton('Create a team');
  await app
    .getField('Team name')
    .fill('Riverside Primary School parents and carers committee');
  await app.pressButton('Save team');
  await inspectScreen('team-empty');
});

test.describe('the sample account', () => {
  test.beforeEach(async ({ app, server }) => {
    await app.signIn(
      await server.createAccount({ hasSampleData: true }),
      '/teams',
    );
    await app.waitForSync();
  });

  test('accessibility: teams, members and events', async ({
    app,
    inspectScreen,
  }) => {
    await inspectScreen('teams');

    await app.pressButton('Five-a-side');
    await inspectScreen('team-alerts');

    await app.selectTab('Members');
    await inspectScreen('team-members');

    await app.pressButton('Amara');
    await inspectScreen('team-member');

    await app.pressButton('Back');
    await app.selectTab('Events');
    await inspectScreen('team-events');

    await app.pressButton('Delete team');
    await inspectScreen('team-deletion');
    await app.pressButton('Keep it');

    await app.pressButton('Edit team');
    await inspectScreen('team-editor');
  });

  test('accessibility: alert detail', async ({ app, inspectScreen }) => {
    await app.pressButton(/^Dinner is at mine/);
    await inspectScreen('alert-scheduled');

    await app.pressButton('Back');
    await app.pressButton(/moved to pitch 2/);
    await app.pressButton('Felix');
    await inspectScreen('alert-detail');
  });

  test('accessibility: alert composer', async ({
    app,
    page,
    inspectScreen,
  }) => {
    await app.pressButton('Family');
    await app.pressButton('Send an alert');
    await app.pressButton('Draft with AI');
    await app
      .getField('What to say')
      .fill('lunch moved to sunday 1pm, pls bring a chair');
    await page.route(
      '**/ai/alert-drafts',
      route => route.fulfill({ status: 503 }),
      { times: 1 },
    );
    await app.pressButton('Write it');
    await expect(
      app.getText('Drafting isn’t available right now'),
    ).toBeVisible();
    await inspectScreen('alert-ai-failed');

    await app.pressButton('Write it');
    await expect(app.getButton('Friendly')).toBeVisible();
    await inspectScreen('alert-ai-drafts');

    await app.pressButton('Friendly');
    await inspectScreen('alert-composer');

    await app.pressButton('Preview');
    await expect(app.getText('Snooze')).toBeVisible();
    await inspectScreen('alert-preview');
  });

  test('accessibility: a partial alert', async ({
    app,
    server,
    inspectScreen,
  }) => {
    await server.replyToMessage(
      await server.waitForMessage({ containing: 'Blood pressure tablets' }),
      'STOP',
    );
    await app.pressButton('Family');
    await app.pressButton('Send an alert');
    await app.pressButton('Send now');
    await expect(app.getText('Write a message.')).toBeVisible();
    await inspectScreen('alert-composer-problems');

    await app
      .getField('Message')
      .fill('The road to mine is closed. Come by the bridge.');
    await app.pressButton('Send now');
    await expect(app.getText('Partly sent')).toBeVisible();
    await inspectScreen('alert-partial');
  });
});

test('accessibility: an old alert to a large team', async ({
  app,
  server,
  inspectScreen,
}) => {
  const account = await server.createAccount();
  const memberIds = [];
  for (let index = 10; index < 22; index++) {
    memberIds.push(
      await account.createRecord('/contacts', {
        name: `Player ${index}`,
        phone: `+4474002000${index}`,
        time_zone: 'Europe/London',
      }),
    );
  }
  const teamId = await account.createRecord('/teams', {
    name: 'Squad',
    kind: 'project',
    member_ids: memberIds,
  });
  await account.createRecord('/team-alerts', {
    team_id: teamId,
    message: 'Training is off.',
    channels: ['sms'],
  });
  await server.replyToMessage(
    await server.waitForMessage({ address: '+447400200010' }),
    'DONE',
  );
  await server.advanceTime(2 * 24 * 60);
  await expect
    .poll(
      async () =>
        (await account.api.call('get', '/sync', {})).changes.occurrences
          ?.records[0]?.delivery_summary,
    )
    .toBeDefined();
  await app.signIn(account, `/teams/${teamId}`);
  await app.goOffline();

  await app.pressButton(/^Training is off/);
  await expect(app.getText('1 of 12 confirmed')).toBeVisible();
  await expect(app.getText('Couldn’t load everyone’s answers')).toBeVisible();
  await inspectScreen('alert-answers-offline');

  await app.goOnline();
  await app.pressButton('Try again');
  await expect(app.getButton('Player 11')).toBeVisible();
});
