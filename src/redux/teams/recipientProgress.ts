import { weakMapMemoize } from '@reduxjs/toolkit';
import type { RootState } from '@/app/store';
import {
  listRecipientProgress,
  type RecipientProgress,
} from '@/domain/teams/recipientProgress';
import {
  summarizeRecipients,
  type DeliverySummary,
} from '@/domain/teams/teams';
import { selectReminderOccurrences } from '@/redux/reminders/occurrences';
import type { Occurrence } from '@/services/api/types';

const listMemoizedProgress = weakMapMemoize(listRecipientProgress);
const summarizeMemoized = weakMapMemoize(summarizeRecipients);

/** Returns undefined until the server has started to send the alert, as do the selectors below. */
export function selectAlertOccurrence(
  state: RootState,
  alertId: string,
): Occurrence | undefined {
  return selectReminderOccurrences(state, alertId)[0];
}

export function selectAlertRecipients(
  state: RootState,
  alertId: string,
): RecipientProgress[] | undefined {
  const occurrence = selectAlertOccurrence(state, alertId);
  return occurrence && listMemoizedProgress(occurrence);
}

export function selectAlertSummary(
  state: RootState,
  alertId: string,
): DeliverySummary | undefined {
  const recipients = selectAlertRecipients(state, alertId);
  return (
    selectAlertOccurrence(state, alertId)?.delivery_summary ??
    (recipients && summarizeMemoized(recipients))
  );
}
