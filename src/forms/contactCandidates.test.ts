import type { AddressBookEntry } from '@/platform/addressBook';
import type { Contact } from '@/services/api/types';
import { buildContact } from '@/testing/records';
import {
  listContactCandidates,
  removeRepeatedEmails,
} from './contactCandidates';

const PHONE = '+447400123456';
const OTHER_PHONE = '+447400654321';
const EMAIL = 'home@example.com';

function listCandidates(
  entries: Partial<AddressBookEntry>[],
  contacts: Contact[] = [],
) {
  return listContactCandidates(
    entries.map(entry => ({ name: 'David', phones: [], emails: [], ...entry })),
    contacts,
    'GB',
  );
}

test('a saved number is recognised in its national format', () => {
  const dad = buildContact({ phone: PHONE });

  expect(listCandidates([{ phones: ['07400 123456'] }], [dad])).toMatchObject([
    { savedContact: dad },
  ]);
});

test('a contact without a number is recognised by their e-mail address', () => {
  const dad = buildContact({ phone: null, email: EMAIL });

  expect(
    listCandidates([{ phones: [PHONE], emails: [' Home@Example.com'] }], [dad]),
  ).toMatchObject([{ savedContact: dad }]);
});

test('a saved e-mail address with another number belongs to another person', () => {
  const dad = buildContact({ phone: PHONE, email: EMAIL });

  expect(
    listCandidates([{ phones: [OTHER_PHONE], emails: [EMAIL] }], [dad]),
  ).toMatchObject([{ savedContact: undefined, email: null }]);
});

test('an entry that the phone has twice is listed once', () => {
  expect(
    listCandidates([{ phones: [PHONE] }, { phones: ['07400123456'] }]),
  ).toHaveLength(1);
});

test('either of two numbers comes with the e-mail address', () => {
  expect(
    listCandidates([{ phones: [PHONE, OTHER_PHONE], emails: [EMAIL] }]),
  ).toMatchObject([{ email: EMAIL }, { email: EMAIL }]);
});

test('of two chosen numbers, only the first keeps the e-mail address', () => {
  expect(
    removeRepeatedEmails(
      listCandidates([{ phones: [PHONE, OTHER_PHONE], emails: [EMAIL] }]),
    ),
  ).toMatchObject([
    { phone: PHONE, email: EMAIL },
    { phone: OTHER_PHONE, email: null },
  ]);
});

test('an entry without a valid address is left out', () => {
  expect(listCandidates([{ phones: ['121'], emails: ['none'] }])).toEqual([]);
});
