import type { SpaceActivity, SpaceMember } from '@/domain/money/types';
import { buildMember } from '@/testing/money';
import { createMemberNames, describeActivity, describeDebt } from './spaces';

const names = createMemberNames(
  [
    { id: 'maya', name: 'Maya', user_id: 'user' },
    { id: 'jonas', name: 'Jonas', user_id: null },
  ] as SpaceMember[],
  'user',
);

const EXPENSE_UPDATE: SpaceActivity = {
  id: 'activity',
  space_id: 'flat',
  actor_member_id: 'jonas',
  kind: 'expense_updated',
  record_id: 'expense',
  member_ids: [],
  label: 'Dinner',
  amount: 1200,
  currency: 'EUR',
  previous_amount: 1200,
  previous_currency: 'EUR',
  changed_fields: [],
  created_at: '2027-01-08T09:00:00Z',
};

test.each([
  ['maya', 'jonas', 'You owe Jonas'],
  ['jonas', 'maya', 'Jonas owes you'],
])('a debt of %s to %s reads %j', (debtorId, creditorId, expected) => {
  expect(describeDebt(debtorId, creditorId, names)).toBe(expected);
});

test.each<[string, Partial<SpaceActivity>]>([
  ['Jonas changed “Dinner” from €10.00 to €12.00', { previous_amount: 1000 }],
  [
    'Jonas changed the category and split of “Dinner”',
    { changed_fields: ['category_id', 'shares'] },
  ],
  [
    'Jonas changed the rate of “Dinner”',
    { changed_fields: ['payments', 'rate', 'shares'] },
  ],
  [
    'Jonas deleted an expense for €12.00',
    { kind: 'expense_deleted', label: '' },
  ],
  [
    'Jonas recorded €12.00 from you to Jonas',
    { kind: 'settlement_created', member_ids: ['maya', 'jonas'] },
  ],
])('an activity reads %j', (expected, fields) => {
  expect(describeActivity({ ...EXPENSE_UPDATE, ...fields }, names)).toBe(
    expected,
  );
});

test.each([
  ['Former member', 'Former member', 'Former member 1 owes Former member 2'],
  ['You', 'Jonas', '“You” owes Jonas'],
])('members called %j and %j are told apart', (debtor, creditor, expected) => {
  const members = [
    buildMember({ id: 'a', name: debtor }),
    buildMember({ id: 'b', name: creditor }),
  ];

  expect(describeDebt('a', 'b', createMemberNames(members, 'user'))).toBe(
    expected,
  );
});
