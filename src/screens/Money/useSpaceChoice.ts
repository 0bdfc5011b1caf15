import { useRef } from 'react';
import { getDefaultSplit } from '@/domain/money/savedSplits';
import type { Space } from '@/domain/money/types';
import type { ExpenseValues } from '@/forms/money/expenseForm';
import { moveSplitValues } from '@/forms/money/movedSplit';
import {
  buildSavedSplitValues,
  type SplitValues,
} from '@/forms/money/splitForm';
import type { EditorForm } from '@/hooks/editors/useEditorForm';
import { useToday } from '@/hooks/useNow';
import { useServices } from '@/hooks/useServices';
import { useAppSelector } from '@/hooks/useStore';
import {
  categorySelectors,
  selectSpaceCategories,
} from '@/redux/money/categories';
import { selectInitialCurrency } from '@/redux/money/lastCurrencies';
import {
  selectSortedSpaces,
  selectSpaceMembers,
  spaceSelectors,
} from '@/redux/money/spaces';
import { formatDecimalInput } from '@/text/money/amountInput';

/** Returns the function that changes the expense's space. With `keepsSplit`, the payer and split follow it to another shared space. */
export function useSpaceChoice(
  { values, initialValues, setField }: EditorForm<ExpenseValues>,
  keepsSplit: boolean,
): (spaceId: string) => void {
  const { store } = useServices();
  const today = useToday();
  const spaces = useAppSelector(selectSortedSpaces);
  const { spaceId, split } = values;
  // The split in the original space, so that choosing several spaces in turn loses nobody.
  const sourceSplitRef = useRef(split);

  function buildMovedSplit(target: Space): SplitValues {
    const state = store.getState();
    const sourceId = initialValues.spaceId;
    const targetMembers = selectSpaceMembers(state, target.id);
    const isBetweenSharedSpaces =
      target.kind === 'shared' &&
      spaceSelectors.selectById(state, sourceId)?.kind === 'shared';
    if (target.id === sourceId) {
      return sourceSplitRef.current;
    }
    return keepsSplit && isBetweenSharedSpaces
      ? moveSplitValues(
          sourceSplitRef.current,
          values.currency,
          selectSpaceMembers(state, sourceId),
          targetMembers,
        )
      : buildSavedSplitValues(
          targetMembers,
          values.currency,
          getDefaultSplit(target, targetMembers),
        );
  }

  /** An amount that is already typed keeps its currency, and its rate if that still applies. */
  function updateCurrency(space: Space): void {
    if (values.amount && space.currency === values.baseCurrency) {
      return;
    }
    const initial = selectInitialCurrency(store.getState(), space, today);
    const currency = values.amount ? values.currency : initial.currency;
    const rate = currency === initial.currency && initial.rate;
    const rateText = rate ? formatDecimalInput(rate) : null;
    const isOpenedPair =
      currency === initialValues.currency &&
      space.currency === initialValues.baseCurrency;
    setField('baseCurrency', space.currency);
    setField('currency', currency);
    setField(
      'rate',
      isOpenedPair ? (initialValues.rate ?? rateText) : rateText,
    );
  }

  function chooseSpace(chosenId: string): void {
    const space = spaces.find(({ id }) => id === chosenId);
    if (!space || space.id === spaceId) {
      return;
    }
    const state = store.getState();
    const categoryName = categorySelectors.selectById(
      state,
      values.categoryId,
    )?.name;
    const category = selectSpaceCategories(state, space.id).find(
      ({ name }) => name === categoryName,
    );
    if (spaceId === initialValues.spaceId) {
      sourceSplitRef.current = split;
    }
    setField('spaceId', space.id);
    setField('categoryId', category?.id ?? null);
    setField('split', buildMovedSplit(space));
    updateCurrency(space);
  }

  return chooseSpace;
}
