import { buildContact } from '@/testing/records';
import { searchContacts, suggestInvitees } from './contacts';

const ZOE = buildContact({ name: 'Zoë', phone: '+447400200001' });

test.each([
  'zoe',
  '07400 200001',
  '+44 (0)7400-200',
  '0044 7400 2',
  '\u200e+44\u00a07400\u2011200001\u2069',
  '٠٧٤٠٠ ٢',
])('the query "%s" finds the contact', query => {
  expect(searchContacts([ZOE, buildContact()], query)).toEqual([ZOE]);
});

test('a contact with the name of a member is not suggested as an invitee', () => {
  expect(
    suggestInvitees([ZOE, buildContact({ name: 'Dad' })], ['dad'], ''),
  ).toEqual([ZOE]);
});

test('a client is suggested as an invitee only for a matching query', () => {
  const client = buildContact({ name: 'Mrs Okafor', is_client: true });

  expect(suggestInvitees([client, ZOE], [], '')).toEqual([ZOE]);
  expect(suggestInvitees([client, ZOE], [], 'oka')).toEqual([client]);
});

test('at most six invitees are suggested', () => {
  expect(suggestInvitees(Array(7).fill(ZOE), [], '')).toHaveLength(6);
});
