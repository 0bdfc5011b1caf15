import { buildContact } from '../testing/records';
import { searchContacts } from './contacts';

const ZOE = buildContact({ name: 'Zoë', phone: '+447400200001' });

test.each(['zoe', '07400 200001', '+44 (0)7400-200', '0044 7400 2'])(
  'the query "%s" finds the contact',
  query => {
    expect(searchContacts([ZOE, buildContact()], query)).toEqual([ZOE]);
  },
);
