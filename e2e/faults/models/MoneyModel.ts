import { expect } from '@playwright/test';
import type { RootState } from '@/app/store';
import { buildEqualSplit } from '@/domain/money/splits';
import type { Expense, Settlement } from '@/domain/money/types';
import {
  deleteExpense,
  expenseSelectors,
  saveExpense,
} from '@/redux/money/expenses';
import {
  deleteSettlement,
  saveSettlement,
  settlementSelectors,
} from '@/redux/money/settlements';
import {
  selectSharedSpaces,
  selectSortedSpaces,
  selectSpaceMembers,
} from '@/redux/money/spaces';
import { selectBalances } from '@/redux/money/spending';
import { buildExpenseCreate } from '@/testing/money';
import {
  createCreationIntent,
  createDeletionIntent,
  createUpdateIntent,
  type ActionContext,
  type Intent,
  type ReferenceModel,
} from './ReferenceModel';

/** Divisible among one, two or three members, so that the model needs no rounding rule. */
const AMOUNT_UNIT = 600;

/** All members of the space share it equally. */
interface ModelExpense {
  spaceId: string;
  payerId: string;
  amount: number;
  note: string;
  version: string;
}

type ModelSettlement = Pick<
  Settlement,
  'from_member_id' | 'to_member_id' | 'amount' | 'version'
>;

function listMemberIds(state: RootState, spaceId: string): string[] {
  return selectSpaceMembers(state, spaceId).map(({ id }) => id);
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

function toModelSettlement({
  from_member_id,
  to_member_id,
  amount,
  version,
}: Settlement): ModelSettlement {
  return { from_member_id, to_member_id, amount, version };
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
  private readonly settlements = new Map<string, ModelSettlement>();

  performAction(context: ActionContext): Intent {
    const { store, random } = context;
    const expenses = expenseSelectors.selectAll(store.getState());
    const settlements = settlementSelectors.selectAll(store.getState());
    const createsRecord = random.generateBoolean(20);
    if (random.generateBoolean(60)) {
      return createsRecord || expenses.length === 0
        ? this.createExpense(context)
        : this.changeExpense(context, random.pickItem(expenses));
    }
    return createsRecord || settlements.length === 0
      ? this.createSettlement(context)
      : this.changeSettlement(context, random.pickItem(settlements));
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
    expect
      .soft(
        new Map(
          settlementSelectors
            .selectAll(state)
            .map(settlement => [settlement.id, toModelSettlement(settlement)]),
        ),
      )
      .toEqual(this.settlements);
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
    for (const settlement of this.settlements.values()) {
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

  /** Every repayment of a space starts with the same people and amount, so that the devices record duplicates. */
  private createSettlement({ store, random }: ActionContext): Intent {
    const state = store.getState();
    const id = random.generateId();
    const spaceId = random.pickItem(selectSharedSpaces(state)).id;
    const [toId, fromId] = listMemberIds(state, spaceId);
    const fields = {
      from_member_id: fromId!,
      to_member_id: toId!,
      amount: AMOUNT_UNIT,
    };
    const isMatch = (other?: ModelSettlement) =>
      other?.amount === AMOUNT_UNIT && other.to_member_id === toId;
    const hasUnseenDuplicate = () =>
      [...this.settlements].some(
        ([otherId, other]) =>
          isMatch(other) &&
          !isMatch(settlementSelectors.selectById(state, otherId)),
      );

    store.dispatch(
      saveSettlement(
        { id, space_id: spaceId, date: '2027-01-08', ...fields },
        undefined,
      ),
    );
    const intent = createCreationIntent(
      'create repayment',
      this.settlements,
      id,
      { ...fields, version: id },
    );
    return {
      ...intent,
      updateModel: () => !hasUnseenDuplicate() && intent.updateModel(),
    };
  }

  private changeSettlement(
    { store, random }: ActionContext,
    opened: Settlement,
  ): Intent {
    const { version: openedVersion, created_at, ...body } = opened;
    if (random.generateBoolean(25)) {
      return createDeletionIntent(
        'delete repayment',
        this.settlements,
        body.id,
        store.dispatch(deleteSettlement(opened)),
      );
    }
    const amount = opened.amount + random.generateInteger(1, 2) * AMOUNT_UNIT;
    store.dispatch(saveSettlement({ ...body, amount }, opened));
    const { version } = settlementSelectors.selectById(
      store.getState(),
      body.id,
    )!;
    return createUpdateIntent(
      'correct repayment',
      this.settlements,
      body.id,
      current => {
        if (current.amount === amount) {
          return {};
        }
        return current.version === openedVersion ? { amount, version } : null;
      },
    );
  }
}
