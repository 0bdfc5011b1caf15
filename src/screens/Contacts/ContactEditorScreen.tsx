import { useState } from 'react';
import {
  Card,
  ConfirmDialog,
  EditorScreen,
  FormTextField,
  RowCard,
  showToast,
  SwitchRow,
  TimeZoneRow,
  type FinishEditing,
} from '@/components';
import { AddressBookButton } from '@/components/contacts/AddressBookButton';
import { OptOutBanners } from '@/components/contacts/OptOutBanners';
import { ZoneMoveBanner } from '@/components/reminders/TodayChangesBanner';
import { formatAddress, parsePhoneNumber } from '@/domain/addresses';
import { listContactsWithBackup } from '@/domain/reminders/backups';
import { isTeamReminder } from '@/domain/reminders/sources';
import { findNextDate } from '@/domain/teams/eventDates';
import { useEditedRecord } from '@/hooks/useEditedRecord';
import { useEditorForm } from '@/hooks/useEditorForm';
import { useNow } from '@/hooks/useNow';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import type { ScreenProps } from '@/navigation/routes';
import { describeDateStart } from '@/text/attendance';
import { selectEventsByAttendeeId } from '@/redux/teams/attendance';
import { selectBusinessProfile } from '@/redux/teams/business';
import {
  contactSelectors,
  createContact,
  deleteContact,
  updateContact,
} from '@/redux/contacts/contacts';
import { reminderSelectors } from '@/redux/reminders/reminders';
import {
  moveReminderToTimeZone,
  selectContactRepeats,
} from '@/redux/reminders/timeZoneChange';
import type { Contact } from '@/services/api/types';
import { formatTimeZone } from '@/text/dates';
import { formatCount, formatNames } from '@/text/phrases';
import type { ChosenCandidate } from '@/forms/contactCandidates';
import { createContactSchema } from '@/forms/contactSchema';
import { ForeignNumberBanner } from './components/ForeignNumberBanner';

