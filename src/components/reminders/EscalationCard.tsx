import { StyleSheet } from 'react-native';
import {
  Card,
  Divider,
  FieldError,
  ListRow,
  Stepper,
  SwitchRow,
  Text,
} from '..';
import {
  CALLING_HOURS,
  getStepTime,
  isContactReachable,
} from '@/domain/reminders/escalation';
import type { Channel, Contact } from '@/services/api/types';
import { formatClockTime, formatTime } from '@/text/dates';
import { formatNames, joinDetails } from '@/text/phrases';
import { ChannelListEditor } from './ChannelListEditor';
import { NightCallBanner } from './NightCallBanner';

interface BoundField<Value> {
  value: Value;
  onChange(value: Value): void;
}

interface EscalationCardProps {
  contacts: Contact[];
  includesOwner: boolean;
  startAt: number;
  timeZone?: string;
  channels: BoundField<Channel[]>;
  channelsError: string | undefined;
  escalationMinutes: BoundField<number>;
  isUrgent: BoundField<boolean>;
}

export function EscalationCard({
  contacts,
  includesOwner,
  startAt,
  timeZone,
  channels,
  channelsError,
  escalationMinutes,
  isUrgent,
}: EscalationCardProps) {
  const names = [
    ...(includesOwner ? ['you'] : []),
    ...contacts.map(contact => contact.name),
  ];
  const getTimeOfStep = (stepIndex: number) =>
    getStepTime(startAt, stepIndex, escalationMinutes.value);

  function describeStep(channel: Channel, stepIndex: number): string {
    const timeText = `At ${formatTime(getTimeOfStep(stepIndex), timeZone)}`;
    const skippedNames = contacts
      .filter(contact => !isContactReachable(contact, channel))
      .map(contact => contact.name);
    return joinDetails(
      stepIndex === 0 ? timeText : `${timeText} if there is no answer`,
      skippedNames.length > 0 && `can’t reach ${formatNames(skippedNames)}`,
    );
  }

  return (
    <>
      <Card style={styles.card}>
        <Text variant="label" color="muted">
          How to reach {formatNames(names) || 'them'}
        </Text>
        <ChannelListEditor
          allowsPush={includesOwner}
          describeStep={describeStep}
          {...channels}
        />
        <FieldError message={channelsError} />
        <Divider />
        <ListRow
          title="Wait for an answer"
          detail={
            <Stepper
              label="the wait"
              valueText={`${escalationMinutes.value} min`}
              min={5}
              max={60}
              step={5}
              {...escalationMinutes}
            />
          }
        />
      </Card>
      <NightCallBanner
        contacts={contacts}
        includesOwner={includesOwner}
        startAt={startAt}
        channels={channels.value}
        escalationMinutes={escalationMinutes.value}
        isUrgent={isUrgent.value}
        onMakeUrgent={() => isUrgent.onChange(true)}
      />
    </>
  );
}

export function UrgentRow(field: BoundField<boolean>) {
  return (
    <SwitchRow
      title="Urgent"
      subtitle={`Also call between ${formatClockTime(CALLING_HOURS.end)} and ${formatClockTime(CALLING_HOURS.start)}`}
      {...field}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingBottom: 2 },
});
