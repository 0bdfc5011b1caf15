import { useNavigation } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import {
  Column,
  FieldError,
  Icon,
  Row,
  RowCard,
  SwitchRow,
  SyncedRow,
} from '@/components';
import { ChannelSequence } from '@/components/reminders/channelAppearance';
import { useNow } from '@/hooks/useNow';
import type { Reminder } from '@/services/api/types';
import { describeReminderSchedule } from '@/text/repeatRules';
import { styles } from './RemindMeCard.styles';

interface RemindMeCardProps {
  subtitle?: string;
  value: boolean;
  onChange(hasReminder: boolean): void;
  /** A stored reminder is changed in its own editor. */
  reminder: Reminder | undefined;
  error?: string;
  /** The fields for the time of a new reminder. */
  children: ReactNode;
}

export function RemindMeCard({
  reminder,
  error,
  children,
  ...switchProps
}: RemindMeCardProps) {
  return (
    <RowCard>
      <SwitchRow
        title="Remind me"
        leading={<Icon icon={BellRing} />}
        {...switchProps}
      />
      {switchProps.value &&
        (reminder ? (
          <Column gap={0} style={error ? styles.storedError : undefined}>
            <StoredReminderRow reminder={reminder} />
            <FieldError message={error} />
          </Column>
        ) : (
          <Column gap={6} style={styles.fields}>
            <Row wraps>{children}</Row>
            <FieldError message={error} />
          </Column>
        ))}
    </RowCard>
  );
}

function StoredReminderRow({ reminder }: { reminder: Reminder }) {
  const navigation = useNavigation();
  const now = useNow();
  const editReminder = () =>
    navigation.navigate('ReminderEditor', { reminderId: reminder.id });
  return (
    <SyncedRow
      hasChevron
      recordId={reminder.id}
      title={describeReminderSchedule(reminder, now)}
      detail={<ChannelSequence channels={reminder.channels} />}
      onPress={editReminder}
      onEdit={editReminder}
    />
  );
}
