import { predictTakeOver } from '@/domain/reminders/backups';
import {
  createPlannedOccurrence,
  needsAnswer,
  predictAcknowledgement,
  predictSkip,
  predictSnooze,
} from '@/domain/reminders/occurrences';
import type { OccurrenceKey, PlannedOccurrence } from '@/domain/recurrence';
import { findStoredOccurrence } from '@/domain/reminders/schedule';
import { toIsoInstant } from '@/domain/time';
import { buildRequest, type ApiRequest } from '@/services/api/requests';
import type { Occurrence, Reminder } from '@/services/api/types';
import type { RecordChange } from '@/redux/sync/writes';
import { createIncrementalGroupBy } from '@/redux/cache/createIncrementalGroupBy';
import { createSingleEntrySelector } from '@/redux/cache/createSingleEntrySelector';
import { createEntitySelectors } from '@/redux/cache/entitySelectors';
import type { AppThunk, RootState } from '@/app/store';
import { queueWrite } from '@/redux/sync/writeQueue';

export const occurrenceSelectors = createEntitySelectors('occurrences');

/** Groups occurrences by reminder, newest first. An unchanged group keeps its identity. */
export const selectOccurrencesByReminderId = createSingleEntrySelector(
  [occurrenceSelectors.selectCollection],
  createIncrementalGroupBy(
    (occurrence: Occurrence) => occurrence.reminder_id,
    occurrence => -Date.parse(occurrence.scheduled_at),
  ),
);

export function selectStoredOccurrence(
  state: RootState,
  reminderId: string,
  key: OccurrenceKey,
): Occurrence | undefined {
  return findStoredOccurrence(
    selectOccurrencesByReminderId(state).get(reminderId),
    key,
  );
}

export interface OccurrenceTarget extends PlannedOccurrence {
  reminder: Reminder;
  /** Act as one recipient, as a notification's buttons do, instead of for all recipients. */
  isOwnDeliveryOnly?: boolean;
}

type Undo = () => void;

export function acknowledgeOccurrence(
  target: OccurrenceTarget,
): AppThunk<Undo> {
  const { path, body } = getRequestOptions(target);
  const request = buildRequest('post', '/reminders/{reminder_id}/acknowledge', {
    path,
    body: { ...body, is_own_delivery_only: target.isOwnDeliveryOnly },
  });
  return queueOccurrenceWrite(target, request, (occurrence, now) =>
    predictAcknowledgement(occurrence, now, target.isOwnDeliveryOnly),
  );
}

export function snoozeOccurrence(
  target: OccurrenceTarget,
  until: number,
): AppThunk {
  const { path, body } = getRequestOptions(target);
  const request = buildRequest('post', '/reminders/{reminder_id}/snooze', {
    path,
    body: {
      ...body,
      until: toIsoInstant(until),
      is_own_delivery_only: target.isOwnDeliveryOnly,
    },
  });
  return queueOccurrenceWrite(target, request, occurrence =>
    predictSnooze(occurrence, target.reminder, until, target.isOwnDeliveryOnly),
  );
}

/** Snoozes those of `targets` that still need an answer, and returns whether there were any. */
export function snoozeOpenOccurrences(
  targets: OccurrenceTarget[],
  until: number,
): AppThunk<boolean> {
  return (dispatch, getState) => {
    const openTargets = targets.filter(({ reminder, key }) => {
      const occurrence = selectStoredOccurrence(getState(), reminder.id, key);
      return !occurrence || needsAnswer(occurrence);
    });
    openTargets.forEach(target => dispatch(snoozeOccurrence(target, until)));
    return openTargets.length > 0;
  };
}

export function skipOccurrence(target: OccurrenceTarget): AppThunk<Undo> {
  const request = buildRequest(
    'post',
    '/reminders/{reminder_id}/skip',
    getRequestOptions(target),
  );
  return queueOccurrenceWrite(target, request, predictSkip);
}

/** Stops alerting backups, without recording the reminder as done. */
export function takeOverOccurrence(target: OccurrenceTarget): AppThunk {
  const request = buildRequest(
    'post',
    '/reminders/{reminder_id}/take-over',
    getRequestOptions(target),
  );
  return queueOccurrenceWrite(target, request, predictTakeOver);
}

/** Undoes a skip or an acknowledgement. `previousOccurrence` is undefined if it had not been sent or snoozed. */
export function restoreOccurrence(
  target: OccurrenceTarget,
  previousOccurrence?: Occurrence,
): AppThunk {
  return (dispatch, getState) => {
    const id = selectStoredOccurrence(
      getState(),
      target.reminder.id,
      target.key,
    )?.id;
    if (!id) {
      return;
    }
    const change: RecordChange = previousOccurrence
      ? {
          entity: 'occurrences',
          id,
          kind: 'create',
          record: previousOccurrence,
        }
      : { entity: 'occurrences', id, kind: 'delete' };
    const request = buildRequest(
      'post',
      '/reminders/{reminder_id}/restore',
      getRequestOptions(target),
    );
    dispatch(
      queueWrite({ label: target.reminder.title, request, changes: [change] }),
    );
  };
}

function getRequestOptions({ reminder, key }: OccurrenceTarget) {
  return {
    path: { reminder_id: reminder.id },
    body: key,
  };
}

function queueOccurrenceWrite(
  target: OccurrenceTarget,
  request: ApiRequest,
  predictResult: (occurrence: Occurrence, now: number) => Occurrence,
): AppThunk<Undo> {
  return (dispatch, getState, { platform }) => {
    const storedOccurrence = selectStoredOccurrence(
      getState(),
      target.reminder.id,
      target.key,
    );
    const record = predictResult(
      storedOccurrence ?? createPlannedOccurrence(target.reminder, target),
      platform.clock.now(),
    );
    dispatch(
      queueWrite({
        label: target.reminder.title,
        request,
        changes: [
          { entity: 'occurrences', id: record.id, kind: 'create', record },
        ],
      }),
    );
    return () => dispatch(restoreOccurrence(target, storedOccurrence));
  };
}
