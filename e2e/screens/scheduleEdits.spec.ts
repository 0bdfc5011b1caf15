import { randomUUID } from 'node:crypto';
import { expect, test } from '../support/fixtures';

const TIME_ZONE = 'Europe/London';

test('accessibility: a new pattern that drops a changed event', async ({
  app,
  server,
  inspectScreen,
}) => {
  const account = await server.createAccount();
  const eventId = await account.createRecord('/events', {
    title: 'Yoga',
    start_at: '2027-01-08T18:00:00Z',
    end_at: '2027-01-08T19:00:00Z',
    time_zone: TIME_ZONE,
    repeat_rule: 'FREQ=DAILY',
  });
  await account.api.call('post', '/events/{event_id}/change-occurrences', {
    path: { event_id: eventId },
    body: {
      original_date: '2027-01-12',
      scope: 'one',
      new_event_id: randomUUID(),
      changes: { location: 'Park' },
    },
  });
  await app.signIn(account, `/events/${eventId}`);

  await app.pressButton('Repeat');
  await app.chooseOption('Every Friday');
  await app.pressButton('Save event');

  await expect(app.getText(/^This deletes the event on Tuesday/)).toBeVisible();
  await inspectScreen('event-dropped-override');
});
