import { useNavigation } from '@react-navigation/native';
import Tag from 'lucide-react-native/icons/tag';
import { Banner, Text } from '@/components';
import { createBillSource } from '@/domain/reminders/reminderSource';
import { getLocalDate } from '@/domain/time';
import {
  billSchema,
  buildBillFields,
  buildBillValues,
  DEFAULT_BILL_LEAD,
} from '@/forms/money/billForm';
import { findValidationError } from '@/forms/findValidationError';
import { useAppSelector } from '@/hooks/useStore';
import { useUser } from '@/hooks/useUser';
import { billSelectors, createBill } from '@/redux/bills/bills';
import { categorySelectors } from '@/redux/money/categories';
import { selectSpaceMembers, spaceSelectors } from '@/redux/money/spaces';
import { saveLinkedReminders } from '@/redux/reminders/linkedReminders';
import { describeDueDate } from '@/text/money/bills';
import { describeLead } from '@/text/reminders/leads';
import { formatMoney } from '@/text/money/amounts';
import { joinDetails } from '@/text/phrases';
import { getSpaceRecipients } from '../../recipients';
import { buildDateChip, buildRepeatChip } from './detailChips';
import { ProposalCard, type ProposalProps } from './ProposalCard';

export function BillProposal({ card, now }: ProposalProps<'bill'>) {
  const { kind, id: billId, ...cardFields } = card;
  const navigation = useNavigation();
  const channels = useUser().default_channels;
  const bill = useAppSelector(state => billSelectors.selectById(state, billId));
  const category = useAppSelector(state =>
    categorySelectors.selectById(state, (bill ?? card).category_id),
  );
  const draft = { ...cardFields, category_id: category?.id ?? null };
  const space = useAppSelector(state =>
    spaceSelectors.selectById(state, (bill ?? draft).space_id),
  );
  const members = useAppSelector(state =>
    selectSpaceMembers(state, space?.id ?? ''),
  );
  if (!space) {
    return <Banner title="This bill’s space isn’t on this phone" />;
  }
  const values = buildBillValues(draft, space, {
    bill,
    now,
    members,
    channels,
  });
  const fields = { ...buildBillFields(values, bill), id: billId };

  return (
    <ProposalCard
      card={card}
      hasRecord={Boolean(bill)}
      title={joinDetails(
        fields.name,
        formatMoney(fields.amount, fields.currency),
      )}
      recipients={getSpaceRecipients(space)}
      details={[
        buildDateChip(describeDueDate(values.dueDate, getLocalDate(now))),
        buildRepeatChip(fields.repeat_rule, fields.first_due_date),
        category !== undefined && { icon: Tag, label: category.name },
      ]}
      channels={bill ? [] : channels}
      error={findValidationError(billSchema, values)}
      buildCreateAction={() => dispatch => {
        dispatch(createBill(fields));
        dispatch(saveLinkedReminders(createBillSource(fields), values.timings));
      }}
      onEdit={() => navigation.navigate('BillEditor', { billId, draft })}
    >
      <Text variant="caption" color="muted">
        Reminder: {describeLead(DEFAULT_BILL_LEAD, 'bill')}
      </Text>
    </ProposalCard>
  );
}
