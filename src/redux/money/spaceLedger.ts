/** What a shared space's screen lists: its debts, its expenses and repayments, and its activity. */
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { groupBy, sortByNumber } from '@/domain/collections';
import { getMonth } from '@/domain/money/months';
import type { Expense, Settlement } from '@/domain/money/types';
import { planDebts, type Repayment } from '@/domain/spaces/debts';
import { selectMonthStartDay } from './scopes';
import { selectSpaceSettlements } from './settlements';
import {
  activitySelectors,
  getSpaceIdArgument,
  selectOwnMember,
} from './spaces';
import {
  acceptedSettlementSelectors,
  selectBalances,
  selectExpenseMonths,
  selectLatestExpenseTime,
  selectMonthExpenses,
} from './spending';
import type { RootState } from '@/app/store';

export type LedgerEntry = Expense | Settlement;

const getCreationTime = weakMapMemoize((record: { created_at: string }) =>
  Date.parse(record.created_at),
);

/** Takes `(state, spaceId)` and returns the latest first, in the server's order. */
const selectRepayments = createSelector(
  [acceptedSettlementSelectors.selectAll, getSpaceIdArgument],
  (settlements, spaceId): Repayment[] =>
    settlements
      .filter(settlement => settlement.space_id === spaceId)
      .sort(
        (first, second) =>
          getCreationTime(second) - getCreationTime(first) ||
          (first.id < second.id ? -1 : 1),
      )
      .map(settlement => ({
        debtorId: settlement.from_member_id,
        creditorId: settlement.to_member_id,
        amount: settlement.amount,
        recordedAt: getCreationTime(settlement),
      })),
);

/** Takes `(state, spaceId)` and returns the debts that involve the user first. */
export const selectDebts = createSelector(
  [selectBalances, selectRepayments, selectLatestExpenseTime, selectOwnMember],
  (balances, repayments, latestExpenseAt, ownMember) =>
    sortByNumber(
      planDebts(balances, repayments, latestExpenseAt),
      ({ debtorId, creditorId }) =>
        debtorId === ownMember?.id || creditorId === ownMember?.id ? 0 : 1,
    ),
);

const selectSettlementsByMonth = createSelector(
  [selectSpaceSettlements, selectMonthStartDay],
  (settlements, startDay) =>
    groupBy(settlements, ({ date }) => getMonth(date, startDay)),
);

/** Takes `(state, spaceId)` and returns the months that have an entry, latest first. */
export const selectLedgerMonths = createSelector(
  [selectExpenseMonths, selectSettlementsByMonth],
  (expenseMonths, settlementsByMonth) =>
    [...new Set([...expenseMonths, ...settlementsByMonth.keys()])]
      .sort()
      .reverse(),
);

/** Takes `(state, spaceId, month)` and returns the latest entry first. */
export const selectMonthLedger = createSelector(
  [
    selectMonthExpenses,
    (state: RootState, spaceId: string, month: string) =>
      selectSettlementsByMonth(state, spaceId).get(month),
  ],
  (expenses, settlements = []): LedgerEntry[] =>
    [...expenses, ...settlements].sort((first, second) => {
      if (first.date === second.date) {
        return getCreationTime(second) - getCreationTime(first);
      }
      return first.date < second.date ? 1 : -1;
    }),
);

/** Takes `(state, spaceId)` and returns the latest activity first. */
export const selectSpaceActivities = createSelector(
  [activitySelectors.selectAll, getSpaceIdArgument],
  (activities, spaceId) =>
    sortByNumber(
      activities.filter(activity => activity.space_id === spaceId),
      activity => -getCreationTime(activity),
    ),
);
