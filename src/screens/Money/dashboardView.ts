import type { Space } from '@/domain/money/types';

/** The choice of the dashboard's selectors. */
export interface DashboardView {
  space: Space;
  month: string;
  /** Formats an amount of the space's currency in whole units of the selected currency. */
  formatTotal(amount: number): string;
}
