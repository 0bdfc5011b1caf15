import { expect } from '@playwright/test';
import type { RootState } from '@/app/store';
import { buildEqualSplit } from '@/domain/money/splits';
import type { Expense } from '@/domain/money/types';
import {
  deleteExpense,
  expenseSelectors,
  saveExpense,
} from '@/redux/money/expenses';
import { selectSortedSpaces } from '@/redux/money/spaces';
import { selectBalances } from '@/redux/money/spending';
import { buildExpenseCreate } from '@/testing/money';
import { pickRecord } from '../pickRecord';
import {
  AMOUNT_UNIT,
  createVersionCheck,
  CREATION_PERCENT,
  listMemberIds,
} from './moneyRules';
import {
  createCreationIntent,
  createDeletionIntent,
  createUpdateIntent,
  type ActionContext,
  type Intent,
  type ReferenceModel,
} from './ReferenceModel';
import { SettlementModel } from './SettlementModel';

/** All members of the space share it equally. */
interface ModelExpense {
  spaceId: string;
  payerId: string;
  amount: number;
  note: string;
  version: string;
}

function toModelExpense({
  space_id,
  payments,
  amount,
  note,
  version,
}: Expense): ModelExpense {
  return {
    spaceId: space_id,
    payerId: payments[0]!.member_id,
    amount,
    note,
    version,
  };
}

function generatePayer(
  { store, random }: ActionContext,
  excludedSpaceId?: string,
) {
  const state = store.getState();
  const spaceId = random.pickItem(
    selectSortedSpaces(state).filter(({ id }) => id !== excludedSpaceId),
  ).id;
  return { spaceId, payerId: random.pickItem(listMemberIds(state, spaceId)) };
}

/** Saves as the expense editor does, and returns the version that the device then shows. */
function saveModelExpense(
  { store }: ActionContext,
  id: string,
  { spaceId, payerId, amount, note }: ModelExpense,
): string {
  const getExpense = () => expenseSelectors.selectById(store.getState(), id);
  const split = buildEqualSplit(
    amount,
    payerId,
    listMemberIds(store.getState(), spaceId),
  );
  store.dispatch(
    saveExpense(
      buildExpenseCreate(amount, { id, space_id: spaceId, note, ...split }),
      getExpense(),
    ),
  );
  return getExpense()!.version;
}

export class MoneyModel implements ReferenceModel {
  private readonly expenses = new Map<string, ModelExpense>();
  private readonly settlementModel = new SettlementModel();

  performAction(context: ActionContext): Intent {
    const { store, random } = context;
    const expenses = expenseSelectors.selectAll(store.getState());
    if (random.generateBoolean(40)) {
      return this.settlementModel.performAction(context);
    }
    return expenses.length === 0 || random.generateBoolean(CREATION_PERCENT)
      ? this.createExpense(context)
      : this.changeExpense(context, pickRecord(random, expenses));
  }

  expectRecords(state: RootState): void {
    expect
      .soft(
        new Map(
          expenseSelectors
            .selectAll(state)
            .map(expense => [expense.id, toModelExpense(expense)]),
        ),
      )
      .toEqual(this.expenses);
    this.settlementModel.expectRecords(state);
    for (const { id, name } of selectSortedSpaces(state)) {
      const memberIds = listMemberIds(state, id);
      expect
        .soft(
          memberIds.map(
            memberId => selectBalances(state, id).get(memberId) ?? 0,
          ),
          `balances in ${name}`,
        )
        .toEqual(
          memberIds.map(memberId =>
            this.computeBalance(id, memberId, memberIds.length),
          ),
        );
    }
  }

  private computeBalance(
    spaceId: string,
    memberId: string,
    memberCount: number,
  ): number {
    let balance = 0;
    for (const expense of this.expenses.values()) {
      balance += expense.payerId === memberId ? expense.amount : 0;
      balance -= expense.spaceId === spaceId ? expense.amount / memberCount : 0;
    }
    for (const settlement of this.settlementModel.settlements.values()) {
      balance += settlement.from_member_id === memberId ? settlement.amount : 0;
      balance -= settlement.to_member_id === memberId ? settlement.amount : 0;
    }
    return balance;
  }

  private createExpense(context: ActionContext): Intent {
    const { random, text } = context;
    const id = random.generateId();
    const expense = {
      ...generatePayer(context),
      amount: random.generateInteger(1, 20) * AMOUNT_UNIT,
      note: text,
      version: id,
    };
    saveModelExpense(context, id, expense);
    return createCreationIntent('create expense', this.expenses, id, expense);
  }

  private changeExpense(context: ActionContext, record: Expense): Intent {
    const { store, random, text } = context;
    const opened = toModelExpense(record);
    const kind = random.pickItem([
      'move expense',
      'move expense',
      'correct expense',
      'rename expense',
      'delete expense',
    ]);
    if (kind === 'delete expense') {
      return createDeletionIntent(
        kind,
        this.expenses,
        record.id,
        store.dispatch(deleteExpense(record)),
        {
          canDelete: createVersionCheck(
            record,
            expenseSelectors.selectServerRecord(store.getState(), record.id),
          ),
        },
      );
    }
    if (kind === 'rename expense') {
      saveModelExpense(context, record.id, { ...opened, note: text });
      return createUpdateIntent(kind, this.expenses, record.id, () => ({
        note: text,
      }));
    }
    const fields =
      kind === 'move expense'
        ? generatePayer(context, opened.spaceId)
        : { amount: opened.amount + AMOUNT_UNIT };
    const version = saveModelExpense(context, record.id, {
      ...opened,
      ...fields,
    });
    return createUpdateIntent(kind, this.expenses, record.id, current =>
      current.version === opened.version ? { ...fields, version } : null,
    );
  }
}
