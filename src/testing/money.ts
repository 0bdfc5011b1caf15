import { BILL_DEFAULTS, type Bill } from '@/domain/bills';
import { createId } from '@/domain/ids';
import { buildEqualSplit } from '@/domain/money/splits';
import type {
  Category,
  ExpenseCreate,
  Space,
  SpaceMember,
} from '@/domain/money/types';
import {
  DEFAULT_SPACE_SETTINGS,
  selectOwnMember,
  selectPersonalSpace,
} from '@/redux/money/spaces';
import type { RootState } from '@/app/store';

export const SPACE_ID = createId();

export function buildSpace(fields: Partial<Space> = {}): Space {
  return {
    ...DEFAULT_SPACE_SETTINGS,
    id: SPACE_ID,
    kind: 'shared',
    name: 'Flat 4B',
    currency: 'EUR',
    created_at: '2027-01-01T09:00:00Z',
    ...fields,
  };
}

export function buildMember(fields: Partial<SpaceMember> = {}): SpaceMember {
  return {
    id: createId(),
    space_id: SPACE_ID,
    user_id: null,
    name: 'Jonas',
    is_active: true,
    created_at: '2027-01-01T09:00:00Z',
    ...fields,
  };
}

export function buildCategory(fields: Partial<Category> = {}): Category {
  return {
    id: createId(),
    space_id: SPACE_ID,
    name: 'Dining',
    icon: 'dining',
    monthly_budget: null,
    ...fields,
  };
}

export function buildBill(fields: Partial<Bill> = {}): Bill {
  return {
    ...BILL_DEFAULTS,
    id: createId(),
    name: 'Electricity',
    amount: 6420,
    currency: 'EUR',
    space_id: SPACE_ID,
    category_id: null,
    first_due_date: '2027-01-10',
    repeat_rule: 'FREQ=MONTHLY',
    paid_through: null,
    ...fields,
  };
}

/** By default member "a" pays and shares equally with "b". */
export function buildExpenseCreate(
  amount: number,
  fields: Partial<ExpenseCreate> = {},
): ExpenseCreate {
  return {
    id: createId(),
    space_id: SPACE_ID,
    date: '2027-01-08',
    note: 'Lunch',
    amount,
    currency: 'EUR',
    rate: '1',
    base_currency: 'EUR',
    ...buildEqualSplit(amount, 'a', ['a', 'b']),
    ...fields,
  };
}

/** `state` must have synced the personal space. */
export function buildPersonalExpense(
  state: RootState,
  amount: number,
  fields: Partial<ExpenseCreate> = {},
): ExpenseCreate {
  const spaceId = selectPersonalSpace(state)!.id;
  const memberId = selectOwnMember(state, spaceId)!.id;
  return buildExpenseCreate(amount, {
    space_id: spaceId,
    ...buildEqualSplit(amount, memberId, [memberId]),
    ...fields,
  });
}
