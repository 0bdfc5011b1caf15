import BellRing from 'lucide-react-native/icons/bell-ring';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Receipt from 'lucide-react-native/icons/receipt';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import { memo } from 'react';
import { View } from 'react-native';
import {
  GroupedRow,
  IconTile,
  ListRow,
  Text,
  type IconComponent,
} from '@/components';
import { useAppDispatch } from '@/hooks/useStore';
import {
  markNotificationsRead,
  type NotificationRecord,
} from '@/redux/notifications/notifications';
import { linkReceived } from '@/redux/account/pendingLink';
import { formatTime } from '@/text/dates';
import { joinWithCommas } from '@/text/phrases';
import type { ToneName } from '@/theme';
import { useStyles } from './NotificationRow.styles';

const KIND_APPEARANCE: Record<
  NotificationRecord['kind'],
  { icon: IconComponent; tone: ToneName }
> = {
  reminder: { icon: BellRing, tone: 'blue' },
  confirmation: { icon: CircleCheck, tone: 'green' },
  reply: { icon: MessagesSquare, tone: 'warning' },
  delivery_problem: { icon: TriangleAlert, tone: 'danger' },
  budget_warning: { icon: Wallet, tone: 'warning' },
  unusual_charge: { icon: ScanSearch, tone: 'danger' },
  unpaid_bill: { icon: Receipt, tone: 'warning' },
  sharing: { icon: Users, tone: 'purple' },
};

export const NotificationRow = memo(function NotificationRow({
  record,
  isUnread,
}: {
  record: NotificationRecord;
  isUnread: boolean;
}) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const time = formatTime(record.created_at);

  function openNotification(): void {
    dispatch(markNotificationsRead([record]));
    if (record.link) {
      dispatch(linkReceived(record.link));
    }
  }

  return (
    <GroupedRow>
      <ListRow
        label={joinWithCommas(
          record.title,
          record.body,
          time,
          isUnread && 'unread',
        )}
        showsFullTitle
        title={record.title}
        subtitle={record.body}
        leading={<IconTile {...KIND_APPEARANCE[record.kind]} />}
        detail={
          <Text
            variant="caption"
            color={isUnread ? 'accent' : 'muted'}
            isTabular
          >
            {time}
          </Text>
        }
        trailing={isUnread && <View style={styles.unreadDot} />}
        onPress={openNotification}
      />
    </GroupedRow>
  );
});
