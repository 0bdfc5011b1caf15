import { buildContact } from '@/testing/records';
import { TEST_NOW } from '@/testing/store';
import {
  findReusableLink,
  listInvitableContacts,
  listOpenInvitations,
  parseInvitationCode,
  type Invitation,
} from './invitations';

const EMAIL = 'dad@example.com';
const PHONE = '+447400123456';
const LINK: Invitation = {
  id: 'invitation',
  target_id: 'flat',
  url: 'https://example.com/invite/abcd2345wxyz',
  address: null,
  acceptance_count: 0,
  expires_at: '2027-01-15T09:00:00Z',
};

test.each([
  ' ABCD-2345-WXYZ ',
  'abcd 2345 wxyz',
  'belfry://invite/abcd2345wxyz',
  `Maya invited you.\nJoin: ${LINK.url}\nReply STOP to opt out.`,
])('the code is found in %j', text => {
  expect(parseInvitationCode(text)).toBe('abcd2345wxyz');
});

test.each(['', 'abcd-2345', 'https://example.com/'])('%j has no code', text => {
  expect(parseInvitationCode(text)).toBeNull();
});

test.each<[string, Partial<Invitation>, number]>([
  ['a used link', { acceptance_count: 2 }, 1],
  ['a used message', { address: 'a@example.com', acceptance_count: 1 }, 0],
  ['an expired link', { expires_at: '2027-01-08T09:00:00Z' }, 0],
  ['a link to another target', { target_id: 'trip' }, 0],
])('%s with %j counts as %i open invitations', (_name, fields, count) => {
  expect(
    listOpenInvitations([{ ...LINK, ...fields }], 'flat', TEST_NOW),
  ).toHaveLength(count);
});

test('only an unused link that is not about to expire is shared again', () => {
  const invitations = [
    { ...LINK, acceptance_count: 1 },
    { ...LINK, expires_at: '2027-01-09T09:00:00Z' },
    { ...LINK, address: 'a@example.com' },
    LINK,
  ];

  expect(findReusableLink(invitations, TEST_NOW)).toBe(LINK);
});

test.each([
  [{}, [EMAIL]],
  [{ email: null }, [PHONE]],
  [{ is_email_opted_out: true }, [PHONE]],
  [{ email: null, is_phone_opted_out: true }, []],
])('a contact with %j is invited at %j', (fields, expectedAddresses) => {
  const contact = buildContact({ email: EMAIL, phone: PHONE, ...fields });

  const contacts = listInvitableContacts([contact], [LINK]);

  expect(contacts.map(({ address }) => address)).toEqual(expectedAddresses);
});

test.each([EMAIL, PHONE])(
  'a contact with an open invitation to %s is not invitable',
  address => {
    const contact = buildContact({ email: EMAIL, phone: PHONE });

    expect(listInvitableContacts([contact], [{ ...LINK, address }])).toEqual(
      [],
    );
  },
);
