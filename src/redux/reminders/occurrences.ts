import { predictTakeOver } from '@/domain/reminders/backups';
import {
  createPlannedOccurrence,
  getOccurrenceId,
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
import { isUnsent, type RecordChange } from '@/redux/sync/writes';
import { createIncrementalGroupBy } from '@/redux/cache/createIncrementalGroupBy';
import { createSingleEntrySelector } from '@/redux/cache/createSingleEntrySelector';
import { createEntitySelectors } from '@/redux/cache/entitySelectors';
import type { AppThunk, RootState } from '@/app/store';
import {
  makeSplittable,
  makeUndoable,
  queueWrite,
  selectMutations,
  selectUnsentMutation,
  type UndoWrite,
} from '@/redux/sync/writeQueue';

const NO_OCCURRENCES: Occurrence[] = [];

/** Leaves out a rejected answer, because the server goes on sending and the user cannot edit it. */
export const occurrenceSelectors = createEntitySelectors(
  'occurrences',
  createSingleEntrySelector([selectMutations], mutations =>
    mutations.filter(({ status }) => status !== 'rejected'),
  ),
);

/** Groups occurrences by reminder, newest first. An unchanged group keeps its identity. */
export const selectOccurrencesByReminderId = createSingleEntrySelector(
  [occurrenceSelectors.selectCollection],
  createIncrementalGroupBy(
    (occurrence: Occurrence) => occurrence.reminder_id,
    occurrence => -Date.parse(occurrence.scheduled_at),
  ),
);

export function selectReminderOccurrences(
  state: RootState,
  reminderId: string,
): Occurrence[] {
  return selectOccurrencesByReminderId(state).get(reminderId) ?? NO_OCCURRENCES;
}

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

export function acknowledgeOccurrence(target: OccurrenceTarget): AppThunk {
  return (dispatch, _getState, { platform }) => {
    const { path, body } = getRequestOptions(target);
    const request = buildRequest(
      'post',
      '/reminders/{reminder_id}/acknowledge',
      {
        path,
        body: {
          ...body,
          is_own_delivery_only: target.isOwnDeliveryOnly,
          saved_at: toIsoInstant(platform.clock.now()),
        },
      },
    );
    dispatch(
      queueOccurrenceWrite(target, request, (occurrence, now) =>
        predictAcknowledgement(occurrence, now, target.isOwnDeliveryOnly),
      ),
    );
  };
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
      expected_scheduled_at: toIsoInstant(target.scheduledAt),
      is_own_delivery_only: target.isOwnDeliveryOnly,
    },
  });
  return queueOccurrenceWrite(target, request, occurrence =>
    predictSnooze(occurrence, target.reminder, until, target.isOwnDeliveryOnly),
  );
}

/** Snoozes those of `targets` that still need an answer. */
export function snoozeOpenOccurrences(
  targets: OccurrenceTarget[],
  until: number,
): AppThunk {
  return makeSplittable((dispatch, getState) => {
    for (const target of targets) {
      const occurrence = selectStoredOccurrence(
        getState(),
        target.reminder.id,
        target.key,
      );
      if (!occurrence || needsAnswer(occurrence)) {
        dispatch(snoozeOccurrence(target, until));
      }
    }
  });
}

export type SnoozeResult = 'snoozed' | 'unsent' | 'closed' | 'rejected';

/** Call after a sync, because the server ignores the snooze of an occurrence that was answered elsewhere. */
export function selectSnoozeResult(
  state: RootState,
  targets: OccurrenceTarget[],
): SnoozeResult {
  const ids = targets.map(
    ({ reminder, key }) =>
      selectStoredOccurrence(state, reminder.id, key)?.id ??
      getOccurrenceId(reminder.id, key),
  );
  const [mutation] = ids.flatMap(id => selectUnsentMutation(state, id) ?? []);
  const isSnoozed = ids.some(id =>
    occurrenceSelectors
      .selectById(state, id)
      ?.deliveries.some(delivery => delivery.is_snoozed),
  );
  if (isSnoozed) {
    return mutation && isUnsent(mutation) ? 'unsent' : 'snoozed';
  }
  return mutation?.status === 'rejected' ? 'rejected' : 'closed';
}

export function skipOccurrence(
  target: OccurrenceTarget,
): AppThunk<UndoWrite | undefined> {
  const request = buildRequest(
    'post',
    '/reminders/{reminder_id}/skip',
    getRequestOptions(target),
  );
  return makeUndoable(queueOccurrenceWrite(target, request, predictSkip));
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

/** Undoes the skip of a future occurrence. */
export function restoreOccurrence(target: OccurrenceTarget): AppThunk {
  return (dispatch, getState) => {
    const occurrence = selectStoredOccurrence(
      getState(),
      target.reminder.id,
      target.key,
    );
    if (!occurrence) {
      return;
    }
    const { id, status } = occurrence;
    const { path, body } = getRequestOptions(target);
    const change: RecordChange = { entity: 'occurrences', id, kind: 'delete' };
    const request = buildRequest('post', '/reminders/{reminder_id}/restore', {
      path,
      body: { ...body, expected_status: status },
    });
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
): AppThunk {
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
  };
}
