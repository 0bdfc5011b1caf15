import { array, lazy, mixed, object } from 'yup';
import { findNextDueDate, type Bill, type BillTiming } from '@/domain/bills';
import { MORNING_TIME } from '@/domain/calendar/defaultTimes';
import { sumAmounts } from '@/domain/money/amounts';
import { getDefaultSplit, type SavedSplit } from '@/domain/money/savedSplits';
import { getCustomSplitTolerance } from '@/domain/money/splits';
import type { Space, SpaceMember } from '@/domain/money/types';
import type { Timing } from '@/domain/reminders/timings';
import { addDays, getLocalDate } from '@/domain/time';
import { getErrorCodeMessage } from '@/services/api/errorMessages';
import type { Channel } from '@/services/api/types';
import {
  createAmountSchema,
  formatAmountInput,
  parseAmountInput,
} from '@/text/money/amountInput';
import { nameSchema } from '../fieldSchemas';

const DEFAULT_DAYS_UNTIL_DUE = 7;
export const DEFAULT_BILL_LEAD = { days: 1, time: MORNING_TIME };

export interface BillValues {
  name: string;
  amount: string;
  currency: string;
  spaceId: string;
  categoryId: string | null;
  dueDate: string;
  repeatRule: string | null;
  /** Null is whoever marks the bill paid. */
  payerId: string | null;
  split: SavedSplit;
  isAutomatic: boolean;
  /** Null until the user changes the stored reminders. */
  timings: Timing[] | null;
  channels: Channel[];
}

interface BillFormContext {
  bill: Bill | undefined;
  now: number;
  members: SpaceMember[];
  channels: Channel[];
}

function getShownDueDate(bill: Bill): string {
  return findNextDueDate(bill) ?? bill.first_due_date;
}

export function buildBillValues(
  draft: Partial<Bill>,
  space: Space,
  { bill, now, members, channels }: BillFormContext,
): BillValues {
  const {
    name = '',
    amount,
    currency = space.currency,
    category_id = null,
    first_due_date = addDays(getLocalDate(now), DEFAULT_DAYS_UNTIL_DUE),
    repeat_rule = 'FREQ=MONTHLY',
    payer_member_id = null,
    is_automatic = false,
  } = bill ?? draft;
  return {
    name,
    amount: amount ? formatAmountInput(amount, currency) : '',
    currency,
    spaceId: space.id,
    categoryId: category_id,
    dueDate: bill ? getShownDueDate(bill) : first_due_date,
    repeatRule: repeat_rule,
    payerId: payer_member_id,
    split: bill
      ? { split_mode: bill.split_mode, shares: bill.shares }
      : getDefaultSplit(space, members),
    isAutomatic: is_automatic,
    timings: bill ? null : [DEFAULT_BILL_LEAD],
    channels,
  };
}

/** The form shows the next due date. The first one stays unless the user reschedules: it can be a 31st. */
function buildTiming(values: BillValues, bill: Bill | undefined): BillTiming {
  const keepsDueDate = bill && values.dueDate === getShownDueDate(bill);
  const keepsSchedule = keepsDueDate && values.repeatRule === bill.repeat_rule;
  return {
    first_due_date: keepsSchedule ? bill.first_due_date : values.dueDate,
    paid_through: keepsDueDate ? bill.paid_through : null,
    repeat_rule: values.repeatRule,
  };
}

/** Custom amounts no longer add up after the bill's amount was changed. */
export function isSplitOutdated({
  split,
  amount,
  currency,
}: BillValues): boolean {
  const difference =
    sumAmounts(split.shares.map(share => share.weight)) -
    (parseAmountInput(amount, currency) ?? 0);
  return (
    split.split_mode === 'custom' &&
    Math.abs(difference) > getCustomSplitTolerance(currency)
  );
}

export const billSchema = object({
  name: nameSchema,
  amount: lazy((_amount, { parent }) => createAmountSchema(parent.currency)),
  split: mixed().test(
    'split',
    'The split doesn’t add up.',
    (_split, { parent }) => !isSplitOutdated(parent),
  ),
  channels: array()
    .defined()
    .test(
      'required',
      getErrorCodeMessage('channel_required'),
      (channels, { parent }) =>
        channels.length > 0 || parent.timings?.length === 0,
    ),
});

/** `bill` is the version that the editor opened. An amount that is not valid for `billSchema` becomes 0. */
export function buildBillFields(
  values: BillValues,
  bill: Bill | undefined,
): Omit<Bill, 'id' | 'is_private'> {
  return {
    name: values.name,
    amount: parseAmountInput(values.amount, values.currency) ?? 0,
    currency: values.currency,
    space_id: values.spaceId,
    category_id: values.categoryId,
    payer_member_id: values.payerId,
    is_automatic: values.isAutomatic,
    ...values.split,
    ...buildTiming(values, bill),
  };
}
