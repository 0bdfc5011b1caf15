import type { AppThunk, RootState } from '@/app/store';
import {
  findNextSentOccurrence,
  getPauseEnd,
  type Pausable,
} from '@/domain/reminders/pauses';
import { toIsoInstant } from '@/domain/time';
import { selectContactsById } from '@/redux/contacts/contacts';
import { queueWrite } from '@/redux/sync/writeQueue';
import { buildRequest, type ApiRequest } from '@/services/api/requests';
import type { Contact, Reminder } from '@/services/api/types';
import { selectReminderOccurrences } from './occurrences';

export type PauseTarget = Contact | Reminder;

export function isContact(target: PauseTarget): target is Contact {
  return 'name' in target;
}

export function selectNextSentOccurrence(
  state: RootState,
  reminder: Reminder,
  now: number,
) {
  return findNextSentOccurrence(
    reminder,
    selectReminderOccurrences(state, reminder.id),
    selectContactsById(state),
    now,
  );
}

/** With an `endAt` of Infinity, the pause lasts until `resumeTarget`. */
export function pauseTarget(target: PauseTarget, endAt: number): AppThunk {
  const body = { until: endAt === Infinity ? null : toIsoInstant(endAt) };
  const request = isContact(target)
    ? buildRequest('post', '/contacts/{contact_id}/pause', {
        path: { contact_id: target.id },
        body,
      })
    : buildRequest('post', '/reminders/{reminder_id}/pause', {
        path: { reminder_id: target.id },
        body,
      });
  return queuePauseWrite(target, request, now => ({
    paused_at:
      target.paused_at && getPauseEnd(target) > now
        ? target.paused_at
        : toIsoInstant(now),
    paused_until: body.until,
  }));
}

export function resumeTarget(target: PauseTarget): AppThunk {
  const request = isContact(target)
    ? buildRequest('post', '/contacts/{contact_id}/resume', {
        path: { contact_id: target.id },
      })
    : buildRequest('post', '/reminders/{reminder_id}/resume', {
        path: { reminder_id: target.id },
      });
  return queuePauseWrite(target, request, now => ({
    paused_until: toIsoInstant(now),
  }));
}

function queuePauseWrite(
  target: PauseTarget,
  request: ApiRequest,
  getFields: (now: number) => Pausable,
): AppThunk {
  return (dispatch, _getState, { platform }) => {
    const fields = getFields(platform.clock.now());
    const entity = isContact(target) ? 'contacts' : 'reminders';
    dispatch(
      queueWrite({
        label: isContact(target) ? target.name : target.title,
        request,
        changes: [{ entity, id: target.id, kind: 'update', fields }],
        orderKey: 'pause',
      }),
    );
  };
}
