import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Globe from 'lucide-react-native/icons/globe';
import { Text } from '@/components';
import { UnreachableBanner } from '@/components/contacts/UnreachableBanner';
import { SkippedStepBanners } from '@/components/reminders/SkippedStepBanners';
import { SenderNote } from '@/components/reminders/SenderNote';
import { SendLimitBanners } from '@/components/reminders/SendLimitBanners';
import { getOffsetMs } from '@/domain/time';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { cardChanged } from '@/redux/assistant/assistant';
import { selectContactsById } from '@/redux/contacts/contacts';
import { createReminder, reminderSelectors } from '@/redux/reminders/reminders';
import { describeBackups } from '@/text/reminders/backups';
import {
  formatClockTime,
  formatDateAndTime,
  formatTime,
  formatTimeZone,
} from '@/text/dates';
import { formatList } from '@/text/phrases';
import {
  createFormValues,
  createReminderSchema,
  listPreviewPeriods,
  listRecipientContacts,
  toReminderFields,
} from '@/forms/reminderForm';
import { useReminderFormContext } from '@/hooks/reminders/useReminderFormContext';
import { buildDateChip, buildRepeatChip, URGENT_CHIP } from './detailChips';
import { findValidationError } from '@/forms/findValidationError';
import { selectReminderRecipients } from '../../recipients';
import { ProposalCard, type ProposalProps } from './ProposalCard';

export function ReminderProposal({ card, now }: ProposalProps<'reminder'>) {
  const { kind, id: reminderId, backups, ...cardFields } = card;
  // A draft without `backups` gets the recipient's default ones.
  const draft = backups?.length ? { ...cardFields, backups } : cardFields;
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const context = useReminderFormContext();
  const contactsById = useAppSelector(selectContactsById);
  const reminder = useAppSelector(state =>
    reminderSelectors.selectById(state, reminderId),
  );
  const values = createFormValues(reminder ?? draft, context);
  const { channels, recipients } = values;
  const { date, timesOfDay, timeZone, repeatRule } = values.schedule;
  const fields = toReminderFields(values, { now });
  const periods = listPreviewPeriods(fields, now);
  const { startAt } = periods[0]!;
  const contacts = listRecipientContacts(recipients, context);
  const recipientNames = useAppSelector(state =>
    selectReminderRecipients(state, fields),
  );
  const backupNames = describeBackups(fields.backups, contactsById);

  return (
    <ProposalCard
      card={card}
      hasRecord={Boolean(reminder)}
      title={values.title}
      recipients={recipientNames}
      details={[
        buildDateChip(formatDateAndTime(startAt, now)),
        getOffsetMs(startAt, timeZone) !== getOffsetMs(startAt) && {
          icon: Globe,
          label: `${formatTime(startAt, timeZone)} in ${formatTimeZone(timeZone)}`,
        },
        buildRepeatChip(repeatRule, date),
        timesOfDay.length > 1 && {
          icon: Clock,
          label: formatList(
            timesOfDay.map(({ time }) => formatClockTime(time)),
          ),
        },
        values.isUrgent && URGENT_CHIP,
      ]}
      channels={channels}
      backupChannels={fields.backups.flatMap(backup => backup.channels)}
      error={findValidationError(createReminderSchema({ now }), values)}
      buildCreateAction={() => createReminder({ ...fields, id: reminderId })}
      onEdit={() =>
        navigation.navigate('ReminderEditor', { reminderId, draft })
      }
      onOpen={() => navigation.navigate('ReminderDetail', { reminderId })}
    >
      {channels.length > 1 && (
        <Text variant="caption" color="muted">
          {values.escalationMinutes} min apart, until there’s an answer
        </Text>
      )}
      {backupNames !== '' && (
        <Text variant="caption" color="muted">
          Backups if there’s no answer: {backupNames}
        </Text>
      )}
      <SenderNote contacts={contacts} />
      <UnreachableBanner contacts={contacts} channels={channels} />
      <SendLimitBanners
        contacts={contacts}
        includesOwner={recipients.includesOwner}
        channels={channels}
        text={values.title}
        sendTimes={periods.map(period => period.startAt)}
        isUrgent={values.isUrgent}
      />
      <SkippedStepBanners
        contacts={contacts}
        includesOwner={recipients.includesOwner}
        periods={periods}
        escalation={fields}
        onMakeUrgent={() => dispatch(cardChanged({ ...card, is_urgent: true }))}
      />
    </ProposalCard>
  );
}
