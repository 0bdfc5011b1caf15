import { createSelector } from '@reduxjs/toolkit';
import { toIsoInstant } from '@/domain/time';
import { createEntitySelectors } from '@/redux/cache/entitySelectors';
import { createEntityWrites } from '@/redux/sync/entityWrites';
import { getSpaceIdArgument } from './spaces';

export const settlementSelectors = createEntitySelectors('settlements');

export const selectSpaceSettlements = createSelector(
  [settlementSelectors.selectAll, getSpaceIdArgument],
  (settlements, spaceId) =>
    settlements.filter(settlement => settlement.space_id === spaceId),
);

export const {
  createRecord: createSettlement,
  deleteRecord: deleteSettlement,
} = createEntityWrites({
  selectors: settlementSelectors,
  path: '/settlements',
  buildRecord: (body, now) => ({ ...body, created_at: toIsoInstant(now) }),
  getLabel: () => 'Repayment',
});
