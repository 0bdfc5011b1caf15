import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { createId } from '@/domain/ids';
import { getMonth } from '@/domain/money/months';
import type { Expense } from '@/domain/money/types';
import { useServices } from '@/hooks/useServices';
import { useAppSelector } from '@/hooks/useStore';
import { expenseSelectors } from '@/redux/money/expenses';
import { selectScope } from '@/redux/money/scopes';
import { selectMonthExpenses } from '@/redux/money/spending';

type Draft = Partial<Pick<Expense, 'space_id' | 'category_id'>>;

/** Returns a function that opens the editor. After Save, `onSaved` receives a scope and month that list the expense. */
export function useAddExpense(
  scopeId: string,
  onSaved: (location: { spaceId: string; month: string }) => void,
): (draft: Draft) => void {
  const navigation = useNavigation();
  const { store } = useServices();
  const [expenseId, setExpenseId] = useState(createId);
  const savedExpense = useAppSelector(state =>
    expenseSelectors.selectById(state, expenseId),
  );

  const showExpense = useEffectEvent((expense: Expense) => {
    const state = store.getState();
    const getScopeMonth = (id: string) =>
      getMonth(expense.date, selectScope(state, id)?.month_start_day);
    const isInScope = selectMonthExpenses(
      state,
      scopeId,
      getScopeMonth(scopeId),
    ).some(({ id }) => id === expense.id);
    const spaceId = isInScope ? scopeId : expense.space_id;
    setExpenseId(createId());
    onSaved({ spaceId, month: getScopeMonth(spaceId) });
  });
  useEffect(() => {
    if (savedExpense) {
      showExpense(savedExpense);
    }
  }, [savedExpense]);

  return draft => navigation.navigate('ExpenseEditor', { expenseId, draft });
}
