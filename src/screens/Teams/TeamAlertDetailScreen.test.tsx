import { screen } from '@testing-library/react-native';
import { predictSnooze } from '@/domain/reminders/occurrences';
import { HOUR_MS } from '@/domain/time';
import {
  finishTransitions,
  launchApp,
  pressControl,
} from '@/testing/launchApp';
import { buildReminder, buildSentOccurrence } from '@/testing/records';
import { SAMPLE_ACCOUNT } from '@/testing/sampleAccount';
import { TEST_NOW } from '@/testing/store';
import { PENDING_CANCELLATION_TEXT } from '@/text/teams/teams';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-linear-gradient', () => ({ LinearGradient: 'LinearGradient' }));

afterEach(finishTransitions);

test('deleting a snoozed alert offline says that it is not cancelled yet', async () => {
  jest.useFakeTimers();
  const [alert] = SAMPLE_ACCOUNT.team_alerts;
  const reminder = buildReminder({ id: alert.id });
  const app = await launchApp();
  await app.receiveRecords({
    team_alerts: [{ ...alert, is_draft: false, send_at: reminder.due_at }],
    occurrences: [
      predictSnooze(
        buildSentOccurrence(reminder),
        reminder,
        TEST_NOW + HOUR_MS,
      ),
    ],
  });
  await app.openLink(`team-alerts/${alert.id}`);

  await pressControl('Delete alert');

  expect(screen.getByText(PENDING_CANCELLATION_TEXT)).toBeOnTheScreen();
});
