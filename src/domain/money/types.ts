import type { EntityRecord, Schemas } from '@/services/api/types';

export type Space = EntityRecord<'spaces'>;
export type SpaceMember = EntityRecord<'space_members'>;
export type SpaceActivity = EntityRecord<'space_activities'>;
export type Category = EntityRecord<'categories'>;
export type Settlement = EntityRecord<'settlements'>;
/** Amounts are integer minor units, negative for a refund. Base amounts are in the space's currency. */
export type Expense = EntityRecord<'expenses'>;

export type CategoryIcon = Schemas['CategoryIcon'];
export type SplitMode = Schemas['SplitMode'];
export type ExpenseCreate = Schemas['ExpenseCreate'];
/** The fields of an expense that determine balances. They change as one versioned unit. */
export type ExpenseCost = Omit<
  Schemas['ExpenseCostUpdate'],
  'base_version' | 'version' | 'space_id'
>;

export interface Money {
  amount: number;
  currency: string;
}
