import { expect } from '@playwright/test';
import type { AppStore, RootState } from '@/app/store';
import type { Settlement } from '@/domain/money/types';
import {
  deleteSettlement,
  saveSettlement,
  settlementSelectors,
} from '@/redux/money/settlements';
import { selectSharedSpaces } from '@/redux/money/spaces';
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

type ModelSettlement = Pick<
  Settlement,
  'from_member_id' | 'to_member_id' | 'amount' | 'version'
>;

function toModelSettlement({
  from_member_id,
  to_member_id,
  amount,
  version,
}: Settlement): ModelSettlement {
  return { from_member_id, to_member_id, amount, version };
}

/** Repayments: one that two devices record, correct or restore counts once. */
export class SettlementModel implements ReferenceModel {
  readonly settlements = new Map<string, ModelSettlement>();
  /** In the order in which the server accepted them. */
  private readonly createdIds: string[] = [];

  performAction(context: ActionContext): Intent {
    const { store, random } = context;
    const settlements = settlementSelectors.selectAll(store.getState());
    if (settlements.length === 0 || random.generateBoolean(CREATION_PERCENT)) {
      return this.createSettlement(context);
    }
    const opened = pickRecord(random, settlements);
    return random.generateBoolean(25)
      ? this.deleteSettlement(store, opened)
      : this.correctSettlement(context, opened);
  }

  expectRecords(state: RootState): void {
    expect
      .soft(
        new Map(
          settlementSelectors
            .selectAll(state)
            .map(settlement => [settlement.id, toModelSettlement(settlement)]),
        ),
      )
      .toEqual(this.settlements);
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
      updateModel: () => {
        if (hasUnseenDuplicate()) {
          return false;
        }
        this.createdIds.push(id);
        return intent.updateModel();
      },
    };
  }

  private deleteSettlement(store: AppStore, opened: Settlement): Intent {
    const synced = settlementSelectors.selectServerRecord(
      store.getState(),
      opened.id,
    );
    let earlierCount = 0;
    const isRecordedAgain = ({ amount, to_member_id }: ModelSettlement) =>
      this.createdIds
        .slice(earlierCount)
        .map(id => this.settlements.get(id))
        .some(
          other =>
            other?.amount === amount && other.to_member_id === to_member_id,
        );
    const intent = createDeletionIntent<ModelSettlement>(
      'delete repayment',
      this.settlements,
      opened.id,
      store.dispatch(deleteSettlement(opened)),
      {
        canDelete: createVersionCheck(opened, synced),
        canRestore: record => !isRecordedAgain(record),
      },
    );
    return {
      ...intent,
      updateModel: () => {
        earlierCount = this.createdIds.length;
        return intent.updateModel();
      },
    };
  }

  private correctSettlement(
    { store, random }: ActionContext,
    opened: Settlement,
  ): Intent {
    const { version: openedVersion, created_at, ...body } = opened;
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
