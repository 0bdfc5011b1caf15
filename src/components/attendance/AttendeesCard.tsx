import UserRound from 'lucide-react-native/icons/user-round';
import UsersRound from 'lucide-react-native/icons/users-round';
import { StyleSheet } from 'react-native';
import { shallowEqual, useStore } from 'react-redux';
import { DAY_MINUTES } from '@/domain/reminders/leads';
import {
  Avatar,
  Banner,
  ChipButton,
  ChipRow,
  Column,
  FieldError,
  Icon,
  IconTile,
  OptionRow,
  RowCard,
  Text,
  type Option,
} from '..';
import { toggleItem } from '@/domain/collections';
import { CALLING_HOURS } from '@/domain/reminders/escalation';
import { isReachableAt } from '@/domain/teams/reachability';
import { useNow } from '@/hooks/useNow';
import { useAppSelector } from '@/hooks/useStore';
import {
  getAttendeeId,
  selectAttendeeContacts,
  selectAttendeeNamesById,
  selectDefaultAttendeeFields,
  type AttendeeFields,
} from '@/redux/teams/attendance';
import { selectClients } from '@/redux/teams/business';
import type { RootState } from '@/app/store';
import { selectSortedTeams } from '@/redux/teams/teams';
import type { Channel } from '@/services/api/types';
import { formatClockTime } from '@/text/dates';
import { joinDetails } from '@/text/phrases';
import { UnreachableBanner } from '../contacts/UnreachableBanner';
import { ChannelListEditor } from '../reminders/ChannelListEditor';
import { SenderNote } from '../reminders/SenderNote';
import { useSendTiming } from './useSendTiming';

const LEAD_TIME_OPTIONS = [
  { minutes: 7 * DAY_MINUTES, label: '1 week' },
  { minutes: 2 * DAY_MINUTES, label: '2 days' },
  { minutes: DAY_MINUTES, label: '1 day' },
  { minutes: 120, label: '2 hours' },
  { minutes: 60, label: '1 hour' },
  { minutes: 15, label: '15 min' },
];

function describeStep(channel: Channel, stepIndex: number): string {
  return joinDetails(
    stepIndex === 0 ? 'First' : 'If there is no answer',
    channel === 'voice' &&
      `only ${formatClockTime(CALLING_HOURS.start)} to ${formatClockTime(CALLING_HOURS.end)} their time`,
  );
}

interface AttendeesCardProps {
  value: AttendeeFields;
  onChange(fields: AttendeeFields): void;
  /** Every chosen lead time has passed, so saving sends a reminder. */
  sendsOnSave: boolean;
  /** Saving sends a booking confirmation. */
  confirmsOnSave: boolean;
  /** The chosen start has passed, so nothing is sent about it. */
  startsInPast: boolean;
  isRepeating: boolean;
  error?: string;
}

/** Chooses an event's team or client and their reminders. It renders nothing for a user who has neither. */
export function AttendeesCard({
  value,
  onChange,
  sendsOnSave,
  confirmsOnSave,
  startsInPast,
  isRepeating,
  error,
}: AttendeesCardProps) {
  const store = useStore<RootState>();
  const teams = useAppSelector(selectSortedTeams);
  const clients = useAppSelector(selectClients);
  const contacts = useAppSelector(
    state => selectAttendeeContacts(state, value),
    shallowEqual,
  );
  const attendeeId = getAttendeeId(value);
  const attendeeName = useAppSelector(selectAttendeeNamesById).get(attendeeId);
  const sendTiming = useSendTiming('when you save');
  const now = useNow();
  const canSendNow = contacts.some(contact =>
    isReachableAt(contact, value.reminder_channels, now),
  );
  const hasReminders = value.reminder_lead_minutes.length > 0;

  if (!attendeeId && teams.length + clients.length === 0) {
    return null;
  }

  const options: Option<string | null>[] = [
    {
      value: null,
      title: 'Just me',
      leading: <IconTile icon={UserRound} tone="neutral" />,
    },
    ...teams.map(({ id, name }) => ({
      value: id,
      title: name,
      subtitle: 'Team',
      leading: <IconTile icon={UsersRound} tone="pink" />,
    })),
    ...clients.map(({ id, name }) => ({
      value: id,
      title: name,
      subtitle: 'Client',
      leading: <Avatar name={name} />,
    })),
  ];

  function changeAttendee(id: string | null): void {
    if (id !== attendeeId) {
      const isTeam = teams.some(team => team.id === id);
      onChange(
        selectDefaultAttendeeFields(
          store.getState(),
          isTeam ? { team_id: id } : { contact_id: id },
        ),
      );
    }
  }

  return (
    <>
      {startsInPast && attendeeId !== null && (
        <Banner
          title="That time has already passed"
          message={
            isRepeating
              ? 'Belfry only tells them about later dates. Check the date before you save.'
              : 'Belfry won’t tell them about it. Check the date before you save.'
          }
        />
      )}
      <RowCard>
        <OptionRow
          title="With"
          leading={<Icon icon={UsersRound} />}
          options={options}
          value={attendeeId}
          valueText={attendeeName}
          onChange={changeAttendee}
        />
        {attendeeId !== null && (
          <Column gap={2} style={styles.reminders}>
            <Text variant="label" color="muted">
              Remind them beforehand
            </Text>
            <ChipRow>
              {LEAD_TIME_OPTIONS.map(({ minutes, label }) => (
                <ChipButton
                  key={minutes}
                  label={label}
                  accessibilityLabel={`${label} beforehand`}
                  isSelected={value.reminder_lead_minutes.includes(minutes)}
                  onPress={() =>
                    onChange({
                      ...value,
                      reminder_lead_minutes: toggleItem(
                        value.reminder_lead_minutes,
                        minutes,
                      ),
                    })
                  }
                />
              ))}
            </ChipRow>
            {sendsOnSave && canSendNow && (
              <Text variant="caption" color="warning">
                {`It starts sooner than that, so one reminder goes out ${sendTiming}.`}
              </Text>
            )}
            {confirmsOnSave &&
              canSendNow &&
              !sendsOnSave &&
              (isRepeating || !startsInPast) && (
                <Text variant="caption" color="muted">
                  {`They get a confirmation ${sendTiming}.`}
                </Text>
              )}
            {hasReminders && (
              <ChannelListEditor
                allowsPush={false}
                value={value.reminder_channels}
                onChange={channels =>
                  onChange({ ...value, reminder_channels: channels })
                }
                describeStep={describeStep}
              />
            )}
            <FieldError message={error} />
          </Column>
        )}
      </RowCard>
      {hasReminders && (
        <UnreachableBanner
          contacts={contacts}
          channels={value.reminder_channels}
        />
      )}
      {hasReminders && <SenderNote contacts={contacts} />}
    </>
  );
}

const styles = StyleSheet.create({
  reminders: { paddingTop: 14, paddingBottom: 6 },
});
