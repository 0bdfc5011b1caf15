import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useMemo } from 'react';
import { IconButton, RecordList, Screen, TintedHeader } from '@/components';
import { PermissionBanner } from '@/components/notifications/PermissionBanner';
import { insertSectionTitles } from '@/domain/collections';
import { getLocalDate } from '@/domain/time';
import { useToday } from '@/hooks/useNow';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import {
  markNotificationsRead,
  selectSortedNotifications,
  selectUnreadNotifications,
} from '@/redux/notifications/notifications';
import { formatRelativeDate } from '@/text/dates';
import { NotificationRow } from './components/NotificationRow';

export function NotificationsScreen() {
  const dispatch = useAppDispatch();
  const today = useToday();
  const records = useAppSelector(selectSortedNotifications);
  const unreadRecords = useAppSelector(selectUnreadNotifications);
  const unreadIds = new Set(unreadRecords.map(record => record.id));
  const rows = useMemo(
    () =>
      insertSectionTitles(records, record =>
        getLocalDate(Date.parse(record.created_at)),
      ),
    [records],
  );

  return (
    <Screen>
      <TintedHeader
        hasBackButton
        title="Notifications"
        subtitle={`${unreadIds.size || 'Nothing'} unread`}
        actions={
          unreadIds.size > 0 && (
            <IconButton
              icon={CheckCheck}
              label="Mark all as read"
              onPress={() => dispatch(markNotificationsRead(unreadRecords))}
            />
          )
        }
      />
      <RecordList
        isGrouped
        items={rows}
        formatTitle={date => formatRelativeDate(date, today)}
        getKey={record => record.id}
        renderItem={record => (
          <NotificationRow
            record={record}
            isUnread={unreadIds.has(record.id)}
          />
        )}
        emptyState={{
          icon: Bell,
          title: 'No notifications yet',
          message:
            'Reminders, confirmations and budget warnings will be listed here.',
        }}
      >
        <PermissionBanner />
      </RecordList>
    </Screen>
  );
}
