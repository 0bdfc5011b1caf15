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

/** Returns a function that opens the editor. If the saved expense is not in view, `changeView` receives where it is. */
export function useAddExpense(
  scopeId: string,
  month: string,
  changeView: (changes: { spaceId?: string; month?: string }) => void,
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
    setExpenseId(createId());
    if (!isInScope) {
      changeView({
        spaceId: expense.space_id,
        month: getScopeMonth(expense.space_id),
      });
    } else if (getScopeMonth(scopeId) !== month) {
      changeView({ month: getScopeMonth(scopeId) });
    }
  });
  useEffect(() => {
    if (savedExpense) {
      showExpense(savedExpense);
    }
  }, [savedExpense]);

  return draft => navigation.navigate('ExpenseEditor', { expenseId, draft });
}
