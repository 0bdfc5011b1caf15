import {
  Banner,
  Card,
  EditorScreen,
  FormTextField,
  RowCard,
  showToast,
  TimeZoneRow,
} from '../../components';
import { formatAddress } from '../../domain/addresses';
import { useEditorForm } from '../../hooks/useEditorForm';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import {
  contactSelectors,
  createContact,
  deleteContact,
  updateContact,
} from '../../redux/contacts';
import { reminderSelectors } from '../../redux/reminders';
import { getErrorCodeMessage } from '../../services/api/errorMessages';
import type { Contact } from '../../services/api/types';
import { createContactSchema } from './contactSchema';

export function ContactEditorScreen({ route }: ScreenProps<'ContactEditor'>) {
  const { contactId } = route.params;
  const { device } = useServices().platform;
  const dispatch = useAppDispatch();
  const contacts = useAppSelector(contactSelectors.selectAll);
  const contact = contacts.find(({ id }) => id === contactId);
  const hasUpcomingReminders = useAppSelector(state =>
    reminderSelectors
      .selectAll(state)
      .some(
        reminder =>
          reminder.next_due_at && reminder.recipient_ids.includes(contactId),
      ),
  );
  const defaultValues = {
    name: contact?.name ?? '',
    phone: formatAddress(contact?.phone ?? ''),
    email: contact?.email ?? '',
    time_zone: contact?.time_zone ?? device.getTimeZone(),
  };
  const { form, bindField } = useEditorForm(
    defaultValues,
    createContactSchema(
      contacts.filter(other => other !== contact),
      device.region,
    ),
  );

  function saveContact(values: typeof defaultValues): void {
    const fields = {
      ...values,
      phone: values.phone || null,
      email: values.email || null,
    };
    dispatch(
      contact
        ? updateContact(contactId, fields)
        : createContact({ id: contactId, ...fields }),
    );
  }

  function removeContact(record: Contact): boolean {
    if (hasUpcomingReminders) {
      showToast(getErrorCodeMessage('contact_in_use'));
      return false;
    }
    showToast('Contact deleted', dispatch(deleteContact(record)));
    return true;
  }

  return (
    <EditorScreen
      title={contact ? 'Edit contact' : 'New contact'}
      saveLabel="Save contact"
      form={form}
      onSave={saveContact}
      onDelete={contact && (() => removeContact(contact))}
    >
      {contact?.is_phone_opted_out && (
        <Banner
          title="Opted out of texts, WhatsApp and calls"
          message="They can text START to get them again."
        />
      )}
      {contact?.is_email_opted_out && (
        <Banner
          title="Opted out of e-mails"
          message="They can reply START to get them again."
        />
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
        <TimeZoneRow {...bindField('time_zone')} />
      </RowCard>
    </EditorScreen>
  );
}
