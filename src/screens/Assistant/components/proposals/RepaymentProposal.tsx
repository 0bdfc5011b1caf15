import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Banner, Text } from '@/components';
import { getLocalDate } from '@/domain/time';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useUser } from '@/hooks/useUser';
import {
  cardChanged,
  selectIsCardFromEarlierDay,
} from '@/redux/assistant/assistant';
import {
  saveSettlement,
  selectDuplicateSettlements,
  settlementSelectors,
} from '@/redux/money/settlements';
import { selectDebts } from '@/redux/money/spaceLedger';
import { selectSpaceMembers, spaceSelectors } from '@/redux/money/spaces';
import { formatRelativeDate } from '@/text/dates';
import { formatMoney } from '@/text/money/amounts';
import { createMemberNames, describeDebt } from '@/text/money/spaces';
import { joinWords } from '@/text/phrases';
import { BeforeAndAfter } from './BeforeAndAfter';
import { buildDateChip } from './detailChips';
import { ProposalCard, type ProposalProps } from './ProposalCard';

export function RepaymentProposal({ card, now }: ProposalProps<'repayment'>) {
  const { kind, is_payer_stated: isPayerStated, ...cardFields } = card;
  const {
    space_id: spaceId,
    from_member_id: firstId,
    to_member_id: secondId,
  } = card;
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isFromEarlierDay = useAppSelector(state =>
    selectIsCardFromEarlierDay(state, card.id, now),
  );
  const space = useAppSelector(state =>
    spaceSelectors.selectById(state, spaceId),
  );
  const members = useAppSelector(state => selectSpaceMembers(state, spaceId));
  const names = createMemberNames(members, useUser().id);
  const debts = useAppSelector(state => selectDebts(state, spaceId));
  const getDebt = (debtorId: string, creditorId: string) =>
    debts.find(
      debt => debt.debtorId === debtorId && debt.creditorId === creditorId,
    )?.amount ?? 0;
  const [payerId, payeeId] =
    isPayerStated || getDebt(secondId, firstId) === 0
      ? [firstId, secondId]
      : [secondId, firstId];
  const owedAmount = getDebt(payerId, payeeId) - getDebt(payeeId, payerId);
  const draft = {
    ...cardFields,
    from_member_id: payerId,
    to_member_id: payeeId,
    amount: card.amount ?? (isFromEarlierDay ? 0 : getDebt(payerId, payeeId)),
  };
  const settlement = useAppSelector(state =>
    settlementSelectors.selectById(state, card.id),
  );
  const isDuplicate = useAppSelector(
    state => selectDuplicateSettlements(state, draft).length > 0,
  );

  // "The whole debt" is resolved once, so that a later expense cannot change who paid or how much.
  useEffect(() => {
    if (draft.amount > 0 && (card.amount === null || !card.is_payer_stated)) {
      dispatch(
        cardChanged({
          ...card,
          from_member_id: payerId,
          to_member_id: payeeId,
          is_payer_stated: true,
          amount: draft.amount,
        }),
      );
    }
  }, [dispatch, card, payerId, payeeId, draft.amount]);

  if (!space) {
    return <Banner title="This repayment’s space isn’t on this phone" />;
  }

  const fields = settlement ?? draft;
  const describeBalance = (amount: number) => {
    const debtText =
      amount > 0
        ? describeDebt(payerId, payeeId, names)
        : describeDebt(payeeId, payerId, names);
    return amount === 0
      ? 'Nothing to settle'
      : `${debtText} ${formatMoney(Math.abs(amount), space.currency)}`;
  };

  function findError(): string | undefined {
    if (draft.amount === 0) {
      return joinWords(
        owedAmount <= 0 && 'Nothing is owed that way.',
        'Tap Edit to enter an amount.',
      );
    }
    return isDuplicate
      ? 'This is already recorded. Tap Edit if it was paid twice.'
      : undefined;
  }

  return (
    <ProposalCard
      card={card}
      hasRecord={Boolean(settlement)}
      title={[
        `${names.getSubject(fields.from_member_id)} paid ${names.getObject(fields.to_member_id)}`,
        ...(fields.amount > 0
          ? [formatMoney(fields.amount, space.currency)]
          : []),
      ].join(' ')}
      recipients={space.name}
      details={[
        buildDateChip(formatRelativeDate(fields.date, getLocalDate(now))),
      ]}
      error={findError()}
      buildCreateAction={() => saveSettlement(draft, undefined)}
      onEdit={() =>
        navigation.navigate('SettlementEditor', {
          settlementId: card.id,
          spaceId,
          draft,
        })
      }
    >
      <BeforeAndAfter
        before={describeBalance(owedAmount)}
        after={describeBalance(owedAmount - draft.amount)}
      />
      <Text variant="caption" color="muted">
        This records money that was paid another way. Belfry doesn’t move any.
      </Text>
    </ProposalCard>
  );
}
