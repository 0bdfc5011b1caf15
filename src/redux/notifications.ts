import { createSelector } from '@reduxjs/toolkit';
import { sortByNumber } from '../domain/collections';
import { hasUnansweredPush } from '../domain/reminders/pushSteps';
import { toIsoInstant } from '../domain/time';
import { buildRequest } from '../services/api/requests';
import type { EntityRecord } from '../services/api/types';
import { createEntitySelectors } from './entitySelectors';
import { occurrenceSelectors } from './occurrences';
import type { AppThunk, RootState } from './store';
import { queueWrite } from './writeQueue';

export type NotificationRecord = EntityRecord<'notifications'>;

/** The server's limit for `notification_ids`. */
const MAX_IDS_PER_REQUEST = 5000;

export const notificationSelectors = createEntitySelectors('notifications');

/** Returns the notifications, newest first. */
export const selectSortedNotifications = createSelector(
  [notificationSelectors.selectAll],
  records => sortByNumber(records, record => -Date.parse(record.created_at)),
);

const selectUnansweredOccurrenceIds = createSelector(
  [occurrenceSelectors.selectAll],
  occurrences =>
    new Set(
      occurrences
        .filter(
          occurrence =>
            occurrence.status !== 'acknowledged' &&
            hasUnansweredPush(occurrence),
        )
        .map(({ id }) => id),
    ),
);

/** A reminder's notification also counts as read once the reminder is answered, on any channel. */
export const selectUnreadNotifications = createSelector(
  [notificationSelectors.selectAll, selectUnansweredOccurrenceIds],
  (records, unansweredIds) =>
    records.filter(
      ({ read_at, device_key }) =>
        read_at === null &&
        (device_key === null || unansweredIds.has(device_key)),
    ),
);

export function selectUnreadCount(state: RootState): number {
  return selectUnreadNotifications(state).length;
}

export function markNotificationsRead(records: NotificationRecord[]): AppThunk {
  return (dispatch, _getState, { platform }) => {
    const fields = { read_at: toIsoInstant(platform.clock.now()) };
    const remainingIds = records
      .filter(record => record.read_at === null)
      .map(record => record.id);
    while (remainingIds.length > 0) {
      const ids = remainingIds.splice(0, MAX_IDS_PER_REQUEST);
      dispatch(
        queueWrite({
          label: 'Notifications',
          request: buildRequest('post', '/notifications/read', {
            body: { notification_ids: ids },
          }),
          changes: ids.map(id => ({
            entity: 'notifications',
            id,
            kind: 'update',
            fields,
          })),
        }),
      );
    }
  };
}
