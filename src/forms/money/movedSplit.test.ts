import type { Split } from '@/domain/money/splits';
import type { SpaceMember } from '@/domain/money/types';
import { buildMember } from '@/testing/money';
import { moveSplitValues } from './movedSplit';
import { buildSplitValues, parseSplit } from './splitForm';

const SOURCE_MEMBERS = [
  buildMember({ id: 'maya1', name: 'Maya', user_id: 'maya' }),
  buildMember({ id: 'jonas1', name: 'Jonas', user_id: 'jonas' }),
];
const MAYA = buildMember({ id: 'maya2', name: 'Maya', user_id: 'maya' });
const SPLIT: Split = {
  split_mode: 'shares',
  payments: [{ member_id: 'jonas1', amount: 6000 }],
  shares: [
    { member_id: 'maya1', weight: 1 },
    { member_id: 'jonas1', weight: 2 },
  ],
};

function moveSplit(...otherMembers: Partial<SpaceMember>[]): Split {
  const values = moveSplitValues(
    buildSplitValues(SOURCE_MEMBERS, 'EUR', SPLIT),
    'EUR',
    SOURCE_MEMBERS,
    [MAYA, ...otherMembers.map(buildMember)],
  );
  return parseSplit(values, { amount: 6000, currency: 'EUR' });
}

test('the payer and the split stay, and other members owe nothing', () => {
  expect(
    moveSplit(
      { id: 'jonas2', name: 'Jo', user_id: 'jonas' },
      { name: 'Priya' },
    ),
  ).toEqual({
    split_mode: 'shares',
    payments: [{ member_id: 'jonas2', amount: 6000 }],
    shares: [
      { member_id: 'maya2', weight: 1 },
      { member_id: 'jonas2', weight: 2 },
    ],
  });
});

test('a member without an account matches by name', () => {
  expect(moveSplit({ id: 'jonas2', name: 'jonas' }).payments).toMatchObject([
    { member_id: 'jonas2' },
  ]);
});

test.each<[string, Partial<SpaceMember>[]]>([
  ['another account with the same name', [{ name: 'Jonas', user_id: 'other' }]],
  [
    'one of two members with the same name',
    [{ name: 'Jonas' }, { name: 'Jonas' }],
  ],
  ['a member who left', [{ user_id: 'jonas', is_active: false }]],
])('%s does not become the payer', (_description, members) => {
  expect(moveSplit(...members).payments).toMatchObject([
    { member_id: 'maya2' },
  ]);
});
