import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import {
  Avatar,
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
import type { Space } from '@/domain/money/types';
import { createSettlementSchema } from '@/forms/money/settlementSchema';
import { useEditedRecord } from '@/hooks/editors/useEditedRecord';
import { useEditorForm } from '@/hooks/editors/useEditorForm';
import { useToday } from '@/hooks/useNow';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import type { ScreenProps } from '@/navigation/routes';
import {
  deleteSettlement,
  saveSettlement,
  selectDuplicateSettlements,
  settlementSelectors,
} from '@/redux/money/settlements';
import { selectSaveErrorCode } from '@/redux/sync/writeQueue';
import { formatAmountInput, parseAmountInput } from '@/text/money/amountInput';
import { SettlementBanner } from './components/SettlementBanner';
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

function SettlementEditor({
  settlementId,
  draft = {},
  space,
}: SpaceRoutes['SettlementEditor'] & { space: Space }) {
  const { currency } = space;
  const dispatch = useAppDispatch();
  const today = useToday();
  const { members, names } = useMembers(space.id);
  const {
    record: settlement,
    initialRecord,
    recordId,
    recordStatus,
  } = useEditedRecord(settlementSelectors, settlementId);
  const source = settlement ?? draft;
  const { form, values, bindField } = useEditorForm(
    {
      from_member_id: source.from_member_id ?? '',
      to_member_id: source.to_member_id ?? '',
      amount: source.amount ? formatAmountInput(source.amount, currency) : '',
      date: source.date ?? today,
    },
    createSettlementSchema(currency),
  );
  const { errors } = form.formState;
  const body = {
    ...values,
    id: recordId,
    space_id: space.id,
    amount: parseAmountInput(values.amount, currency) ?? 0,
  };
  const errorCode = useAppSelector(state =>
    selectSaveErrorCode(state, recordId),
  );
  const serverVersion = useAppSelector(state =>
    settlementSelectors.selectServerRecord(state, recordId),
  );
  const isNew = !settlement || errorCode === 'settlement_already_recorded';
  const duplicate = useAppSelector(state =>
    isNew ? selectDuplicateSettlements(state, body)[0] : undefined,
  );
  const createLabel = duplicate ? 'Record another' : 'Record repayment';
  const memberOptions = members.map(member => ({
    value: member.id,
    title: names.getSubject(member.id),
    leading: <Avatar name={member.name} size={36} />,
  }));

  return (
    <EditorScreen
      title={settlement ? 'Edit repayment' : 'Settle up'}
      saveLabel={isNew ? createLabel : 'Save repayment'}
      form={form}
      recordStatus={recordStatus}
      usageLimit={{ name: 'settlements', spaceId: space.id }}
      onSave={() => dispatch(saveSettlement(body, settlement && initialRecord))}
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
      <SettlementBanner
        space={space}
        fields={body}
        isNew={isNew}
        duplicate={duplicate}
        conflictingVersion={
          errorCode === 'settlement_conflict' ? serverVersion : undefined
        }
      />
      <Text variant="caption" color="muted">
        This records money that was paid another way. Belfry doesn’t move any.
      </Text>
    </EditorScreen>
  );
}