export function ContactEditorScreen({ route }: ScreenProps<'ContactEditor'>) {
  const { draft = {} } = route.params;
  const { device } = useServices().platform;
  const dispatch = useAppDispatch();
  const contacts = useAppSelector(contactSelectors.selectAll);
  const {
    record: contact,
    recordId: contactId,
    recordStatus,
  } = useEditedRecord(contactSelectors, route.params.contactId);
  const reminders = useAppSelector(reminderSelectors.selectAll);
  const upcomingReminder = reminders.find(
    reminder =>
      reminder.next_due_at &&
      !isTeamReminder(reminder) &&
      reminder.recipient_ids.includes(contactId),
  );
  const [backupWarning, setBackupWarning] = useState<{
    names: string[];
    onConfirm(): void;
  }>();
  const now = useNow();
  const appointments = useAppSelector(selectEventsByAttendeeId).get(contactId);
  const repeats = useAppSelector(state => selectContactRepeats(state, contact));
  const business = useAppSelector(selectBusinessProfile);
  const initialFields = contact ?? draft;
  const defaultValues = {
    name: initialFields.name ?? '',
    phone: formatAddress(initialFields.phone ?? ''),
    email: initialFields.email ?? '',
    time_zone: initialFields.time_zone ?? device.getTimeZone(),
    is_client: initialFields.is_client ?? false,
    movesRepeats: true,
  };
  const noun = defaultValues.is_client ? 'client' : 'contact';
  const { form, bindField, pickChanges } = useEditorForm(
    defaultValues,
    createContactSchema(
      contacts.filter(other => other !== contact),
      device.region,
    ),
  );
  const timeZone = bindField('time_zone');
  const canMoveRepeats =
    repeats.length > 0 && timeZone.value !== contact?.time_zone;

  function toContactFields({ movesRepeats, ...values }: typeof defaultValues) {
    return {
      ...values,
      phone: values.phone || null,
      email: values.email || null,
    };
  }

  function fillForm(candidate: ChosenCandidate): void {
    const options = { shouldDirty: true };
    form.setValue('name', candidate.name, options);
    form.setValue('phone', formatAddress(candidate.phone ?? ''), options);
    form.setValue('email', candidate.email ?? '', options);
    form.setValue('time_zone', candidate.timeZone, options);
    form.trigger();
  }

  function saveContact(values: typeof defaultValues): void {
    dispatch(
      contact
        ? updateContact(contactId, pickChanges(toContactFields))
        : createContact({ id: contactId, ...toContactFields(values) }),
    );
    if (canMoveRepeats && values.movesRepeats) {
      for (const reminder of repeats) {
        dispatch(moveReminderToTimeZone(reminder, values.time_zone));
      }
    }
  }

  function removeContact(
    record: Contact,
    finishEditing: FinishEditing,
  ): boolean {
    const appointment = findNextDate(appointments ?? [], now);
    if (appointment) {
      showToast(
        `First cancel “${appointment.event.title}” (${describeDateStart(appointment, now)}).`,
      );
      return false;
    }
    if (upcomingReminder) {
      showToast(
        `First take them off the reminder “${upcomingReminder.title}”.`,
      );
      return false;
    }
    const applyDeletion = () =>
      showToast('Contact deleted', dispatch(deleteContact(record)));
    const names = listContactsWithBackup(record.id, contacts, reminders).map(
      ({ name }) => name,
    );
    if (names.length > 0) {
      setBackupWarning({
        names,
        onConfirm: () => finishEditing(applyDeletion),
      });
      return false;
    }
    applyDeletion();
    return true;
  }

  return (
    <EditorScreen
      title={`${contact ? 'Edit' : 'New'} ${noun}`}
      saveLabel={`Save ${noun}`}
      form={form}
      recordStatus={recordStatus}
      usageLimit={{ name: 'contacts' }}
      onSave={saveContact}
      onDelete={
        contact && (finishEditing => removeContact(contact, finishEditing))
      }
    >
      {contact ? (
        <OptOutBanners contacts={[contact]} />
      ) : (
        <AddressBookButton onChoose={([candidate]) => fillForm(candidate!)} />
      )}
      <Card>
        <FormTextField
          control={form.control}
          name="name"
          label="Name"
          autoFocus={!contact}
          autoCapitalize="words"
        />
        <FormTextField
          control={form.control}
          name="phone"
          label="Phone number"
          hint="For texts, WhatsApp and calls."
          inputMode="tel"
        />
        <FormTextField
          control={form.control}
          name="email"
          label="E-mail address"
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Card>
      <RowCard>
        <TimeZoneRow {...timeZone} />
        {canMoveRepeats && (
          <SwitchRow
            title={`Move ${formatCount(repeats.length, 'repeating reminder')}`}
            subtitle={`Same time of day, in ${formatTimeZone(timeZone.value)} time`}
            {...bindField('movesRepeats')}
          />
        )}
        {business && (
          <SwitchRow
            title="Client"
            subtitle={`Their messages come from ${business.name}`}
            {...bindField('is_client')}
          />
        )}
      </RowCard>
      {!contact && (
        <ForeignNumberBanner
          phone={parsePhoneNumber(bindField('phone').value, device.region)}
          timeZone={timeZone.value}
        />
      )}
      {canMoveRepeats && bindField('movesRepeats').value && (
        <ZoneMoveBanner reminders={repeats} timeZone={timeZone.value} />
      )}
      {contact && backupWarning && (
        <ConfirmDialog
          title={`Delete ${contact.name}?`}
          message={`${contact.name} is a backup for ${formatNames(backupWarning.names)}, and will no longer be asked to check when a reminder goes unanswered.`}
          confirmLabel={`Delete ${noun}`}
          cancelLabel="Keep them"
          onConfirm={backupWarning.onConfirm}
          onCancel={() => setBackupWarning(undefined)}
        />
      )}
    </EditorScreen>
  );
}
