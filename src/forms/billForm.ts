import { array, lazy, object, string } from 'yup';
import {
  findNextDueDate,
  getBillReminderSchedule,
  type Bill,
  type BillTiming,
} from '@/domain/bills';
import type { Space } from '@/domain/money/types';
import { findOccurrenceFrom, type Schedule } from '@/domain/recurrence';
import {
  addDays,
  getLocalDate,
  getLocalTime,
  toIsoInstant,
} from '@/domain/time';
import type { Channel, Reminder } from '@/services/api/types';
import {
  createAmountSchema,
  formatAmountInput,
  parseAmountInput,
} from '@/text/amountInput';
import { nameSchema } from './fieldSchemas';
import { formatMoney } from '@/text/money';

const DEFAULT_DAYS_UNTIL_DUE = 7;
const DEFAULT_REMINDER_TIME = '09:00';

export interface BillValues {
  name: string;
  amount: string;
  currency: string;
  spaceId: string;
  categoryId: string | null;
  dueDate: string;
  repeatRule: string | null;
  hasReminder: boolean;
  leadDays: number;
  reminderTime: string;
  channels: Channel[];
}

export interface BillFormContext {
  bill: Bill | undefined;
  reminder: Reminder | undefined;
  now: number;
  timeZone: string;
  defaultChannels: Channel[];
}

function getShownDueDate(bill: Bill): string {
  return findNextDueDate(bill) ?? bill.first_due_date;
}

export function buildBillValues(
  draft: Partial<Bill>,
  space: Space,
  { bill, reminder, now, timeZone, defaultChannels }: BillFormContext,
): BillValues {
  const {
    name = '',
    amount,
    currency = space.currency,
    category_id = null,
    first_due_date = addDays(getLocalDate(now), DEFAULT_DAYS_UNTIL_DUE),
    repeat_rule = 'FREQ=MONTHLY',
    reminder_lead_days = 1,
  } = bill ?? draft;
  return {
    name,
    amount: amount ? formatAmountInput(amount, currency) : '',
    currency,
    spaceId: space.id,
    categoryId: category_id,
    dueDate: bill ? getShownDueDate(bill) : first_due_date,
    repeatRule: repeat_rule,
    hasReminder: !bill || Boolean(reminder),
    leadDays: reminder_lead_days,
    reminderTime: reminder
      ? getLocalTime(Date.parse(reminder.due_at), timeZone)
      : DEFAULT_REMINDER_TIME,
    channels: reminder?.channels ?? defaultChannels,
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
    reminder_lead_days: values.leadDays,
  };
}

function buildReminderSchedule(
  values: BillValues,
  context: BillFormContext,
): Schedule {
  return getBillReminderSchedule(
    buildTiming(values, context.bill),
    values.reminderTime,
    context.timeZone,
  );
}

export function findNextReminderTime(
  values: BillValues,
  context: BillFormContext,
): number | undefined {
  return findOccurrenceFrom(
    buildReminderSchedule(values, context),
    context.now,
  );
}

export function createBillSchema(context: BillFormContext) {
  return object({
    name: nameSchema,
    amount: lazy((_amount, { parent }) => createAmountSchema(parent.currency)),
    channels: array().when('hasReminder', {
      is: true,
      then: schema => schema.min(1, 'Choose at least one way to send it.'),
    }),
    reminderTime: string().test(
      'future',
      'That time has passed. Choose a later one, or turn the reminder off.',
      (_time, { parent }) =>
        !parent.hasReminder ||
        findNextReminderTime(parent, context) !== undefined ||
        toIsoInstant(buildReminderSchedule(parent, context).startAt) ===
          context.reminder?.due_at,
    ),
  });
}

/** `values` must be valid for `createBillSchema`. */
export function buildBillFields(
  values: BillValues,
  context: BillFormContext,
): Omit<Bill, 'id'> {
  return {
    name: values.name,
    amount: parseAmountInput(values.amount, values.currency)!,
    currency: values.currency,
    space_id: values.spaceId,
    category_id: values.categoryId,
    ...buildTiming(values, context.bill),
  };
}

export function buildReminderFields(
  values: BillValues,
  context: BillFormContext,
) {
  const { name, amount, currency } = buildBillFields(values, context);
  const { startAt, timeZone, repeatRule } = buildReminderSchedule(
    values,
    context,
  );
  return {
    title: `Pay ${name} (${formatMoney(amount, currency)})`,
    due_at: toIsoInstant(startAt),
    time_zone: timeZone,
    repeat_rule: repeatRule,
    channels: values.channels,
  };
}
