import { object, string, type TestContext } from 'yup';
import { parsePhoneNumber, removeFormatCharacters } from '@/domain/addresses';
import type { AddressKind } from '@/domain/reminders/escalation';
import { getErrorCodeMessage } from '@/services/api/errorMessages';
import type { Contact } from '@/services/api/types';
import { nameSchema } from './fieldSchemas';

export const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@.]+$/;

function describeDuplicate(duplicate: Contact, isClient: boolean): string {
  const message = `You already have this saved as ${duplicate.name}.`;
  return isClient && !duplicate.is_client
    ? `${message} Open them in Contacts and turn on Client.`
    : message;
}

/** Normalises the phone number and e-mail address, and refuses those of `otherContacts`. */
export function createContactSchema(otherContacts: Contact[], region: string) {
  const createUniquenessTest =
    (kind: AddressKind) =>
    (address: string | undefined, context: TestContext) => {
      const duplicate = otherContacts.find(
        contact => contact[kind] === address,
      );
      return (
        !duplicate ||
        context.createError({
          message: () => describeDuplicate(duplicate, context.parent.is_client),
        })
      );
    };
  return object({
    name: nameSchema,
    phone: string()
      .transform(
        (text: string) => parsePhoneNumber(text, region) ?? text.trim(),
      )
      .test(
        'required',
        getErrorCodeMessage('address_required'),
        (phone, { parent }) => Boolean(phone || parent.email),
      )
      .test(
        'format',
        getErrorCodeMessage('invalid_phone'),
        phone => !phone || parsePhoneNumber(phone, region) !== null,
      )
      .test(createUniquenessTest('phone')),
    email: string()
      .transform(removeFormatCharacters)
      .trim()
      .lowercase()
      .matches(EMAIL_PATTERN, {
        message: getErrorCodeMessage('invalid_email'),
        excludeEmptyString: true,
      })
      .test(createUniquenessTest('email')),
  });
}
