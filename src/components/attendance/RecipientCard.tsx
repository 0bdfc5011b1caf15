import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { memo } from 'react';
import { Avatar, Icon, ListRow, RowCard } from '..';
import type { RecipientProgress } from '@/domain/teams/recipientProgress';
import { describeProgress } from '@/text/teams';
import { DeliveryLog } from '../reminders/DeliveryLog';
import { RECIPIENT_CHIPS } from '@/theme/appearance/attendanceAppearance';

interface RecipientCardProps {
  recipient: RecipientProgress;
  showsLog: boolean;
  onPress?(recipientId: string): void;
}

export const RecipientCard = memo(function RecipientCard({
  recipient,
  showsLog,
  onPress,
}: RecipientCardProps) {
  return (
    <RowCard>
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
        <DeliveryLog
          occurrence={recipient.occurrence}
          delivery={recipient.delivery}
        />
      )}
    </RowCard>
  );
});
