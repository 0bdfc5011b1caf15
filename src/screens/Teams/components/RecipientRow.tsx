import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar, GroupedRow, Icon, ListRow } from '@/components';
import { DeliveryLog } from '@/components/reminders/DeliveryLog';
import type { RecipientProgress } from '@/domain/teams/recipientProgress';
import { describeProgress } from '@/text/teams/teams';
import { RECIPIENT_CHIPS } from '@/theme/appearance/attendanceAppearance';

interface RecipientRowProps {
  recipient: RecipientProgress;
  showsLog: boolean;
  onPress?(recipientId: string): void;
}

export const RecipientRow = memo(function RecipientRow({
  recipient,
  showsLog,
  onPress,
}: RecipientRowProps) {
  return (
    <GroupedRow>
      <ListRow
        title={recipient.name}
        subtitle={describeProgress(recipient)}
        leading={<Avatar name={recipient.name} />}
        chip={RECIPIENT_CHIPS[recipient.status]}
        trailing={
          onPress && (
            <Icon
              icon={showsLog ? ChevronUp : ChevronDown}
              size={16}
              color="muted"
            />
          )
        }
        onPress={onPress && (() => onPress(recipient.id))}
      />
      {showsLog && (
        <View style={styles.log}>
          <DeliveryLog
            occurrence={recipient.occurrence}
            delivery={recipient.delivery}
          />
        </View>
      )}
    </GroupedRow>
  );
});

const styles = StyleSheet.create({ log: { paddingLeft: 24 } });
