import { useNavigation } from '@react-navigation/native';
import Tag from 'lucide-react-native/icons/tag';
import Wallet from 'lucide-react-native/icons/wallet';
import { Banner, Column, Row, Text } from '@/components';
import { CategoryTile } from '@/components/money/CategoryTile';
import { convertAmount } from '@/domain/money/conversion';
import type { SpaceMember } from '@/domain/money/types';
import { getLocalDate } from '@/domain/time';
import { useExchangeRates } from '@/hooks/money/useExchangeRates';
import { useAppSelector } from '@/hooks/useStore';
import { useUser } from '@/hooks/useUser';
import { categorySelectors } from '@/redux/money/categories';
import { createExpense, expenseSelectors } from '@/redux/money/expenses';
import { selectSpaceMembers, spaceSelectors } from '@/redux/money/spaces';
import { formatRelativeDate } from '@/text/dates';
import { getExpenseTitle, NO_CATEGORY_NAME } from '@/text/money/expenses';
import { formatMoney } from '@/text/money/amounts';
import { joinDetails } from '@/text/phrases';
import { createMemberNames } from '@/text/money/spaces';
import {
  buildExpenseBody,
  buildExpenseValues,
  createExpenseSchema,
  parseTotal,
  resolveRate,
  type ExpenseValues,
} from '@/forms/money/expenseForm';
import { previewOwedAmounts } from '@/forms/money/splitForm';
import { buildDateChip } from './detailChips';
import { findValidationError } from '@/forms/findValidationError';
import { getSpaceRecipients } from '../../recipients';
import { ProposalCard, type ProposalProps } from './ProposalCard';

/** A member can leave, or be merged into another, while `card` is open. */
function findMemberError(
  card: ProposalProps<'expense'>['card'],
  members: SpaceMember[],
): string | undefined {
  const cardMembers = [...card.payments, ...card.shares].map(part =>
    members.find(({ id }) => id === part.member_id),
  );
  if (cardMembers.includes(undefined)) {
    return 'The people in this space have changed. Ask me again.';
  }
  const formerMember = cardMembers.find(member => !member?.is_active);
  return (
    formerMember &&
    `${formerMember.name} is no longer in this space. Tap Edit to check the split.`
  );
}

export function ExpenseProposal({ card, now }: ProposalProps<'expense'>) {
  const { kind, id: expenseId, ...cardFields } = card;
  const navigation = useNavigation();
  const expense = useAppSelector(state =>
    expenseSelectors.selectById(state, expenseId),
  );
  const category = useAppSelector(state =>
    categorySelectors.selectById(state, (expense ?? card).category_id),
  );
  const draft = { ...cardFields, category_id: category?.id ?? null };
  const fields = expense ?? draft;
  const { amount, currency, space_id: spaceId } = fields;
  const space = useAppSelector(state =>
    spaceSelectors.selectById(state, spaceId),
  );
  const members = useAppSelector(state => selectSpaceMembers(state, spaceId));
  const isForeign = currency !== space?.currency;
  const rates = useExchangeRates(fields.date, isForeign && !expense);
  if (!space) {
    return <Banner title="This expense’s space isn’t on this phone" />;
  }

  const today = getLocalDate(now);
  const values = buildExpenseValues(fields, space, members, today);
  const rate = resolveRate(values, rates);
  const title = getExpenseTitle(fields, category);

  return (
    <ProposalCard
      card={card}
      hasRecord={Boolean(expense)}
      title={joinDetails(title, formatMoney(amount, currency))}
      tile={<CategoryTile icon={category?.icon} />}
      recipients={getSpaceRecipients(space)}
      details={[
        buildDateChip(formatRelativeDate(fields.date, today)),
        category?.name !== title && {
          icon: Tag,
          label: category?.name ?? NO_CATEGORY_NAME,
        },
        space.kind === 'personal' && { icon: Wallet, label: space.name },
      ]}
      error={
        findMemberError(card, members) ??
        (rate
          ? findValidationError(createExpenseSchema(rates), values)
          : 'There is no daily exchange rate for this. Tap Edit to enter one.')
      }
      buildCreateAction={() =>
        createExpense(buildExpenseBody(expenseId, values, rates))
      }
      onEdit={() => navigation.navigate('ExpenseEditor', { expenseId, draft })}
    >
      {isForeign && rate !== null && (
        <Text variant="caption" color="muted">
          Counts as{' '}
          {formatMoney(
            convertAmount(amount, currency, rate, space.currency),
            space.currency,
          )}{' '}
          at the daily rate
        </Text>
      )}
      {space.kind === 'shared' && (
        <SplitSummary values={values} members={members} />
      )}
    </ProposalCard>
  );
}

function SplitSummary({
  values,
  members,
}: {
  values: ExpenseValues;
  members: SpaceMember[];
}) {
  const names = createMemberNames(members, useUser().id);
  const owedAmounts = previewOwedAmounts(values.split, parseTotal(values));
  return (
    <Column gap={2}>
      <Text variant="label" color="muted">
        {names.getSubject(values.split.payerId ?? undefined)} paid for
      </Text>
      {[...owedAmounts].map(([memberId, amount]) => (
        <Row key={memberId}>
          <Column flex={1}>
            <Text>{names.getSubject(memberId)}</Text>
          </Column>
          <Text variant="button" isTabular>
            {formatMoney(amount, values.currency)}
          </Text>
        </Row>
      ))}
    </Column>
  );
}
