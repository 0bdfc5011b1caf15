import type { SpaceActivity, SpaceMember } from '@/domain/money/types';
import { getMemberName } from './expenses';
import { formatMoney } from './money';
import { formatNames } from './phrases';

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
    return member ? getMemberName(member, userId) : 'Someone';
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
    case 'member_added':
      return `added ${firstName}`;
    case 'member_joined':
      return 'joined';
    case 'member_left':
      return 'left';
    case 'member_removed':
      return `removed ${firstName}`;
    case 'expense_created':
      return `added ${title} for ${amount}`;
    case 'expense_updated':
      return describeExpenseUpdate(activity, title);
    case 'expense_deleted':
      return `deleted ${title} for ${amount}`;
    case 'settlement_created':
      return `recorded ${amount} from ${firstName} to ${secondName}`;
    case 'settlement_deleted':
      return `deleted the ${amount} from ${firstName} to ${secondName}`;
  }
}

export function describeActivity(
  activity: SpaceActivity,
  names: MemberNames,
): string {
  return `${names.getSubject(activity.actor_member_id)} ${describeAction(activity, names)}`;
}
