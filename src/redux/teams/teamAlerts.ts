import { createSelector } from '@reduxjs/toolkit';
import { groupBy, sortByNumber } from '@/domain/collections';
import type { TeamAlert } from '@/domain/teams/teams';
import { toIsoInstant } from '@/domain/time';
import type { Schemas } from '@/services/api/types';
import { createEntitySelectors } from '@/redux/cache/entitySelectors';
import { selectIsServerReachable } from '@/redux/sync/connectionSlice';
import { createEntityWrites } from '@/redux/sync/entityWrites';
import type { AppThunk, RootState } from '@/app/store';
import { selectUnsentMutation, type UndoWrite } from '@/redux/sync/writeQueue';
import { selectAlertOccurrence } from './recipientProgress';

export type TeamAlertDraft = Partial<Omit<Schemas['TeamAlertCreate'], 'id'>>;

export const TEAM_ALERT_DEFAULTS = {
  escalation_minutes: 10,
  is_urgent: false,
  send_at: null,
  is_draft: false,
  is_ai_drafted: false,
};

export const teamAlertSelectors = createEntitySelectors('team_alerts');

/** Groups alerts by team: drafts first, then the latest send time first. */
export const selectAlertsByTeamId = createSelector(
  [teamAlertSelectors.selectAll],
  alerts =>
    groupBy(
      sortByNumber(alerts, ({ is_draft, send_at }) =>
        is_draft || !send_at ? Number.MIN_SAFE_INTEGER : -Date.parse(send_at),
      ),
      alert => alert.team_id,
    ),
);

/** Returns a sent alert as its recipients got it, without the queued changes that came too late. */
export function selectSentAlert(
  state: RootState,
  alertId: string,
): TeamAlert | undefined {
  return (
    selectAlertOccurrence(state, alertId) &&
    teamAlertSelectors.selectServerRecord(state, alertId)
  );
}

/** Returns whether the server would go on sending the alert, because this device cannot tell it to stop. */
export function selectIsAlertUnstoppable(
  state: RootState,
  alertId: string,
): boolean {
  return (
    !selectIsServerReachable(state) &&
    teamAlertSelectors.selectServerRecord(state, alertId)?.is_draft === false
  );
}

export function selectIsCancellationPending(
  state: RootState,
  alert: TeamAlert,
): boolean {
  const status = selectUnsentMutation(state, alert.id)?.status;
  return (
    alert.is_draft &&
    selectIsAlertUnstoppable(state, alert.id) &&
    status !== undefined &&
    status !== 'rejected'
  );
}

const alertWrites = createEntityWrites({
  selectors: teamAlertSelectors,
  path: '/team-alerts',
  buildRecord: body => ({ ...TEAM_ALERT_DEFAULTS, ...body }),
  getLabel: alert => alert.message,
});

/** "At once" becomes the current time, so that the server does not send an alert that was queued offline for hours. */
function resolveSendTime(
  { send_at = null, is_draft }: TeamAlertDraft,
  now: number,
): string | null {
  return is_draft ? send_at : (send_at ?? toIsoInstant(now));
}

/** Sends the alert at `body.send_at`, or at once, unless it is a draft. */
export function createTeamAlert(body: Schemas['TeamAlertCreate']): AppThunk {
  return (dispatch, _getState, { platform }) =>
    dispatch(
      alertWrites.createRecord({
        ...body,
        send_at: resolveSendTime(body, platform.clock.now()),
      }),
    );
}

/** The time and the draft state are valid only together, and are left out if neither has changed. */
export function updateTeamAlert(
  alert: TeamAlert,
  fields: TeamAlertDraft,
): AppThunk {
  return (dispatch, getState, { platform }) => {
    const {
      is_draft = alert.is_draft,
      send_at = alert.send_at,
      ...content
    } = fields;
    const sendAt = resolveSendTime({ is_draft, send_at }, platform.clock.now());
    const versions = [
      teamAlertSelectors.selectById(getState(), alert.id),
      teamAlertSelectors.selectServerRecord(getState(), alert.id),
    ];
    const isRescheduled = versions.some(
      version => version?.is_draft !== is_draft || version.send_at !== sendAt,
    );
    dispatch(
      alertWrites.updateRecord(
        alert.id,
        isRescheduled ? { ...content, is_draft, send_at: sendAt } : content,
      ),
    );
  };
}

export function deleteTeamAlert(alert: TeamAlert): AppThunk<UndoWrite> {
  return alertWrites.deleteRecord(alert, [
    { entity: 'reminders', id: alert.id, kind: 'delete' },
  ]);
}
