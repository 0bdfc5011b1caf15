import { askAssistant, failNextAssistantRequest } from '../support/assistant';
import { expect, test } from '../support/fixtures';

const EXCHANGES_BY_GROUP = {
  cards: [
    [
      'reminder',
      'Remind Dad every day at 11pm to take his tablets, text then call',
      /at night/,
    ],
    [
      'split',
      'Paid $60 for pizza yesterday, split with the flat',
      /daily rate/,
    ],
    [
      'plan',
      'add a task to send the quote by Monday and schedule a call today 10:15-11',
      /^Overlaps/,
    ],
    ['note', 'make a shopping list with milk, eggs and bread', /^3 items/],
    ['alert', 'tell the family that dinner is at 7 tomorrow', /^To Family/],
    ['unsupported', 'can you play some jazz', /^Spent 12.50/],
    ['question', 'remind me to water the plants', /^When/],
  ],
  changes: [
    ['move', 'move Elena’s portrait session to 1pm', /^They’ll be told/],
    ['repayment', 'Jonas paid me back 10', /^This records money/],
    ['person', 'did Dad take his tablets?', /^Dad’s reminders today/],
    ['attendance', 'who is coming to the league match?', /^League match \(/],
    ['free-time', 'am I free tomorrow?', /^You have \d+ free slots/],
  ],
  answers: [
    ['agenda', 'What’s on today?', /^You have \d+ things today/],
    ['tasks', 'show my tasks', /^You have \d+ tasks to do/],
    ['next-task', 'What should I do next?', /^Do this next\./],
    ['balances', 'Who owes me?', /in Flat 4B\.$/],
    ['spending', 'Spending this month', /^You spent .* in January/],
    ['budget', 'Am I over budget?', /^You’re (over|within) budget/],
    ['notes', 'find my note about the leaking tap', /^I found \d+ note/],
  ],
} as const;

test.beforeEach(async ({ app, server }) => {
  await app.signIn(await server.createAccount({ hasSampleData: true }));
  await app.waitForSync();
});

for (const [group, exchanges] of Object.entries(EXCHANGES_BY_GROUP)) {
  test(`accessibility: assistant ${group}`, async ({ app, inspectScreen }) => {
    await app.pressButton('Assistant');
    for (const [name, message, expectedText] of exchanges) {
      await askAssistant(app, message);
      await expect.soft(app.getText(expectedText)).toBeVisible();
      await inspectScreen(`assistant-${name}`);
    }
  });
}

test('accessibility: assistant states', async ({ app, inspectScreen }) => {
  await app.pressButton('Assistant');
  await inspectScreen('assistant-first-use');

  await askAssistant(
    app,
    'Spent 42.50 on groceries, and remind me to pay rent on the 1st by text, then call',
  );
  await app.getButton('Confirm').first().click();
  await inspectScreen('assistant');

  await app.pressButton('Dismiss');
  await failNextAssistantRequest(app);
  await askAssistant(
    app,
    'Remind me to renew the parking permit on Friday at 9',
  );
  await inspectScreen('assistant-failure');

  await app.goOffline();
  await inspectScreen('assistant-offline');

  await app.pressButton('You’re offline');
  await inspectScreen('assistant-manual-entry');
});

test('accessibility: proposals in editors', async ({ app, inspectScreen }) => {
  await app.selectTab('Reminders');
  await app.pressButton('New reminder');
  await app.getField('Title').fill('bins every Tuesday 7pm');
  await expect(app.getButton(/^Set to/)).toBeVisible();
  await inspectScreen('title-time-chip');

  await app.pressButton('Save reminder');
  await app.selectTab('Money');
  await app.pressButton('New expense');
  await app.getField('What was it for?').fill('Uber home');
  await expect(app.getText('Suggested')).toBeVisible();
  await inspectScreen('category-proposal');
});
