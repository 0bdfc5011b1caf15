/** A scope is what a dashboard, search or export covers: one space, or Everything. */
import { shallowEqual } from 'react-redux';
import type { RootState } from '@/app/store';
import type { RateTable } from '@/domain/money/conversion';
import {
  EVERYTHING_ID,
  mapCategoryIds,
  type ShareContext,
} from '@/domain/money/ownShares';
import type { Category, Space } from '@/domain/money/types';
import { createMultiEntrySelector } from '@/redux/cache/createMultiEntrySelector';
import { createSingleEntrySelector } from '@/redux/cache/createSingleEntrySelector';
import { categorySelectors, selectSpaceCategories } from './categories';
import {
  memberSelectors,
  selectPersonalSpace,
  selectSharedSpaces,
  selectSortedSpaces,
  spaceSelectors,
} from './spaces';

const NO_RATES: RateTable = {};
const KEEP_EQUAL_RESULT = {
  memoizeOptions: { resultEqualityCheck: shallowEqual },
};

/** Everything has the currency and settings of the personal space. */
const selectEverything = createMultiEntrySelector(
  [selectPersonalSpace],
  (space): Space | undefined =>
    space && { ...space, id: EVERYTHING_ID, name: 'Everything' },
);

export function selectScope(
  state: RootState,
  scopeId: string | undefined,
): Space | undefined {
  return scopeId === EVERYTHING_ID
    ? selectEverything(state)
    : spaceSelectors.selectById(state, scopeId);
}

export function selectMonthStartDay(state: RootState, scopeId: string): number {
  return selectScope(state, scopeId)?.month_start_day ?? 1;
}

/** Returns the default scope first. Everything is offered only to a user with a shared space. */
export const selectScopes = createMultiEntrySelector(
  [selectEverything, selectSortedSpaces],
  (everything, spaces) =>
    everything && spaces.length > 1 ? [everything, ...spaces] : spaces,
);

/** Returns the space that holds the scope's budgets and receives its new records. */
export function selectScopeSpace(
  state: RootState,
  scopeId: string,
): Space | undefined {
  return scopeId === EVERYTHING_ID
    ? selectPersonalSpace(state)
    : spaceSelectors.selectById(state, scopeId);
}

/** Returns the shared spaces whose currency is not the user's. */
export const selectForeignSpaces = createMultiEntrySelector(
  [selectSharedSpaces, selectPersonalSpace],
  (spaces, personalSpace) =>
    spaces.filter(({ currency }) => currency !== personalSpace?.currency),
);

const selectPersonalSpaceId = (state: RootState) =>
  selectPersonalSpace(state)?.id ?? '';

const selectCurrenciesBySpaceId = createSingleEntrySelector(
  [spaceSelectors.selectAll],
  spaces => Object.fromEntries(spaces.map(space => [space.id, space.currency])),
  KEEP_EQUAL_RESULT,
);

const selectOwnMemberIdsBySpaceId = createSingleEntrySelector(
  [memberSelectors.selectAll, (state: RootState) => state.session.userId],
  (members, userId) =>
    Object.fromEntries(
      members
        .filter(member => member.user_id === userId)
        .map(member => [member.space_id, member.id]),
    ),
  KEEP_EQUAL_RESULT,
);

const selectCountedCategoryIds = createSingleEntrySelector(
  [categorySelectors.selectAll, selectPersonalSpaceId],
  mapCategoryIds,
  KEEP_EQUAL_RESULT,
);

/** Keeps its identity unless a share would count differently, because a new one recomputes every expense. */
export const selectShareContext = createSingleEntrySelector(
  [
    selectPersonalSpaceId,
    selectCurrenciesBySpaceId,
    selectOwnMemberIdsBySpaceId,
    selectCountedCategoryIds,
    (state: RootState) =>
      selectForeignSpaces(state).length > 0 ? state.exchangeRates : NO_RATES,
  ],
  (
    personalSpaceId,
    currenciesBySpaceId,
    ownMemberIdsBySpaceId,
    countedCategoryIds,
    rates,
  ): ShareContext => ({
    personalSpaceId,
    currenciesBySpaceId,
    ownMemberIdsBySpaceId,
    countedCategoryIds,
    rates,
  }),
);

const selectCountedCategories = createSingleEntrySelector(
  [categorySelectors.selectAll, selectCountedCategoryIds],
  (categories, countedIds) =>
    categories.filter(({ id }) => countedIds[id] === id),
);

/** Returns the categories that the scope's expenses refer to. */
export function selectScopeCategories(
  state: RootState,
  scopeId: string,
): Category[] {
  return scopeId === EVERYTHING_ID
    ? selectCountedCategories(state)
    : selectSpaceCategories(state, scopeId);
}
