import { SETTLEMENT_VERSIONS_MIGRATION } from './settlementVersions';

const { migrateRecord, migrateWrite } = SETTLEMENT_VERSIONS_MIGRATION;
const SETTLEMENT = {
  id: 'first',
  from_member_id: 'a',
  to_member_id: 'b',
  amount: 3000,
  date: '2027-01-08',
};
const RECORDS = { find: () => SETTLEMENT, list: () => [SETTLEMENT] };

test('the version of a cached repayment is its id', () => {
  expect(migrateRecord!('settlements', SETTLEMENT, RECORDS).version).toBe(
    'first',
  );
});

test('a queued repeat of a cached repayment names it as known', () => {
  const request = {
    method: 'post',
    url: '/settlements',
    body: { ...SETTLEMENT, id: 'second' },
  } as const;

  expect(
    migrateWrite!({ label: 'Repayment', request, changes: [] }, RECORDS),
  ).toMatchObject([
    { request: { body: { id: 'second', known_duplicate_ids: ['first'] } } },
  ]);
});
