import {
  Card,
  ConfirmDialog,
  EditorScreen,
  FormTextField,
  RowCard,
  SwitchRow,
  TimeZoneRow,
} from '@/components';
import { AddressBookButton } from '@/components/contacts/AddressBookButton';
import { OptOutBanners } from '@/components/contacts/OptOutBanners';
import { ZoneMoveBanner } from '@/components/reminders/TodayChangesBanner';
import { formatAddress, parsePhoneNumber } from '@/domain/addresses';
import { useEditedRecord } from '@/hooks/editors/useEditedRecord';
import { useEditorForm } from '@/hooks/editors/useEditorForm';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import type { ScreenProps } from '@/navigation/routes';
import { selectIsMemberOrBooked } from '@/redux/teams/attendance';
import { selectBusinessProfile } from '@/redux/teams/business';
import {
  contactSelectors,
  createContact,
  updateContact,
} from '@/redux/contacts/contacts';
import {
  moveReminderToTimeZone,
  selectContactRepeats,
} from '@/redux/reminders/timeZoneChange';
import { formatZoneName } from '@/text/dates';
import { formatCount } from '@/text/phrases';
import type { ChosenCandidate } from '@/forms/contactCandidates';
import { createContactSchema } from '@/forms/contactSchema';
import { ForeignNumberBanner } from './components/ForeignNumberBanner';
import { useContactDeletion } from './useContactDeletion';

const DELIVERY_FIELDS = ['phone', 'email', 'time_zone'] as const;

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
  const deletion = useContactDeletion(contactId);
  const repeats = useAppSelector(state => selectContactRepeats(state, contact));
  const business = useAppSelector(selectBusinessProfile);
  const isMemberOrBooked = useAppSelector(state =>
    selectIsMemberOrBooked(state, contactId),
  );
  const initialFields = contact ?? draft;
  const defaultValues = {
    name: initialFields.name ?? '',
    phone: formatAddress(initialFields.phone ?? ''),
    email: initialFields.email ?? '',
    time_zone: initialFields.time_zone ?? device.getTimeZone(),
    is_client: initialFields.is_client ?? false,
    movesRepeats: true,
    keepsAnswers: false,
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
  const changes = pickChanges(toContactFields);
  const replacedFields = DELIVERY_FIELDS.filter(
    name => name in changes && contact?.[name],
  );
  const canClearAnswers = isMemberOrBooked && replacedFields.length > 0;
  const clearsPhoneAnswers =
    canClearAnswers &&
    replacedFields.includes('phone') &&
    !bindField('keepsAnswers').value;

  function toContactFields({
    movesRepeats,
    keepsAnswers,
    ...values
  }: typeof defaultValues) {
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
        ? updateContact(
            contactId,
            changes,
            canClearAnswers ? { keeps_answers: values.keepsAnswers } : {},
          )
        : createContact({ id: contactId, ...toContactFields(values) }),
    );
    if (canMoveRepeats && values.movesRepeats) {
      for (const reminder of repeats) {
        dispatch(moveReminderToTimeZone(reminder, values.time_zone));
      }
    }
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
        contact &&
        (finishEditing => deletion.requestDeletion(contact, finishEditing))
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
          hint={
            clearsPhoneAnswers
              ? 'Recent answers from the old number are cleared, unless you keep them below.'
              : 'For texts, WhatsApp and calls.'
          }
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
            subtitle={`Same time of day, in ${formatZoneName(timeZone.value)}`}
            {...bindField('movesRepeats')}
          />
        )}
        {canClearAnswers && (
          <SwitchRow
            title="Keep their answers"
            subtitle="Leave off if the old details were wrong: recent answers given with them are cleared"
            {...bindField('keepsAnswers')}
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
      {deletion.question && (
        <ConfirmDialog
          {...deletion.question}
          confirmLabel={`Delete ${noun}`}
          cancelLabel="Keep them"
          onCancel={deletion.closeQuestion}
        />
      )}
    </EditorScreen>
  );
}
