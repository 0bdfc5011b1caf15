import { useEffect, useEffectEvent, useState } from 'react';
import { useDebouncedResult } from '@/hooks/useDebouncedResult';
import type { EditorForm } from '@/hooks/editors/useEditorForm';
import { useServices } from '@/hooks/useServices';
import type { ExpenseValues } from '@/forms/money/expenseForm';

const PROPOSAL_DELAY_MS = 250;

type CategoryFields = Pick<
  ExpenseValues,
  'categoryId' | 'aiCategoryConfidence'
>;

/** Fills in the category from the note until the user chooses one. Returns the function that records their choice. */
export function useCategoryProposal(
  { values, initialValues, setField }: EditorForm<ExpenseValues>,
  isNewExpense: boolean,
): (categoryId: string | null) => void {
  const { api } = useServices();
  const [isChosenByUser, setIsChosenByUser] = useState(
    initialValues.aiCategoryConfidence === null &&
      (initialValues.categoryId !== null || !isNewExpense),
  );
  const { spaceId } = values;
  const note = values.note.trim();

  async function proposeFields(): Promise<CategoryFields> {
    if (note === initialValues.note && spaceId === initialValues.spaceId) {
      return initialValues;
    }
    const body = { space_id: spaceId, note };
    const proposal = note
      ? (await api.call('post', '/ai/expense-category', { body })).proposal
      : null;
    return {
      categoryId: proposal?.category_id ?? null,
      aiCategoryConfidence: proposal?.confidence ?? null,
    };
  }

  function setFields(fields: CategoryFields): void {
    setField('categoryId', fields.categoryId);
    setField('aiCategoryConfidence', fields.aiCategoryConfidence);
  }

  const proposedFields = useDebouncedResult(
    isChosenByUser ? null : `${spaceId}:${note}`,
    PROPOSAL_DELAY_MS,
    proposeFields,
  );
  const applyProposal = useEffectEvent(setFields);
  useEffect(() => {
    if (proposedFields) {
      applyProposal(proposedFields);
    }
  }, [proposedFields]);

  return categoryId => {
    setIsChosenByUser(true);
    setFields({ categoryId, aiCategoryConfidence: null });
  };
}
