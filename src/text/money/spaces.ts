import type {
  Settlement,
  SpaceActivity,
  SpaceMember,
} from '@/domain/money/types';
import { formatDate } from '../dates';
import { getMemberName } from './expenses';
import { formatMoney } from './amounts';
import { formatCount, formatNames } from '../phrases';

/** Names the members of one space in a sentence, with "You" and "you" for the user. */
export interface MemberNames {
  getSubject(memberId: string | undefined): string;
  getObject(memberId: string | undefined): string;
}

const EXPENSE_FIELD_NAMES: Record<string, string> = {
  rate: 'rate',
  date: 'date',
  note: 'description',
  category_id: 'category',
  payments: 'payer',
  shares: 'split',
  receipt_image_id: 'receipt',
};

export function createMemberNames(
  members: SpaceMember[],
  userId: string,
): MemberNames {
  const membersById = new Map<string | undefined, SpaceMember>(
    members.map(member => [member.id, member]),
  );
  function getSubject(memberId: string | undefined): string {
    const member = membersById.get(memberId);
    return member ? getMemberName(member, userId, members) : 'Someone';
  }
  return {
    getSubject,
    getObject: memberId =>
      membersById.get(memberId)?.user_id === userId
        ? 'you'
        : getSubject(memberId),
  };
}

/** Returns "You owe Jonas" or "Jonas owes you". */
export function describeDebt(
  debtorId: string,
  creditorId: string,
  names: MemberNames,
): string {
  const verb = names.getObject(debtorId) === 'you' ? 'owe' : 'owes';
  return `${names.getSubject(debtorId)} ${verb} ${names.getObject(creditorId)}`;
}

/** Returns text such as "Jonas paid you €30.00 on Fri 8 Jan". */
export function describeSettlement(
  { from_member_id, to_member_id, amount, date }: Settlement,
  currency: string,
  names: MemberNames,
): string {
  return `${names.getSubject(from_member_id)} paid ${names.getObject(to_member_id)} ${formatMoney(amount, currency)} on ${formatDate(date)}`;
}

function formatLoggedAmount(
  amount: number | null,
  currency: string | null,
): string {
  return amount !== null && currency ? formatMoney(amount, currency) : '';
}

function describeExpenseUpdate(activity: SpaceActivity, title: string): string {
  const amount = formatLoggedAmount(activity.amount, activity.currency);
  const previousAmount = formatLoggedAmount(
    activity.previous_amount,
    activity.previous_currency,
  );
  if (amount !== previousAmount) {
    return `changed ${title} from ${previousAmount} to ${amount}`;
  }
  // A new rate also changes the base amounts of the payments and shares.
  const derivedFields = activity.changed_fields.includes('rate')
    ? ['payments', 'shares']
    : [];
  const fieldNames = activity.changed_fields
    .filter(field => !derivedFields.includes(field))
    .flatMap(field => EXPENSE_FIELD_NAMES[field] ?? []);
  return `changed the ${formatNames(fieldNames)} of ${title}`;
}

function describeAction(activity: SpaceActivity, names: MemberNames): string {
  const [firstName, secondName] = activity.member_ids.map(names.getObject);
  const amount = formatLoggedAmount(activity.amount, activity.currency);
  const title = activity.label ? `“${activity.label}”` : 'an expense';
  switch (activity.kind) {
    case 'space_created':
      return `created ${title}`;
    case 'space_renamed':
      return `renamed the space to ${title}`;
    case 'default_split_changed':
      return 'changed the default split';
    case 'member_added':
      return `added ${firstName}`;
    case 'member_joined':
      return 'joined';
    case 'member_left':
      return 'left';
    case 'member_removed':
      return `removed ${firstName}`;
    case 'member_merged':
      return `merged two entries for ${firstName}`;
    case 'bill_created':
      return `added the bill ${title} for ${amount}`;
    case 'bill_updated':
      return `changed the bill ${title}`;
    case 'bill_deleted':
      return `removed the bill ${title}`;
    case 'bill_recorded':
      return `paid ${amount} for ${title} (recorded automatically)`;
    case 'expense_created':
      return `added ${title} for ${amount}`;
    case 'expense_updated':
      return describeExpenseUpdate(activity, title);
    case 'expense_deleted':
      return `deleted ${title} for ${amount}`;
    case 'expense_moved_in':
      return `moved ${title} for ${amount} into this space`;
    case 'expense_moved_out':
      return `moved ${title} for ${amount} out of this space`;
    case 'settlement_created':
      return `recorded ${amount} from ${firstName} to ${secondName}`;
    case 'settlement_updated':
      return activity.previous_amount === activity.amount
        ? `corrected the ${amount} from ${firstName} to ${secondName}`
        : `corrected the repayment from ${firstName} to ${secondName}: ${amount}, not ${formatLoggedAmount(activity.previous_amount, activity.currency)}`;
    case 'settlement_deleted':
      return `deleted the ${amount} from ${firstName} to ${secondName}`;
    case 'file_imported':
      return `imported ${formatCount(activity.amount ?? 0, 'row')} from a file`;
    case 'import_undone':
      return `undid an import, which removed ${formatCount(activity.amount ?? 0, 'row')}`;
  }
}

export function describeActivity(
  activity: SpaceActivity,
  names: MemberNames,
): string {
  return `${names.getSubject(activity.actor_member_id)} ${describeAction(activity, names)}`;
}
