import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import { useState } from 'react';
import { object, ref, string } from 'yup';
import {
  Avatar,
  Banner,
  Card,
  DateTimeField,
  EditorScreen,
  FieldError,
  Icon,
  OptionRow,
  RowCard,
  showToast,
  Text,
} from '@/components';
import { AmountField } from '@/components/money/AmountField';
import { SpaceBoundary } from '@/components/money/SpaceBoundary';
import { createId } from '@/domain/ids';
import type { Space } from '@/domain/money/types';
import { useEditorForm } from '@/hooks/useEditorForm';
import { useToday } from '@/hooks/useNow';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import type { ScreenProps } from '@/navigation/routes';
import {
  createSettlement,
  deleteSettlement,
  settlementSelectors,
} from '@/redux/money/settlements';
import { selectDebts } from '@/redux/money/spaceLedger';
import {
  createAmountSchema,
  formatAmountInput,
  parseAmountInput,
} from '@/text/amountInput';
import { formatMoney } from '@/text/money';
import { describeDebt } from '@/text/spaces';
import type { SpaceRoutes } from './routes';
import { useMembers } from './useMembers';

export function SettlementEditorScreen({
  route,
}: ScreenProps<'SettlementEditor'>) {
  return (
    <SpaceBoundary spaceId={route.params.spaceId}>
      {space => <SettlementEditor {...route.params} space={space} />}
    </SpaceBoundary>
  );
}

function describeRemainder(remainder: number, currency: string): string {
  if (remainder === 0) {
    return 'This settles it.';
  }
  const amount = formatMoney(Math.abs(remainder), currency);
  return remainder > 0
    ? `${amount} will be left to pay.`
    : `This is ${amount} more than that.`;
}

function SettlementEditor({
  settlementId,
  draft = {},
  space,
}: SpaceRoutes['SettlementEditor'] & { space: Space }) {
  const { currency } = space;
  const dispatch = useAppDispatch();
  const today = useToday();
  const { members, names } = useMembers(space.id);
  const debts = useAppSelector(state => selectDebts(state, space.id));
  const [settlement] = useState(
    useAppSelector(state =>
      settlementSelectors.selectById(state, settlementId),
    ),
  );
  const source = settlement ?? draft;
  const { form, values, bindField } = useEditorForm(
    {
      from_member_id: source.from_member_id ?? '',
      to_member_id: source.to_member_id ?? '',
      amount: source.amount ? formatAmountInput(source.amount, currency) : '',
      date: source.date ?? today,
    },
    object({
      amount: createAmountSchema(currency),
      from_member_id: string().required('Choose who paid.'),
      to_member_id: string()
        .required('Choose who got the money.')
        .notOneOf([ref('from_member_id')], 'Choose two different people.'),
    }),
  );
  const { errors, isDirty } = form.formState;
  const amount = parseAmountInput(values.amount, currency) ?? 0;
  const debt = debts.find(
    ({ debtorId, creditorId }) =>
      debtorId === values.from_member_id && creditorId === values.to_member_id,
  );
  const memberOptions = members.map(member => ({
    value: member.id,
    title: names.getSubject(member.id),
    leading: <Avatar name={member.name} size={36} />,
  }));

  /** A settlement is immutable on the server, so an edit replaces it. */
  function saveSettlement(): void {
    const fields = { ...values, amount, space_id: space.id };
    if (!settlement) {
      dispatch(createSettlement({ ...fields, id: settlementId }));
    } else if (isDirty) {
      dispatch(deleteSettlement(settlement));
      dispatch(createSettlement({ ...fields, id: createId() }));
    }
  }

  return (
    <EditorScreen
      title={settlement ? 'Edit repayment' : 'Settle up'}
      saveLabel={settlement ? 'Save repayment' : 'Record repayment'}
      form={form}
      onSave={saveSettlement}
      onDelete={
        settlement &&
        (() =>
          showToast(
            'Repayment deleted',
            dispatch(deleteSettlement(settlement)),
          ))
      }
    >
      <RowCard>
        <OptionRow
          title="From"
          leading={<Icon icon={ArrowUpRight} />}
          options={memberOptions}
          {...bindField('from_member_id')}
        />
        <OptionRow
          title="To"
          leading={<Icon icon={ArrowDownLeft} />}
          options={memberOptions}
          {...bindField('to_member_id')}
        />
      </RowCard>
      <FieldError
        message={(errors.from_member_id ?? errors.to_member_id)?.message}
      />
      <Card>
        <AmountField
          label="Amount"
          variant="title"
          selectTextOnFocus
          currency={currency}
          error={errors.amount?.message}
          {...bindField('amount')}
        />
        <DateTimeField mode="date" label="Date" {...bindField('date')} />
      </Card>
      {debt && !settlement && (
        <Banner
          icon={HandCoins}
          tone={amount > debt.amount ? 'warning' : 'accent'}
          title={`${describeDebt(debt.debtorId, debt.creditorId, names)} ${formatMoney(debt.amount, currency)}`}
          message={describeRemainder(debt.amount - amount, currency)}
        />
      )}
      <Text variant="caption" color="muted">
        This records money that was paid another way. Belfry doesn’t move any.
      </Text>
    </EditorScreen>
  );
}
