import { buildEqualSplit, type Split } from '@/domain/money/splits';
import { buildMember } from '@/testing/money';
import { buildSplitValues, findSplitProblem, parseSplit } from './splitForm';

const TOTAL = { amount: 10000, currency: 'EUR' };
const MEMBERS = [
  buildMember({ id: 'a' }),
  buildMember({ id: 'b' }),
  buildMember({ id: 'c' }),
  buildMember({ id: 'inactive', is_active: false }),
];

test('a new split leaves out inactive members', () => {
  expect(parseSplit(buildSplitValues(MEMBERS, 'EUR'), TOTAL)).toEqual(
    buildEqualSplit(10000, 'a', ['a', 'b', 'c']),
  );
});

test.each([
  ['equal', 1, 1],
  ['percent', 3333, 6667],
  ['custom', 1250, 8750],
  ['shares', 2, 3],
] as const)(
  'a stored %s split with an inactive member is unchanged by the form',
  (mode, firstWeight, secondWeight) => {
    const split: Split = {
      split_mode: mode,
      payments: [
        { member_id: 'a', amount: 4000 },
        { member_id: 'inactive', amount: 6000 },
      ],
      shares: [
        { member_id: 'a', weight: firstWeight },
        { member_id: 'inactive', weight: secondWeight },
      ],
    };

    expect(parseSplit(buildSplitValues(MEMBERS, 'EUR', split), TOTAL)).toEqual(
      split,
    );
  },
);

test.each([
  ['percent', ['50', '30', '10'], '10% (€10.00) is left to assign'],
  ['percent', ['33.33', '33.33', '33.33'], '0.01% (€0.01) is left to assign'],
  ['percent', ['62,5', '37.5 %', ''], undefined],
  ['percent', ['half', '50', ''], 'Check its digits and decimal places'],
  ['custom', ['33,33', '€ 33.33', '33.33'], undefined],
  ['custom', ['50', '50.02', ''], 'That is €0.02 too much'],
] as const)('%s split %j gives problem %j', (mode, texts, expectedMessage) => {
  const values = buildSplitValues(MEMBERS, 'EUR');
  const entries = values.entries.map((entry, index) => ({
    ...entry,
    [mode]: texts[index],
  }));

  expect(
    findSplitProblem({ ...values, mode, entries }, 'shares', TOTAL)?.message,
  ).toBe(expectedMessage);
});

test('a stored split keeps the order of its participants', () => {
  const split = buildEqualSplit(10000, 'b', ['c', 'a']);

  expect(parseSplit(buildSplitValues(MEMBERS, 'EUR', split), TOTAL)).toEqual(
    split,
  );
});

test('an equal split needs a participant', () => {
  const values = buildSplitValues(MEMBERS, 'EUR', { shares: [] });

  expect(findSplitProblem(values, 'shares', TOTAL)?.title).toBe(
    'Choose at least one person',
  );
});
