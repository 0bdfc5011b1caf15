import type { ExpenseCreate } from '@/domain/money/types';
import type { ScreenTable } from '@/navigation/routes';
import { BudgetsScreen } from './BudgetsScreen';
import { CategoryEditorScreen } from './CategoryEditorScreen';
import { CategorySpendingScreen } from './CategorySpendingScreen';
import { DefaultSplitScreen } from './DefaultSplitScreen';
import { ExpenseEditorScreen } from './ExpenseEditorScreen';
import { ExpenseSearchScreen } from './ExpenseSearchScreen';
import { SplitEditorScreen } from './SplitEditorScreen';
import type { SplitSide, SplitValues } from '@/forms/money/splitForm';

export type MoneyRoutes = {
  /** Shows the personal space by default. */
  Budgets: { spaceId?: string } | undefined;
  /** Creates the category with this id, in `spaceId`, if it does not exist. */
  CategoryEditor: {
    categoryId: string;
    spaceId?: string;
    proposedValues?: { budget: string };
  };
  /** Without `categoryId` it lists the expenses that have no category. */
  CategorySpending: { spaceId: string; month: string; categoryId?: string };
  DefaultSplit: { spaceId: string };
  /** Creates the expense with this id if it does not exist. The split editor returns `editedSplit`. */
  ExpenseEditor: {
    expenseId: string;
    draft?: Partial<ExpenseCreate>;
    editedSplit?: SplitValues;
  };
  ExpenseSearch: { spaceId: string };
  SplitEditor: {
    /** The route key of the editor that receives the result. */
    editorKey: string;
    side: SplitSide;
    amount: number;
    currency: string;
    caption: string;
    split: SplitValues;
  };
};

export const MONEY_SCREENS: ScreenTable<MoneyRoutes> = {
  Budgets: { component: BudgetsScreen, path: 'budgets' },
  CategoryEditor: {
    component: CategoryEditorScreen,
    path: 'categories/:categoryId',
    isEditor: true,
  },
  CategorySpending: {
    component: CategorySpendingScreen,
    path: 'spending/:spaceId/:month',
  },
  DefaultSplit: { component: DefaultSplitScreen, isEditor: true },
  ExpenseEditor: {
    component: ExpenseEditorScreen,
    path: 'expenses/:expenseId',
    isEditor: true,
  },
  ExpenseSearch: { component: ExpenseSearchScreen, path: 'spending/:spaceId' },
  SplitEditor: { component: SplitEditorScreen, isEditor: true },
};
