import { array, lazy, object } from 'yup';
import { findNextDueDate, type Bill, type BillTiming } from '@/domain/bills';
import { MORNING_TIME } from '@/domain/calendar/defaultTimes';
import type { Space } from '@/domain/money/types';
import type { Timing } from '@/domain/reminders/timings';
import { addDays, getLocalDate } from '@/domain/time';
import type { Channel } from '@/services/api/types';
import {
  createAmountSchema,
  formatAmountInput,
  parseAmountInput,
} from '@/text/amountInput';
import { nameSchema } from './fieldSchemas';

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
  /** Null until the user changes the stored reminders. */
  timings: Timing[] | null;
  channels: Channel[];
}

interface BillFormContext {
  bill: Bill | undefined;
  now: number;
  channels: Channel[];
}

function getShownDueDate(bill: Bill): string {
  return findNextDueDate(bill) ?? bill.first_due_date;
}

export function buildBillValues(
  draft: Partial<Bill>,
  space: Space,
  { bill, now, channels }: BillFormContext,
): BillValues {
  const {
    name = '',
    amount,
    currency = space.currency,
    category_id = null,
    first_due_date = addDays(getLocalDate(now), DEFAULT_DAYS_UNTIL_DUE),
    repeat_rule = 'FREQ=MONTHLY',
  } = bill ?? draft;
  return {
    name,
    amount: amount ? formatAmountInput(amount, currency) : '',
    currency,
    spaceId: space.id,
    categoryId: category_id,
    dueDate: bill ? getShownDueDate(bill) : first_due_date,
    repeatRule: repeat_rule,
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

export const billSchema = object({
  name: nameSchema,
  amount: lazy((_amount, { parent }) => createAmountSchema(parent.currency)),
  channels: array()
    .defined()
    .test(
      'required',
      'Choose at least one way to send it.',
      (channels, { parent }) =>
        channels.length > 0 || parent.timings?.length === 0,
    ),
});

/** `bill` is the version that the editor opened. An amount that is not valid for `billSchema` becomes 0. */
export function buildBillFields(
  values: BillValues,
  bill: Bill | undefined,
): Omit<Bill, 'id'> {
  return {
    name: values.name,
    amount: parseAmountInput(values.amount, values.currency) ?? 0,
    currency: values.currency,
    space_id: values.spaceId,
    category_id: values.categoryId,
    ...buildTiming(values, bill),
  };
}
