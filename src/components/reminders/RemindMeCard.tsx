import { useNavigation } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Column,
  DateTimeField,
  FieldError,
  Icon,
  Row,
  RowCard,
  SwitchRow,
  SyncedRow,
} from '@/components';
import { isLead, type Timing } from '@/domain/reminders/timings';
import { combineDateAndTime, getLocalDate, getLocalTime } from '@/domain/time';
import type { LinkedReminders } from '@/hooks/reminders/useLinkedReminders';
import type { Reminder } from '@/services/api/types';
import { formatDateAndTime } from '@/text/dates';
import { describeReminderSchedule } from '@/text/repeatRules';
import { GAP } from '@/theme';
import { ChannelSequence } from './channelAppearance';
import { LeadFields } from './LeadFields';

interface RemindMeCardProps {
  reminders: LinkedReminders;
  defaultTiming: Timing;
  now: number;
  error?: string;
  onChange(timings: Timing[]): void;
  /** Replaces the rows that open each stored reminder. */
  children?: ReactNode;
}

export function RemindMeCard({
  reminders: { source, timings, keptReminders, nextAt },
  defaultTiming,
  now,
  error,
  onChange,
  children,
}: RemindMeCardProps) {
  const isOn = timings.length > 0;
  const leads = timings.filter(isLead);
  const ownTimings = timings.filter(timing => 'dueAt' in timing);
  // A reminder with a repeat of its own is rescheduled in its own editor.
  const hasOwnRepeat = keptReminders.some(reminder => reminder.repeat_rule);
  const ownTime =
    timings.length === 1 && !hasOwnRepeat ? ownTimings[0]?.dueAt : undefined;
  return (
    <Column gap={6}>
      <RowCard>
        <SwitchRow
          title="Remind me"
          subtitle={isOn ? describeNextTime(nextAt, now) : null}
          leading={<Icon icon={BellRing} />}
          value={isOn}
          onChange={() => onChange(isOn ? [] : [defaultTiming])}
        />
        {leads.length > 0 && (
          <Column style={styles.fields}>
            <LeadFields
              source={source}
              value={leads}
              allowsSeveral={source.kind === 'event'}
              onChange={newLeads => onChange([...newLeads, ...ownTimings])}
            />
          </Column>
        )}
        {ownTime !== undefined && (
          <OwnTimeFields
            value={ownTime}
            onChange={dueAt => onChange([{ dueAt }])}
          />
        )}
        {isOn && children}
        {!children &&
          keptReminders.map(reminder => (
            <StoredReminderRow
              key={reminder.id}
              reminder={reminder}
              title={
                timings.length > 1 || hasOwnRepeat
                  ? describeReminderSchedule(reminder, now)
                  : 'How it’s sent'
              }
            />
          ))}
      </RowCard>
      <FieldError message={error} />
    </Column>
  );
}

function describeNextTime(nextAt: number | undefined, now: number): string {
  if (nextAt === undefined) {
    return 'Nothing more to send';
  }
  return nextAt > now
    ? `Next: ${formatDateAndTime(nextAt, now)}`
    : 'Sent when you save, as that time has passed';
}

function OwnTimeFields({
  value,
  onChange,
}: {
  value: number;
  onChange(dueAt: number): void;
}) {
  const date = getLocalDate(value);
  const time = getLocalTime(value);
  return (
    <Row wraps style={styles.fields}>
      <DateTimeField
        mode="date"
        label="Reminder date"
        value={date}
        onChange={newDate => onChange(combineDateAndTime(newDate, time))}
      />
      <DateTimeField
        mode="time"
        label="Reminder time"
        value={time}
        onChange={newTime => onChange(combineDateAndTime(date, newTime))}
      />
    </Row>
  );
}

function StoredReminderRow({
  reminder,
  title,
}: {
  reminder: Reminder;
  title: string;
}) {
  const navigation = useNavigation();
  const editReminder = () =>
    navigation.navigate('ReminderEditor', { reminderId: reminder.id });
  return (
    <SyncedRow
      hasChevron
      recordId={reminder.id}
      title={title}
      detail={<ChannelSequence channels={reminder.channels} />}
      onPress={editReminder}
      onEdit={editReminder}
    />
  );
}

const styles = StyleSheet.create({
  fields: { paddingVertical: GAP },
});
