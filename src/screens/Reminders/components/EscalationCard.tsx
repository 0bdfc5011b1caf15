import Moon from 'lucide-react-native/icons/moon';
import {
  Banner,
  Card,
  Divider,
  FieldError,
  ListRow,
  Stepper,
  Text,
} from '../../../components';
import { ChannelListEditor } from '../../../components/reminders/ChannelListEditor';
import {
  getStepTime,
  isContactReachable,
  isOutsideCallingHours,
  listRecipientChannels,
} from '../../../domain/reminders/escalation';
import type { EditorForm } from '../../../hooks/useEditorForm';
import { useUser } from '../../../hooks/useUser';
import type { Channel } from '../../../services/api/types';
import { formatTime } from '../../../text/dates';
import { formatNames, joinDetails } from '../../../text/phrases';
import {
  getFormSchedule,
  listRecipientContacts,
  type ReminderFormContext,
  type ReminderFormValues,
} from '../reminderForm';
import { styles } from './EscalationCard.styles';

interface EscalationCardProps {
  editor: EditorForm<ReminderFormValues>;
  context: ReminderFormContext;
}

export function EscalationCard({
  editor: { form, values, setField, bindField },
  context,
}: EscalationCardProps) {
  const user = useUser();
  const { includesOwner } = values.recipients;
  const contacts = listRecipientContacts(values.recipients, context);
  const names = [
    ...(includesOwner ? ['you'] : []),
    ...contacts.map(contact => contact.name),
  ];
  const getTimeOfStep = (stepIndex: number) =>
    getStepTime(
      getFormSchedule(values).startAt,
      stepIndex,
      values.escalationMinutes,
    );

  function describeStep(channel: Channel, stepIndex: number): string {
    const timeText = `At ${formatTime(getTimeOfStep(stepIndex), values.timeZone)}`;
    const skippedNames = contacts
      .filter(contact => !isContactReachable(contact, channel))
      .map(contact => contact.name);
    return joinDetails(
      stepIndex === 0 ? timeText : `${timeText} if there is no answer`,
      skippedNames.length > 0 && `can’t reach ${formatNames(skippedNames)}`,
    );
  }

  function isCalledAtNight(timeZone: string, isOwner: boolean): boolean {
    const stepIndex = listRecipientChannels(values.channels, isOwner).indexOf(
      'voice',
    );
    return (
      stepIndex >= 0 &&
      isOutsideCallingHours(getTimeOfStep(stepIndex), timeZone)
    );
  }

  const hasNightCall =
    (includesOwner && isCalledAtNight(user.time_zone, true)) ||
    contacts.some(contact => isCalledAtNight(contact.time_zone, false));

  return (
    <>
      <Card style={styles.card}>
        <Text variant="label" color="muted">
          How to reach {formatNames(names)}
        </Text>
        <ChannelListEditor
          allowsPush={includesOwner}
          describeStep={describeStep}
          {...bindField('channels')}
        />
        <FieldError message={form.formState.errors.channels?.message} />
        <Divider />
        <ListRow
          title="Wait for an answer"
          detail={
            <Stepper
              label="the wait"
              valueText={`${values.escalationMinutes} min`}
              min={5}
              max={60}
              step={5}
              {...bindField('escalationMinutes')}
            />
          }
        />
      </Card>
      {hasNightCall && !values.isUrgent && (
        <Banner
          icon={Moon}
          title="The call would be at night, so it will be skipped"
          message="Tap to make this urgent and call anyway."
          onPress={() => setField('isUrgent', true)}
        />
      )}
    </>
  );
}
