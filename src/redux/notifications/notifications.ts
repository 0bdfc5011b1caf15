import { createSelector } from '@reduxjs/toolkit';
import { groupBy, sortByNumber } from '@/domain/collections';
import { needsCheck } from '@/domain/reminders/backups';
import { hasUnansweredPush } from '@/domain/reminders/pushSteps';
import { toIsoInstant } from '@/domain/time';
import { buildRequest } from '@/services/api/requests';
import type { EntityRecord, Occurrence } from '@/services/api/types';
import { createEntitySelectors } from '@/redux/cache/entitySelectors';
import { occurrenceSelectors } from '@/redux/reminders/occurrences';
import type { AppThunk, RootState } from '@/app/store';
import { queueWrite } from '@/redux/sync/writeQueue';
import { getBackupNotificationId } from './backupTriggers';

export type NotificationRecord = EntityRecord<'notifications'>;

/** The server's limit for `notification_ids`. */
const MAX_IDS_PER_REQUEST = 5000;

export const notificationSelectors = createEntitySelectors('notifications');

/** Returns the notifications, newest first. */
export const selectSortedNotifications = createSelector(
  [notificationSelectors.selectAll],
  records => sortByNumber(records, record => -Date.parse(record.created_at)),
);

const listUnansweredIds = (occurrences: Occurrence[]) =>
  occurrences
    .filter(
      occurrence =>
        occurrence.status !== 'acknowledged' && hasUnansweredPush(occurrence),
    )
    .map(({ id }) => id)
    .concat(occurrences.filter(needsCheck).map(getBackupNotificationId));

const selectUnreadByDeviceKey = createSelector(
  [notificationSelectors.selectAll],
  records =>
    groupBy(
      records.filter(record => record.read_at === null),
      record => record.device_key,
    ),
);

/** A reminder's notification also counts as read once the reminder is answered, on any channel. */
export const selectUnreadNotifications = createSelector(
  [selectUnreadByDeviceKey, occurrenceSelectors.selectCollection],
  (recordsByDeviceKey, occurrences) =>
    [null, ...occurrences.deriveItems(listUnansweredIds).toArray()].flatMap(
      deviceKey => recordsByDeviceKey.get(deviceKey) ?? [],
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
