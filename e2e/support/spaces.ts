import { randomUUID } from 'node:crypto';
import { buildEqualSplit } from '@/domain/money/splits';
import type { Schemas } from '@/services/api/types';
import type { Account } from './ServerDriver';

/** Creates a shared space with the account, Jonas and Priya. */
export async function createFlat(
  account: Account,
  spaceName = 'Flat 4B',
  currency = 'EUR',
) {
  const spaceId = await account.createRecord('/spaces', {
    name: spaceName,
    currency,
    member_id: randomUUID(),
  });
  for (const name of ['Jonas', 'Priya']) {
    await account.createRecord('/space-members', { space_id: spaceId, name });
  }
  return loadSpace(account, spaceName);
}

/** Returns functions that write to one of the account's spaces, as another device would. */
export async function loadSpace(account: Account, spaceName = 'Personal') {
  const { changes } = await account.api.call('get', '/sync', {});
  const space = changes.spaces!.records.find(({ name }) => name === spaceName)!;
  const members = changes.space_members!.records.filter(
    member => member.space_id === space.id,
  );
  const payerId = members.find(
    member => member.user_id === account.user.id,
  )!.id;
  const getCategoryId = (name: string) =>
    changes.categories!.records.find(
      category => category.space_id === space.id && category.name === name,
    )!.id;
  const buildCost = (amount: number) => ({
    amount,
    currency: space.currency,
    rate: '1',
    base_currency: space.currency,
    ...buildEqualSplit(
      amount,
      payerId,
      members.map(member => member.id),
    ),
  });

  return {
    id: space.id,
    createExpense: (note: string, amount: number, categoryName = 'Dining') =>
      account.createRecord('/expenses', {
        space_id: space.id,
        date: '2027-01-08',
        note,
        category_id: getCategoryId(categoryName),
        ...buildCost(amount),
      }),
    createBill: (fields: Partial<Schemas['BillCreate']>) =>
      account.createRecord('/bills', {
        name: 'Rent',
        amount: 150000,
        currency: space.currency,
        space_id: space.id,
        category_id: getCategoryId('Housing'),
        first_due_date: '2027-01-08',
        repeat_rule: 'FREQ=MONTHLY',
        paid_through: null,
        ...fields,
      }),
    recordRepayment: (memberName: string, amount: number) =>
      account.createRecord('/settlements', {
        space_id: space.id,
        from_member_id: members.find(({ name }) => name === memberName)!.id,
        to_member_id: payerId,
        amount,
        date: '2027-01-08',
      }),
    updateAmount: (expenseId: string, amount: number) =>
      account.api.call('patch', '/expenses/{expense_id}', {
        path: { expense_id: expenseId },
        body: {
          cost: {
            ...buildCost(amount),
            base_version: expenseId,
            version: randomUUID(),
          },
        },
      }),
  };
}
