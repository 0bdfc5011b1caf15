import type { Space } from '@/domain/money/types';

/** The choice of the dashboard's selectors. */
export interface DashboardView {
  /** A space, or Everything. */
  space: Space;
  /** The space that holds the budgets and receives new records. */
  recordSpace: Space;
  month: string;
  /** Formats an amount of the space's currency in whole units of the selected currency. */
  formatTotal(amount: number): string;
}
